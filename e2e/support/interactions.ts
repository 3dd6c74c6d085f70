import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

export function pressRadio(page: Page, name: string | RegExp) {
  return page.getByRole('radio', { name }).click();
}

/** Types a PIN or a car number on the app's keypad. */
export async function typeDigits(page: Page, digits: string) {
  for (const digit of digits) await pressButton(page, digit);
}

export function setNetworkConnected(page: Page, isConnected: boolean) {
  return page.evaluate(
    (value) => window.wheeltapDev.device.network.setConnected(value),
    isConnected,
  );
}
