import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { sendNewInspection, startAppOnFakeTimers } from '@dev/testing/fakeTimerHelpers';
import { advanceTime } from '@dev/testing/interactions';
import {
  interceptRoute,
  isRoute,
  listRequests,
  readInspection,
  SERVICE_UNAVAILABLE,
} from '@dev/testing/sendHelpers';
import { restartSignedInApp } from '@dev/testing/testServices';

function countAttempts(app) {
  return listRequests(app.api, 'POST /inspections').length;
}

async function sendUntilAttemptsRunOut(app) {
  const endOutage = interceptRoute(app.api, 'POST /inspections', SERVICE_UNAVAILABLE);
  const inspection = await sendNewInspection(app);
  await advanceTime(15 * millisecondsInMinute);
  endOutage();
  return inspection;
}

test('retries after 30 s, 2 min and 10 min, and then waits for the user', async () => {
  const app = await startAppOnFakeTimers({ location: { access: 'denied' } });
  const startTime = Date.now();
  const attemptSeconds = [];
  app.api.interceptRequests((request) => {
    if (!isRoute(request, 'POST /inspections')) return undefined;
    attemptSeconds.push((Date.now() - startTime) / 1000);
    return SERVICE_UNAVAILABLE;
  });

  const { id } = await sendNewInspection(app);
  await advanceTime(millisecondsInHour);

  expect(attemptSeconds).toEqual([0, 30, 150, 750]);
  expect(await app.services.repositories.sendQueue.findRetryState(id)).toEqual({
    attemptCount: 4,
    nextAttemptAt: null,
  });
});

test.each([
  ['Retry', (app, id) => app.services.sync.retryInspection(id)],
  ['a restart', (app) => restartSignedInApp(app)],
  [
    'a return to the foreground',
    ({ device }) =>
      ['background', 'foreground'].forEach((state) => device.lifecycle.setVisibility(state)),
  ],
  [
    'a reconnection',
    ({ device }) => [false, true].forEach((state) => device.network.setConnected(state)),
  ],
  [
    'regained reachability',
    ({ device }) =>
      [false, true].forEach((isReachable) =>
        device.network.setState({ isConnected: true, isReachable }),
      ),
  ],
  [
    'a reconnection of the socket',
    ({ api }) => [false, true].forEach((state) => api.liveUpdates.setConnected(state)),
  ],
])('%s starts a new retry cycle', async (_trigger, runTrigger) => {
  const app = await startAppOnFakeTimers({ location: { access: 'denied' } });
  const { id } = await sendUntilAttemptsRunOut(app);

  await runTrigger(app, id);
  await advanceTime();

  expect(app.api.conclusions.has(id)).toBe(true);
});

test('two hours offline use no attempts', async () => {
  const app = await startAppOnFakeTimers({ location: { access: 'denied' } });
  app.device.network.setConnected(false);
  const { id } = await sendNewInspection(app);

  await advanceTime(2 * millisecondsInHour);

  expect(await app.services.repositories.sendQueue.findRetryState(id)).toMatchObject({
    attemptCount: 0,
  });
});

test('losing the network during a request uses no attempt', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', 'hang');
  const { id } = await sendNewInspection(app);

  app.device.network.setConnected(false);
  await advanceTime(millisecondsInMinute);

  expect(await app.services.repositories.sendQueue.findRetryState(id)).toMatchObject({
    attemptCount: 0,
  });
});

test('sends on a network that the system reports as unreachable', async () => {
  const app = await startAppOnFakeTimers();
  app.device.network.setState({ isConnected: true, isReachable: false });

  expect((await sendNewInspection(app)).status).toBe('sent');
});

test('the backoff starts over after an attempt that uploaded a file', async () => {
  const app = await startAppOnFakeTimers();
  let uploadCount = 0;
  app.api.interceptRequests((request) =>
    isRoute(request, 'POST /media') && uploadCount++ % 2 === 1 ? 'dropRequest' : undefined,
  );
  const { id } = await sendNewInspection(app, 8);

  await advanceTime(7 * 30_000);

  expect((await readInspection(app, id)).status).toBe('sent');
});

test.each([-3, 3])('a clock jump of %d hours does not move the retry', async (hours) => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', SERVICE_UNAVAILABLE, 1);
  await sendNewInspection(app);

  app.device.clock.setOffset(hours * millisecondsInHour);
  await advanceTime(29_000);
  expect(countAttempts(app)).toBe(1);
  await advanceTime(1000);
  expect(countAttempts(app)).toBe(2);
});
