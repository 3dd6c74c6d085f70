import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import type { Inspection } from '@/domain/inspection';
import type { TransferVerdict } from '@/shared/api/types';
import { formatCarNumber } from '@/shared/utils/textFormats';

import { findDeliveredConclusion } from './company';
import { seedInspection } from './seedInspection';

const SERVER_REF = /WT-\d{4}-\d{6}/;

export function tapButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function chooseOption(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).click();
}

/** From Home: stores the inspection and opens its overview. */
export async function openSeededInspection(page: Page, inspection: Inspection) {
  await seedInspection(page, inspection);
  await page.getByText(formatCarNumber(inspection.car.number)).first().click();
}

/** From the overview: decides the transfer and sends. The decision must not contradict the findings. */
export async function decideAndSend(page: Page, transferVerdict: TransferVerdict) {
  await tapButton(page, 'Decision');
  await chooseOption(page, transferVerdict === 'confirm' ? 'Confirm transfer' : 'Reject transfer');
  await tapButton(page, 'Send');
  await expect(page.getByText('Conclusion formed')).toBeVisible();
}

/** On the overview after Send: returns the conclusion once accounting holds it. */
export async function waitForDelivery(page: Page) {
  const text = await page.getByText(SERVER_REF).filter({ visible: true }).first().innerText();
  const serverRef = SERVER_REF.exec(text)![0];
  await expect.poll(() => findDeliveredConclusion(serverRef)).toBeDefined();
  return (await findDeliveredConclusion(serverRef))!;
}
