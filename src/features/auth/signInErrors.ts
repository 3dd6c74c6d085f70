import { ApiError, TransportError } from '@/shared/api/ApiError';

const errorKindsByCode = {
  wrong_code: 'wrongCode',
  expired: 'expired',
  too_many_attempts: 'tooManyAttempts',
  not_employee: 'notEmployee',
  invalid_phone: 'invalidPhone',
  sms_unavailable: 'smsUnavailable',
} as const;

type ApiErrorKind = (typeof errorKindsByCode)[keyof typeof errorKindsByCode];

export interface SignInError {
  kind: ApiErrorKind | 'noNetwork' | 'serverUnavailable' | 'saveFailed';
  retryAfterSeconds: number | null;
}

export function convertSignInError(error: Error): SignInError {
  if (error instanceof ApiError) {
    const kinds: Partial<Record<string, ApiErrorKind>> = errorKindsByCode;
    const kind = kinds[error.body.code] ?? 'serverUnavailable';
    return { kind, retryAfterSeconds: error.retryAfterSeconds };
  }
  if (error instanceof TransportError) {
    const isProxyFailure = error.status !== null && error.status >= 500;
    return { kind: isProxyFailure ? 'serverUnavailable' : 'noNetwork', retryAfterSeconds: null };
  }
  return { kind: 'saveFailed', retryAfterSeconds: null };
}
