import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/Banner';
import { useIsStorageLow } from '@/shared/hooks/useIsStorageLow';

export function LowStorageBanner(): ReactNode {
  const { t } = useTranslation('camera');
  if (!useIsStorageLow()) return null;
  return (
    <Banner
      tone="amber"
      icon="harddisk"
      title={t('lowStorage.title')}
      message={t('lowStorage.message')}
    />
  );
}
