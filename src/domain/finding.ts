import type { FaultReport, Fix, MeasurementTemplate, Verdict } from '@/shared/api/types';

import { normalizeEnteredText } from './enteredText';
import { LIMITS } from './limits';
import { getNormState, parseDecimal, validateReading } from './measurement';
import type { NormState, ReadingError } from './measurement';

/** Paths are relative to the documents directory. `id` is the server's `mediaId`. */
export interface Photo {
  id: string;
  path: string;
  thumbnailPath: string;
  takenAt: string;
  fix: Fix;
}

export interface VoiceNote {
  id: string;
  path: string;
  durationSec: number;
}

export interface Finding {
  id: string;
  faultCode: string;
  title: string;
  /** Null for an extra fault. */
  report: FaultReport | null;
  /** The railway has withdrawn `report` since the inspection started. */
  isWithdrawn: boolean;
  templates: MeasurementTemplate[];
  /** Leaves `pending` only when the finding is saved and passes its rules. */
  verdict: Verdict | 'pending';
  /** The verdict chosen in the editor, saved or not. Always `confirmed` for an extra fault. */
  draftVerdict: Verdict | null;
  /** The text as typed, valid or not, by template id. */
  readings: Record<string, string>;
  text: string;
  description: string;
  photos: Photo[];
  voiceNotes: VoiceNote[];
}

export type FindingError =
  | { field: 'reading'; templateId: string; code: ReadingError }
  | { field: 'verdict'; code: 'verdict_required' }
  | { field: 'description'; code: 'description_required' }
  | { field: 'photos'; code: 'photo_required' | 'evidence_required' | 'too_many_photos' };

export interface ParsedReading {
  template: MeasurementTemplate;
  value: number;
  normState: NormState | null;
}

export function isExtraFault(finding: Pick<Finding, 'report'>): boolean {
  return finding.report === null;
}

/** The rules that the finding breaks with its draft verdict, in the editor's field order. */
export function validateFinding(finding: Finding): FindingError[] {
  const { draftVerdict, photos } = finding;
  const errors: FindingError[] = [];
  if (isExtraFault(finding) && normalizeEnteredText(finding.description) === '') {
    errors.push({ field: 'description', code: 'description_required' });
  }
  for (const template of finding.templates) {
    const isRequired = template.required && draftVerdict === 'confirmed';
    const code = validateReading(template, finding.readings[template.id] ?? '', isRequired);
    if (code) errors.push({ field: 'reading', templateId: template.id, code });
  }
  if (draftVerdict === 'confirmed' && photos.length === 0) {
    errors.push({ field: 'photos', code: 'photo_required' });
  }
  if (
    draftVerdict === 'rejected' &&
    photos.length === 0 &&
    normalizeEnteredText(finding.text) === ''
  ) {
    errors.push({ field: 'photos', code: 'evidence_required' });
  }
  if (photos.length > LIMITS.photoCount) errors.push({ field: 'photos', code: 'too_many_photos' });
  if (draftVerdict === null) errors.push({ field: 'verdict', code: 'verdict_required' });
  return errors;
}

/** Returns a saved finding to `pending` when its draft verdict differs or it breaks a rule. */
export function revalidateVerdict(finding: Finding): Finding {
  if (finding.verdict === 'pending') return finding;
  const isStillValid =
    finding.verdict === finding.draftVerdict && validateFinding(finding).length === 0;
  return isStillValid ? finding : { ...finding, verdict: 'pending' };
}

/** The readings that hold a number, in template order. */
export function parseReadings(finding: Pick<Finding, 'templates' | 'readings'>): ParsedReading[] {
  return finding.templates.flatMap((template) => {
    const value = parseDecimal(finding.readings[template.id] ?? '');
    return value === null ? [] : [{ template, value, normState: getNormState(template, value) }];
  });
}

/** The reading that summarizes a finding: the first one outside its norm, else the first one. */
export function findKeyReading(
  finding: Pick<Finding, 'templates' | 'readings'>,
): ParsedReading | null {
  const readings = parseReadings(finding);
  return readings.find(({ normState }) => normState === 'outside') ?? readings[0] ?? null;
}
