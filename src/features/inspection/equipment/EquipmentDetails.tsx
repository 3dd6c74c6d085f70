import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { isEquipmentChanged } from '@/domain/equipment';
import type { EquipmentRow, EquipmentValues } from '@/domain/equipment';
import { LIMITS } from '@/domain/limits';
import { Chip } from '@/shared/components/Chip';
import { Text } from '@/shared/components/Text';
import { TextField } from '@/shared/components/TextField';
import { createStyles } from '@/shared/theme/createStyles';

const CONDITIONS = ['ok', 'damaged', 'missing'] as const;

interface EquipmentDetailsProps {
  row: EquipmentRow;
  isReadOnly: boolean;
  /** Resolves to false when the write fails. */
  storeValues: (values: Partial<EquipmentValues>) => Promise<boolean>;
}

export function EquipmentDetails({
  row,
  isReadOnly,
  storeValues,
}: EquipmentDetailsProps): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const styles = useStyles();
  const [note, setNote] = useState(row.note);
  const [isNoteUnsaved, setIsNoteUnsaved] = useState(false);
  const { name, partNumbers, actualQty, condition } = row.recorded;

  async function changeNote(text: string): Promise<void> {
    setNote(text);
    setIsNoteUnsaved(!(await storeValues({ note: text })));
  }

  return (
    <>
      {!isReadOnly && (
        <>
          <View
            role="radiogroup"
            aria-label={t('equipment.condition', { name })}
            style={styles.wrap}
          >
            {CONDITIONS.map((option) => (
              <Chip
                key={option}
                label={t(`common:conditions.${option}`)}
                isSelected={row.condition === option}
                isCompact
                onPress={() => void storeValues({ condition: option })}
              />
            ))}
          </View>
          <TextField
            label={t('equipment.note', { name })}
            isLabelHidden
            placeholder={t('equipment.notePlaceholder')}
            value={note}
            onChangeText={(text) => void changeNote(text)}
            onBlur={() => isNoteUnsaved && void changeNote(note)}
            error={isNoteUnsaved ? t('equipment.noteUnsaved') : undefined}
            maxLength={LIMITS.equipmentNoteLength}
            returnKeyType="done"
          />
        </>
      )}
      <View style={styles.record}>
        {isReadOnly && row.note.trim() !== '' && <Text>{row.note.trim()}</Text>}
        <Text variant="caption" tone={isEquipmentChanged(row) ? 'default' : 'secondary'}>
          {t('equipment.recorded', {
            quantity: actualQty,
            condition: t(`common:conditions.${condition}`),
          })}
        </Text>
        {partNumbers.length > 0 && (
          <>
            <Text variant="caption" tone="secondary">
              {t('equipment.partNumbers')}
            </Text>
            <View style={styles.wrap}>
              {partNumbers.map((partNumber, index) => (
                <Text key={index} variant="caption" weight="semiBold" style={styles.partNumber}>
                  {partNumber}
                </Text>
              ))}
            </View>
          </>
        )}
      </View>
    </>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  wrap: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  record: { gap: 6, paddingHorizontal: spacing.xs, paddingBottom: 2 },
  partNumber: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: spacing.sm,
    overflow: 'hidden',
    backgroundColor: colors.background,
  },
}));
