import { useState } from 'react';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { useDialog } from '@/shared/hooks/useDialog';

import { NewPinForm } from './NewPinForm';
import { PinEntry } from './PinEntry';

export function ChangePinScreen({ navigation }: ScreenProps<'ChangePin'>): ReactElement {
  const { t } = useTranslation('pin');
  const dialog = useDialog();
  const [isVerified, setIsVerified] = useState(false);
  const titleRow = { title: t('change.title'), onBack: navigation.goBack };

  function handleSaved(): void {
    navigation.goBack();
    void dialog.alert({
      tone: 'green',
      icon: 'lock-check-outline',
      title: t('change.savedTitle'),
      message: t('change.savedMessage'),
    });
  }

  if (isVerified)
    return <NewPinForm titleRow={titleRow} title={t('change.newTitle')} onSaved={handleSaved} />;
  return (
    <PinEntry
      header={{ titleRow, title: t('change.currentTitle'), subtitle: t('change.currentSubtitle') }}
      onAccepted={() => setIsVerified(true)}
    />
  );
}
