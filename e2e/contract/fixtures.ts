import type { Employee } from '@dev/data/sampleRecords';
import { InMemoryApi } from '@dev/api/InMemoryApi';
import { test as base } from '@playwright/test';
import { create, type AxiosInstance } from 'axios';

import type { User } from '@/shared/api/types';

import { createSession, serverApi, type Api } from '../support/api';
import { createEmployee, registerEmployees } from '../support/company';

export type ApiImplementation = 'server' | 'in-memory';

export interface Inspector {
  /** Sends the inspector's token, and resolves for every status. */
  client: AxiosInstance;
  user: User;
}

interface WorkerFixtures {
  implementation: ApiImplementation;
  /** Unique to this worker, so that no other test replaces their SMS codes. */
  employees: Record<'author' | 'colleague' | 'lockedOut', Employee>;
  api: Api;
  inspector: Inspector;
  colleague: Inspector;
}

function connectToInMemoryApi(employees: Employee[]): Api {
  const api = new InMemoryApi();
  api.employees.push(...employees);
  api.smsResendSeconds = 0;
  return {
    client: create({ adapter: api.adapter, validateStatus: null }),
    readLastSmsCode: async (phone) => api.sentSms.findLast((sms) => sms.phone === phone)!.code,
  };
}

async function connectToServer(employees: Employee[]): Promise<Api> {
  await registerEmployees(employees);
  return serverApi;
}

async function signIn(api: Api, { phone }: Employee): Promise<Inspector> {
  const { accessToken, user } = await createSession(api, phone);
  return {
    client: api.client.create({ headers: { Authorization: `Bearer ${accessToken}` } }),
    user,
  };
}

export const test = base.extend<object, WorkerFixtures>({
  implementation: ['server', { option: true, scope: 'worker' }],
  employees: [
    {
      author: createEmployee('Contract Author'),
      colleague: createEmployee('Contract Colleague'),
      lockedOut: createEmployee('Contract Lockout'),
    },
    { scope: 'worker' },
  ],
  api: [
    async ({ implementation, employees }, provide) => {
      const connect = implementation === 'server' ? connectToServer : connectToInMemoryApi;
      await provide(await connect(Object.values(employees)));
    },
    { scope: 'worker' },
  ],
  inspector: [
    async ({ api, employees }, provide) => provide(await signIn(api, employees.author)),
    { scope: 'worker' },
  ],
  colleague: [
    async ({ api, employees }, provide) => provide(await signIn(api, employees.colleague)),
    { scope: 'worker' },
  ],
});

/** For `toMatchObject` on a response. */
export function describeError(status: number, code: string) {
  return { status, data: { code, text: base.expect.stringMatching(/\S/) } };
}
