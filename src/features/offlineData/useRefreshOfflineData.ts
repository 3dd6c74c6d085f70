import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/ServicesContext';
import { useDialog } from '@/shared/hooks/useDialog';

/** A refresh that the user asks for, so a failure is reported. */
export function useRefreshOfflineData(): { refresh: () => void; isRefreshing: boolean } {
  const { t } = useTranslation('home');
  const { sync } = useServices();
  const dialog = useDialog();
  const { mutate, isPending } = useMutation({
    mutationFn: () => sync.refreshAll(),
    onSettled(isUpdated) {
      if (isUpdated) return;
      void dialog.alert({
        tone: 'amber',
        icon: 'cloud-off-outline',
        title: t('offlineData.refreshFailed.title'),
        message: t('offlineData.refreshFailed.message'),
      });
    },
  });
  return { refresh: () => mutate(), isRefreshing: isPending };
}
