import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/domain/inspection';
import { Banner } from '@/shared/components/Banner';
import { useFormat } from '@/shared/hooks/useFormat';

/** Longer than the wait for a fix, so that a record fetched by the lookup itself has no banner. */
const CURRENT_RECORD_MAX_AGE_MS = 60_000;

interface CachedRecordBannerProps {
  inspection: Inspection;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** Shows the age of the record when the inspection started from the cache, until it is refreshed. */
export function CachedRecordBanner({
  inspection: { createdAt, carFetchedAt },
  isRefreshing,
  onRefresh,
}: CachedRecordBannerProps): ReactElement | null {
  const { t } = useTranslation(['inspection', 'common']);
  const format = useFormat();
  if (Date.parse(createdAt) - Date.parse(carFetchedAt) <= CURRENT_RECORD_MAX_AGE_MS) return null;
  // No-break spaces keep the date on one line.
  const time = format.formatDateTime(carFetchedAt).replaceAll(' ', '\u00A0');
  return (
    <Banner
      tone="blue"
      icon="history"
      title={t('cachedRecord.title', { time })}
      action={{
        label: t(isRefreshing ? 'common:loading' : 'cachedRecord.action'),
        onPress: onRefresh,
      }}
    />
  );
}
