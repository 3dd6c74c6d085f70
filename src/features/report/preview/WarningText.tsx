import type { ReactElement } from 'react';

import { Text } from '@/shared/components/Text';

export function WarningText({ text }: { text: string | undefined }): ReactElement | null {
  if (!text) return null;
  return (
    <Text variant="caption" weight="semiBold" tone="amber">
      {text}
    </Text>
  );
}
