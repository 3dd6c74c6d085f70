import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { EmptyState } from './EmptyState';
import type { IconName } from './Icon';

interface ErrorStateProps {
  title?: string;
  message?: string;
  icon?: IconName;
  onRetry?: () => void;
  isCompact?: boolean;
}

/** Takes the place of content that could not be loaded. */
export function ErrorState({
  title,
  message,
  icon = 'alert-circle-outline',
  onRetry,
  isCompact,
}: ErrorStateProps): ReactElement {
  const { t } = useTranslation();
  const shownTitle = title ?? t('errors.loadFailed.title');
  useAnnouncement(shownTitle);
  return (
    <EmptyState
      tone="red"
      icon={icon}
      title={shownTitle}
      message={message ?? t('errors.loadFailed.message')}
      action={onRetry && { label: t('buttons.tryAgain'), icon: 'refresh', onPress: onRetry }}
      isCompact={isCompact}
    />
  );
}
