import { create, getAdapter, isAxiosError } from 'axios';
import type { AxiosInstance, AxiosRequestConfig, AxiosResponse } from 'axios';

import { ApiError, TransportError } from './ApiError';
import type { ApiErrorBody } from './types';
import { withTotalTimeout } from './withTotalTimeout';

export const REQUEST_TIMEOUT_MS = 20_000;

export type HttpAdapter = NonNullable<AxiosRequestConfig['adapter']>;

interface HttpClientOptions {
  apiUrl: string;
  adapter: HttpAdapter;
  getAccessToken(): string | null;
  getLanguage(): string;
  /** Called when the server refuses the current token. A refusal of a replaced token is ignored. */
  onUnauthorized(): void;
}

function hasField(data: unknown, field: string): boolean {
  return typeof data === 'object' && data !== null && field in data;
}

function isErrorBody(data: unknown): data is ApiErrorBody {
  return hasField(data, 'code') && hasField(data, 'text');
}

/** The client rejects with `ApiError` or `TransportError`. */
export function createHttpClient(options: HttpClientOptions): AxiosInstance {
  const client = create({
    baseURL: options.apiUrl,
    adapter: withTotalTimeout(getAdapter(options.adapter)),
    timeout: REQUEST_TIMEOUT_MS,
  });

  function getAuthorization(): string | null {
    const token = options.getAccessToken();
    return token === null ? null : `Bearer ${token}`;
  }

  // Synchronous, so that a request carries the token of the user who was signed in when it was made.
  client.interceptors.request.use(
    (config) => {
      // `false` keeps a language that the request names itself.
      config.headers.set('Accept-Language', options.getLanguage(), false);
      config.headers.set('Authorization', getAuthorization());
      return config;
    },
    null,
    { synchronous: true },
  );

  client.interceptors.response.use(null, (error: unknown) => {
    if (!isAxiosError<unknown>(error)) throw error;
    const { response } = error;
    if (!response || !isErrorBody(response.data)) {
      throw new TransportError(error.message, response?.status ?? null, { cause: error });
    }
    if (
      response.status === 401 &&
      response.config.headers.get('Authorization') === getAuthorization()
    ) {
      options.onUnauthorized();
    }
    throw new ApiError(
      response.status,
      response.data,
      Number(response.headers['retry-after']) || null,
    );
  });

  return client;
}

/** A captive portal answers 200 with a page, so success needs a body that has `requiredField`. */
export function readBody<Body>(
  response: AxiosResponse<Body>,
  requiredField: keyof Body & string,
): Body {
  if (!hasField(response.data, requiredField)) {
    throw new TransportError(
      `Response to ${response.config.url} has no field "${requiredField}"`,
      response.status,
    );
  }
  return response.data;
}
