import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { DraftsSafeNote } from '@/features/access/DraftsSafeNote';
import { BottomBar } from '@/shared/components/BottomBar';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { FieldError } from '@/shared/components/FieldError';
import type { IconName } from '@/shared/components/Icon';
import { Screen } from '@/shared/components/Screen';
import { ScrollContent } from '@/shared/components/ScrollContent';
import { Spinner } from '@/shared/components/Spinner';
import { useAnnouncement } from '@/shared/hooks/useAnnouncement';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';
import type { Tone } from '@/shared/theme/palettes';

import { useLocationGate } from './useLocationGate';
import type { GateAction, GateState } from './useLocationGate';

/** The first action is the main one. */
const layouts: Record<GateState, { icon: IconName; tone: Tone; actions: GateAction[] }> = {
  undetermined: { icon: 'map-marker-radius-outline', tone: 'green', actions: ['allow'] },
  denied: { icon: 'map-marker-off-outline', tone: 'amber', actions: ['openSettings', 'recheck'] },
  approximate: {
    icon: 'map-marker-question-outline',
    tone: 'amber',
    actions: ['openSettings', 'recheck'],
  },
  servicesOff: {
    icon: 'crosshairs-off',
    tone: 'amber',
    actions: ['enableServices', 'openSettings'],
  },
  servicesOffManual: { icon: 'crosshairs-off', tone: 'amber', actions: ['openSettings'] },
  searching: { icon: 'crosshairs-gps', tone: 'green', actions: [] },
  timedOut: { icon: 'satellite-variant', tone: 'amber', actions: ['searchAgain'] },
};

export function LocationGateScreen(): ReactElement {
  const { t } = useTranslation(['locationGate', 'common']);
  const gate = useLocationGate();
  const { state } = gate;
  const { icon, tone, actions } = layouts[state];
  const title = t(`titles.${state}`);
  const message = t(state === 'timedOut' ? 'common:locationUnavailable' : `messages.${state}`);
  const labels: Record<GateAction, string> = {
    allow: t('allow'),
    enableServices: t('enableServices'),
    openSettings: t('common:buttons.openSettings'),
    recheck: t('common:buttons.tryAgain'),
    searchAgain: t('common:buttons.retry'),
  };
  useAnnouncement(title);
  useHardwareBack(BackHandler.exitApp);

  return (
    <Screen variant="plain">
      <ScrollContent>
        <EmptyState icon={icon} tone={tone} title={title} message={message}>
          {state === 'searching' && <Spinner size="large" />}
          {tone === 'amber' && <DraftsSafeNote />}
        </EmptyState>
      </ScrollContent>
      {actions.length > 0 && (
        <BottomBar>
          <FieldError isCentered message={gate.isUnchanged ? t('unchanged') : null} />
          {actions.map((action, index) => (
            <Button
              key={action}
              label={labels[action]}
              variant={index === 0 ? 'primary' : 'tonal'}
              onPress={() => void gate.actions[action]()}
            />
          ))}
        </BottomBar>
      )}
    </Screen>
  );
}
