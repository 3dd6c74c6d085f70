import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/domain/inspection';
import { OptionCard } from '@/shared/components/OptionCard';

import { ChoiceGroup } from './ChoiceGroup';
import { useStoreDecision } from './useStoreDecision';

const TRANSFER_VERDICTS = ['confirm', 'reject'] as const;

interface TransferChoiceProps {
  inspection: Inspection;
  isDisabled: boolean;
  /** Send has been refused, so a missing verdict is shown as an error. */
  isValidated: boolean;
}

export function TransferChoice({
  inspection,
  isDisabled,
  isValidated,
}: TransferChoiceProps): ReactElement {
  const { t } = useTranslation('decision');
  const storeDecision = useStoreDecision(inspection);
  const isMissing = isValidated && inspection.transferVerdict === null;
  return (
    <ChoiceGroup title={t('transfer.title')} error={isMissing ? t('transfer.required') : null}>
      {TRANSFER_VERDICTS.map((transferVerdict) => (
        <OptionCard
          key={transferVerdict}
          title={t(`transfer.${transferVerdict}.title`)}
          description={t(`transfer.${transferVerdict}.description`)}
          isSelected={inspection.transferVerdict === transferVerdict}
          isDisabled={isDisabled}
          onPress={() => void storeDecision({ transferVerdict })}
        />
      ))}
    </ChoiceGroup>
  );
}
