import { normalizeEnteredText } from '@/domain/enteredText';
import { isEquipmentChanged } from '@/domain/equipment';
import type { EquipmentRow } from '@/domain/equipment';

import type { ReportField } from './Report';
import type { ReportLocale } from './ReportLocale';

function describeRow(row: EquipmentRow, { t }: ReportLocale): ReportField {
  const { recorded } = row;
  const note = normalizeEnteredText(row.note);
  const recordedNote = recorded.note.trim();
  const partNumbers = recorded.partNumbers.join(', ');
  const valueLines = [
    t('equipment.quantity', {
      actualQty: row.actualQty,
      expectedQty: recorded.expectedQty,
      condition: t(`common:conditions.${row.condition}`),
    }),
    note && t('equipment.note', { note }),
  ];
  const detailLines = [
    t('equipment.recorded', {
      actualQty: recorded.actualQty,
      condition: t(`common:conditions.${recorded.condition}`),
    }),
    recordedNote && recordedNote !== note && t('equipment.recordedNote', { note: recordedNote }),
    partNumbers && t('equipment.partNumbers', { partNumbers }),
  ];
  return {
    label: recorded.name,
    value: valueLines.filter(Boolean).join('\n'),
    detail: detailLines.filter(Boolean).join('\n'),
  };
}

/** One field for each changed row. */
export function describeEquipment(equipment: EquipmentRow[], locale: ReportLocale): ReportField[] {
  return equipment.filter(isEquipmentChanged).map((row) => describeRow(row, locale));
}
