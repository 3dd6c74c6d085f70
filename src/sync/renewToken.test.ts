import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { sendNewInspection, startAppOnFakeTimers } from '@dev/testing/fakeTimerHelpers';
import { advanceTime } from '@dev/testing/interactions';
import { isRoute, listRequests } from '@dev/testing/sendHelpers';
import { restartSignedInApp } from '@dev/testing/testServices';

async function skipDays(dayCount) {
  jest.setSystemTime(Date.now() + dayCount * millisecondsInDay);
  await advanceTime(millisecondsInMinute);
}

test('keeps a token that is less than a day old', async () => {
  const app = await startAppOnFakeTimers();

  await skipDays(0.5);

  expect(listRequests(app.api, 'POST /auth/refresh')).toEqual([]);
});

test('a phone that is online every few weeks stays signed in across restarts', async () => {
  const app = await startAppOnFakeTimers();
  await skipDays(20);
  const restarted = await restartSignedInApp(app);

  await skipDays(20);

  expect((await sendNewInspection(restarted)).status).toBe('sent');
});

test('a token that expires offline ends the session only after a real 401', async () => {
  const app = await startAppOnFakeTimers();
  app.device.network.setConnected(false);
  await skipDays(31);

  expect((await sendNewInspection(app)).status).toBe('queued');
  expect(app.services.session.getState().session).not.toBeNull();

  app.device.network.setConnected(true);
  await advanceTime();
  expect(app.services.session.getState().signOutReason).toBe('unauthorized');
});

test('a renewal that arrives after a sign-out does not restore the session', async () => {
  const app = await startAppOnFakeTimers();
  app.api.interceptRequests(async (request) => {
    if (isRoute(request, 'POST /auth/refresh'))
      await app.services.session.getState().endSession('requested');
    return undefined;
  });

  await skipDays(2);

  expect(app.services.session.getState().session).toBeNull();
  expect(await app.device.secureStore.getItem('session')).toBeNull();
});

test('live updates and push registration follow the renewed token', async () => {
  const app = await startAppOnFakeTimers();
  const connect = jest.spyOn(app.api.liveUpdates, 'connect');

  await skipDays(2);

  const { accessToken } = app.services.session.getState().session;
  expect(connect.mock.calls).toEqual([[accessToken, expect.anything()]]);
  expect(app.device.push.registeredTokens).toEqual([expect.any(String), accessToken]);
});
