import type { Page } from '@playwright/test';

import { createEmployee, registerEmployees } from './company';
import { typeDigits } from './interactions';

/** A new employee, whose SMS codes and limits no other test shares. Returns the E.164 number. */
export async function registerPhone() {
  const employee = createEmployee('Pavel Morozov');
  await registerEmployees([employee]);
  return employee.phone;
}

export async function submitPhone(page: Page, text: string) {
  await page.getByLabel('Phone number').fill(text);
  await page.getByRole('button', { name: 'Get code' }).click();
}

/** One of the two steps of setting a PIN. */
export async function submitNewPin(page: Page, pin: string) {
  await typeDigits(page, pin);
  await page.getByRole('button', { name: 'Continue' }).click();
}
