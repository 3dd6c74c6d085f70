import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';

import { listPhotos } from '@/domain/inspection';
import { sendNewInspection, startAppOnFakeTimers } from '@dev/testing/fakeTimerHelpers';
import { advanceTime } from '@dev/testing/interactions';
import { interceptRoute, readInspection, storeReadyInspection } from '@dev/testing/sendHelpers';

async function sendAndDeliver(app) {
  const inspection = await sendNewInspection(app);
  app.api.setDelivery(inspection.id, { state: 'delivered', accountingReference: 'ACC-1' });
  await advanceTime();
  return inspection;
}

/** Advances both the phone's and the server's clock, with the phone online every day. */
async function skipDays(dayCount) {
  for (let day = 0; day < dayCount; day++) {
    jest.setSystemTime(Date.now() + millisecondsInDay);
    await advanceTime(millisecondsInMinute);
  }
}

test('deletes a full-size photo 30 days after accounting received it, and keeps its thumbnail', async () => {
  const app = await startAppOnFakeTimers();
  const [photo] = listPhotos(await sendAndDeliver(app));

  await skipDays(29);
  expect(app.device.files.listAllFiles()).toEqual([photo.path, photo.thumbnailPath]);
  await skipDays(1);
  expect(app.device.files.listAllFiles()).toEqual([photo.thumbnailPath]);
});

test('a phone clock that is a year ahead deletes nothing', async () => {
  const app = await startAppOnFakeTimers();
  await sendAndDeliver(app);

  app.device.clock.setOffset(365 * millisecondsInDay);
  await skipDays(1);

  expect(app.device.files.listAllFiles()).toHaveLength(2);
});

test('keeps the files of ready, failed, undelivered and refused inspections', async () => {
  const app = await startAppOnFakeTimers();
  await storeReadyInspection(app);
  await sendNewInspection(app);
  app.api.setDelivery((await sendNewInspection(app)).id, { state: 'refused', refusalText: 'No.' });
  interceptRoute(app.api, 'POST /inspections', {
    status: 422,
    body: { code: 'invalid_request', text: 'No.' },
  });
  await sendNewInspection(app);

  await skipDays(40);

  expect(app.device.files.listAllFiles()).toHaveLength(8);
});

test('keeps the files of an inspection whose earlier version stands', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', 'dropResponse', 1);
  const { id } = await sendNewInspection(app);
  const stored = app.api.conclusions.get(id);
  stored.conclusion = { ...stored.conclusion, findings: [] };
  app.api.setDelivery(id, { state: 'delivered', accountingReference: 'ACC-1' });

  await skipDays(40);

  expect((await readInspection(app, id)).delivery.state).toBe('delivered');
  expect(app.device.files.listAllFiles()).toHaveLength(2);
});
