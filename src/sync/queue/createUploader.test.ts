import { millisecondsInMinute } from 'date-fns/constants';

import { listPhotos } from '@/domain/inspection';
import { InMemoryApi } from '@dev/api/InMemoryApi';
import { GRAY_JPEG } from '@dev/gateways/media/grayJpeg';
import { createFakeDevice } from '@dev/testing/createFakeDevice';
import {
  sendNewInspection,
  sendStoredInspection,
  startAppOnFakeTimers,
} from '@dev/testing/fakeTimerHelpers';
import { advanceTime } from '@dev/testing/interactions';
import {
  interceptRoute,
  listRequests,
  readInspection,
  storeReadyInspection,
} from '@dev/testing/sendHelpers';
import { SlowLink } from '@dev/testing/SlowLink';
import { createTestApp, SAMPLE_PHONE, startTestApp } from '@dev/testing/testServices';

const PHOTO_BYTES = 300_000;

async function startWithLargePhotos(wrapAdapter, photoCount) {
  const api = new InMemoryApi();
  const app = await startTestApp(
    createTestApp(createFakeDevice(), api, wrapAdapter(api.adapter)),
    SAMPLE_PHONE,
  );
  const inspection = await storeReadyInspection(app, photoCount);
  const bytes = new Uint8Array(PHOTO_BYTES);
  bytes.set(GRAY_JPEG);
  for (const { path } of listPhotos(inspection)) app.device.files.writeFile(path, bytes);
  await advanceTime();
  return { app, inspection };
}

async function countFailedAttempts(app, id) {
  return (await app.services.repositories.sendQueue.findRetryState(id)).attemptCount;
}

beforeEach(() => jest.useFakeTimers());

test('aborts an upload after 20 s without progress', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', 'hang');
  const { id } = await sendNewInspection(app);

  await advanceTime(19_999);
  expect(await countFailedAttempts(app, id)).toBe(0);
  await advanceTime(1);
  expect(await countFailedAttempts(app, id)).toBe(1);
});

test('time in the background does not count as a stall', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', 'hang', 1);
  const { id } = await sendNewInspection(app);

  app.device.lifecycle.setVisibility('background');
  await advanceTime(millisecondsInMinute);
  app.device.lifecycle.setVisibility('foreground');
  await advanceTime(19_999);
  expect(listRequests(app.api, 'POST /media')).toHaveLength(1);

  await advanceTime(1);
  expect((await readInspection(app, id)).status).toBe('sent');
});

test('waits for a socket buffer that took the whole photo at once to drain', async () => {
  const bufferUploads = (adapter) => async (config) => {
    if (config.onUploadProgress) {
      config.onUploadProgress({ progress: 1 });
      await new Promise((resolve) => setTimeout(resolve, 40_000));
    }
    return adapter(config);
  };
  const { app, inspection } = await startWithLargePhotos(bufferUploads, 1);

  await sendStoredInspection(app, inspection.id);
  await advanceTime(40_000);

  expect((await readInspection(app, inspection.id)).status).toBe('sent');
});

test('six 300 KB photos get through 64 kbit/s with a drop every 2 minutes, and no finished file is sent twice', async () => {
  const link = new SlowLink({ bitsPerSecond: 64_000, dropIntervalMs: 2 * millisecondsInMinute });
  const { app, inspection } = await startWithLargePhotos((adapter) => link.wrapAdapter(adapter), 6);

  await sendStoredInspection(app, inspection.id);
  await advanceTime(6 * millisecondsInMinute);

  const uploads = link.transfers.filter(({ mediaId }) => mediaId !== null);
  expect((await readInspection(app, inspection.id)).status).toBe('sent');
  expect(uploads.some(({ isComplete }) => !isComplete)).toBe(true);
  expect(uploads.filter(({ isComplete }) => isComplete).map(({ mediaId }) => mediaId)).toEqual(
    listPhotos(inspection).map(({ id }) => id),
  );
});
