import { isPossiblePhoneNumber } from 'libphonenumber-js';

import type { components } from '@/shared/api/generated/schema';
import type { Session, SmsRequested, User } from '@/shared/api/types';

import type { ApiState } from '../ApiState';
import { HttpError, type ApiRequest } from '../http';

export type SmsRequest = components['schemas']['SmsRequest'];
export type SmsVerification = components['schemas']['SmsVerification'];

const CODE_LIFETIME_MS = 5 * 60 * 1000;
const MAX_WRONG_ATTEMPT_COUNT = 5;

function checkEmployeePhone(state: ApiState, phone: string): void {
  if (!isPossiblePhoneNumber(phone)) {
    throw new HttpError(422, { code: 'invalid_phone', text: 'The phone number is not valid.' });
  }
  if (!state.employees.some((employee) => employee.phone === phone)) {
    throw new HttpError(403, { code: 'not_employee', text: 'No employee has this phone number.' });
  }
}

function createLimitError(retryAfterSeconds: number): HttpError {
  return new HttpError(
    429,
    { code: 'too_many_attempts', text: 'Too many attempts. Try again later.' },
    { 'retry-after': String(Math.max(1, retryAfterSeconds)) },
  );
}

function getSecondsUntilResend(state: ApiState, phone: string): number {
  const pending = state.pendingCodesByPhone.get(phone);
  if (!pending) return 0;
  return Math.ceil(state.smsResendSeconds - (state.getTime() - pending.sentAt) / 1000);
}

export function requestSms(state: ApiState, { phone }: SmsRequest): SmsRequested {
  checkEmployeePhone(state, phone);
  const secondsUntilResend = getSecondsUntilResend(state, phone);
  if (secondsUntilResend > 0) throw createLimitError(secondsUntilResend);

  const code = String(481_516 + state.sentSms.length);
  state.pendingCodesByPhone.set(phone, { code, sentAt: state.getTime(), wrongAttemptCount: 0 });
  state.sentSms.push({ phone, code });
  return { resendAfterSeconds: state.smsResendSeconds };
}

export function verifySms(state: ApiState, { phone, code }: SmsVerification): Session {
  checkEmployeePhone(state, phone);
  const pending = state.pendingCodesByPhone.get(phone);
  if (!pending || state.getTime() - pending.sentAt >= CODE_LIFETIME_MS) {
    throw new HttpError(400, { code: 'expired', text: 'The code has expired.' });
  }
  if (pending.wrongAttemptCount >= MAX_WRONG_ATTEMPT_COUNT) {
    throw createLimitError(getSecondsUntilResend(state, phone));
  }
  if (pending.code !== code) {
    pending.wrongAttemptCount += 1;
    throw new HttpError(400, { code: 'wrong_code', text: 'Incorrect code.' });
  }
  state.pendingCodesByPhone.delete(phone);
  return state.createSession(phone);
}

export function authenticateRequest(state: ApiState, { headers }: ApiRequest): User {
  const user = state.findUser(headers.authorization?.replace(/^Bearer /, '') ?? '');
  if (!user) throw new HttpError(401, { code: 'unauthorized', text: 'Sign in again.' });
  return user;
}
