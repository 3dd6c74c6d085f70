import { randomUUID } from 'node:crypto';

import { loadSampleRecords } from '@dev/data/sampleRecords';
import { GRAY_JPEG } from '@dev/gateways/media/grayJpeg';

import type { Conclusion, ConclusionFinding } from '@/shared/api/types';

import type { Inspector } from './fixtures';

/** Has one fault, code 102. Far from Taiga depot, so the app's tests never see its history. */
export const inspectedCar = loadSampleRecords().cars.find(({ number }) => number === '29501764')!;

interface Upload {
  mediaId: string;
  inspectionId: string;
  kind?: 'photo' | 'voice';
  bytes?: Uint8Array<ArrayBuffer>;
}

export function uploadMedia(
  { client }: Inspector,
  { mediaId, inspectionId, kind = 'photo', bytes = GRAY_JPEG }: Upload,
) {
  const form = new FormData();
  form.append('mediaId', mediaId);
  form.append('inspectionId', inspectionId);
  form.append('kind', kind);
  form.append('file', new Blob([bytes]), 'media');
  return client.post('/media', form);
}

export function postConclusion({ client }: Inspector, conclusion: Conclusion) {
  return client.post('/inspections', conclusion, { headers: { 'Idempotency-Key': conclusion.id } });
}

function createFix() {
  return {
    lat: 51.84072,
    lon: 107.58254,
    accuracyMeters: 8,
    capturedAt: new Date().toISOString(),
    isMocked: false,
  };
}

export function createPhoto() {
  return { mediaId: randomUUID(), takenAt: new Date().toISOString(), fix: createFix() };
}

/** By default a rejected finding with a comment, which needs no upload. */
export function createFinding(overrides: Partial<ConclusionFinding> = {}): ConclusionFinding {
  const { faultReportId, code, title } = inspectedCar.faults[0]!;
  return {
    id: randomUUID(),
    faultReportId,
    faultCode: code,
    title,
    isExtra: false,
    isWithdrawn: false,
    verdict: 'rejected',
    text: 'The flange is within the norm.',
    description: '',
    measurementTemplates: inspectedCar.measurementTemplates,
    measurements: [{ templateId: 'flange-thickness', value: 26.5 }],
    photos: [],
    voiceNotes: [],
    ...overrides,
  };
}

export function createConclusion(
  { user }: Inspector,
  overrides: Partial<Conclusion> = {},
): Conclusion {
  const now = new Date().toISOString();
  return {
    id: randomUUID(),
    authorId: user.id,
    correctedInspectionId: null,
    carNumber: inspectedCar.number,
    detachmentId: inspectedCar.detachmentId,
    assignedRepairType: inspectedCar.assignedRepairType,
    stationCode: inspectedCar.stationCode,
    stationName: inspectedCar.stationName,
    launchFix: createFix(),
    startFix: createFix(),
    conclusionFix: createFix(),
    startedAt: now,
    concludedAt: now,
    transferVerdict: 'reject',
    action: 'none',
    newRepairType: null,
    summary: '',
    acknowledgedContradictions: [],
    findings: [createFinding()],
    photos: [],
    equipment: inspectedCar.equipment.map((item) => ({ ...item, changed: false })),
    ...overrides,
  };
}
