import { buildDetailedInspection } from '@dev/testing/sampleInspections';

import { countVerdicts } from './verdictCounts';

const { findings } = buildDetailedInspection();
const [reported, , , extra] = findings;

test('a saved extra fault is counted apart from confirmed reports', () => {
  expect(countVerdicts({ findings })).toEqual({ confirmed: 1, rejected: 2, extra: 1, pending: 0 });
});

test('an unsaved extra fault is pending', () => {
  const counts = countVerdicts({ findings: [{ ...extra, verdict: 'pending' }] });

  expect(counts).toMatchObject({ extra: 0, pending: 1 });
});

test('a withdrawn report without a verdict is not pending', () => {
  const counts = countVerdicts({
    findings: [{ ...reported, verdict: 'pending', isWithdrawn: true }],
  });

  expect(counts.pending).toBe(0);
});
