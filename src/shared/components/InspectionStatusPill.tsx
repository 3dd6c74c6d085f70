import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { InspectionStatus } from '@/domain/status';

import { Pill } from './Pill';
import { statusAppearances } from './statusAppearances';

interface InspectionStatusPillProps {
  status: InspectionStatus;
}

export function InspectionStatusPill({ status }: InspectionStatusPillProps): ReactElement {
  const { t } = useTranslation();
  return <Pill {...statusAppearances[status]} label={t(`statuses.${status}`)} />;
}
