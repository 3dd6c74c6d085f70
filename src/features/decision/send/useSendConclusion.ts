import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { findContradictions, findSendBlockers, getConfirmedFindings } from '@/domain/decision';
import type { Inspection } from '@/domain/inspection';
import type { PhotoTarget } from '@/domain/photoTarget';
import { useServices } from '@/services/ServicesContext';
import { showWriteFailure } from '@/services/showWriteFailure';
import { useDialog } from '@/shared/hooks/useDialog';
import { getTimestamp } from '@/shared/utils/getTimestamp';

import type { SummaryField } from '../summary/useSummaryField';
import { buildContradictionDialog } from './buildContradictionDialog';
import { useConclusionFix } from './useConclusionFix';

export interface ConclusionSender {
  /** `sending` lasts from the tap until the inspection is queued or the attempt ends. */
  phase: 'idle' | 'sending' | 'queued';
  isWaitingForFix: boolean;
  sendConclusion: () => Promise<void>;
  cancelWaiting: () => void;
}

interface SenderOptions {
  inspectionId: string;
  summary: SummaryField;
  unsavedPhotoTarget: PhotoTarget | null;
  /** Called when Send finds a send blocker. */
  onBlocked: () => void;
}

export function useSendConclusion({
  inspectionId,
  summary,
  unsavedPhotoTarget,
  onBlocked,
}: SenderOptions): ConclusionSender {
  const { t } = useTranslation('decision');
  const services = useServices();
  const { device, repositories, sync } = services;
  const dialog = useDialog();
  const { isWaiting, requestFix, cancelWaiting } = useConclusionFix();
  const [phase, setPhase] = useState<ConclusionSender['phase']>('idle');
  // A second tap can arrive before the render that disables the button.
  const isRunning = useRef(false);

  /** The read is queued behind every pending write. Resolves to null when the summary cannot be stored. */
  async function loadLatestInspection(): Promise<Inspection | null> {
    const stored = await repositories.inspections.findInspection(inspectionId);
    return stored?.summary === summary.text
      ? stored
      : summary.storeText(summary.text, summary.isDrafted);
  }

  /** Resolves to whether the inspection is queued. */
  async function queueConclusion(): Promise<boolean> {
    const inspection = await loadLatestInspection();
    if (!inspection) return false;
    if (findSendBlockers(inspection, unsavedPhotoTarget).length > 0) {
      device.haptics.play('error');
      onBlocked();
      return false;
    }
    if (inspection.status === 'failed') {
      await sync.sendAgain(inspectionId);
      return true;
    }

    const hasFaults = getConfirmedFindings(inspection).length > 0;
    const contradictions = findContradictions(inspection, hasFaults);
    const isAcknowledged =
      contradictions.length === 0 ||
      (await dialog.confirm(buildContradictionDialog(inspection, contradictions, t)));
    if (!isAcknowledged) return false;

    const conclusionFix = await requestFix();
    if (!conclusionFix) return false;
    await sync.sendInspection(inspectionId, {
      conclusionFix,
      concludedAt: getTimestamp(device.clock),
      acknowledgedContradictions: contradictions,
    });
    return true;
  }

  async function sendConclusion(): Promise<void> {
    if (isRunning.current) return;
    isRunning.current = true;
    setPhase('sending');
    Keyboard.dismiss();
    const isQueued = await queueConclusion().catch((error: unknown) => {
      showWriteFailure(services, error);
      return false;
    });
    if (isQueued) device.haptics.play('success');
    isRunning.current = isQueued;
    setPhase(isQueued ? 'queued' : 'idle');
  }

  return { phase, isWaitingForFix: isWaiting, sendConclusion, cancelWaiting };
}
