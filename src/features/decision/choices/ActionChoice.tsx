import { useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { validateRepairType } from '@/domain/decision';
import type { Inspection } from '@/domain/inspection';
import type { DecisionAction } from '@/shared/api/types';
import { OptionCard } from '@/shared/components/OptionCard';
import { Text } from '@/shared/components/Text';

import { ChoiceGroup } from './ChoiceGroup';
import { useStoreDecision } from './useStoreDecision';

const ACTIONS = ['none', 'sorting', 'changeRepair'] as const;

interface ActionChoiceProps {
  inspection: Inspection;
  isDisabled: boolean;
  onOpenRepairTypes: () => void;
}

export function ActionChoice({
  inspection,
  isDisabled,
  onOpenRepairTypes,
}: ActionChoiceProps): ReactElement {
  const { t } = useTranslation(['decision', 'common']);
  const storeDecision = useStoreDecision(inspection);
  const [hasChosen, setHasChosen] = useState(false);
  const { action, newRepairType, transferVerdict, car } = inspection;
  // `none` is also the stored default, which must not look chosen before anything is decided.
  const isUntouched = action === 'none' && transferVerdict === null && !hasChosen;
  const repairTypeError = validateRepairType(inspection, car.assignedRepairType);

  async function chooseAction(chosenAction: DecisionAction): Promise<void> {
    if (!(await storeDecision({ action: chosenAction }))) return;
    setHasChosen(true);
    if (chosenAction === 'changeRepair') onOpenRepairTypes();
  }

  function describeRepairChange(): ReactNode {
    const type = t(`common:repairTypes.${car.assignedRepairType}`);
    if (action !== 'changeRepair') return t('action.assignedType', { type });
    return (
      <>
        {`${type} → `}
        <Text variant="caption" weight="bold" tone={newRepairType ? 'green' : 'amber'}>
          {t(newRepairType ? `common:repairTypes.${newRepairType}` : 'repairType.required')}
        </Text>
      </>
    );
  }

  const descriptions = {
    none: undefined,
    sorting: t('action.sortingDescription'),
    changeRepair: describeRepairChange(),
  };
  return (
    <ChoiceGroup
      title={t('action.title')}
      error={repairTypeError === 'same_repair_type' ? t('repairType.same') : null}
    >
      {ACTIONS.map((option) => (
        <OptionCard
          key={option}
          title={t(`common:actions.${option}`)}
          description={descriptions[option]}
          isSelected={action === option && !isUntouched}
          isDisabled={isDisabled}
          onPress={() => void chooseAction(option)}
        />
      ))}
    </ChoiceGroup>
  );
}
