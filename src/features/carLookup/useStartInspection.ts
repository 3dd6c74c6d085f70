import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { createInspection } from '@/domain/inspection';
import type { Inspection } from '@/domain/inspection';
import { LocationUnavailableError } from '@/services/locationTracker';
import { useServices } from '@/services/ServicesContext';
import { showWriteFailure } from '@/services/showWriteFailure';
import { useCurrentUser } from '@/shared/hooks/useCurrentUser';
import { getTimestamp } from '@/shared/utils/getTimestamp';

import { classifyCarFailure, loadCar } from './loadCar';
import type { CarFailure } from './loadCar';

export type StartState =
  | { kind: 'idle' }
  | { kind: 'running'; step: 'loadingCar' | 'waitingForFix' }
  | { kind: 'failed'; failure: CarFailure | 'locationUnavailable'; retry: () => void }
  | { kind: 'unsent'; inspection: Inspection };

interface InspectionStarter {
  state: StartState;
  /** Creates a draft, unless the car has an unsent inspection. */
  lookUpCar(carNumber: string): void;
  /** Creates a draft, also when the car has an unsent inspection. */
  startNewInspection(carNumber: string): void;
  resetState(): void;
}

/** Calls made while a start is running are ignored, and leaving the screen cancels the start. */
export function useStartInspection(onStarted: (inspectionId: string) => void): InspectionStarter {
  const services = useServices();
  const { repositories, location, device } = services;
  const userId = useCurrentUser().id;
  const [state, setState] = useState<StartState>({ kind: 'idle' });
  const runningStart = useRef<AbortController | null>(null);
  useFocusEffect(useCallback(() => () => runningStart.current?.abort(), []));

  async function createDraft(carNumber: string, signal: AbortSignal): Promise<void> {
    setState({ kind: 'running', step: 'loadingCar' });
    const { record, fetchedAt } = await loadCar(services, carNumber);
    setState({ kind: 'running', step: 'waitingForFix' });
    const startFix = await location.requestFix();
    const station = await repositories.catalogs.findNearestStation(startFix);
    if (signal.aborted) return;

    const inspection = createInspection(
      {
        userId,
        car: record,
        carFetchedAt: fetchedAt,
        station,
        startFix,
        launchFix: location.store.getState().launchFix ?? startFix,
        createdAt: getTimestamp(device.clock),
      },
      () => device.crypto.createUuid(),
    );
    await repositories.inspections.addInspection(inspection);
    device.haptics.play('success');
    onStarted(inspection.id);
  }

  function showFailure(error: unknown, retry: () => void): void {
    const failure =
      error instanceof LocationUnavailableError ? 'locationUnavailable' : classifyCarFailure(error);
    if (failure) {
      device.haptics.play('error');
      setState({ kind: 'failed', failure, retry });
    } else {
      showWriteFailure(services, error);
      setState({ kind: 'idle' });
    }
  }

  async function runStart(carNumber: string, shouldOfferUnsent: boolean): Promise<void> {
    if (runningStart.current) return;
    const controller = new AbortController();
    runningStart.current = controller;
    try {
      const inspection = shouldOfferUnsent
        ? await repositories.inspections.findUnsentInspection(userId, carNumber)
        : null;
      if (inspection) {
        runningStart.current = null;
        setState({ kind: 'unsent', inspection });
      } else {
        // `runningStart` stays set after a success, so a tap during the transition creates nothing.
        await createDraft(carNumber, controller.signal);
      }
    } catch (error) {
      if (controller.signal.aborted) return;
      runningStart.current = null;
      showFailure(error, () => void runStart(carNumber, shouldOfferUnsent));
    }
  }

  return {
    state,
    lookUpCar: (carNumber) => void runStart(carNumber, true),
    startNewInspection: (carNumber) => void runStart(carNumber, false),
    resetState: () => setState({ kind: 'idle' }),
  };
}
