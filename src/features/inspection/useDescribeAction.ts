import { useTranslation } from 'react-i18next';

import type { Decision } from '@/domain/inspection';
import type { RepairType } from '@/shared/api/types';

type DescribeAction = (decision: Decision, assignedRepairType?: RepairType) => string | null;

/** Returns a function that describes a decision's action, or returns null when it has none. */
export function useDescribeAction(): DescribeAction {
  const { t } = useTranslation(['inspection', 'common']);
  return ({ action, newRepairType }, assignedRepairType) => {
    if (action === 'sorting') return t('decision.sorting');
    if (newRepairType === null) return null;
    const previous = assignedRepairType
      ? t(`common:repairTypes.${assignedRepairType}`)
      : t('decision.repairTypeChanged');
    return `${previous} → ${t(`common:repairTypes.${newRepairType}`)}`;
  };
}
