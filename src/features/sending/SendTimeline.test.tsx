import { millisecondsInMinute } from 'date-fns/constants';
import { act, screen } from '@testing-library/react-native';

import { listPhotos } from '@/domain/inspection';
import {
  sendNewInspection,
  sendStoredInspection,
  startAppOnFakeTimers,
} from '@dev/testing/fakeTimerHelpers';
import { advanceTime, pressButton } from '@dev/testing/interactions';
import { renderMainScreens } from '@dev/testing/renderMainScreens';
import { ONE_FAULT_CAR_NUMBER } from '@dev/testing/sampleData';
import {
  interceptRoute,
  isRoute,
  readInspection,
  SERVICE_UNAVAILABLE,
  storeReadyInspection,
} from '@dev/testing/sendHelpers';

const REFUSAL = { status: 422, body: { code: 'invalid_request', text: 'The station is closed.' } };

async function renderOverview(app, { id }) {
  await renderMainScreens(app, { routes: [{ name: 'Overview', params: { inspectionId: id } }] });
  await screen.findByText('Conclusion formed');
  await advanceTime(100);
}

test('waits for a network, then shows the server reference', async () => {
  const app = await startAppOnFakeTimers();
  app.device.network.setConnected(false);
  await renderOverview(app, await sendNewInspection(app));
  expect(screen.getByText('Waiting for a network')).toBeOnTheScreen();

  await act(() => app.device.network.setConnected(true));

  expect(await screen.findByText(/WT-\d{4}-000001/)).toBeOnTheScreen();
  expect(screen.getByText('Waiting for accounting')).toBeOnTheScreen();
});

test('counts the uploaded files', async () => {
  const app = await startAppOnFakeTimers();
  app.api.interceptRequests((request) =>
    isRoute(request, 'POST /media') && app.api.media.size === 4 ? 'hang' : undefined,
  );

  await renderOverview(app, await sendNewInspection(app, 7));

  expect(screen.getByText('4 of 7 files')).toBeOnTheScreen();
  expect(
    screen.getByRole('progressbar', { name: 'Uploading photos and voice' }),
  ).toHaveAccessibilityValue({ now: 57 });
  // Stopping the app aborts the upload, which would update a mounted screen.
  await screen.unmount();
});

test('counts down to the next attempt', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', SERVICE_UNAVAILABLE);
  await renderOverview(app, await sendNewInspection(app));

  await advanceTime(10_000);

  expect(screen.getByText(/^Next attempt in 0:2[01]$/)).toBeOnTheScreen();
});

test('Retry sends an inspection whose automatic attempts have run out', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', SERVICE_UNAVAILABLE, 4);
  const inspection = await sendNewInspection(app);
  await advanceTime(13 * millisecondsInMinute);
  await renderOverview(app, inspection);

  await pressButton('Retry');

  expect(await screen.findByText('Waiting for accounting')).toBeOnTheScreen();
});

test('shows the reference of accounting when it arrives', async () => {
  const app = await startAppOnFakeTimers();
  const inspection = await sendNewInspection(app);
  await renderOverview(app, inspection);

  app.api.setDelivery(inspection.id, { state: 'delivered', accountingReference: 'ACC-77' });
  await advanceTime(100);

  expect(screen.getByText(/ACC-77/)).toBeOnTheScreen();
});

test('shows the text of a refusal by the server, and Send again sends', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', REFUSAL, 1);
  await renderOverview(app, await sendNewInspection(app));
  expect(screen.getByRole('alert')).toHaveTextContent(/The station is closed\./);

  await pressButton('Send again');

  expect(await screen.findByText('Waiting for accounting')).toBeOnTheScreen();
});

test('Refresh car data adds the fault that the server asked for', async () => {
  const app = await startAppOnFakeTimers();
  const car = app.api.cars.find(({ number }) => number === ONE_FAULT_CAR_NUMBER);
  car.faults.push({ ...car.faults[0], faultReportId: 'later', code: '107' });
  const inspection = await sendNewInspection(app);
  await renderOverview(app, inspection);

  await pressButton('Refresh car data');

  expect(await readInspection(app, inspection.id)).toMatchObject({
    status: 'draft',
    findings: [{}, { faultCode: '107' }],
  });
});

test('names a missing photo and leads to its finding', async () => {
  const app = await startAppOnFakeTimers();
  const ready = await storeReadyInspection(app, 2);
  app.device.files.deleteFile(listPhotos(ready)[1].path);
  await renderOverview(app, await sendStoredInspection(app, ready.id));
  expect(screen.getByText('Photo 2 of fault 102 is no longer on this phone.')).toBeOnTheScreen();

  await pressButton('Open the finding');

  expect(await screen.findByRole('button', { name: 'Save finding' })).toBeOnTheScreen();
});

test('says that the earlier version stands', async () => {
  const app = await startAppOnFakeTimers();
  const body = { code: 'already_accepted', text: 'Accepted.', serverRef: 'WT-2027-000009' };
  interceptRoute(app.api, 'POST /inspections', { status: 409, body });

  await renderOverview(app, await sendNewInspection(app));

  expect(screen.getByText('The earlier version stands')).toBeOnTheScreen();
});

describe('after a refusal by accounting', () => {
  async function sendAndRefuse(app) {
    const inspection = await sendNewInspection(app);
    app.api.setDelivery(inspection.id, {
      state: 'refused',
      refusalText: 'The detachment is closed.',
    });
    await advanceTime();
    return inspection;
  }

  test('Correct and resend opens an editable copy', async () => {
    const app = await startAppOnFakeTimers();
    await renderOverview(app, await sendAndRefuse(app));
    expect(screen.getByText('The detachment is closed.')).toBeOnTheScreen();

    await pressButton('Correct and resend');

    expect(await screen.findByRole('button', { name: 'Decision' })).toBeOnTheScreen();
    expect(screen.queryByText('Conclusion formed')).not.toBeOnTheScreen();
  });

  test('the correction shows why accounting refused the original', async () => {
    const app = await startAppOnFakeTimers();
    await renderOverview(app, await sendAndRefuse(app));

    await pressButton('Correct and resend');

    expect(await screen.findByText('Correcting a refused conclusion')).toBeOnTheScreen();
    expect(screen.getByText('The detachment is closed.')).toBeOnTheScreen();
  });

  test('offers the existing correction in place of a second one', async () => {
    const app = await startAppOnFakeTimers();
    const refused = await sendAndRefuse(app);
    await app.services.sync.correctInspection(refused.id);

    await renderOverview(app, refused);

    expect(screen.getByRole('button', { name: 'Open the correction' })).toBeOnTheScreen();
  });
});
