import { screen, userEvent } from '@testing-library/react-native';

import { renderMainScreens } from '@dev/testing/renderMainScreens';
import { startSignedInApp } from '@dev/testing/testServices';

async function openOfflineData() {
  const app = await startSignedInApp();
  await app.services.sync.refreshAll();
  await renderMainScreens(app);
  await userEvent.press(await screen.findByRole('button', { name: 'Profile' }));
  await userEvent.press(await screen.findByRole('button', { name: /Offline data/ }));
  return app;
}

test('an update shows the new number of stations', async () => {
  const { api } = await openOfflineData();
  api.stations.length = 23;

  await userEvent.press(await screen.findByRole('button', { name: 'Update now' }));

  expect(await screen.findByText('23')).toBeVisible();
});

test('a failed update says that the saved data still works', async () => {
  const { api } = await openOfflineData();
  api.interceptRequests(() => 'dropRequest');

  await userEvent.press(await screen.findByRole('button', { name: 'Update now' }));

  expect(await screen.findByText(/keep working with the saved data/)).toBeVisible();
});
