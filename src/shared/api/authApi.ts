import type { AxiosInstance } from 'axios';

import { readBody } from './createHttpClient';
import type { Session, SmsRequested } from './types';

export async function requestSmsCode(http: AxiosInstance, phone: string): Promise<SmsRequested> {
  return readBody(
    await http.post<SmsRequested>('/auth/sms/request', { phone }),
    'resendAfterSeconds',
  );
}

export async function verifySmsCode(
  http: AxiosInstance,
  phone: string,
  code: string,
): Promise<Session> {
  return readBody(await http.post<Session>('/auth/sms/verify', { phone, code }), 'accessToken');
}

export async function refreshSession(http: AxiosInstance): Promise<Session> {
  return readBody(await http.post<Session>('/auth/refresh'), 'accessToken');
}
