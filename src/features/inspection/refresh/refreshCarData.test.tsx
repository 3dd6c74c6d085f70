import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '@dev/testing/interactions';
import { openOverview } from '@dev/testing/openOverview';
import {
  buildInspection,
  completeInspection,
  getSampleCar,
  THREE_FAULT_CAR_NUMBER,
} from '@dev/testing/sampleData';
import { readInspection } from '@dev/testing/sendHelpers';
import type { SignedInApp } from '@dev/testing/testServices';

const inspection = completeInspection(buildInspection(getSampleCar(THREE_FAULT_CAR_NUMBER)));

function getServerCar({ api }: SignedInApp) {
  return api.cars.find(({ number }) => number === THREE_FAULT_CAR_NUMBER)!;
}

function dropCodeAndNarrowRange(app: SignedInApp) {
  const car = getServerCar(app);
  car.faults = car.faults.filter(({ code }) => code !== '540');
  car.measurementTemplates.find(({ id }) => id === 'flange-thickness')!.min = 20;
}

test('a catalog update leaves an open draft unchanged', async () => {
  const app = await openOverview(inspection);
  dropCodeAndNarrowRange(app);

  await act(() => app.services.sync.refreshAll());

  expect(await readInspection(app, inspection.id)).toEqual(inspection);
});

test('a refresh lists what changed', async () => {
  const app = await openOverview(inspection);
  dropCodeAndNarrowRange(app);
  getServerCar(app).assignedRepairType = 'depot';

  await pressButton(/Refresh car data/);

  expect(await screen.findByLabelText('What changed')).toHaveTextContent(
    /102 Thin flangeThe limits changed.*540 Hatch lock faultyWithdrawn by the railway.*Current repair → Depot repair/,
  );
});

test('a refresh keeps every finding, and marks the withdrawn and the reopened one', async () => {
  dropCodeAndNarrowRange(await openOverview(inspection));

  await pressButton(/Refresh car data/);
  await pressButton('Close');
  await waitFor(() => expect(screen.queryByText('What changed')).toBeNull());

  expect(await screen.findByLabelText('102 Thin flange, Pending, 15 mm · 1 photo')).toBeVisible();
  expect(screen.getByLabelText(/^107 Tread shelling, Confirmed/)).toBeVisible();
  expect(screen.getByLabelText(/^540 Hatch lock faulty, Confirmed, Withdrawn/)).toBeVisible();
  expect(screen.getByText('1 of 2 faults checked')).toBeVisible();
});

test('a refresh without changes says so and removes the cached record’s banner', async () => {
  const createdAt = new Date().toISOString();
  await openOverview({ ...inspection, createdAt, carFetchedAt: '2020-01-01T00:00:00Z' });

  await pressButton('Refresh');

  expect(await screen.findByText('Car data is up to date')).toBeVisible();
  await pressButton('OK');
  expect(screen.queryByText(/^Car data saved/)).toBeNull();
});

test.each([
  ['dropRequest' as const, /There is no connection/],
  [{ status: 503, body: { code: 'accounting_unavailable', text: '' } }, /is not responding/],
  [{ status: 404, body: { code: 'car_not_found', text: '' } }, /no longer lists this car/],
])('a refresh that meets %j explains it and changes nothing', async (response, expectedText) => {
  const app = await openOverview(inspection);
  app.api.interceptRequests(() => response);

  await pressButton(/Refresh car data/);

  expect(await screen.findByText(expectedText)).toBeVisible();
  expect(await readInspection(app, inspection.id)).toEqual(inspection);
});

test('a failed inspection is a draft again after a refresh that adds a fault', async () => {
  const failure = { code: 'fault_not_covered', text: 'Fault 214 has no finding', mediaId: null };
  const app = await openOverview({ ...inspection, status: 'failed', failure });
  const { faults } = getServerCar(app);
  faults.push({ ...faults[2]!, faultReportId: 'new', code: '214', title: 'Spring broken' });
  await screen.findByText(/Fault 214 has no finding/);
  const response = Promise.withResolvers<undefined>();
  app.api.interceptRequests(() => response.promise);

  await fireEvent.press(screen.getAllByRole('button', { name: /Refresh car data/ })[0]!);
  await screen.findByText('Refreshing car data…');
  response.resolve(undefined);

  expect(await screen.findByText('New fault, needs a finding')).toBeVisible();
  expect(await readInspection(app, inspection.id)).toMatchObject({
    status: 'draft',
    failure: null,
  });
});
