import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { NormState } from '@/domain/measurement';

import { Pill } from './Pill';

export function NormPill({ state }: { state: NormState }): ReactElement {
  const { t } = useTranslation();
  return state === 'within' ? (
    <Pill tone="green" icon="check-circle" label={t('norm.within')} />
  ) : (
    <Pill tone="amber" icon="alert" label={t('norm.outside')} />
  );
}
