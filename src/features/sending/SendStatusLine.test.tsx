import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import { act, screen, userEvent } from '@testing-library/react-native';

import { sendNewInspection, startAppOnFakeTimers } from '@dev/testing/fakeTimerHelpers';
import { advanceTime } from '@dev/testing/interactions';
import { renderMainScreens } from '@dev/testing/renderMainScreens';
import { interceptRoute, SERVICE_UNAVAILABLE } from '@dev/testing/sendHelpers';

test('a queued card shows the uploaded files', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', 'hang');
  await sendNewInspection(app, 3);
  await sendNewInspection(app);

  await renderMainScreens(app);

  expect(await screen.findByText('0 of 3 files')).toBeOnTheScreen();
  expect(await screen.findByText('Waiting for its turn')).toBeOnTheScreen();
  // Stopping the app aborts the upload, which would update a mounted screen.
  await screen.unmount();
});

test('the countdown stays within the backoff step after the clock jumps back', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', SERVICE_UNAVAILABLE);
  await sendNewInspection(app);
  app.device.clock.setOffset(-3 * millisecondsInHour);

  await renderMainScreens(app);

  expect(await screen.findByText('Next attempt in 0:30')).toBeOnTheScreen();
});

test('a card offers Retry after the last automatic attempt', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', SERVICE_UNAVAILABLE, 4);
  const { id } = await sendNewInspection(app);
  await advanceTime(13 * millisecondsInMinute);
  await renderMainScreens(app);

  await userEvent
    .setup({ advanceTimers: jest.advanceTimersByTime })
    .press(await screen.findByRole('button', { name: 'Retry' }));
  await act(() => advanceTime(100));

  expect(app.api.conclusions.has(id)).toBe(true);
});

test.each([
  ['<html>Too large</html>', 413, 'Photo 1 of fault 102 is too large for the server.'],
  [
    { code: 'unsupported_media', text: 'Unknown format.' },
    415,
    'Photo 1 of fault 102: Unknown format.',
  ],
])('a failed card names the file that was refused with %j', async (body, status, expectedText) => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', { status, body });
  await sendNewInspection(app);

  await renderMainScreens(app);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a sent card shows a refusal by accounting', async () => {
  const app = await startAppOnFakeTimers();
  app.api.setDelivery((await sendNewInspection(app)).id, { state: 'refused', refusalText: 'No.' });
  await advanceTime();

  await renderMainScreens(app);

  expect(await screen.findByText('Refused by accounting')).toBeOnTheScreen();
});
