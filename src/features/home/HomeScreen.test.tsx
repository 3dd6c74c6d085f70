import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/api/InMemoryApi';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { renderMainScreens } from '@dev/testing/renderMainScreens';
import {
  buildInspection,
  completeInspection,
  getSampleCar,
  SAMPLE_FIX,
  SAMPLE_TIME,
  THREE_FAULT_CAR_NUMBER,
} from '@dev/testing/sampleData';
import { startSignedInApp, storeInspection } from '@dev/testing/testServices';

jest.useFakeTimers();

const draft = { ...buildInspection(getSampleCar(THREE_FAULT_CAR_NUMBER)), stationName: 'Topki' };
const ready = completeInspection(buildInspection());
const failed = {
  ...ready,
  status: 'failed',
  failure: { code: 'refused', text: 'No', mediaId: null },
};

async function openHome(inspections, settings, api) {
  const app = await startSignedInApp(createFakeDevice(settings), api);
  await app.services.sync.refreshAll();
  await renderMainScreens(app, { inspections });
  return app;
}

test('an empty app invites a first inspection', async () => {
  await openHome([]);

  expect(await screen.findByText('No inspections yet. Enter a car number to start.')).toBeVisible();
});

test('a card shows the car, status, station and progress', async () => {
  await openHome([draft]);

  expect(await screen.findByRole('button', { name: /6243\s8718/ })).toHaveTextContent(
    /Draft.*Topki.*0 of 3 checked/,
  );
});

test('a new inspection appears without a refresh', async () => {
  const app = await openHome([]);
  await screen.findByText(/No inspections yet/);

  await act(() => storeInspection(app, draft));

  expect(await screen.findByText(/6243\s8718/)).toBeVisible();
});

test('a filter keeps only its status', async () => {
  await openHome([draft, ready]);

  await userEvent.press(await screen.findByRole('radio', { name: 'Ready 1' }));

  await waitFor(() => expect(screen.queryByText(/6243\s8718/)).toBeNull());
  expect(screen.getByText(/5373\s6211/)).toBeVisible();
});

test('a filter without inspections explains itself', async () => {
  await openHome([draft]);

  await userEvent.press(await screen.findByRole('radio', { name: 'Queued' }));

  expect(await screen.findByText('Nothing in the queue')).toBeVisible();
});

test('the Failed filter goes with the last failed inspection, and the list shows all', async () => {
  const app = await openHome([draft, failed]);
  await userEvent.press(await screen.findByRole('radio', { name: 'Failed 1' }));

  await act(() => app.services.repositories.inspections.deleteInspection(failed.id));

  expect(await screen.findByRole('radio', { name: 'All', checked: true })).toBeVisible();
  expect(screen.queryByRole('radio', { name: /Failed/ })).toBeNull();
});

test('a later failure does not select the Failed filter again', async () => {
  const app = await openHome([draft, failed]);
  await userEvent.press(await screen.findByRole('radio', { name: 'Failed 1' }));
  await act(() => app.services.repositories.inspections.deleteInspection(failed.id));
  await screen.findByRole('radio', { name: 'All', checked: true });

  await act(() => storeInspection(app, failed));

  expect(await screen.findByRole('radio', { name: 'Failed 1', checked: false })).toBeVisible();
});

test('"Try again" after a failed read restores the cards and the filters', async () => {
  const app = await startSignedInApp();
  await app.services.sync.refreshAll();
  const { inspectionList } = app.services.repositories;
  jest.spyOn(inspectionList, 'listInspections').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  jest.spyOn(inspectionList, 'countByStatus').mockRejectedValueOnce(new Error('SQLITE_BUSY'));
  await renderMainScreens(app, { inspections: [draft] });

  await userEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('radio', { name: 'Draft 1' })).toBeVisible();
  expect(await screen.findByText(/6243\s8718/)).toBeVisible();
});

test('a search without matches says so', async () => {
  await openHome([draft]);

  await fireEvent.changeText(await screen.findByRole('searchbox'), 'Murmansk');

  expect(await screen.findByText('Nothing found')).toBeVisible();
});

test('the offline banner counts the queued inspections', async () => {
  const { services } = await openHome([ready], { network: { isConnected: false } });
  await screen.findByText(/5373\s6211/);

  await act(() =>
    services.sync.sendInspection(ready.id, {
      conclusionFix: SAMPLE_FIX,
      concludedAt: SAMPLE_TIME,
      acknowledgedContradictions: [],
    }),
  );

  expect(await screen.findByText('Offline · 1 inspection queued')).toBeVisible();
});

test('400 MB of free space brings a warning', async () => {
  await openHome([], { files: { freeBytes: 400e6 } });

  expect(await screen.findByText('Phone storage is almost full')).toBeVisible();
});

test('a failed first download succeeds on Retry', async () => {
  const api = new InMemoryApi();
  const restoreNetwork = api.interceptRequests(() => 'dropRequest');
  const { services } = await openHome([], {}, api);
  restoreNetwork();

  await userEvent.press(await screen.findByRole('button', { name: 'Retry' }));

  await waitFor(() =>
    expect(services.sync.catalogStore.getState().stationCount).toBe(api.stations.length),
  );
  expect(screen.queryByText(/are not downloaded/)).toBeNull();
});
