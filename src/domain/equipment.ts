import type { EquipmentItem } from '@/shared/api/types';

export type EquipmentValues = Pick<EquipmentItem, 'actualQty' | 'condition' | 'note'>;

/** The inspector's values beside the item as the company system recorded it. */
export interface EquipmentRow extends EquipmentValues {
  recorded: EquipmentItem;
}

export function createEquipmentRow(recorded: EquipmentItem): EquipmentRow {
  const { actualQty, condition, note } = recorded;
  return { recorded, actualQty, condition, note };
}

export function isEquipmentChanged({
  recorded,
  actualQty,
  condition,
  note,
}: EquipmentRow): boolean {
  return (
    actualQty !== recorded.actualQty ||
    condition !== recorded.condition ||
    note.trim() !== recorded.note.trim()
  );
}
