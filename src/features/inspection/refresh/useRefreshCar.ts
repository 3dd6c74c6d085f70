import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { listCarChanges } from '@/domain/carChanges';
import type { CarChange } from '@/domain/carChanges';
import { refreshCar } from '@/domain/refreshCar';
import { isEditable } from '@/domain/status';
import { classifyCarFailure, downloadCar } from '@/features/carLookup/loadCar';
import { useServices } from '@/services/ServicesContext';
import { showWriteFailure } from '@/services/showWriteFailure';
import { useDialog } from '@/shared/hooks/useDialog';

interface CarRefresher {
  startRefresh(): void;
  isRefreshing: boolean;
  /** The changes of the last refresh, until `dismissChanges`. */
  changes: CarChange[];
  dismissChanges(): void;
}

export function useRefreshCar(inspectionId: string, carNumber: string): CarRefresher {
  const { t } = useTranslation('inspection');
  const services = useServices();
  const dialog = useDialog();
  const { inspections } = services.repositories;

  /** Null when the inspection was sent or deleted during the request. */
  async function applyCurrentRecord(): Promise<CarChange[] | null> {
    const { record, fetchedAt } = await downloadCar(services, carNumber);
    const before = await inspections.findInspection(inspectionId);
    if (!before || !isEditable(before.status)) return null;
    const edit = refreshCar(record, fetchedAt, () => services.device.crypto.createUuid());
    return listCarChanges(before, await inspections.editInspection(inspectionId, edit));
  }

  function showResult(changes: CarChange[] | null): void {
    if (changes?.length !== 0) return;
    void dialog.alert({
      tone: 'green',
      title: t('refresh.unchanged.title'),
      message: t('refresh.unchanged.message'),
    });
  }

  function showFailure(error: Error): void {
    const failure = classifyCarFailure(error);
    if (!failure) return showWriteFailure(services, error);
    void dialog.alert({
      tone: 'red',
      title: t('refresh.failed'),
      message: t(`refresh.failures.${failure}`),
    });
  }

  const { mutate, reset, isPending, data } = useMutation({
    mutationFn: applyCurrentRecord,
    onSuccess: showResult,
    onError: showFailure,
  });

  return {
    startRefresh() {
      if (!isPending) mutate();
    },
    isRefreshing: isPending,
    changes: data ?? [],
    dismissChanges: reset,
  };
}
