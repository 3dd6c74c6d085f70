import { GRAY_JPEG } from '@dev/gateways/media/grayJpeg';
import { buildPhoto } from '@dev/testing/sampleData';
import { storeReadyInspection } from '@dev/testing/sendHelpers';
import { restartSignedInApp, startSignedInApp } from '@dev/testing/testServices';

test('a start deletes the files of an unsent inspection that have no record', async () => {
  const app = await startSignedInApp();
  const inspection = await storeReadyInspection(app);
  const recordedPaths = app.device.files.listAllFiles();
  app.device.files.writeFile(buildPhoto(inspection.id).path, GRAY_JPEG);

  const { device } = await restartSignedInApp(app);

  expect(device.files.listAllFiles()).toEqual(recordedPaths);
});

test('a file whose record is still being written survives a refresh', async () => {
  const app = await startSignedInApp();
  const { path } = buildPhoto((await storeReadyInspection(app)).id);
  app.device.files.writeFile(path, GRAY_JPEG);

  await app.services.sync.refreshAll();

  expect(app.device.files.listAllFiles()).toContain(path);
});
