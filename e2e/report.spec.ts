import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { listPhotos } from '@/domain/inspection';
import type { Inspection } from '@/domain/inspection';
import { setDecision, setFindingFields, setSummary } from '@/domain/inspectionEdits';
import { applyEdits, completeInspection, getSampleCar } from '@dev/testing/sampleData';
import {
  buildConfirmedInspection,
  buildDetailedInspection,
  buildManyFaultInspection,
  markAsSent,
} from '@dev/testing/sampleInspections';

import { decideAndSend, waitForDelivery } from './support/decision';
import { addPhotoWithCamera } from './support/finding';
import { test } from './support/fixtures';
import { pressButton } from './support/interactions';
import { launchSignedIn } from './support/launch';
import { printReport, sharePdf } from './support/report';
import { openSeededInspection } from './support/seedInspection';

const MAX_HTML_BYTES = 5_000_000;

/** An APP1 segment whose only EXIF tag is Orientation = 6, a rotation by 90 degrees. */
const ROTATED_EXIF_SEGMENT = [
  ...Buffer.from('ffe100224578696600004d4d002a00000008000101120003000000010006000000000000', 'hex'),
];

/**
 * Stores the inspection with thumbnails of the camera's 5 scenes. The scenes are smoother than
 * photographs, so a JPEG quality above the app's brings them to about 28 KB each.
 */
function seedWithLargeThumbnails(page: Page, inspection: Inspection) {
  const thumbnailPaths = listPhotos(inspection).map(({ thumbnailPath }) => thumbnailPath);
  return page.evaluate(
    async ([content, paths]) => {
      const { device, services } = window.wheeltapDev;
      const sceneCount = 5;
      for (const [index, path] of paths.entries()) {
        if (index >= sceneCount) {
          await device.files.copyFile(paths[index % sceneCount]!, path);
          continue;
        }
        const photoUri = (await device.camera.capturePhoto())!;
        const options = { maxSidePixels: 400, quality: 0.91 };
        await device.files.moveToDocuments(
          await device.images.resizeToJpeg(photoUri, options),
          path,
        );
      }
      await services.repositories.inspections.addInspection(content);
    },
    [inspection, thumbnailPaths] as const,
  );
}

test('acceptance 11: Save PDF on a sent inspection shares a PDF with the coordinates and all findings', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session);
  await openSeededInspection(page, buildDetailedInspection());
  await page.evaluate(() =>
    window.wheeltapDev.device.location.setPosition({ lat: 56.06301, lon: 85.62611 }),
  );
  await decideAndSend(page, 'confirm');
  const { serverRef } = await waitForDelivery(page);

  const { fileName, html } = await sharePdf(page);

  expect(fileName).toMatch(/^inspection-62438718-\d{4}-\d\d-\d\d\.pdf$/);
  const { text, images, watermarkPixelCounts } = await printReport(page, html);
  for (const expectedText of [
    serverRef,
    `Irina Sokolova, ID ${session.user.employeeId}`,
    'At inspection start 56.06237, 85.62534 · ±8 m',
    'At conclusion 56.06301, 85.62611 · ±8 m',
    '102 Thin flange Rejected',
    'Flange thickness 27.5 mm Norm 24–33 mm Within norm',
    '107 Tread shelling Confirmed',
    'Shelling length 64 mm Norm at most 50 mm Out of norm',
    '540 Hatch lock faulty Rejected',
    '567 Ladder broken Extra',
    'Brake shoe Quantity 0 of 8',
  ]) {
    expect(text).toContain(expectedText);
  }
  expect(text).not.toMatch(/not sent/i);
  expect(Math.max(...watermarkPixelCounts)).toBe(0);
  expect(images).toHaveLength(4);
});

test('a 15-fault report with 100 photos is under 5 MB, and no page splits a photo or is blank', async ({
  page,
  session,
}) => {
  const complete = completeInspection(buildManyFaultInspection(15), 10);
  const findings = complete.findings.map((finding, index) => ({
    ...finding,
    photos: finding.photos.slice(0, [10, 6, 4][index % 3]),
  }));
  await launchSignedIn(page, session);
  await seedWithLargeThumbnails(
    page,
    markAsSent({ ...complete, findings, userId: session.user.id }),
  );
  await page.getByText('5373 6211').click();

  const { html } = await sharePdf(page);

  console.info(`Report HTML with 100 photos: ${Buffer.byteLength(html)} bytes`);
  expect(Buffer.byteLength(html)).toBeLessThan(MAX_HTML_BYTES);
  const { text, pageTexts, images } = await printReport(page, html);
  // An image that a page break splits is drawn, and listed, on both pages.
  expect(images).toHaveLength(100);
  for (const { faultCode, title } of findings) {
    expect(text).toContain(`${faultCode} ${title} Confirmed`);
  }
  for (const pageText of pageTexts) expect(pageText).toMatch(/±8 m|Signature/);
});

test('a Russian draft prints in Russian, marked as not sent on every page', async ({
  page,
  session,
}) => {
  const summary = `Выщербина <b>64 мм</b> сверх нормы.\n${'Ш'.repeat(200)}`;
  const inspection = applyEdits(
    buildDetailedInspection(),
    setDecision({ transferVerdict: 'confirm', action: 'changeRepair', newRepairType: 'depot' }),
    setSummary(summary),
  );
  await launchSignedIn(page, session);
  await openSeededInspection(page, inspection);
  await pressButton(page, 'Report preview');
  await page.evaluate(() => window.wheeltapDev.services.settings.setState({ language: 'ru' }));

  const { html } = await sharePdf(page, 'Сохранить PDF');

  const { text, pageTexts, watermarkPixelCounts } = await printReport(page, html);
  expect(text).toContain('Текущий ремонт → Деповской ремонт');
  expect(text).toContain('Выщербина <b>64 мм</b> сверх нормы.');
  expect(text.match(/Ш/g)).toHaveLength(200);
  expect(text).toContain('27,5 mm');
  for (const pageText of pageTexts) expect(pageText).toContain('Не отправлен');
  expect(watermarkPixelCounts).not.toContain(0);
});

test('a summary and a comment longer than a page are printed whole', async ({ page, session }) => {
  const buildLines = (prefix: string) =>
    Array.from({ length: 90 }, (_, index) => `${prefix} ${index}.`);
  const confirmed = buildConfirmedInspection();
  const inspection = applyEdits(
    confirmed,
    setSummary(buildLines('Summary line').join('\n')),
    setFindingFields(confirmed.findings[0]!.id, { text: buildLines('Comment line').join('\n') }),
  );
  await launchSignedIn(page, session);
  await openSeededInspection(page, markAsSent(inspection));

  const { html } = await sharePdf(page);

  const { text, images } = await printReport(page, html);
  expect(text.match(/\w+ line \d+\./g)).toEqual([
    ...buildLines('Summary line'),
    ...buildLines('Comment line'),
  ]);
  expect(images).toHaveLength(1);
});

test('a photo with a 90-degree orientation tag is upright in the PDF', async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session);
  await page.evaluate((exifSegment) => {
    const { camera, files } = window.wheeltapDev.device;
    const captureLandscapePhoto = camera.capturePhoto.bind(camera);
    camera.capturePhoto = async () => {
      const jpeg = files.readUri((await captureLandscapePhoto())!);
      const tagged = [...jpeg.subarray(0, 2), ...exifSegment, ...jpeg.subarray(2)];
      return files.createTemporaryFile('jpg', Uint8Array.from(tagged));
    };
  }, ROTATED_EXIF_SEGMENT);
  await openSeededInspection(page, buildManyFaultInspection(0));
  await addPhotoWithCamera(page);
  await pressButton(page, 'Report preview');

  const { html } = await sharePdf(page);

  expect((await printReport(page, html)).images).toEqual([{ width: 300, height: 400 }]);
});

for (const { timezoneId, expectedTime } of [
  { timezoneId: 'America/Los_Angeles', expectedTime: '10 Jan 2027, 22:00 UTC-08:00' },
  { timezoneId: 'Asia/Kamchatka', expectedTime: '11 Jan 2027, 18:00 UTC+12:00' },
]) {
  test.describe(`in ${timezoneId}`, () => {
    test.use({ timezoneId });

    test('a one-fault report is one page, with unshifted passport dates and offset times', async ({
      page,
      session,
    }) => {
      const car = { ...getSampleCar(), lastDepotRepair: '2024-03-01' };
      await launchSignedIn(page, session);
      await openSeededInspection(page, markAsSent(buildConfirmedInspection('23,5', car)));

      const { html } = await sharePdf(page);

      const { text, pageTexts } = await printReport(page, html);
      expect(text).toContain('Last depot repair 1 Mar 2024');
      expect(text).toContain(`Concluded ${expectedTime}`);
      expect(text).toContain(`${expectedTime} 56.06237, 85.62534`);
      expect(pageTexts).toHaveLength(1);
    });
  });
}
