import { millisecondsInMinute } from 'date-fns/constants';

import migrations from '@/database/migrations/bundle.json';
import { listPhotos } from '@/domain/inspection';
import { removePhoto } from '@/domain/inspectionEdits';
import {
  sendNewInspection,
  sendStoredInspection,
  startAppOnFakeTimers,
} from '@dev/testing/fakeTimerHelpers';
import { advanceTime } from '@dev/testing/interactions';
import {
  getMediaId,
  isRoute,
  readInspection,
  SEND_DETAILS,
  storeReadyInspection,
} from '@dev/testing/sendHelpers';
import { restartSignedInApp } from '@dev/testing/testServices';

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

  test('an inspection queued before an app update is sent after the schema has migrated', async () => {
    const app = await startAppOnFakeTimers();
    app.device.network.setConnected(false);
    const { id } = await sendNewInspection(app);
    migrations.push('ALTER TABLE send_queue ADD COLUMN added_later TEXT');
    const { device } = await restartSignedInApp(app).finally(() => migrations.pop());

    device.network.setConnected(true);
    await advanceTime();

    expect(await device.sql.query('PRAGMA user_version', [])).toEqual([[migrations.length + 1]]);
    expect(app.api.conclusions.has(id)).toBe(true);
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

  test('an upload that keeps stalling does not block the others', async () => {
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
