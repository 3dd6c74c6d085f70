import { expect } from '@playwright/test';

import { requestSmsCode } from '../support/api';
import { describeError, test } from './fixtures';

function getOtherCode(code: string) {
  return code === '000000' ? '000001' : '000000';
}

test('the health check needs no token', async ({ api }) => {
  expect((await api.client.get('/health')).status).toBe(204);
});

test('an SMS request says when the code can be resent', async ({ api, employees }) => {
  const response = await api.client.post('/auth/sms/request', { phone: employees.author.phone });

  expect(response).toMatchObject({ status: 200, data: { resendAfterSeconds: 0 } });
});

test('a malformed phone number is refused', async ({ api }) => {
  const response = await api.client.post('/auth/sms/request', { phone: '+7900' });

  expect(response).toMatchObject(describeError(422, 'invalid_phone'));
});

test('a phone number that belongs to no employee is refused', async ({ api }) => {
  const response = await api.client.post('/auth/sms/request', { phone: '+79005550199' });

  expect(response).toMatchObject(describeError(403, 'not_employee'));
});

test('the SMS code returns a session for the employee', async ({ api, employees }) => {
  const { phone, employeeId, displayName } = employees.author;
  const code = await requestSmsCode(api, phone);

  const response = await api.client.post('/auth/sms/verify', { phone, code });

  expect(response.data).toEqual({
    accessToken: expect.any(String),
    issuedAt: expect.any(String),
    expiresAt: expect.any(String),
    user: { id: expect.any(String), employeeId, displayName },
  });
});

test('a wrong code is a 400, not a 401', async ({ api, employees }) => {
  const { phone } = employees.author;
  const code = getOtherCode(await requestSmsCode(api, phone));

  const response = await api.client.post('/auth/sms/verify', { phone, code });

  expect(response).toMatchObject(describeError(400, 'wrong_code'));
});

test('a code works only once', async ({ api, employees }) => {
  const { phone } = employees.author;
  const code = await requestSmsCode(api, phone);
  await api.client.post('/auth/sms/verify', { phone, code });

  const response = await api.client.post('/auth/sms/verify', { phone, code });

  expect(response).toMatchObject(describeError(400, 'expired'));
});

test('after five wrong codes even the right one is refused', async ({ api, employees }) => {
  const { phone } = employees.lockedOut;
  const code = await requestSmsCode(api, phone);
  for (let attempt = 0; attempt < 5; attempt++) {
    await api.client.post('/auth/sms/verify', { phone, code: getOtherCode(code) });
  }

  const response = await api.client.post('/auth/sms/verify', { phone, code });

  expect(response).toMatchObject(describeError(429, 'too_many_attempts'));
});

test('a refresh returns a session for the same user', async ({ inspector }) => {
  const response = await inspector.client.post('/auth/refresh');

  expect(response).toMatchObject({ status: 200, data: { user: inspector.user } });
});

test('a request with an unknown token is unauthorized', async ({ api }) => {
  const response = await api.client.get('/stations', {
    headers: { Authorization: 'Bearer unknown' },
  });

  expect(response).toMatchObject(describeError(401, 'unauthorized'));
});
