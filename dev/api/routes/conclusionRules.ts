import { validateRepairType } from '@/domain/decision';
import { validateFinding } from '@/domain/finding';
import type { Conclusion, ConclusionFinding, User } from '@/shared/api/types';

import type { ApiState } from '../ApiState';
import { HttpError } from '../http';

function checkFindingRules(finding: ConclusionFinding): void {
  const { faultCode, faultReportId, title } = finding;
  const report = {
    code: faultCode,
    title,
    reportedViolation: '',
    reportedAt: '',
    measurementTemplateIds: [],
  };
  const [error] = validateFinding({
    ...finding,
    report: faultReportId === null ? null : { ...report, faultReportId },
    templates: finding.measurementTemplates,
    draftVerdict: finding.verdict,
    readings: Object.fromEntries(
      finding.measurements.map(({ templateId, value }) => [templateId, String(value)]),
    ),
    photos: finding.photos.map((photo) => ({
      ...photo,
      id: photo.mediaId,
      path: '',
      thumbnailPath: '',
    })),
    voiceNotes: [],
  });
  if (error) {
    throw new HttpError(422, {
      code: error.code,
      text: `The finding for code ${faultCode} is incomplete.`,
    });
  }
}

function checkFaultCoverage(state: ApiState, conclusion: Conclusion): void {
  const car = state.cars.find(
    ({ number, detachmentId }) =>
      number === conclusion.carNumber && detachmentId === conclusion.detachmentId,
  );
  const coveredReportIds = conclusion.findings.map(({ faultReportId }) => faultReportId);
  const fault = car?.faults.find(({ faultReportId }) => !coveredReportIds.includes(faultReportId));
  if (fault) {
    throw new HttpError(422, {
      code: 'fault_not_covered',
      text: `Fault code ${fault.code} has no finding. Refresh the car data.`,
    });
  }
}

function checkMediaIsUploaded(
  state: ApiState,
  { id, authorId, findings, photos }: Conclusion,
): void {
  const missingMediaIds = [
    ...findings.flatMap((finding) => [...finding.photos, ...finding.voiceNotes]),
    ...photos,
  ]
    .map(({ mediaId }) => mediaId)
    .filter((mediaId) => {
      const stored = state.media.get(mediaId);
      return stored?.authorId !== authorId || stored.inspectionId !== id;
    });
  if (missingMediaIds.length > 0) {
    throw new HttpError(422, {
      code: 'missing_media',
      text: 'Some files have not been uploaded.',
      missingMediaIds,
    });
  }
}

/** Throws an HttpError for the first rule that `conclusion` breaks. */
export function checkConclusionRules(state: ApiState, user: User, conclusion: Conclusion): void {
  if (conclusion.authorId !== user.id) {
    throw new HttpError(422, {
      code: 'invalid_request',
      text: 'The conclusion belongs to another inspector.',
    });
  }
  if (conclusion.stationName.trim() === '') {
    throw new HttpError(422, { code: 'invalid_request', text: 'The station is missing.' });
  }
  conclusion.findings.forEach(checkFindingRules);
  const code = validateRepairType(conclusion, conclusion.assignedRepairType);
  if (code) throw new HttpError(422, { code, text: 'The new repair type is not valid.' });
  checkFaultCoverage(state, conclusion);
  checkMediaIsUploaded(state, conclusion);
}
