import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { DownloadProgress } from '@/features/offlineData/DownloadProgress';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/shared/components/Banner';
import { useIsOffline } from '@/shared/hooks/useIsOffline';
import { useIsStorageLow } from '@/shared/hooks/useIsStorageLow';

/** Later downloads replace a working cache, so only the first one is shown here. */
function FirstDownloadBanner(): ReactElement | null {
  const { t } = useTranslation(['home', 'common']);
  const { sync } = useServices();
  const { updatedAt, isRefreshing, hasFailed } = useStore(sync.catalogStore);
  if (updatedAt !== null) return null;
  if (isRefreshing) return <DownloadProgress />;
  if (!hasFailed) return null;
  return (
    <Banner
      tone="red"
      title={t('firstDownloadFailed.title')}
      message={t('firstDownloadFailed.message')}
      action={{ label: t('common:buttons.retry'), onPress: () => void sync.refreshAll() }}
    />
  );
}

export function HomeBanners({ queuedCount }: { queuedCount: number }): ReactElement {
  const { t } = useTranslation('home');
  const isOffline = useIsOffline();
  const isStorageLow = useIsStorageLow();
  const offlineText =
    queuedCount > 0 ? t('offlineWithQueue', { count: queuedCount }) : t('offline');
  return (
    <>
      {isOffline && <Banner tone="amber" icon="cloud-off-outline" title={offlineText} />}
      {isStorageLow && (
        <Banner tone="amber" title={t('storageLow.title')} message={t('storageLow.message')} />
      )}
      <FirstDownloadBanner />
    </>
  );
}
