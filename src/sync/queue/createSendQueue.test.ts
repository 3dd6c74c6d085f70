import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { listPhotos } from '@/domain/inspection';
import { removePhoto } from '@/domain/inspectionEdits';
import {
  advanceTime,
  sendNewInspection,
  sendStoredInspection,
  startAppOnFakeTimers,
} from '@dev/testing/fakeTimerHelpers';
import {
  getMediaId,
  interceptRoute,
  isRoute,
  listRequests,
  readInspection,
  SEND_DETAILS,
  SERVICE_UNAVAILABLE,
  storeReadyInspection,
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

describe('backoff', () => {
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
});

describe('durability', () => {
  test('an inspection queued offline survives a kill, an emptied cache and a moved documents directory', async () => {
    const app = await startAppOnFakeTimers();
    app.device.network.setConnected(false);
    const { id } = await sendNewInspection(app, 3);
    app.device.files.clearCache();
    app.device.files.moveDocumentsRoot();
    const restarted = await restartSignedInApp(app);

    restarted.device.network.setConnected(true);
    await advanceTime();

    expect(app.api.media.size).toBe(3);
    expect((await readInspection(restarted, id)).status).toBe('sent');
  });

  test('a failed write on Send rejects and leaves the inspection ready', async () => {
    const app = await startAppOnFakeTimers();
    const { id } = await storeReadyInspection(app);
    app.device.sql.setWritesFailing(true);

    await expect(app.services.sync.sendInspection(id, SEND_DETAILS)).rejects.toThrow();

    expect((await readInspection(app, id)).status).toBe('ready');
  });

  test('an acceptance that a full disk could not store is recorded by a later attempt', async () => {
    const app = await startAppOnFakeTimers({ location: { access: 'denied' } });
    const stopFilling = app.api.interceptRequests(
      (request) => void app.device.sql.setWritesFailing(isRoute(request, 'POST /inspections')),
    );
    const { id, status } = await sendNewInspection(app);
    stopFilling();
    app.device.sql.setWritesFailing(false);

    await advanceTime(10 * millisecondsInMinute);

    expect([status, (await readInspection(app, id)).status]).toEqual(['queued', 'sent']);
  });
});

describe('several inspections', () => {
  async function queueThreeOffline(app) {
    app.device.network.setConnected(false);
    return [
      await sendNewInspection(app),
      await sendNewInspection(app),
      await sendNewInspection(app),
    ];
  }

  async function readStatuses(app, inspections) {
    return Promise.all(inspections.map(async ({ id }) => (await readInspection(app, id)).status));
  }

  test('a missing file fails only its own inspection', async () => {
    const app = await startAppOnFakeTimers();
    const inspections = await queueThreeOffline(app);
    const [photo] = listPhotos(inspections[0]);
    app.device.files.deleteFile(photo.path);

    app.device.network.setConnected(true);
    await advanceTime();

    expect(await readStatuses(app, inspections)).toEqual(['failed', 'sent', 'sent']);
    expect((await readInspection(app, inspections[0].id)).failure).toEqual({
      code: 'media_file_missing',
      text: null,
      mediaId: photo.id,
    });
  });

  test('an upload that keeps stalling does not hold up the others', async () => {
    const app = await startAppOnFakeTimers();
    const inspections = await queueThreeOffline(app);
    const [photo] = listPhotos(inspections[0]);
    app.api.interceptRequests((request) => (getMediaId(request) === photo.id ? 'hang' : undefined));

    app.device.network.setConnected(true);
    await advanceTime(20_000);

    expect(await readStatuses(app, inspections)).toEqual(['queued', 'sent', 'sent']);
  });

  test('an inspection with a missing file is sent once the photo is deleted', async () => {
    const app = await startAppOnFakeTimers();
    const ready = await storeReadyInspection(app, 2);
    const [photo] = listPhotos(ready);
    app.device.files.deleteFile(photo.path);
    await sendStoredInspection(app, ready.id);

    await app.services.repositories.inspections.editInspection(
      ready.id,
      removePhoto(ready.findings[0].id, photo.id),
    );

    expect((await sendStoredInspection(app, ready.id)).status).toBe('sent');
  });
});
