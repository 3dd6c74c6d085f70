import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { TransferVerdict } from '@/shared/api/types';

import { findDeliveredConclusion } from './company';
import { pressButton, pressRadio } from './interactions';

const SERVER_REF = /WT-\d{4}-\d{6}/;

/** From the overview: decides the transfer and sends. The decision must not contradict the findings. */
export async function decideAndSend(page: Page, transferVerdict: TransferVerdict) {
  await pressButton(page, 'Decision');
  await pressRadio(page, transferVerdict === 'confirm' ? 'Confirm transfer' : 'Reject transfer');
  await pressButton(page, 'Send');
  await expect(page.getByText('Conclusion formed')).toBeVisible();
}

/** On the overview after Send: returns the conclusion once accounting holds it. */
export async function waitForDelivery(page: Page) {
  const text = await page.getByText(SERVER_REF).filter({ visible: true }).first().innerText();
  const serverRef = SERVER_REF.exec(text)![0];
  await expect.poll(() => findDeliveredConclusion(serverRef)).toBeDefined();
  return (await findDeliveredConclusion(serverRef))!;
}
