import axios, { AxiosError, AxiosHeaders, CanceledError } from 'axios';
import type { AxiosAdapter, AxiosResponse, InternalAxiosRequestConfig } from 'axios';

import type { ApiRequest, ApiResponse } from './http';

/** Resolves with null when the connection drops. */
type SendRequest = (request: ApiRequest) => Promise<ApiResponse | null>;

function parseRequest(config: InternalAxiosRequestConfig): ApiRequest {
  const url = new URL(axios.getUri(config), 'http://in-memory.invalid');
  const headerEntries = Object.entries(config.headers.toJSON(true));
  return {
    method: (config.method ?? 'get').toUpperCase(),
    path: url.pathname,
    query: Object.fromEntries(url.searchParams),
    headers: Object.fromEntries(
      headerEntries.map(([name, value]) => [name.toLowerCase(), value as string]),
    ),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

function createAxiosResponse(
  { status, body, headers }: ApiResponse,
  config: InternalAxiosRequestConfig,
): AxiosResponse {
  const isHtml = typeof body === 'string';
  return {
    status,
    statusText: '',
    // Serialized, so that the client never shares an object with the API's state.
    data: isHtml || body instanceof Uint8Array ? body : (JSON.stringify(body) ?? ''),
    headers: new AxiosHeaders({
      'content-type': isHtml ? 'text/html' : 'application/json',
      ...headers,
    }),
    config,
  };
}

function reportUploadProgress({ data, onUploadProgress }: InternalAxiosRequestConfig): void {
  const file = data instanceof FormData ? data.get('file') : null;
  if (!(file instanceof Blob)) return;
  const { size } = file;
  onUploadProgress?.({
    loaded: size,
    total: size,
    bytes: size,
    progress: 1,
    lengthComputable: true,
    upload: true,
  });
}

/** Rejects as axios's own adapters do when `config.signal` aborts or `config.timeout` elapses. */
async function raceWithCancellation<Result>(
  promise: Promise<Result>,
  config: InternalAxiosRequestConfig,
): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const cancellation = new Promise<never>((_resolve, reject) => {
    const cancelRequest = () => reject(new CanceledError(undefined, config));
    if (config.signal?.aborted) cancelRequest();
    config.signal?.addEventListener?.('abort', cancelRequest);
    if (!config.timeout) return;
    const message = `timeout of ${config.timeout}ms exceeded`;
    timer = setTimeout(
      () => reject(new AxiosError(message, AxiosError.ECONNABORTED, config)),
      config.timeout,
    );
  });
  try {
    return await Promise.race([promise, cancellation]);
  } finally {
    clearTimeout(timer);
  }
}

export function createAdapter(sendRequest: SendRequest): AxiosAdapter {
  return async (config) => {
    const apiResponse = await raceWithCancellation(sendRequest(parseRequest(config)), config);
    if (!apiResponse) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    reportUploadProgress(config);

    const response = createAxiosResponse(apiResponse, config);
    const { status } = response;
    if (!config.validateStatus || config.validateStatus(status)) return response;
    const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
    throw new AxiosError(
      `Request failed with status code ${status}`,
      code,
      config,
      undefined,
      response,
    );
  };
}
