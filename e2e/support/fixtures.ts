import { test as base, expect } from '@playwright/test';
import { create } from 'axios';

import type { Session } from '@/shared/api/types';
import type { UserSession } from '@/store/sessionStore';
import type { Employee } from '@dev/data/sampleRecords';

import { createEmployee, readLastSmsCode, registerEmployees } from './company';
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
      const api = create({ baseURL: apiUrl, proxy: false });
      await api.post('/auth/sms/request', { phone });
      const { data } = await api.post<Session>('/auth/sms/verify', {
        phone,
        code: await readLastSmsCode(phone),
      });
      await provide({ ...data, phone });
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
