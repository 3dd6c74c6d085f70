import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { ScreenProps } from '@/navigation/routes';
import { useServices } from '@/services/ServicesContext';
import { Banner } from '@/shared/components/Banner';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { Card } from '@/shared/components/Card';
import { GradientHeader } from '@/shared/components/GradientHeader';
import { InfoRow } from '@/shared/components/InfoRow';
import { ListRow } from '@/shared/components/ListRow';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Text } from '@/shared/components/Text';
import { useFormat } from '@/shared/hooks/useFormat';
import { useIsOffline } from '@/shared/hooks/useIsOffline';

import { DownloadProgress } from './DownloadProgress';
import { useRefreshOfflineData } from './useRefreshOfflineData';

export function OfflineDataScreen({ navigation }: ScreenProps<'OfflineData'>): ReactElement {
  const { t } = useTranslation('home', { keyPrefix: 'offlineData' });
  const format = useFormat();
  const { sync, device } = useServices();
  const catalogs = useStore(sync.catalogStore);
  const isOffline = useIsOffline();
  const { refresh, isRefreshing } = useRefreshOfflineData();
  const freeBytes = device.files.getFreeBytes();
  const { carCount, stationCount, faultCodeCount, carsUpdatedAt } = catalogs;
  const rows = [
    { icon: 'train-car-gondola', title: t('cars'), count: carCount, updatedAt: carsUpdatedAt },
    {
      icon: 'map-marker-outline',
      title: t('stations'),
      count: stationCount,
      updatedAt: catalogs.updatedAt,
    },
    {
      icon: 'alert-circle-outline',
      title: t('faultCodes'),
      count: faultCodeCount,
      updatedAt: catalogs.updatedAt,
    },
  ] as const;

  function describeUpdate(updatedAt: string | null): string {
    return updatedAt === null
      ? t('notDownloaded')
      : t('updated', { time: format.formatDateTime(updatedAt) });
  }

  return (
    <Screen>
      <GradientHeader title={t('title')} onBack={navigation.goBack} />
      <ScrollContent>
        {isOffline && <Banner tone="amber" icon="cloud-off-outline" title={t('offline')} />}
        {catalogs.isRefreshing && <DownloadProgress />}
        <Card padding="rows">
          {rows.map(({ icon, title, count, updatedAt }) => (
            <ListRow
              key={title}
              icon={icon}
              iconTone="green"
              title={title}
              description={describeUpdate(updatedAt)}
              right={<Text variant="label">{count}</Text>}
            />
          ))}
        </Card>
        <Card>
          <InfoRow label={t('size')} value={format.formatBytes(catalogs.sizeBytes)} />
          {freeBytes !== null && (
            <InfoRow hasDivider label={t('freeSpace')} value={format.formatBytes(freeBytes)} />
          )}
        </Card>
        <Text variant="caption" tone="secondary" align="center">
          {t('explanation')}
        </Text>
      </ScrollContent>
      <BottomBar>
        <Button label={t('refresh')} icon="refresh" isLoading={isRefreshing} onPress={refresh} />
      </BottomBar>
    </Screen>
  );
}
