import type { Page } from '@playwright/test';

import { listPhotos, listVoiceNotes } from '@/domain/inspection';
import type { Inspection } from '@/domain/inspection';
import { formatCarNumber } from '@/shared/utils/textFormats';

/** Stores the inspection for the signed-in user, with a file for each photo and voice note. */
export async function seedInspection(page: Page, inspection: Inspection) {
  const media = { photos: listPhotos(inspection), voiceNotes: listVoiceNotes(inspection) };
  await page.evaluate(
    async ([content, { photos, voiceNotes }]) => {
      const { device, services } = window.wheeltapDev;
      for (const { path, thumbnailPath } of photos) {
        const uri = (await device.camera.capturePhoto())!;
        const thumbnailUri = await device.images.resizeToJpeg(uri, {
          maxSidePixels: 400,
          quality: 0.7,
        });
        await device.files.moveToDocuments(thumbnailUri, thumbnailPath);
        await device.files.moveToDocuments(uri, path);
      }
      for (const { path } of voiceNotes) {
        const recording = await device.audio.startRecording(1, () => undefined);
        await device.files.moveToDocuments((await recording.result).temporaryUri, path);
      }
      const userId = services.session.getState().session!.user.id;
      await services.repositories.inspections.addInspection({ ...content, userId });
    },
    [inspection, media] as const,
  );
}

/** From Home: opens the inspection's overview. */
export async function openInspection(page: Page, { car }: Inspection) {
  await page.getByRole('button', { name: formatCarNumber(car.number) }).click();
}

/** From Home: stores the inspection and opens its overview. */
export async function openSeededInspection(page: Page, inspection: Inspection) {
  await seedInspection(page, inspection);
  await openInspection(page, inspection);
}
