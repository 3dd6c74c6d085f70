import { buildInspection, getSampleCar, THREE_FAULT_CAR_NUMBER } from '@dev/testing/sampleData';

import { getVerdictHint } from './verdictHint';

// Depth has a norm of at most 10 mm and a range up to 30 mm. Length has a norm of at most 50 mm.
const { templates } = buildInspection(getSampleCar(THREE_FAULT_CAR_NUMBER)).findings[1]!;

test.each([
  ['confirmed', '5', '40', 'confirmedWithinNorm'],
  ['confirmed', '5', '60', null],
  ['confirmed', '', '', null],
  ['rejected', '5', '60', 'rejectedOutOfNorm'],
  ['rejected', '5', '40', null],
  ['rejected', '99', '', null],
  [null, '12', '', null],
] as const)(
  'verdict %s with depth %j and length %j gives the hint %s',
  (draftVerdict, depth, length, expected) => {
    const readings = { 'shelling-depth': depth, 'shelling-length': length };

    expect(getVerdictHint({ templates, readings, draftVerdict })).toBe(expected);
  },
);
