import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler } from 'react-native';

import { useSignOut } from '@/features/auth/useSignOut';
import { useHardwareBack } from '@/shared/hooks/useHardwareBack';

import { NewPinForm } from './NewPinForm';

export function PinSetupScreen(): ReactElement {
  const { t } = useTranslation('pin');
  const signOut = useSignOut();
  useHardwareBack(BackHandler.exitApp);
  return (
    <NewPinForm
      title={t('setup.title')}
      footerAction={{ label: t('setup.otherNumber'), onPress: signOut }}
    />
  );
}
