import { useRef } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { createExtraFinding } from '@/domain/createFinding';
import { addExtraFinding } from '@/domain/inspectionEdits';
import { LIMITS } from '@/domain/limits';
import { useServices } from '@/services/ServicesContext';
import type { FaultCode } from '@/shared/api/types';
import { EmptyState } from '@/shared/components/EmptyState';
import { Sheet } from '@/shared/components/Sheet';
import { useEditInspection } from '@/shared/hooks/useEditInspection';
import { useInspection } from '@/shared/hooks/useInspection';

import { FaultCatalogSearch } from './FaultCatalogSearch';

interface AddExtraFaultSheetProps {
  inspectionId: string;
  isOpen: boolean;
  onClose: () => void;
  /** Called after `onClose`, once the finding is stored. */
  onAdded: (findingId: string) => void;
}

export function AddExtraFaultSheet({
  inspectionId,
  isOpen,
  onClose,
  onAdded,
}: AddExtraFaultSheetProps): ReactElement {
  const { t } = useTranslation('finding');
  const { crypto } = useServices().device;
  const editInspection = useEditInspection(inspectionId);
  const listedCodes =
    useInspection(inspectionId, ({ findings }) => findings.map(({ faultCode }) => faultCode))
      .data ?? [];
  const isAdding = useRef(false);

  async function addFault(fault: FaultCode): Promise<void> {
    if (isAdding.current) return;
    isAdding.current = true;
    const finding = createExtraFinding(crypto.createUuid(), fault);
    const edited = await editInspection(addExtraFinding(finding));
    isAdding.current = false;
    if (!edited) return;
    onClose();
    onAdded(finding.id);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('catalog.title')}>
      {listedCodes.length < LIMITS.findingCount ? (
        <FaultCatalogSearch listedCodes={listedCodes} onPick={(fault) => void addFault(fault)} />
      ) : (
        <EmptyState
          isCompact
          tone="amber"
          icon="playlist-remove"
          title={t('catalog.limitReached.title')}
          message={t('catalog.limitReached.message', { limit: LIMITS.findingCount })}
        />
      )}
    </Sheet>
  );
}
