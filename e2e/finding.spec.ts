import { expect } from '@playwright/test';
import type { Locator, Page } from '@playwright/test';

import { buildInspection, getSampleCar } from '@dev/testing/sampleData';
import { addEvidence } from '@dev/testing/sampleEvidence';

import { startInspection } from './support/carLookup';
import { addPhotoWithCamera, openSeededFinding } from './support/finding';
import { test } from './support/fixtures';
import { launchSignedIn, restartApp } from './support/launch';

test.beforeEach(({ page, session }) => launchSignedIn(page, session));

async function openThinFlange(page: Page) {
  await startInspection(page, '53736211');
  await page.getByRole('button', { name: 'Thin flange' }).click();
}

function getImageSize(container: Locator) {
  return container
    .locator('img')
    .last()
    .evaluate((image: HTMLImageElement) => [image.naturalWidth, image.naturalHeight]);
}

test('acceptance 8: Confirm with a required measurement empty is blocked by a field error', async ({
  page,
}) => {
  await openThinFlange(page);
  await addPhotoWithCamera(page);
  await page.getByRole('radio', { name: 'Confirm' }).click();
  await page.getByRole('button', { name: 'Save finding' }).click();
  await expect(page.getByRole('alert')).toHaveText(/Enter this measurement to confirm the fault/);

  await page.getByRole('textbox', { name: 'Flange thickness' }).fill('22,5');
  await page.getByRole('button', { name: 'Save finding' }).click();
  await expect(page.getByRole('button', { name: /Thin flange.*Confirmed/ })).toBeVisible();
});

test('acceptance 10: after a force-quit the same finding shows the entered text and photos', async ({
  page,
}) => {
  await openThinFlange(page);
  await page.getByRole('textbox', { name: 'Flange thickness' }).pressSequentially('22,');
  await page.getByRole('textbox', { name: 'Comment' }).pressSequentially('Measured at three');
  await addPhotoWithCamera(page);
  await restartApp(page);

  await expect(page.getByRole('textbox', { name: 'Flange thickness' })).toHaveValue('22,');
  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('Measured at three');
  await expect
    .poll(() => getImageSize(page.getByRole('button', { name: 'Photo 1 of 1' })))
    .toEqual([400, 300]);
});

test('Save scrolls the first field error into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  const car = getSampleCar('62438718');
  await openSeededFinding(page, buildInspection({ ...car, faults: car.faults.slice(0, 2) }));
  await page.getByRole('radio', { name: 'Confirm' }).click();
  await page.getByRole('textbox', { name: 'Comment' }).fill('Typed at the end of the form');
  await page.getByRole('button', { name: 'Save finding' }).click();
  await expect(page.getByText('Enter this measurement')).toBeInViewport({ ratio: 1 });

  await page.getByRole('textbox', { name: 'Shelling depth' }).fill('12');
  await page.getByRole('button', { name: 'Save finding' }).click();
  await expect(page.getByText('Add at least one photo')).toBeInViewport({ ratio: 1 });
});

test('the viewer pages on a swipe and zooms on a double tap', async ({ page }) => {
  await openSeededFinding(page, addEvidence(buildInspection(), 2));
  await page.getByRole('button', { name: 'Photo 1 of 2' }).click();
  await expect(page.getByTestId('photo-page').first()).toBeVisible();
  await page.mouse.move(360, 420);
  await page.mouse.down();
  await page.mouse.move(30, 420, { steps: 8 });
  await page.mouse.up();
  await expect(page.getByRole('heading', { name: /Photo 2 of 2/ })).toBeVisible();

  await page.mouse.dblclick(195, 420, { delay: 30 });
  await expect
    .poll(async () => (await page.getByTestId('photo-page').last().boundingBox())!.width)
    .toBeGreaterThan(1000);
});

test('the viewer zooms on a pinch', async ({ page }) => {
  await openSeededFinding(page, addEvidence(buildInspection(), 1));
  await page.getByRole('button', { name: 'Photo 1 of 1' }).click();
  const photo = page.getByTestId('photo-page');
  await expect(photo).toBeVisible();

  const devTools = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 120; offset += 10) {
    await devTools.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((dx, id) => ({ id, x: 195 + dx, y: 420 })),
    });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await expect.poll(async () => (await photo.boundingBox())!.width).toBeGreaterThan(600);
});

/** A JPEG APP1 segment: the Exif header, a big-endian TIFF header, and the one tag Orientation = 6. */
const ORIENTATION_6_SEGMENT = Buffer.from(
  'ffe10022457869660000' + '4d4d002a00000008' + '000101120003000000010006000000000000',
  'hex',
);

/** The camera returns 800 x 400 pixels, red on the left, tagged to be turned 90 degrees clockwise. */
function installSidewaysCamera(page: Page) {
  return page.evaluate(
    async (exifSegment) => {
      const context = new OffscreenCanvas(800, 400).getContext('2d')!;
      context.fillStyle = 'red';
      context.fillRect(0, 0, 400, 400);
      const jpeg = await (await context.canvas.convertToBlob({ type: 'image/jpeg' })).bytes();
      const bytes = new Uint8Array([...jpeg.slice(0, 2), ...exifSegment, ...jpeg.slice(2)]);
      const { camera, files } = window.wheeltapDev.device;
      camera.capturePhoto = () => Promise.resolve(files.createTemporaryFile('jpg', bytes));
    },
    [...ORIENTATION_6_SEGMENT],
  );
}

test('a photo with a 90 degree orientation tag is upright in the editor and in its file', async ({
  page,
}) => {
  await openSeededFinding(page, buildInspection());
  await installSidewaysCamera(page);
  await addPhotoWithCamera(page);
  await expect
    .poll(() => getImageSize(page.getByRole('button', { name: 'Photo 1 of 1' })))
    .toEqual([200, 400]);

  const storedFile = await page.evaluate(async () => {
    const { files } = window.wheeltapDev.device;
    const path = files.listAllFiles().find((name) => !name.includes('thumbnail'))!;
    const blob = new Blob([files.readUri(files.getUri(path))]);
    const bitmap = await createImageBitmap(blob);
    const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
    context.drawImage(bitmap, 0, 0);
    return {
      size: [bitmap.width, bitmap.height],
      isTopRed: context.getImageData(350, 50, 1, 1).data[0]! > 200,
      hasExif: (await blob.text()).includes('Exif'),
    };
  });
  expect(storedFile).toEqual({ size: [400, 800], isTopRed: true, hasExif: false });
});
