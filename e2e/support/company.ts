import { randomInt } from 'node:crypto';

import { create } from 'axios';

import type { Conclusion } from '@/shared/api/types';
import type { Employee } from '@dev/data/sampleRecords';

import { companyUrl } from './stackUrls';

/** The stand-in for the SMS gateway, accounting and SMTP. */
export const company = create({ baseURL: companyUrl, proxy: false });

export function createEmployee(displayName: string): Employee {
  const employeeId = String(randomInt(1_000_000, 10_000_000));
  return { employeeId, displayName, phone: `+7901${employeeId}` };
}

/** Resolves when the server's registry holds the employees. */
export async function registerEmployees(employees: Employee[]) {
  for (const { employeeId, ...fields } of employees)
    await company.put(`/employees/${employeeId}`, fields);
  await company.post('/sync');
}

export async function readLastSmsCode(phone: string) {
  const { data } = await company.get<{ phone: string; text: string }[]>('/sms');
  return /\d{6}/.exec(data.findLast((sms) => sms.phone === phone)!.text)![0];
}

export async function findDeliveredConclusion(serverRef: string) {
  const { data } = await company.get<(Conclusion & { serverRef: string })[]>('/conclusions');
  return data.find((conclusion) => conclusion.serverRef === serverRef);
}
