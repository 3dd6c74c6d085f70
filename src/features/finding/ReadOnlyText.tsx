import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/shared/components/Text';

/** Replaces a multiline field, which does not scroll on Android while it is disabled. */
export function ReadOnlyText({ label, text }: { label: string; text: string }): ReactElement {
  const { t } = useTranslation('finding');
  const isBlank = text.trim() === '';
  return (
    <>
      <Text role="heading" variant="label">
        {label}
      </Text>
      <Text
        selectable
        variant={isBlank ? 'caption' : 'body'}
        tone={isBlank ? 'secondary' : 'default'}
      >
        {isBlank ? t('noText') : text}
      </Text>
    </>
  );
}
