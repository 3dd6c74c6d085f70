import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { advanceTime } from '@dev/testing/interactions';
import { buildInspection } from '@dev/testing/sampleData';
import { sendNewInspection, startAppOnFakeTimers } from '@dev/testing/fakeTimerHelpers';
import { listRequests, readInspection } from '@dev/testing/sendHelpers';
import { storeInspection } from '@dev/testing/testServices';

const DELIVERED = { state: 'delivered', accountingReference: 'ACC-1' };

test('keeps the receipt time of the server beside the time of a wrong phone clock', async () => {
  const app = await startAppOnFakeTimers();
  app.device.clock.setOffset(3 * millisecondsInHour);

  const { sentAt, delivery } = await sendNewInspection(app);

  expect(Date.parse(sentAt) - Date.parse(delivery.receivedAt)).toBe(3 * millisecondsInHour);
});

test.each([DELIVERED, { state: 'refused', refusalText: 'Unknown detachment.' }])(
  'a live update stores the state $state',
  async (change) => {
    const app = await startAppOnFakeTimers();
    const { id } = await sendNewInspection(app);

    app.api.setDelivery(id, change);
    await advanceTime();

    expect(await readInspection(app, id)).toMatchObject({ status: 'sent', delivery: change });
  },
);

test.each([
  ['a reconnection', ({ api }) => api.liveUpdates.setConnected(true)],
  ['a push message', ({ device }, id) => device.push.emitMessage({ kind: 'delivery', id })],
  ['5 minutes without a socket', () => advanceTime(5 * millisecondsInMinute)],
])('fetches a missed update after %s', async (_trigger, runTrigger) => {
  const app = await startAppOnFakeTimers();
  const { id } = await sendNewInspection(app);
  app.api.liveUpdates.setConnected(false);
  app.api.setDelivery(id, DELIVERED);

  await runTrigger(app, id);
  await advanceTime();

  expect((await readInspection(app, id)).delivery).toMatchObject(DELIVERED);
});

test('stops polling a delivered inspection', async () => {
  const app = await startAppOnFakeTimers();
  app.api.setDelivery((await sendNewInspection(app)).id, DELIVERED);
  await advanceTime();
  app.api.requests.length = 0;

  await app.services.sync.refreshAll();

  expect(listRequests(app.api, 'GET /inspections')).toEqual([]);
});

test('polls at most 100 inspections in one request', async () => {
  const app = await startAppOnFakeTimers();
  for (let count = 0; count < 101; count++)
    await storeInspection(app, { ...buildInspection(), status: 'sent' });

  await app.services.sync.refreshAll();

  expect(
    listRequests(app.api, 'GET /inspections').map(({ query }) => query.ids.split(',').length),
  ).toEqual([100, 1]);
});
