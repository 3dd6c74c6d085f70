import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { useServices } from '@/services/ServicesContext';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';

import { PinEntry } from './PinEntry';

export function UnlockScreen(): ReactElement {
  const { t } = useTranslation('pin');
  const { access } = useServices();
  const { displayName } = useCurrentUser();
  useHardwareBack(BackHandler.exitApp);
  return (
    <PinEntry
      header={{ title: displayName, subtitle: t('unlock.subtitle') }}
      footerAction={{ label: t('unlock.forgotPin'), onPress: access.startPinReset }}
    />
  );
}
