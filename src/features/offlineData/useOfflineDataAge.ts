import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useServices } from '@/services/ServicesContext';
import { useFormat } from '@/shared/hooks/useFormat';

/** When the catalogs were last updated, as a short text. */
export function useOfflineDataAge(): string {
  const { t } = useTranslation('home');
  const format = useFormat();
  const updatedAt = useStore(useServices().sync.catalogStore, (state) => state.updatedAt);
  return updatedAt === null ? t('offlineData.notDownloaded') : format.formatRelativeTime(updatedAt);
}
