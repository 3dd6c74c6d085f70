import { test as base, expect } from '@playwright/test';

import type { UserSession } from '@/store/sessionStore';
import type { Employee } from '@dev/data/sampleRecords';

import { createSession, serverApi } from './api';
import { createEmployee, registerEmployees } from './company';
import { apiUrl } from './stackUrls';

interface WorkerFixtures {
  /** Unique to this worker, so that no other test replaces their SMS codes. */
  employee: Employee;
  session: UserSession;
}

/** Every test also fails on an error in the browser's console. */
export const test = base.extend<object, WorkerFixtures>({
  employee: [
    async ({}, provide) => {
      const employee = createEmployee('Irina Sokolova');
      await registerEmployees([employee]);
      await provide(employee);
    },
    { scope: 'worker' },
  ],
  session: [
    async ({ employee: { phone } }, provide) => {
      await provide({ ...(await createSession(serverApi, phone)), phone });
    },
    { scope: 'worker' },
  ],
  page: async ({ page }, provide) => {
    const errors: string[] = [];
    page.on('pageerror', (error) => errors.push(error.message));
    page.on('console', (message) => {
      // Chromium logs every 4xx and 5xx response, also those that the app handles.
      const isResponseLog =
        message.text().startsWith('Failed to load resource') &&
        message.location().url.startsWith(apiUrl);
      if (message.type() === 'error' && !isResponseLog) errors.push(message.text());
    });
    // Metro's hot reload would restart the app whenever a source file is saved during the test.
    await page.routeWebSocket(/\/(hot|message)(\?|$)/, () => undefined);
    await provide(page);
    expect(errors).toEqual([]);
  },
});
