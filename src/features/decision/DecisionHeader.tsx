import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GradientHeader } from '@/shared/components/GradientHeader';
import { useFormat } from '@/shared/hooks/useFormat';

interface DecisionHeaderProps {
  carNumber: string;
  right?: ReactNode;
}

export function DecisionHeader({ carNumber, right }: DecisionHeaderProps): ReactElement {
  const { t } = useTranslation('decision');
  const format = useFormat();
  const navigation = useNavigation();
  return (
    <GradientHeader
      title={t('title', { carNumber: format.formatCarNumber(carNumber) })}
      onBack={navigation.goBack}
      right={right}
    />
  );
}
