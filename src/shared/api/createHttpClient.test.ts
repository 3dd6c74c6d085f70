import { InMemoryApi } from '@dev/api/InMemoryApi';
import { advanceTime } from '@dev/testing/interactions';
import { ONE_FAULT_CAR_NUMBER } from '@dev/testing/sampleData';
import { CAPTIVE_PORTAL_PAGE } from '@dev/testing/sendHelpers';
import { SAMPLE_PHONE } from '@dev/testing/testServices';

import { ApiError, TransportError } from './ApiError';
import { fetchCar } from './carApi';
import { createHttpClient } from './createHttpClient';

function createClient(wrapAdapter = (adapter) => adapter) {
  const api = new InMemoryApi();
  const state = { accessToken: api.createSession(SAMPLE_PHONE).accessToken };
  const onUnauthorized = jest.fn();
  const http = createHttpClient({
    apiUrl: 'https://api.example.com',
    adapter: wrapAdapter(api.adapter),
    getAccessToken: () => state.accessToken,
    getLanguage: () => 'ru',
    onUnauthorized,
  });
  return {
    api,
    state,
    onUnauthorized,
    http,
    requestCar: () => fetchCar(http, ONE_FAULT_CAR_NUMBER).catch((error) => error),
  };
}

afterEach(() => jest.useRealTimers());

test('sends the token and language of the moment of the call', async () => {
  const { api, state, requestCar } = createClient();
  const { accessToken } = state;

  const request = requestCar();
  state.accessToken = 'token-of-another-user';
  await request;

  expect(api.requests[0].headers).toMatchObject({
    authorization: `Bearer ${accessToken}`,
    'accept-language': 'ru',
  });
});

test('sends no Authorization header without a session', async () => {
  const { api, state, requestCar } = createClient();
  state.accessToken = null;

  await requestCar();

  expect(api.requests[0].headers).not.toHaveProperty('authorization');
});

test('does not send a request whose signal has aborted', async () => {
  const { api, http } = createClient();
  const controller = new AbortController();
  controller.abort();

  await expect(http.get('/stations', { signal: controller.signal })).rejects.toThrow();

  expect(api.requests).toEqual([]);
});

test('rejects with the status, body and Retry-After of an API error', async () => {
  const { api, requestCar } = createClient();
  const body = { code: 'too_many_attempts', text: 'Wait.' };
  api.interceptRequests(() => ({ status: 429, body, headers: { 'retry-after': '42' } }));

  const error = await requestCar();

  expect(error).toBeInstanceOf(ApiError);
  expect(error).toMatchObject({ status: 429, body, retryAfterSeconds: 42 });
});

test.each([
  ['a dropped connection', 'dropRequest', null],
  ['a page with status 200', CAPTIVE_PORTAL_PAGE, 200],
  ['foreign JSON with status 200', { status: 200, body: { login: true } }, 200],
  ['a page with status 401', { status: 401, body: '<html></html>' }, 401],
])('%s is a transport error and keeps the session', async (_name, interception, status) => {
  const { api, onUnauthorized, requestCar } = createClient();
  api.interceptRequests(() => interception);

  const error = await requestCar();

  expect(error).toBeInstanceOf(TransportError);
  expect(error.status).toBe(status);
  expect(onUnauthorized).not.toHaveBeenCalled();
});

test('a request without a response is a transport error after 20 s', async () => {
  jest.useFakeTimers();
  const { api, requestCar } = createClient();
  api.interceptRequests(() => 'hang');

  const request = requestCar();
  await advanceTime(20_000);

  expect(await request).toBeInstanceOf(TransportError);
});

test('a request ends after 20 s also when the adapter never times out', async () => {
  jest.useFakeTimers();
  const { api, requestCar } = createClient(
    (adapter) => (config) => adapter({ ...config, timeout: 0 }),
  );
  api.interceptRequests(() => 'hang');
  const onSettled = jest.fn();

  void requestCar().then(onSettled);
  await advanceTime(19_999);
  expect(onSettled).not.toHaveBeenCalled();
  await advanceTime(1);

  expect(onSettled).toHaveBeenCalledWith(expect.any(TransportError));
});

test('aborting the signal ends a request in flight', async () => {
  jest.useFakeTimers();
  const { api, http } = createClient();
  api.interceptRequests(() => 'hang');
  const controller = new AbortController();
  const request = http.get('/stations', { signal: controller.signal });

  controller.abort();

  await expect(request).rejects.toBeInstanceOf(TransportError);
});

test('reports a 401 for the current token', async () => {
  const { api, onUnauthorized, requestCar } = createClient();
  api.revokeTokens();

  await requestCar();

  expect(onUnauthorized).toHaveBeenCalledTimes(1);
});

test('ignores a 401 for a token that has since been replaced', async () => {
  const { api, state, onUnauthorized, requestCar } = createClient();
  api.revokeTokens();

  const request = requestCar();
  state.accessToken = 'renewed-token';
  await request;

  expect(onUnauthorized).not.toHaveBeenCalled();
});
