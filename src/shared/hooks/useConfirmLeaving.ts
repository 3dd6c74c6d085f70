import { useTranslation } from 'react-i18next';

import { useDialog } from './useDialog';

/** Returns a function that asks whether to leave a screen whose last change could not be stored. */
export function useConfirmLeaving(): () => Promise<boolean> {
  const { t } = useTranslation('finding');
  const dialog = useDialog();
  return () =>
    dialog.confirm({
      icon: 'content-save-alert',
      title: t('unsaved.title'),
      message: t('unsaved.message'),
      confirmLabel: t('unsaved.leave'),
      cancelLabel: t('unsaved.stay'),
      isCancelPrimary: true,
    });
}
