import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/shared/hooks/useDialog';

/** Makes Back ask first while `hasUnsavedChanges`, and returns a function that closes without asking. */
export function useCloseEditor(hasUnsavedChanges: boolean): () => void {
  const { t } = useTranslation('finding');
  const navigation = useNavigation();
  const dialog = useDialog();
  const [isClosing, setIsClosing] = useState(false);

  function confirmLeaving(): Promise<boolean> {
    return dialog.confirm({
      icon: 'content-save-alert',
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('unsaved.leave'),
      cancelLabel: t('unsaved.stay'),
      isCancelPrimary: true,
    });
  }

  usePreventRemove(hasUnsavedChanges && !isClosing, ({ data }) => {
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (isClosing) navigation.goBack();
  }, [isClosing, navigation]);

  return () => setIsClosing(true);
}
