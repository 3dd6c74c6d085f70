import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/domain/inspection';
import { getMediaDirectory } from '@/domain/mediaPaths';
import { useServices } from '@/services/ServicesContext';
import { showWriteFailure } from '@/services/showWriteFailure';
import { useDialog } from '@/shared/hooks/useDialog';
import { useFormat } from '@/shared/hooks/useFormat';

/** Returns a function that asks, deletes the inspection and its files, and leaves the overview. */
export function useDeleteInspection({ id, car }: Inspection): () => Promise<void> {
  const { t } = useTranslation(['inspection', 'common']);
  const services = useServices();
  const dialog = useDialog();
  const format = useFormat();
  const navigation = useNavigation();

  return async () => {
    const isConfirmed = await dialog.confirm({
      tone: 'red',
      icon: 'delete-outline',
      title: t('delete.title'),
      message: t('delete.message', { carNumber: format.formatCarNumber(car.number) }),
      confirmLabel: t('common:buttons.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    const { files } = services.device;
    try {
      // The row goes first, so that a failure never leaves an inspection without its files.
      await services.repositories.inspections.deleteInspection(id);
      navigation.goBack();
      for (const path of files.listFiles(getMediaDirectory(id))) files.deleteFile(path);
    } catch (error) {
      showWriteFailure(services, error);
    }
  };
}
