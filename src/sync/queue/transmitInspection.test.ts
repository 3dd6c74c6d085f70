import { listPhotos } from '@/domain/inspection';
import { addPhoto, addVoiceNote, setSummary } from '@/domain/inspectionEdits';
import { getVoiceNotePath } from '@/domain/mediaPaths';
import { refreshCar } from '@/domain/refreshCar';
import { StatusTransitionError } from '@/domain/status';
import { getPositionNorthOfDepot } from '@dev/gateways/positions';
import {
  sendNewInspection,
  sendStoredInspection,
  startAppOnFakeTimers,
} from '@dev/testing/fakeTimerHelpers';
import { advanceTime } from '@dev/testing/interactions';
import {
  applyEdits,
  buildInspection,
  buildPhoto,
  completeInspection,
  SAMPLE_FIX,
  SAMPLE_TIME,
  ONE_FAULT_CAR_NUMBER,
} from '@dev/testing/sampleData';
import {
  getMediaId,
  interceptRoute,
  listRequests,
  readInspection,
  SEND_DETAILS,
  storeReadyInspection,
} from '@dev/testing/sendHelpers';
import { restartSignedInApp, storeInspection } from '@dev/testing/testServices';

const REFUSAL = { status: 422, body: { code: 'photo_required', text: 'Code 102 needs a photo.' } };

test('uploads every photo and voice note before the conclusion', async () => {
  const app = await startAppOnFakeTimers();
  const ready = completeInspection(buildInspection());
  const findingId = ready.findings[0].id;
  const voiceNote = { id: 'voice', path: getVoiceNotePath(ready.id, 'voice'), durationSec: 1 };
  await storeInspection(
    app,
    applyEdits(ready, addVoiceNote(findingId, voiceNote), addPhoto(null, buildPhoto(ready.id))),
  );

  const inspection = await sendStoredInspection(app, ready.id);

  expect(inspection).toMatchObject({ status: 'sent', serverRef: expect.stringMatching(/^WT-/) });
  expect([...app.api.media.values()]).toMatchObject([
    { kind: 'photo', findingId },
    { kind: 'voice', findingId },
    { kind: 'photo', findingId: null },
  ]);
  expect(listRequests(app.api, 'POST /inspections')).toHaveLength(1);
});

test('a double tap on Send posts one conclusion', async () => {
  const app = await startAppOnFakeTimers();
  const { id } = await storeReadyInspection(app);
  const { sync } = app.services;

  await Promise.all([sync.sendInspection(id, SEND_DETAILS), sync.sendInspection(id, SEND_DETAILS)]);
  await advanceTime();

  expect(listRequests(app.api, 'POST /inspections')).toHaveLength(1);
});

test('a lost reply to the conclusion leads to the same body and one server reference', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', 'dropResponse', 1);
  const { id } = await sendNewInspection(app);

  await advanceTime(30_000);

  const [first, second] = listRequests(app.api, 'POST /inspections');
  expect(second).toEqual(first);
  expect(app.api.conclusions.size).toBe(1);
  expect((await readInspection(app, id)).serverRef).toBe(
    app.api.conclusions.get(id).delivery.serverRef,
  );
});

test('an inspection whose outcome is unknown cannot be edited', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', 'dropResponse');
  const { id } = await sendNewInspection(app);

  await expect(
    app.services.repositories.inspections.editInspection(id, setSummary('Late')),
  ).rejects.toThrow(StatusTransitionError);
});

test('a lost reply to an upload stores the file once', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /media', 'dropResponse', 1);
  const { id } = await sendNewInspection(app, 2);

  await advanceTime(30_000);

  expect((await readInspection(app, id)).status).toBe('sent');
  expect(app.api.media.size).toBe(2);
});

test('after the link drops at the seventh of ten photos, a restart uploads only the last four', async () => {
  const app = await startAppOnFakeTimers();
  const endOutage = app.api.interceptRequests(() =>
    app.api.media.size === 6 ? 'dropRequest' : undefined,
  );
  const inspection = await sendNewInspection(app, 10);
  endOutage();
  app.api.requests.length = 0;

  await restartSignedInApp(app);
  await advanceTime();

  const photoIds = listPhotos(inspection).map(({ id }) => id);
  expect(listRequests(app.api, 'POST /media').map(getMediaId)).toEqual(photoIds.slice(6));
  expect(app.api.conclusions.has(inspection.id)).toBe(true);
});

test('uploads a file again when the server reports it as missing', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', 'dropRequest', 1);
  const inspection = await sendNewInspection(app, 2);
  const [first, second] = listPhotos(inspection).map(({ id }) => id);
  app.api.media.delete(first);

  await advanceTime(30_000);

  expect(listRequests(app.api, 'POST /media').map(getMediaId)).toEqual([first, second, first]);
  expect((await readInspection(app, inspection.id)).status).toBe('sent');
});

test('fails after one more upload when the server keeps losing a file', async () => {
  const app = await startAppOnFakeTimers();
  app.api.interceptRequests(() => void app.api.media.clear());

  const inspection = await sendNewInspection(app);

  expect(inspection.failure).toMatchObject({
    code: 'missing_media',
    mediaId: listPhotos(inspection)[0].id,
  });
  expect(listRequests(app.api, 'POST /media')).toHaveLength(2);
});

test('a refused conclusion fails with the text of the server and keeps its files', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', REFUSAL);

  const inspection = await sendNewInspection(app, 2);

  expect(inspection).toMatchObject({ status: 'failed', failure: REFUSAL.body });
  expect(app.device.files.listAllFiles()).toHaveLength(4);
});

test('sending again repeats the refused body', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', REFUSAL, 1);
  const { id } = await sendNewInspection(app);

  await app.services.sync.sendAgain(id);
  await advanceTime();

  const [first, second] = listRequests(app.api, 'POST /inspections');
  expect(second).toEqual(first);
  expect(await readInspection(app, id)).toMatchObject({ status: 'sent', failure: null });
});

test('a refused inspection is accepted under the same id after an edit, without new uploads', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', REFUSAL, 1);
  const { id } = await sendNewInspection(app);
  await app.services.repositories.inspections.editInspection(id, setSummary('Corrected'));

  await sendStoredInspection(app, id);

  expect(app.api.conclusions.get(id).conclusion.summary).toBe('Corrected');
  expect(listRequests(app.api, 'POST /media')).toHaveLength(1);
});

test('a conflict with an accepted conclusion records that the earlier version stands', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', 'dropResponse', 1);
  const { id } = await sendNewInspection(app);
  const stored = app.api.conclusions.get(id);
  stored.conclusion = { ...stored.conclusion, summary: 'Earlier version' };

  await advanceTime(30_000);

  expect(await readInspection(app, id)).toMatchObject({
    status: 'sent',
    serverRef: stored.delivery.serverRef,
    isEarlierVersionKept: true,
  });
});

test('a conflict without a server reference fails the inspection', async () => {
  const app = await startAppOnFakeTimers();
  interceptRoute(app.api, 'POST /inspections', {
    status: 409,
    body: { code: 'already_accepted', text: 'Taken.' },
  });

  expect((await sendNewInspection(app)).status).toBe('failed');
});

test('a fault reported since the snapshot fails the inspection, and refreshed car data keeps its finding', async () => {
  const app = await startAppOnFakeTimers();
  const car = app.api.cars.find(({ number }) => number === ONE_FAULT_CAR_NUMBER);
  car.faults.push({ ...car.faults[0], faultReportId: 'later', code: '107' });
  const failed = await sendNewInspection(app);

  const refreshed = await app.services.repositories.inspections.editInspection(
    failed.id,
    refreshCar(car, SAMPLE_TIME, () => 'added'),
  );

  expect(failed.failure).toMatchObject({
    code: 'fault_not_covered',
    text: expect.stringContaining('107'),
  });
  expect(refreshed).toMatchObject({
    status: 'draft',
    findings: [failed.findings[0], { faultCode: '107' }],
  });
});

test('a retry at another station sends the fixes and station of the inspection, with the mocked flag', async () => {
  const app = await startAppOnFakeTimers();
  const { id } = await storeReadyInspection(app);
  const conclusionFix = { ...SAMPLE_FIX, lat: 56.07, isMocked: true };
  interceptRoute(app.api, 'POST /inspections', 'dropRequest', 1);
  await app.services.sync.sendInspection(id, { ...SEND_DETAILS, conclusionFix });

  app.device.location.setPosition(getPositionNorthOfDepot(40_000));
  await advanceTime(30_000);

  expect(app.api.conclusions.get(id).conclusion).toMatchObject({
    conclusionFix,
    startFix: SAMPLE_FIX,
    stationName: 'Taiga depot',
    findings: [{ photos: [{ fix: SAMPLE_FIX }] }],
  });
});
