import { screen } from '@testing-library/react-native';

import { storeResumeRecord } from '@/navigation/resumeRecord';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import {
  createReturningApp,
  findHome,
  pressButtonAndSettle,
  renderApp,
  SAMPLE_PIN,
  typePin,
} from '@dev/testing/renderApp';
import { buildInspection } from '@dev/testing/sampleData';
import { createTestApp } from '@dev/testing/testServices';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

async function createAppWithOpenInspection(inspection = buildInspection()) {
  const app = await createReturningApp();
  const { repositories } = app.services;
  await repositories.inspections.addInspection(inspection);
  await storeResumeRecord(repositories, inspection.userId, {
    routes: [{ name: 'Overview', params: { inspectionId: inspection.id } }],
  });
  return app;
}

test('the splash screen stays while the database opens', async () => {
  const app = createTestApp();
  jest.spyOn(app.device.sql, 'execute').mockReturnValue(new Promise(() => undefined));

  await renderApp(app);

  expect(app.device.lifecycle.isSplashScreenVisible).toBe(true);
});

test('the splash screen is hidden with the first screen', async () => {
  const { device } = await renderApp();

  expect(screen.getByLabelText('Phone number')).toBeVisible();
  expect(device.lifecycle.isSplashScreenVisible).toBe(false);
});

test('keychain items of an earlier install are cleared', async () => {
  const { secureStore } = (await createReturningApp()).device.state;

  const { device } = await renderApp(createTestApp(createFakeDevice({ secureStore })));

  expect(screen.getByLabelText('Phone number')).toBeVisible();
  expect(device.state.secureStore.items).toEqual({});
});

test('the PIN leads to the last open inspection', async () => {
  await renderApp(await createAppWithOpenInspection());

  await typePin(SAMPLE_PIN);

  expect(await screen.findByText('Thin flange')).toBeVisible();
});

test('a failed migration is explained, and can be retried', async () => {
  const app = createTestApp();
  app.device.sql.setWritesFailing(true);
  await renderApp(app);
  expect(screen.getByRole('heading', { name: 'Couldn’t open your inspections' })).toBeVisible();
  expect(app.device.lifecycle.isSplashScreenVisible).toBe(false);

  app.device.sql.setWritesFailing(false);
  await pressButtonAndSettle('Try again');

  expect(screen.getByLabelText('Phone number')).toBeVisible();
});

test('an unavailable secure store does not sign the user out', async () => {
  const app = await createReturningApp();
  app.device.secureStore.setAvailable(false);
  await renderApp(app);
  await pressButtonAndSettle('Try again');
  expect(screen.getByRole('heading', { name: 'Couldn’t read your sign-in' })).toBeVisible();

  app.device.secureStore.setAvailable(true);
  await pressButtonAndSettle('Try again');

  expect(screen.getByText('Enter your PIN')).toBeVisible();
});

test('after a render error the app reopens at Home, with the inspection kept', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const inspection = buildInspection();
  // React cannot render an object as text.
  inspection.findings[0]!.title = {} as string;
  await renderApp(await createAppWithOpenInspection(inspection));
  await typePin(SAMPLE_PIN);
  expect(await screen.findByRole('heading', { name: 'Something went wrong' })).toBeVisible();

  await pressButtonAndSettle('Back to inspections');

  expect(await findHome()).toBeVisible();
  expect(await screen.findByText(/5373\s6211/)).toBeVisible();
});
