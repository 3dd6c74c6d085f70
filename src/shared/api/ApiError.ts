import type { ApiErrorBody } from './types';

/** The server answered with one of its own errors. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly body: ApiErrorBody,
    readonly retryAfterSeconds: number | null,
  ) {
    super(`API responded with status ${status} and code "${body.code}"`);
  }
}

/** No answer came from the API: no network, a timeout, or a reply from a proxy or a captive portal. */
export class TransportError extends Error {
  constructor(
    message: string,
    /** The HTTP status of the foreign reply; null when there was no reply. */
    readonly status: number | null,
    options?: ErrorOptions,
  ) {
    super(message, options);
  }
}
