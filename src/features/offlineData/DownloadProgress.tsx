import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import { Card } from '@/shared/components/Card';
import { ProgressBar } from '@/shared/components/ProgressBar';
import { Text } from '@/shared/components/Text';

export function DownloadProgress(): ReactElement {
  const { t } = useTranslation('home');
  const progress = useStore(useServices().sync.catalogStore, (state) => state.progress);
  return (
    <Card>
      <Text variant="label">{t('offlineData.downloading')}</Text>
      <ProgressBar value={progress} label={t('offlineData.downloading')} />
    </Card>
  );
}
