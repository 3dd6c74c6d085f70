import type { ApiErrorBody } from '@/shared/api/types';

export interface ApiRequest {
  /** Upper case. */
  method: string;
  path: string;
  query: Record<string, string>;
  /** Names are lower case. */
  headers: Record<string, string>;
  /** Parsed JSON, a FormData, or undefined. */
  body: unknown;
}

export interface ApiResponse {
  status: number;
  /** A string is sent as HTML, a Uint8Array as it is, and anything else as JSON. */
  body?: unknown;
  headers?: Record<string, string>;
}

/** Thrown by a route to answer with an error body. */
export class HttpError extends Error {
  readonly response: ApiResponse;

  constructor(status: number, body: ApiErrorBody, headers?: Record<string, string>) {
    super(body.text);
    this.response = { status, body, headers };
  }
}
