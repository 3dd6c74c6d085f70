import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { Inspection } from '@/domain/inspection';

import { openSeededInspection } from './seedInspection';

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

/** From Home: stores the inspection and opens the editor of its last finding. */
export async function openSeededFinding(page: Page, inspection: Inspection) {
  await openSeededInspection(page, inspection);
  await page.getByRole('button', { name: inspection.findings.at(-1)!.title }).click();
  await expect(page.getByRole('heading', { name: 'Photos', exact: true })).toBeVisible();
}
