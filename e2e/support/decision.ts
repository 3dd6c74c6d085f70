import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { TransferVerdict } from '@/shared/api/types';

/** From the overview: decides the transfer and sends. The decision must not contradict the findings. */
export async function decideAndSend(page: Page, transferVerdict: TransferVerdict) {
  await page.getByRole('button', { name: 'Decision', exact: true }).click();
  const name = transferVerdict === 'confirm' ? /Confirm transfer/ : /Reject transfer/;
  await page.getByRole('radio', { name }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
  await expect(page.getByText('Conclusion formed')).toBeVisible();
}
