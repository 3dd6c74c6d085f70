import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { setStation } from '@/domain/inspectionEdits';
import { Sheet } from '@/shared/components/Sheet';
import { useEditInspection } from '@/shared/hooks/useEditInspection';
import { useInspection } from '@/shared/hooks/useInspection';

import { StationPicker } from './station/StationPicker';
import { selectStationField } from './station/stationField';

interface StationSheetProps {
  inspectionId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function StationSheet({ inspectionId, isOpen, onClose }: StationSheetProps): ReactNode {
  const { t } = useTranslation('inspection');
  const field = useInspection(inspectionId, selectStationField).data;
  const editInspection = useEditInspection(inspectionId);

  async function storeStation(name: string, code: string | null): Promise<void> {
    if (await editInspection(setStation(name, code))) onClose();
  }

  if (!field) return null;
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={t('station.title')}>
      <StationPicker field={field} onPick={(name, code) => void storeStation(name, code)} />
    </Sheet>
  );
}
