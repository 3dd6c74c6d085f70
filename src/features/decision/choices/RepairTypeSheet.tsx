import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { validateRepairType } from '@/domain/decision';
import type { Inspection } from '@/domain/inspection';
import { useServices } from '@/services/ServicesContext';
import type { RepairType } from '@/shared/api/types';
import { OptionCard } from '@/shared/components/OptionCard';
import { Sheet } from '@/shared/components/Sheet';
import { SheetContent } from '@/shared/components/SheetContent';
import { useFormat } from '@/shared/hooks/useFormat';
import { useAppTheme } from '@/shared/theme/useAppTheme';

import { NextRepairBanner } from './NextRepairBanner';
import { useStoreDecision } from './useStoreDecision';

const REPAIR_TYPES = ['current', 'depot', 'capital'] as const;
const SHEET_HEIGHT = 400;

interface RepairTypeListProps {
  inspection: Inspection;
  onClose: () => void;
}

function RepairTypeList({ inspection, onClose }: RepairTypeListProps): ReactElement {
  const { t } = useTranslation(['decision', 'common']);
  const { spacing } = useAppTheme();
  const format = useFormat();
  const { haptics } = useServices().device;
  const storeDecision = useStoreDecision(inspection);
  const [refusedType, setRefusedType] = useState<RepairType | null>(null);
  const { car } = inspection;

  async function chooseType(newRepairType: RepairType): Promise<void> {
    const choice = { action: 'changeRepair', newRepairType } as const;
    if (validateRepairType(choice, car.assignedRepairType)) {
      haptics.play('error');
      setRefusedType(newRepairType);
    } else if (await storeDecision(choice)) {
      onClose();
    }
  }

  function describeHistory(type: RepairType): string {
    if (type === 'current') return t('repairType.unscheduled');
    const date = type === 'depot' ? car.lastDepotRepair : car.lastCapitalRepair;
    if (date === null) return t('repairType.neverDone');
    return t('repairType.lastDone', { date: format.formatCalendarDate(date) });
  }

  function describeType(type: RepairType): string {
    if (type !== car.assignedRepairType) return describeHistory(type);
    const assigned = t('repairType.assigned');
    return type === 'current' ? assigned : `${assigned} · ${describeHistory(type)}`;
  }

  return (
    <SheetContent>
      <View role="radiogroup" aria-label={t('repairType.title')} style={{ gap: spacing.sm }}>
        {REPAIR_TYPES.map((type) => (
          <OptionCard
            key={type}
            title={t(`common:repairTypes.${type}`)}
            description={describeType(type)}
            error={type === refusedType ? t('repairType.same') : null}
            isSelected={type === inspection.newRepairType}
            onPress={() => void chooseType(type)}
          />
        ))}
      </View>
      <NextRepairBanner dueDate={car.nextRepairDue} />
    </SheetContent>
  );
}

export function RepairTypeSheet({
  isOpen,
  ...listProps
}: RepairTypeListProps & { isOpen: boolean }): ReactElement {
  const { t } = useTranslation('decision');
  return (
    <Sheet
      isOpen={isOpen}
      onClose={listProps.onClose}
      title={t('repairType.title')}
      snapPoint={SHEET_HEIGHT}
    >
      <RepairTypeList {...listProps} />
    </Sheet>
  );
}
