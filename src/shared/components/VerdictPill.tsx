import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Pill } from './Pill';
import { verdictAppearances, type DisplayedVerdict } from './statusAppearances';

export function VerdictPill({ verdict }: { verdict: DisplayedVerdict }): ReactElement {
  const { t } = useTranslation();
  return <Pill {...verdictAppearances[verdict]} label={t(`verdicts.${verdict}`)} />;
}
