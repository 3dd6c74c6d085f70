import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useDialog } from '@/shared/hooks/useDialog';

import type { ConclusionSender } from './send/useSendConclusion';

/**
 * Returns to the overview once the inspection is queued. While sending, Back only cancels the wait
 * for a fix. With an unsaved summary, it asks first.
 */
export function useDecisionExit(
  inspectionId: string,
  { phase, cancelWaiting }: ConclusionSender,
  isSummaryUnsaved: boolean,
): void {
  const { t } = useTranslation('finding');
  const navigation = useNavigation();
  const dialog = useDialog();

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

  usePreventRemove(phase === 'sending' || isSummaryUnsaved, ({ data }) => {
    if (phase === 'sending') return cancelWaiting();
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (phase === 'queued') navigation.navigate('Overview', { inspectionId }, { pop: true });
  }, [phase, navigation, inspectionId]);
}
