import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { parseReadings } from '@/domain/finding';
import * as textModule from '@/shared/components/Text';
import {
  chooseVerdict,
  installFakeTimers,
  openEditor,
  readFinding,
  typeText,
} from '@dev/testing/findingEditor';
import { advanceTime, pressButton } from '@dev/testing/interactions';
import { addEarlierInspection, addEvidence } from '@dev/testing/sampleEvidence';
import { buildInspection, completeInspection, getSampleCar } from '@dev/testing/sampleData';

installFakeTimers();

const FLANGE = 'Flange thickness';

function buildInspectionOf(faultCode: string, carNumber: string) {
  const car = getSampleCar(carNumber);
  return buildInspection({ ...car, faults: car.faults.filter(({ code }) => code === faultCode) });
}

async function saveFinding() {
  await pressButton('Save finding');
  await waitFor(() => expect(screen.queryByRole('button', { name: 'Save finding' })).toBeNull());
}

afterEach(() => jest.restoreAllMocks());

describe('saving', () => {
  test.each(['24,5', '24.5', ' 24.5 '])(
    'the reading %j saves a confirmed finding and closes the editor',
    async (text) => {
      const app = await openEditor(addEvidence(buildInspection(), 1));
      await typeText(FLANGE, text);
      await chooseVerdict('Confirm');
      await saveFinding();

      const finding = await readFinding(app);
      expect(finding.verdict).toBe('confirmed');
      expect(parseReadings(finding)).toMatchObject([{ value: 24.5 }]);
    },
  );

  test('zero fills a required reading, and a blank one stays missing', async () => {
    const app = await openEditor(addEvidence(buildInspectionOf('107', '62438718'), 1));
    await typeText('Shelling depth', '0');
    await chooseVerdict('Confirm');
    await saveFinding();

    expect(parseReadings(await readFinding(app))).toMatchObject([{ value: 0 }]);
  });

  test('a text comment is enough to reject', async () => {
    const app = await openEditor();
    await typeText('Comment', 'Measured at three points.');
    await chooseVerdict('Reject');
    await saveFinding();

    expect(await readFinding(app)).toMatchObject({
      verdict: 'rejected',
      text: 'Measured at three points.',
    });
  });

  test('changing a saved verdict returns the finding to pending', async () => {
    const app = await openEditor(completeInspection(buildInspection()));
    await chooseVerdict('Reject');

    expect(await readFinding(app)).toMatchObject({ verdict: 'pending', draftVerdict: 'rejected' });
  });

  test('saving again later and elsewhere moves no stored time or position', async () => {
    const inspection = completeInspection(buildInspection());
    const app = await openEditor(inspection);
    app.device.clock.setOffset(3 * 3600_000);
    await act(() => app.device.location.setPosition({ lat: 55.7 }));
    await typeText('Comment', 'Checked again.');
    await saveFinding();

    expect(await app.services.repositories.inspections.findInspection(inspection.id)).toMatchObject(
      {
        startFix: inspection.startFix,
        stationName: 'Taiga depot',
        findings: [{ text: 'Checked again.', photos: inspection.findings[0]!.photos }],
      },
    );
  });
});

describe('field errors', () => {
  test.each([
    ['', 'Enter this measurement to confirm the fault'],
    ['1,2,3', 'Enter a number, such as 24.5'],
    ['24abc', 'Enter a number, such as 24.5'],
    ['41', 'Enter a value from 15 to 40 mm'],
  ])('the reading %j blocks Confirm and is stored as typed', async (text, message) => {
    const app = await openEditor(addEvidence(buildInspection(), 1));
    await typeText(FLANGE, text);
    await chooseVerdict('Confirm');
    await pressButton('Save finding');

    expect(await screen.findByRole('alert', { name: new RegExp(message) })).toBeOnTheScreen();
    expect(await readFinding(app)).toMatchObject({
      verdict: 'pending',
      readings: { 'flange-thickness': text },
    });
  });

  test('a malformed reading is reported on leaving the field, and cleared by its correction', async () => {
    await openEditor();
    await typeText(FLANGE, '2,7,');
    await fireEvent(screen.getByLabelText(FLANGE), 'blur');
    await screen.findByText('Enter a number, such as 24.5');
    await typeText(FLANGE, '27');

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  test('the errors follow the verdict, and a comment clears the missing evidence', async () => {
    await openEditor();
    await pressButton('Save finding');
    await screen.findByText('Choose Confirm or Reject');

    await chooseVerdict('Confirm');
    await screen.findByText('Add at least one photo to confirm the fault');

    await chooseVerdict('Reject');
    await screen.findByText('Add a photo or a text comment to reject the fault');
    expect(screen.getAllByRole('alert')).toHaveLength(1);

    await typeText('Comment', 'Sound.');
    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  test('choosing Reject before any Save clears the error of a blank reading', async () => {
    await openEditor();
    await chooseVerdict('Confirm');
    await fireEvent(screen.getByLabelText(FLANGE), 'blur');
    await screen.findByText('Enter this measurement to confirm the fault');
    await chooseVerdict('Reject');

    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  test('a new photo clears the photo error', async () => {
    await openEditor();
    await typeText(FLANGE, '22');
    await chooseVerdict('Confirm');
    await pressButton('Save finding');
    await screen.findByText('Add at least one photo to confirm the fault');
    await pressButton('Add photo');
    await screen.findByText('Photo 1 of 10 saved');
    await pressButton('Done');

    await screen.findByRole('button', { name: 'Photo 1 of 1' });
    await waitFor(() => expect(screen.queryByRole('alert')).toBeNull());
  });

  test('more photos than the limit block saving', async () => {
    await openEditor(addEvidence(buildInspection(), 11));
    await pressButton('Save finding');

    expect(await screen.findByText('Keep at most 10 photos')).toBeOnTheScreen();
  });
});

describe('readings', () => {
  test.each([
    ['27,5', 'Within norm'],
    ['22', 'Out of norm'],
    ['2', 'Required to confirm'],
  ])('the reading %j is labelled %j', async (text, label) => {
    await openEditor();
    await typeText(FLANGE, text);

    expect(screen.getByText(label)).toBeOnTheScreen();
  });

  test.each([
    ['27', 'Confirm', /readings are within the norm/],
    ['22', 'Reject', /reading is out of the norm/],
  ] as const)(
    'the reading %j with %s gets a hint that does not block',
    async (text, verdict, hint) => {
      await openEditor(addEvidence(buildInspection(), 1));
      await chooseVerdict(verdict);
      await typeText(FLANGE, text);

      expect(screen.getByText(hint)).toBeOnTheScreen();
      await saveFinding();
    },
  );

  test('a range with negative values has a sign key', async () => {
    const app = await openEditor(buildInspectionOf('219', '95302469'));
    await typeText('Wedge height', '4,5');
    await pressButton('Change sign of Wedge height');

    expect((await readFinding(app)).readings).toEqual({ 'wedge-height': '-4,5' });
  });

  test.each([
    [FLANGE, '27', [FLANGE, 'Within norm', 'Required to confirm', 'mm', 'Norm 24–33 mm']],
    ['Comment', 'Worn', ['Comment']],
  ])('typing in %s renders no text outside that field', async (label, text, ownTexts) => {
    const textSpy = jest.spyOn(textModule, 'Text');
    await openEditor(addEvidence(buildInspection(), 2, 1));
    await advanceTime(100);
    textSpy.mockClear();
    await typeText(label, text);
    await advanceTime(100);

    const renderedTexts = textSpy.mock.calls.map(([{ children }]) => children);
    expect(renderedTexts).toContain(label);
    expect(ownTexts).toEqual(expect.arrayContaining(renderedTexts));
  });
});

describe('notes', () => {
  test('a withdrawn report is marked', async () => {
    const inspection = buildInspection();
    inspection.findings[0]!.isWithdrawn = true;
    await openEditor(inspection);

    expect(screen.getByText('Withdrawn by the railway')).toBeOnTheScreen();
  });

  test('a repeat fault names the earlier inspection', async () => {
    await openEditor(buildInspection(addEarlierInspection(getSampleCar(), '2026-12-20T12:00:00Z')));

    expect(
      screen.getByText('This code was also on the inspection of 20 Dec 2026.'),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['queued', 'Queued for sending, so it can’t be changed.'],
  ['sent', 'Sent, so it can’t be changed.'],
] as const)('a finding of a %s inspection offers no edit', async (status, message) => {
  await openEditor({ ...addEvidence(completeInspection(buildInspection()), 0, 1), status });

  expect(screen.getByText(message)).toBeOnTheScreen();
  expect(screen.getByText('Confirmed')).toBeOnTheScreen();
  expect(screen.getByLabelText(FLANGE)).toBeDisabled();
  expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
    'Back',
    'Photo 1 of 1',
    'Play voice note 1',
  ]);
});
