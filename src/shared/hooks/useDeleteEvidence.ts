import { useTranslation } from 'react-i18next';

import type { InspectionEdit } from '@/domain/inspectionEdits';
import { listMediaPaths } from '@/domain/mediaPaths';
import { useServices } from '@/services/ServicesContext';

import { useDialog } from './useDialog';
import { useEditInspection } from './useEditInspection';

type DeleteEvidence = (
  question: { title: string; message: string },
  removal: InspectionEdit,
) => Promise<boolean>;

/**
 * Asks for a confirmation, stores `removal`, and only then deletes the files that the inspection
 * no longer names. Resolves to whether the removal was stored.
 */
export function useDeleteEvidence(inspectionId: string): DeleteEvidence {
  const { t } = useTranslation();
  const { files } = useServices().device;
  const dialog = useDialog();
  const editInspection = useEditInspection(inspectionId);

  return async (question, removal) => {
    const isConfirmed = await dialog.confirm({
      ...question,
      tone: 'red',
      icon: 'trash-can-outline',
      confirmLabel: t('buttons.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    let previousPaths: string[] = [];
    const edited = await editInspection((inspection) => {
      previousPaths = listMediaPaths(inspection);
      return removal(inspection);
    });
    if (!edited) return false;

    const keptPaths = new Set(listMediaPaths(edited));
    for (const path of previousPaths) if (!keptPaths.has(path)) files.deleteFile(path);
    return true;
  };
}
