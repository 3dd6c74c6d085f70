import { buildInspection } from '@dev/testing/sampleData';

import { findRepeatSource } from './repeatFault';

const {
  car,
  findings: [finding],
} = buildInspection();

test.each([
  ['the same code 90 days earlier', 90, 'earlier', finding.faultCode, true],
  ['the same code 91 days earlier', 91, 'earlier', finding.faultCode, false],
  ['another code', 10, 'earlier', '999', false],
  ['another inspection of this detachment', 0, car.detachmentId, finding.faultCode, false],
])('decides whether %s is a repeat', (_name, dayCount, detachmentId, faultCode, isRepeat) => {
  const inspectedAt = new Date(
    Date.parse(finding.report.reportedAt) - dayCount * 86_400_000,
  ).toISOString();
  const earlierInspections = [{ detachmentId, inspectedAt, findings: [{ faultCode }] }];

  expect(findRepeatSource({ ...car, earlierInspections }, finding) !== null).toBe(isRepeat);
});
