import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { setStation } from '@/domain/inspectionEdits';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import { openOverview } from '@dev/testing/openOverview';
import { applyEdits, buildInspection, SAMPLE_FIX } from '@dev/testing/sampleData';
import { readInspection } from '@dev/testing/sendHelpers';
import { startSignedInApp } from '@dev/testing/testServices';

const inspection = buildInspection();
const TOPKI_DEPOT = { lat: 55.27812, lon: 85.61531 };

async function openSheet() {
  await fireEvent.press(screen.getByRole('button', { name: /^Station\/depot/ }));
  return screen.findByRole('searchbox');
}

async function pickRow(name: RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
  await waitFor(() => expect(screen.queryByRole('searchbox')).toBeNull());
}

test('a station from the search is stored with its code', async () => {
  const app = await openOverview(inspection);

  await fireEvent.changeText(await openSheet(), ' KEM  dep');
  await pickRow(/Kem depot/);

  expect(await readInspection(app, inspection.id)).toMatchObject({
    stationName: 'Kem depot',
    stationCode: '013208',
  });
});

test('free text is stored without a code', async () => {
  const app = await openOverview(inspection);

  await fireEvent.changeText(await openSheet(), ' Siding  14 ');
  expect(await screen.findByText('No station or depot in the list matches.')).toBeVisible();
  await pickRow(/Use “Siding 14”/);

  expect(await readInspection(app, inspection.id)).toMatchObject({
    stationName: 'Siding 14',
    stationCode: null,
  });
});

test('a name that the catalog has is offered only with its code', async () => {
  await openOverview(inspection);

  await fireEvent.changeText(await openSheet(), 'suranovo');

  expect(await screen.findByText('Suranovo')).toBeVisible();
  expect(screen.queryByText(/^Use “/)).toBeNull();
});

test('stored free text opens ready to be corrected', async () => {
  await openOverview(applyEdits(inspection, setStation('Siding 14', null)));

  expect(await openSheet()).toHaveDisplayValue('Siding 14');
});

test('without a catalog the picker asks for the name', async () => {
  const app = await startSignedInApp(createFakeDevice({ network: { isConnected: false } }));
  await openOverview(inspection, 'Faults', app);

  await openSheet();

  expect(await screen.findByText('No stations on this phone yet')).toBeVisible();
});

test('free text can be entered while the catalog is loading', async () => {
  const { services } = await openOverview(inspection);
  jest.spyOn(services.repositories.catalogs, 'listStations').mockReturnValue(new Promise(() => {}));

  await fireEvent.changeText(await openSheet(), 'Siding 14');

  expect(screen.getByText('Loading…')).toBeVisible();
  expect(screen.getByRole('button', { name: /Use “Siding 14”/ })).toBeEnabled();
});

test('a catalog that cannot be read offers a retry', async () => {
  const { services } = await openOverview(inspection);
  jest
    .spyOn(services.repositories.catalogs, 'listStations')
    .mockRejectedValueOnce(new Error('disk I/O error'));

  await openSheet();
  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByText('Suranovo')).toBeVisible();
});

test('after the phone has moved, distances are still from the start of the inspection', async () => {
  const { device } = await openOverview(inspection);
  await act(() => device.location.setPosition(TOPKI_DEPOT));

  await openSheet();

  const rows = await screen.findAllByRole('button', { name: /(Station|Depot) · \d{6}/ });
  expect(rows[0]).toHaveTextContent(/Taiga depot.*Selected.*0 m/);
  expect(rows[1]).toHaveTextContent(/Suranovo.*17 km/);
});

test('an edit made at another depot keeps the start position and Station/depot', async () => {
  const app = await openOverview(inspection, 'Equipment');
  await act(() => app.device.location.setPosition(TOPKI_DEPOT));

  await fireEvent.press(await screen.findByLabelText('Brake shoe: one less'));

  await screen.findByText('1 changed');
  expect(await readInspection(app, inspection.id)).toMatchObject({
    startFix: SAMPLE_FIX,
    stationName: 'Taiga depot',
  });
});
