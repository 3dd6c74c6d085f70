import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/shared/components/Banner';

import type { StartState } from './useStartInspection';

const STEP_ICONS = {
  loadingCar: 'cloud-download-outline',
  waitingForFix: 'crosshairs-gps',
} as const;
const FAILURE_ICONS = {
  offline: 'cloud-off-outline',
  serverUnavailable: 'server-network-off',
  notFound: 'magnify-close',
} as const;

export function StartStatus({ state }: { state: StartState }): ReactElement | null {
  const { t } = useTranslation(['carLookup', 'common']);

  if (state.kind === 'running') {
    return <Banner tone="blue" icon={STEP_ICONS[state.step]} title={t(`steps.${state.step}`)} />;
  }
  if (state.kind !== 'failed') return null;

  const { failure } = state;
  if (failure === 'locationUnavailable') {
    return <Banner tone="red" icon="crosshairs-off" title={t('common:locationUnavailable')} />;
  }
  return (
    <Banner
      tone="red"
      icon={FAILURE_ICONS[failure]}
      title={t(`failures.${failure}.title`)}
      message={t(`failures.${failure}.message`)}
    />
  );
}
