import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

/** From a screen with a photo section: takes one photo and returns to that screen. */
export async function addPhotoWithCamera(page: Page) {
  await page.getByRole('button', { name: 'Add photo' }).click();
  await expect(page.getByText(/^Photo \d+ of 10 saved$/)).toBeVisible();
  await page.getByRole('button', { name: 'Done' }).click();
}

/** From the finding editor: enters the first reading, adds a photo, confirms and saves. */
export async function confirmFindingInEditor(page: Page, { reading }: { reading?: string } = {}) {
  const saveButton = page.getByRole('button', { name: 'Save finding' });
  await expect(saveButton).toBeVisible();
  if (reading !== undefined) await page.getByRole('textbox').first().fill(reading);
  await addPhotoWithCamera(page);
  await page.getByRole('radio', { name: 'Confirm', exact: true }).click();
  await saveButton.click();
  await expect(saveButton).toBeHidden();
}
