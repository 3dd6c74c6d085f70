import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect } from 'react';

import { useConfirmLeaving } from '@/shared/hooks/useConfirmLeaving';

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
  const navigation = useNavigation();
  const confirmLeaving = useConfirmLeaving();

  usePreventRemove(phase === 'sending' || isSummaryUnsaved, ({ data }) => {
    if (phase === 'sending') return cancelWaiting();
    void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.dispatch(data.action));
  });

  useEffect(() => {
    if (phase === 'queued') navigation.navigate('Overview', { inspectionId }, { pop: true });
  }, [phase, navigation, inspectionId]);
}
