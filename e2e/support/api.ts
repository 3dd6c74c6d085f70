import { create, type AxiosInstance } from 'axios';

import type { Session } from '@/shared/api/types';

import { readLastSmsCode } from './company';
import { apiUrl } from './stackUrls';

export interface Api {
  /** Sends no token, and resolves for every status. */
  client: AxiosInstance;
  readLastSmsCode(phone: string): Promise<string>;
}

export const serverApi: Api = {
  client: create({ baseURL: apiUrl, proxy: false, validateStatus: null }),
  readLastSmsCode,
};

export async function requestSmsCode(api: Api, phone: string) {
  await api.client.post('/auth/sms/request', { phone });
  return api.readLastSmsCode(phone);
}

/** Signs in without the app. */
export async function createSession(api: Api, phone: string) {
  const code = await requestSmsCode(api, phone);
  const response = await api.client.post<Session>(
    '/auth/sms/verify',
    { phone, code },
    { validateStatus: (status) => status === 200 },
  );
  return response.data;
}
