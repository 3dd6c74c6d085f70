import type { SendFailure } from '@/domain/inspection';
import { ApiError, TransportError } from '@/shared/api/ApiError';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];
const PAYLOAD_TOO_LARGE = 413;

/** Sending the same request again cannot succeed. */
export class SendRefusal extends Error {
  constructor(readonly failure: SendFailure) {
    super(`Send refused with code "${failure.code}" and mediaId ${failure.mediaId}`);
  }
}

/** Returns a `SendRefusal` for a final error, and `error` itself for a retryable one. */
export function classifyError(error: unknown, mediaId: string | null): unknown {
  if (
    error instanceof ApiError &&
    error.status < 500 &&
    !RETRYABLE_CLIENT_STATUSES.includes(error.status)
  ) {
    return new SendRefusal({ code: error.body.code, text: error.body.text, mediaId });
  }
  // A proxy enforces its size limit with a page of its own. Any other foreign page can be a captive portal's.
  if (error instanceof TransportError && error.status === PAYLOAD_TOO_LARGE) {
    return new SendRefusal({ code: 'payload_too_large', text: null, mediaId });
  }
  return error;
}
