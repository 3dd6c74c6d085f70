import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { isEquipmentChanged } from '@/domain/equipment';
import type { EquipmentRow, EquipmentValues } from '@/domain/equipment';
import { setEquipmentValues, stepEquipmentQuantity } from '@/domain/inspectionEdits';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useEditInspection } from '@/shared/hooks/useEditInspection';
import { useInspection } from '@/shared/hooks/useInspection';
import { createStyles } from '@/shared/theme/createStyles';

import type { TabProps } from '../tabProps';
import { EquipmentDetails } from './EquipmentDetails';
import { QuantityStepper } from './QuantityStepper';

/** With less room than this, at 100% font scale, the stepper wraps under the name. */
const NAME_MIN_WIDTH = 145;

export function EquipmentCard({
  itemId,
  ...tabProps
}: TabProps & { itemId: string }): ReactElement | null {
  const row = useInspection(
    tabProps.inspectionId,
    ({ equipment }) => equipment.find(({ recorded }) => recorded.id === itemId) ?? null,
  ).data;
  // Refreshing the car can replace the note of an unchanged row, which the input must then show.
  return row ? <LoadedCard key={row.recorded.note} row={row} {...tabProps} /> : null;
}

function LoadedCard({
  row,
  inspectionId,
  isReadOnly,
}: TabProps & { row: EquipmentRow }): ReactElement {
  const { t } = useTranslation(['inspection', 'common']);
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  const editInspection = useEditInspection(inspectionId);
  const isChanged = isEquipmentChanged(row);
  const [isExpanded, setIsExpanded] = useState(isChanged);
  const { id, name, expectedQty } = row.recorded;
  const caption = [
    t('equipment.expected', { quantity: expectedQty }),
    !(isChanged && isExpanded && !isReadOnly) && t(`common:conditions.${row.condition}`),
    isChanged && t('equipment.changed'),
  ]
    .filter(Boolean)
    .join(' · ');

  async function storeValues(values: Partial<EquipmentValues>): Promise<boolean> {
    return (await editInspection(setEquipmentValues(id, values))) !== null;
  }

  function stepQuantity(step: number): void {
    setIsExpanded(true);
    void editInspection(stepEquipmentQuantity(id, step));
  }

  return (
    <Card padding="compact" outlineTone={isChanged ? 'amber' : undefined}>
      <View style={styles.topRow}>
        <Touchable
          aria-label={`${name}, ${caption}`}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={[styles.summary, { flexBasis: NAME_MIN_WIDTH * fontScale }]}
        >
          <View style={styles.nameRow}>
            <Text variant="label" style={styles.name}>
              {name}
            </Text>
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} tone="secondary" />
          </View>
          <Text variant="caption" tone={isChanged ? 'amber' : 'secondary'}>
            {caption}
          </Text>
        </Touchable>
        {isReadOnly ? (
          <Text variant="title" style={styles.quantity}>
            {row.actualQty}
          </Text>
        ) : (
          <QuantityStepper
            itemName={name}
            quantity={row.actualQty}
            onStep={stepQuantity}
            onChange={(actualQty) => void storeValues({ actualQty })}
          />
        )}
      </View>
      {isExpanded && (
        <EquipmentDetails row={row} isReadOnly={isReadOnly} storeValues={storeValues} />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  topRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  summary: {
    // Takes the free space of a shared line. A wrapped stepper fills its own line.
    flexGrow: 1000,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs,
    borderRadius: spacing.sm,
  },
  nameRow: { flexDirection: 'row', alignItems: 'center', gap: 2 },
  name: { flexShrink: 1 },
  quantity: { paddingHorizontal: spacing.md },
}));
