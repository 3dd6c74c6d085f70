import { addPhoto, addVoiceNote } from '@/domain/inspectionEdits';
import { getVoiceNotePath, getMediaDirectory } from '@/domain/mediaPaths';
import { getPositionNorthOfDepot } from '@dev/gateways/positions';
import { advanceTime } from '@dev/testing/interactions';
import {
  applyEdits,
  buildInspection,
  buildPhoto,
  completeInspection,
  SAMPLE_FIX,
} from '@dev/testing/sampleData';
import {
  sendNewInspection,
  sendStoredInspection,
  startAppOnFakeTimers,
} from '@dev/testing/fakeTimerHelpers';
import { readInspection } from '@dev/testing/sendHelpers';
import { restartSignedInApp, storeInspection } from '@dev/testing/testServices';

async function startWithRefusedInspection() {
  const app = await startAppOnFakeTimers();
  const ready = completeInspection(buildInspection());
  const voiceNote = { id: 'voice', path: getVoiceNotePath(ready.id, 'voice'), durationSec: 1 };
  await storeInspection(
    app,
    applyEdits(
      ready,
      addVoiceNote(ready.findings[0].id, voiceNote),
      addPhoto(null, buildPhoto(ready.id)),
    ),
  );
  await sendStoredInspection(app, ready.id);
  app.api.setDelivery(ready.id, { state: 'refused', refusalText: 'Wrong station.' });
  await advanceTime();
  return { app, refused: await readInspection(app, ready.id) };
}

test('the server accepts a correction with its own copies of the media and the original fixes', async () => {
  const { app, refused } = await startWithRefusedInspection();
  app.device.location.setPosition(getPositionNorthOfDepot(40_000));

  const id = await app.services.sync.correctInspection(refused.id);
  await sendStoredInspection(app, id);

  expect(app.api.media.size).toBe(6);
  expect(app.api.conclusions.get(id).conclusion).toMatchObject({
    correctedInspectionId: refused.id,
    startFix: refused.startFix,
    findings: [
      { verdict: 'confirmed', photos: [{ fix: SAMPLE_FIX }], voiceNotes: [{ durationSec: 1 }] },
    ],
  });
});

test('leaves the refused inspection and its files as they were', async () => {
  const { app, refused } = await startWithRefusedInspection();

  const id = await app.services.sync.correctInspection(refused.id);

  expect(await readInspection(app, refused.id)).toEqual(refused);
  expect(
    [refused.id, id].map((owner) => app.device.files.listFiles(getMediaDirectory(owner)).length),
  ).toEqual([5, 5]);
});

test('a double tap makes one correction', async () => {
  const { app, refused } = await startWithRefusedInspection();

  const ids = await Promise.all([1, 2].map(() => app.services.sync.correctInspection(refused.id)));

  expect(ids[1]).toBe(ids[0]);
});

test('rejects an inspection that accounting has not refused', async () => {
  const app = await startAppOnFakeTimers();
  const { id } = await sendNewInspection(app);

  await expect(app.services.sync.correctInspection(id)).rejects.toThrow('has not refused');
});

test('a failed copy leaves no correction and no files', async () => {
  const { app, refused } = await startWithRefusedInspection();
  const { files } = app.device;
  const copyFile = files.copyFile.bind(files);
  jest
    .spyOn(files, 'copyFile')
    .mockImplementationOnce(copyFile)
    .mockRejectedValueOnce(new Error('ENOSPC'));

  await expect(app.services.sync.correctInspection(refused.id)).rejects.toThrow('ENOSPC');

  expect(files.listAllFiles()).toHaveLength(5);
  expect(await app.services.repositories.deliveries.findCorrectionId(refused)).toBeNull();
});

test('the next start deletes the copies of a correction that a kill interrupted', async () => {
  const { app, refused } = await startWithRefusedInspection();
  jest
    .spyOn(app.services.repositories.inspections, 'addInspection')
    .mockReturnValue(new Promise(() => undefined));
  void app.services.sync.correctInspection(refused.id);
  await advanceTime();
  expect(app.device.files.listAllFiles()).toHaveLength(10);

  const { device } = await restartSignedInApp(app);

  expect(device.files.listAllFiles()).toHaveLength(5);
});
