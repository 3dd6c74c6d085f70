import type {
  Car,
  DecisionAction,
  Delivery,
  Fix,
  RepairType,
  Station,
  TransferVerdict,
} from '@/shared/api/types';

import { createReportedFinding } from './createFinding';
import { createEquipmentRow } from './equipment';
import type { EquipmentRow } from './equipment';
import { isExtraFault } from './finding';
import type { Finding, Photo, VoiceNote } from './finding';
import type { InspectionStatus } from './status';

export interface Decision {
  transferVerdict: TransferVerdict | null;
  action: DecisionAction;
  newRepairType: RepairType | null;
}

export interface SendFailure {
  /** The server's error code, or `media_file_missing` when a file is gone from the phone. */
  code: string;
  /** The server's text; null when the failure has none. */
  text: string | null;
  /** The photo or voice note that caused the failure. */
  mediaId: string | null;
}

export interface Inspection extends Decision {
  id: string;
  userId: string;
  status: InspectionStatus;
  /** A snapshot: only `refreshCar` changes it. */
  car: Car;
  carFetchedAt: string;
  /** Null when `stationName` is blank or free text. */
  stationCode: string | null;
  stationName: string;
  launchFix: Fix;
  startFix: Fix;
  /** Reported faults, then extra faults. */
  findings: Finding[];
  /** Photos of the whole car. */
  photos: Photo[];
  equipment: EquipmentRow[];
  summary: string;
  /** `summary` was drafted from the findings and not edited since. */
  isSummaryDrafted: boolean;
  /** The sent inspection that accounting refused and that this one replaces. */
  correctedInspectionId: string | null;
  createdAt: string;
  updatedAt: string;
  conclusionFix: Fix | null;
  concludedAt: string | null;
  failure: SendFailure | null;
  sentAt: string | null;
  serverRef: string | null;
  /** The server already held a different conclusion under this id, and kept it. */
  isEarlierVersionKept: boolean;
  delivery: Delivery | null;
}

export const NOT_SENT = {
  conclusionFix: null,
  concludedAt: null,
  failure: null,
  sentAt: null,
  serverRef: null,
  isEarlierVersionKept: false,
  delivery: null,
} satisfies Partial<Inspection>;

export interface InspectionStart extends Pick<
  Inspection,
  'userId' | 'car' | 'carFetchedAt' | 'launchFix' | 'startFix' | 'createdAt'
> {
  station: Station | null;
}

export function createInspection(
  { station, ...start }: InspectionStart,
  createId: () => string,
): Inspection {
  const { car } = start;
  return {
    ...start,
    ...NOT_SENT,
    id: createId(),
    status: 'draft',
    stationCode: station?.code ?? null,
    stationName: station?.name ?? '',
    findings: car.faults.map((report) => createReportedFinding(createId(), car, report)),
    photos: [],
    equipment: car.equipment.map(createEquipmentRow),
    transferVerdict: null,
    action: 'none',
    newRepairType: null,
    summary: '',
    isSummaryDrafted: false,
    correctedInspectionId: null,
    updatedAt: start.createdAt,
  };
}

export function findFinding({ findings }: Inspection, findingId: string): Finding | null {
  return findings.find(({ id }) => id === findingId) ?? null;
}

/** The findings that keep the inspection a draft. A withdrawn report never does. */
export function getBlockingFindings({ findings }: Pick<Inspection, 'findings'>): Finding[] {
  return findings.filter((finding) => finding.verdict === 'pending' && !finding.isWithdrawn);
}

export function isInspectionComplete(inspection: Inspection): boolean {
  return inspection.transferVerdict !== null && getBlockingFindings(inspection).length === 0;
}

export interface FaultProgress {
  checkedCount: number;
  faultCount: number;
}

/** Counts the reported faults that still stand. */
export function getFaultProgress({ findings }: Pick<Inspection, 'findings'>): FaultProgress {
  const reported = findings.filter((finding) => !isExtraFault(finding) && !finding.isWithdrawn);
  return {
    checkedCount: reported.filter((finding) => finding.verdict !== 'pending').length,
    faultCount: reported.length,
  };
}

export function listPhotos(inspection: Pick<Inspection, 'findings' | 'photos'>): Photo[] {
  return [...inspection.findings.flatMap((finding) => finding.photos), ...inspection.photos];
}

export function listVoiceNotes({ findings }: Pick<Inspection, 'findings'>): VoiceNote[] {
  return findings.flatMap((finding) => finding.voiceNotes);
}
