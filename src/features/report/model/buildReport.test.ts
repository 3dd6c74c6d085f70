import { addPhoto, setDecision, setFindingFields, setStation } from '@/domain/inspectionEdits';
import { createI18n } from '@/shared/i18n/createI18n';
import { createFormatter } from '@/shared/utils/createFormatter';
import {
  applyEdits,
  buildInspection,
  buildPhoto,
  SAMPLE_FIX,
  SAMPLE_TIME,
} from '@dev/testing/sampleData';
import {
  buildConfirmedInspection,
  buildDetailedInspection,
  buildManyFaultInspection,
  markAsSent,
} from '@dev/testing/sampleInspections';

import { buildReport } from './buildReport';

const inspector = { id: '04117', employeeId: '04117', displayName: 'Irina Sokolova' };
const sent = markAsSent(buildConfirmedInspection());
const MOCKED_FIX = { ...SAMPLE_FIX, isMocked: true };

function buildReportOf(inspection, language = 'en') {
  const i18n = createI18n(language);
  const createdAt = Date.parse(SAMPLE_TIME);
  const t = i18n.getFixedT(language, ['report', 'inspection', 'common']);
  const format = createFormatter(i18n, { getTime: () => createdAt });
  return buildReport({ inspection, inspector, createdAt }, { language, t, format });
}

function getValues({ fields }) {
  return Object.fromEntries(fields.map(({ label, value }) => [label, value]));
}

function getFirstFinding(inspection) {
  return buildReportOf(inspection).findingSections[0].findings[0];
}

describe('the status', () => {
  test('a sent report has its server reference and no notice', () => {
    expect(buildReportOf(sent)).toMatchObject({
      reference: { label: 'WT-2027-900001' },
      notices: [],
    });
  });

  test.each(['draft', 'ready', 'queued', 'failed'])(
    'a %s report is marked as not sent',
    (status) => {
      const report = buildReportOf({ ...buildConfirmedInspection(), status });

      expect(report.reference.label).toBe('Not sent');
      expect(report.notices[0].title).toMatch(/not sent/i);
      expect(report.fileName).toMatch(/-unsent\.pdf$/);
    },
  );

  test('a failed report has the server’s text', () => {
    const failure = { code: 'invalid_request', text: 'The station is closed.', mediaId: null };
    const report = buildReportOf({ ...buildConfirmedInspection(), status: 'failed', failure });

    expect(report.notices[0].message).toBe('The station is closed.');
  });

  test('an earlier version kept by the server is stated, also in the reference', () => {
    const report = buildReportOf({ ...sent, isEarlierVersionKept: true });

    expect(report.notices[0].message).toMatch(/earlier version .* stands under WT-2027-900001/);
    expect(report.reference.label).toBe('Changes not sent');
  });

  test('a refusal by accounting is stated with its reason', () => {
    const delivery = { state: 'refused', refusalText: 'Unknown detachment.' };

    expect(buildReportOf({ ...sent, delivery }).notices).toMatchObject([
      { title: 'Refused by the accounting system', message: 'Unknown detachment.' },
    ]);
  });

  test('a correction is stated', () => {
    const report = buildReportOf({ ...sent, correctedInspectionId: 'refused' });

    expect(report.notices).toMatchObject([{ title: 'Corrected conclusion' }]);
  });
});

test.each(['en', 'ru'])('the file name is ASCII with the car number and date in %s', (language) => {
  const inspection = { ...sent, concludedAt: new Date(2027, 0, 12, 0, 30).toISOString() };

  expect(buildReportOf(inspection, language).fileName).toBe('inspection-53736211-2027-01-12.pdf');
});

test('the parts of a draft that are still missing are named', () => {
  const draft = applyEdits(
    buildInspection(),
    setStation('', null),
    setDecision({ action: 'changeRepair' }),
  );
  const report = buildReportOf(draft);

  expect(report.decision.verdict.label).toBe('Transfer not decided yet');
  expect(getValues(report.decision)).toEqual({
    Action: 'Change repair type: Current repair → not chosen',
    Faults: 'Pending: 1',
  });
  expect(getValues(report.inspection)).toMatchObject({
    'Station/depot': 'Not entered',
    Concluded: 'Not yet',
  });
  expect(getValues(report.location)['At conclusion']).toBe('Recorded on sending');
});

test('an undecided draft states no action', () => {
  expect(getValues(buildReportOf(buildInspection()).decision)).not.toHaveProperty('Action');
});

test('a passport date that is not on record says so', () => {
  const report = buildReportOf({ ...sent, car: { ...sent.car, lastCapitalRepair: null } });

  expect(getValues(report.car)['Last capital repair']).toBe('No record');
});

describe('a reading', () => {
  test.each([
    ['24,5', '24.5 mm', 'Within norm'],
    ['24.5', '24.5 mm', 'Within norm'],
    [' 23 ', '23 mm', 'Out of norm'],
    ['245', '245 mm', 'Implausible value'],
    ['1,2,3', '“1,2,3”', 'Not a valid number'],
    ['24abc', '“24abc”', 'Not a valid number'],
    ['', 'Not measured', undefined],
  ])('typed as "%s" is shown as %s', (text, value, assessment) => {
    const [reading] = getFirstFinding(buildConfirmedInspection(text)).readings;

    expect([reading.value, reading.assessment?.label]).toEqual([value, assessment]);
  });
});

describe('a finding', () => {
  test('has its violation, comment and voice-note durations', () => {
    const { violationFields, commentFields } = getFirstFinding(buildDetailedInspection());

    expect(getValues({ fields: [...violationFields, ...commentFields] })).toEqual({
      'Reported violation': 'Flange 23.5 mm on the left wheel of axle 2',
      Comment: 'Measured at three points.\nThe lowest reading is recorded.',
      'Voice notes': '0:18',
    });
  });

  test('is pending while its verdict is chosen but not saved', () => {
    const draft = buildInspection();
    const edit = setFindingFields(draft.findings[0].id, { draftVerdict: 'confirmed' });

    expect(getFirstFinding(applyEdits(draft, edit)).verdictMark.label).toBe('Pending');
  });

  test.each([
    ['confirmed', 'Withdrawn by the railway'],
    ['pending', 'Withdrawn by the railway; not part of the conclusion'],
  ])('that is withdrawn and %s is marked', (verdict, remark) => {
    const findings = [{ ...sent.findings[0], isWithdrawn: true, verdict }];

    expect(getFirstFinding({ ...sent, findings }).remarks).toEqual([remark]);
  });

  test('that is an unfinished extra fault is marked', () => {
    const findings = [{ ...buildDetailedInspection().findings[3], verdict: 'pending' }];
    const [extra] = buildReportOf({ ...sent, findings }).findingSections[1].findings;

    expect(extra.remarks).toEqual(['Unfinished extra fault']);
  });
});

test('only changed equipment is listed, beside what is on record', () => {
  expect(buildReportOf(buildDetailedInspection()).equipment.fields).toEqual([
    {
      label: 'Brake shoe',
      value: 'Quantity 0 of 8 · Missing\nNote: Both bogies',
      detail: 'On record: 8 · OK',
    },
  ]);
});

describe('a mocked fix', () => {
  test.each(['launchFix', 'startFix', 'conclusionFix'])('in %s is flagged', (key) => {
    const report = buildReportOf({ ...sent, [key]: MOCKED_FIX });

    expect(report.notices).toMatchObject([{ title: 'Simulated location' }]);
    expect(report.location.fields.filter(({ warning }) => warning)).toHaveLength(1);
  });

  test('of a photo is flagged', () => {
    const draft = buildManyFaultInspection(0);
    const photo = { ...buildPhoto(draft.id), fix: MOCKED_FIX };
    const report = buildReportOf(markAsSent(applyEdits(draft, addPhoto(null, photo))));

    expect(report.notices).toMatchObject([{ title: 'Simulated location' }]);
    expect(report.carPhotos.photos[0].warning).toBe('Simulated location');
  });
});
