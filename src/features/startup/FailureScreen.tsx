import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DraftsSafeNote } from '@/features/access/DraftsSafeNote';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import type { IconName } from '@/shared/components/Icon';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';

const icons = {
  database: 'database-alert-outline',
  secureStore: 'shield-alert-outline',
  crash: 'alert-circle-outline',
} satisfies Record<string, IconName>;

export type Failure = keyof typeof icons;

interface FailureScreenProps {
  failure: Failure;
  isRetrying?: boolean;
  onRetry: () => void;
}

export function FailureScreen({ failure, isRetrying, onRetry }: FailureScreenProps): ReactElement {
  const { t } = useTranslation('startup');
  const title = t(`${failure}.title`);
  useAnnouncement(title);
  return (
    <Screen variant="plain">
      <ScrollContent>
        <EmptyState
          tone="red"
          icon={icons[failure]}
          title={title}
          message={t(`${failure}.message`)}
        >
          <DraftsSafeNote />
        </EmptyState>
      </ScrollContent>
      <BottomBar>
        <Button label={t(`${failure}.action`)} isLoading={isRetrying} onPress={onRetry} />
      </BottomBar>
    </Screen>
  );
}
