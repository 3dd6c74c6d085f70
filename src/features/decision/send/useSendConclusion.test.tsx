import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FIX_TIMEOUT_MS } from '@/domain/fix';
import { setDecision } from '@/domain/inspectionEdits';
import { pressButton, pressRadio } from '@dev/testing/interactions';
import { openInspectionScreen } from '@dev/testing/openInspectionScreen';
import { applyEdits, buildInspection, completeInspection } from '@dev/testing/sampleData';
import {
  buildConfirmedInspection,
  buildDetailedInspection,
  buildManyFaultInspection,
} from '@dev/testing/sampleInspections';

const WAITING_TEXT = 'Finding your location…';

function openReadyDecision() {
  return openInspectionScreen('Decision', completeInspection(buildInspection()));
}

function openDecision(inspection, decision) {
  return openInspectionScreen('Decision', applyEdits(inspection, setDecision(decision)));
}

async function waitForConclusion(app) {
  await screen.findByText(/WT-2027/);
  return [...app.api.conclusions.values()][0].conclusion;
}

/** The background discards the current fix. */
async function loseSignal({ device }) {
  await act(() => {
    device.location.setPosition(null);
    device.lifecycle.setVisibility('background');
    device.lifecycle.setVisibility('foreground');
  });
}

async function sendWithoutSignal() {
  const app = await openReadyDecision();
  await loseSignal(app);
  await pressButton('Send');
  await screen.findByText(WAITING_TEXT);
  return app;
}

function restoreSignal({ device }) {
  return act(() => device.location.setPosition({ lat: 56.07 }));
}

afterEach(() => jest.useRealTimers());

test('offline, Send queues the inspection and returns to the overview', async () => {
  const app = await openReadyDecision();
  await act(() => app.device.network.setConnected(false));

  await pressButton('Send');

  expect(await screen.findByRole('heading', { name: 'Queued' })).toBeVisible();
  expect(screen.queryByRole('radio', { name: /Confirm transfer/ })).toBeNull();
});

test('a double tap sends once', async () => {
  const app = await openReadyDecision();
  const sendInspection = jest.spyOn(app.services.sync, 'sendInspection');
  const button = screen.getByRole('button', { name: 'Send' });

  await act(() => {
    button.props.onClick({ nativeEvent: {} });
    button.props.onClick({ nativeEvent: {} });
  });

  await waitForConclusion(app);
  expect(sendInspection).toHaveBeenCalledTimes(1);
});

test('a failed write is shown and leaves the inspection ready', async () => {
  const app = await openReadyDecision();
  app.device.sql.setWritesFailing(true);

  await pressButton('Send');

  expect(await screen.findByText('Phone storage is full')).toBeVisible();
  expect(await app.getStoredInspection()).toMatchObject({ status: 'ready', conclusionFix: null });
});

describe('a contradictory decision', () => {
  test.each([
    {
      expected: ['rejectedWithFaults'],
      inspection: buildConfirmedInspection(),
      decision: { transferVerdict: 'reject' },
      message: /^You confirmed fault 102 \(Thin flange\)\. Rejecting/,
    },
    {
      expected: ['rejectedWithFaults', 'rejectedWithRepairChange'],
      inspection: buildDetailedInspection(),
      decision: { transferVerdict: 'reject', action: 'changeRepair', newRepairType: 'depot' },
      message: /^You confirmed faults 107, 567\..*You are changing the repair type/s,
    },
    {
      expected: ['confirmedWithoutFaults', 'confirmedWithSorting'],
      inspection: buildManyFaultInspection(0),
      decision: { transferVerdict: 'confirm', action: 'sorting' },
      message: /^No fault is confirmed\..*Sorting asks to lift/s,
    },
  ])('is sent after a confirmation, which records $expected', async (example) => {
    const app = await openDecision(example.inspection, example.decision);
    // The sample car's reported fault would make the server refuse a conclusion without it.
    app.api.cars = [example.inspection.car];

    await pressButton('Send');
    expect(await screen.findByText(example.message)).toBeVisible();
    await pressButton('Send anyway');

    expect((await waitForConclusion(app)).acknowledgedContradictions).toEqual(example.expected);
  });

  test('is not sent when the user chooses to review it', async () => {
    const app = await openDecision(buildConfirmedInspection(), { transferVerdict: 'reject' });

    await pressButton('Send');
    await pressButton('Review decision');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
    expect((await app.getStoredInspection()).status).toBe('ready');
  });
});

describe('without a fresh fix', () => {
  test('Send waits, and records the fix that arrives', async () => {
    const app = await sendWithoutSignal();

    await restoreSignal(app);

    expect((await waitForConclusion(app)).conclusionFix.lat).toBe(56.07);
  });

  test('nothing can be edited or opened during the wait', async () => {
    const app = await sendWithoutSignal();

    for (const option of screen.getAllByRole('radio')) expect(option).toBeDisabled();
    expect(screen.getByPlaceholderText(/Reasons for your decision/)).toBeDisabled();
    expect(screen.getByRole('button', { name: 'Draft from findings' })).toBeDisabled();
    expect(screen.getByRole('button', { name: /Thin flange/ })).toBeDisabled();
    // Ends the fix request, whose timer would outlive the test.
    await restoreSignal(app);
    await waitForConclusion(app);
  });

  test.each(['Cancel', 'Back'])('%s ends the wait, and a later fix sends nothing', async (name) => {
    const app = await sendWithoutSignal();

    await pressButton(name);
    await restoreSignal(app);

    await waitFor(() => expect(screen.getByRole('button', { name: 'Send' })).toBeEnabled());
    expect((await app.getStoredInspection()).status).toBe('ready');
  });

  test('unmounting ends the wait, and a later fix sends nothing', async () => {
    const app = await sendWithoutSignal();
    const sendInspection = jest.spyOn(app.services.sync, 'sendInspection');

    await screen.unmount();
    await restoreSignal(app);

    expect(sendInspection).not.toHaveBeenCalled();
  });

  test('the timeout shows the location message, and Retry sends once there is a fix', async () => {
    const app = await openReadyDecision();
    await loseSignal(app);
    jest.useFakeTimers({ advanceTimers: true });
    await fireEvent.press(screen.getByRole('button', { name: 'Send' }));
    await screen.findByText(WAITING_TEXT);

    await act(() => jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS));

    expect(screen.getByText('Location unavailable, move to open sky and retry')).toBeVisible();
    await restoreSignal(app);
    await pressButton('Retry');
    expect((await waitForConclusion(app)).conclusionFix.lat).toBe(56.07);
  });
});

describe('a failed inspection', () => {
  const REFUSAL_TEXT = 'The station is closed.';

  async function openFailedDecision() {
    const app = await openReadyDecision();
    const stopRefusing = app.api.interceptRequests(({ method, path }) =>
      method === 'POST' && path === '/inspections'
        ? { status: 422, body: { code: 'invalid_request', text: REFUSAL_TEXT } }
        : undefined,
    );
    await pressButton('Send');
    await screen.findByRole('heading', { name: 'Failed' });
    stopRefusing();
    await pressButton('Decision');
    await screen.findByText('The conclusion was not accepted');
    return app;
  }

  test('shows the server’s text, and Send again keeps the first fix', async () => {
    const app = await openFailedDecision();
    const { conclusionFix } = await app.getStoredInspection();
    expect(screen.getByText(REFUSAL_TEXT)).toBeVisible();
    await restoreSignal(app);

    await pressButton('Send again');

    expect((await waitForConclusion(app)).conclusionFix).toEqual(conclusionFix);
  });

  test('stays failed when the chosen option is tapped again', async () => {
    const app = await openFailedDecision();

    await pressRadio(/Confirm transfer/);

    expect((await app.getStoredInspection()).status).toBe('failed');
  });

  test('offers Send after an edit', async () => {
    await openFailedDecision();

    await pressRadio(/Start sorting/);

    expect(await screen.findByRole('button', { name: 'Send' })).toBeVisible();
    expect(screen.queryByText(REFUSAL_TEXT)).toBeNull();
  });
});
