import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Inspection } from '@/domain/inspection';
import { useServices } from '@/services/ServicesContext';
import { showWriteFailure } from '@/services/showWriteFailure';
import { Banner } from '@/shared/components/Banner';
import { Button } from '@/shared/components/Button';

import { useHasCorrection } from './useHasCorrection';

/** Accounting's reason for refusing a sent inspection, and the button that opens its correction. */
export function RefusalNotice({ inspection }: { inspection: Inspection }): ReactNode {
  const { t } = useTranslation('sending');
  const services = useServices();
  const navigation = useNavigation();
  const hasCorrection = useHasCorrection(inspection);
  const correction = useMutation({
    mutationFn: () => services.sync.correctInspection(inspection.id),
    onError: (error) => showWriteFailure(services, error),
  });

  function openCorrection(): void {
    // A callback passed to `mutate` does not run once the user has left the screen.
    correction.mutate(undefined, {
      onSuccess: (inspectionId) =>
        navigation.dispatch(StackActions.replace('Overview', { inspectionId })),
    });
  }

  return (
    <>
      <Banner
        tone="red"
        title={inspection.delivery?.refusalText || t('refusal.noReason')}
        message={t(hasCorrection ? 'refusal.correctedHint' : 'refusal.hint')}
      />
      <Button
        isCompact
        variant={hasCorrection ? 'tonal' : 'primary'}
        icon="file-edit-outline"
        label={t(hasCorrection ? 'buttons.openCorrection' : 'buttons.correct')}
        isLoading={correction.isPending}
        onPress={openCorrection}
      />
    </>
  );
}
