import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { typeDigits } from './interactions';

/** Goes from Home to the overview of a new inspection. */
export async function startInspection(page: Page, carNumber: string) {
  await page.getByRole('button', { name: 'New inspection' }).click();
  await typeDigits(page, carNumber);
  await page.getByRole('button', { name: 'Start inspection' }).click();
  await expect(page.getByRole('tab', { name: 'Fault codes' })).toBeVisible();
}
