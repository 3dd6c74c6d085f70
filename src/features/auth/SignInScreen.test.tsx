import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from '@dev/testing/interactions';
import {
  mockHardwareBack,
  pressButtonAndSettle,
  relaunchApp,
  renderApp,
  signInByPhone,
  submitPhone,
  typeCode,
} from '@dev/testing/renderApp';
import { SAMPLE_PHONE } from '@dev/testing/testServices';

jest.useFakeTimers();
afterEach(() => jest.restoreAllMocks());

function expectAlert(text: RegExp) {
  expect(screen.getByRole('alert')).toHaveTextContent(text);
}

test('a number in national form is formatted, and gets the code', async () => {
  const { api } = await renderApp();

  await fireEvent.changeText(screen.getByLabelText('Phone number'), '89005550123');
  expect(screen.getByDisplayValue('8 (900) 555-01-23')).toBeVisible();
  await pressButtonAndSettle('Get code');

  expect(api.sentSms).toMatchObject([{ phone: SAMPLE_PHONE }]);
  expect(screen.getByText('Sent to +7 900 555 01 23')).toBeVisible();
});

test('an incomplete number is refused without a request', async () => {
  const { api } = await renderApp();

  await submitPhone('8900555');

  expectAlert(/Enter the full number, like \+7 /);
  expect(api.requests).toEqual([]);
});

test('a pasted SMS signs in without a press', async () => {
  const { api } = await renderApp();
  await submitPhone();

  await typeCode(`Wheeltap code: ${api.sentSms[0]!.code}. Valid for 5 minutes.`);

  expect(screen.getByRole('heading', { name: 'Create a PIN' })).toBeVisible();
});

test('an incomplete code is refused', async () => {
  await renderApp();
  await submitPhone();
  await typeCode('123');

  await pressButtonAndSettle('Sign in');

  expectAlert(/Enter all 6 digits/);
});

test('a wrong code is explained', async () => {
  await renderApp();
  await submitPhone();

  await typeCode('000000');

  expectAlert(/Incorrect code.*Check the SMS/);
});

test('an expired code is explained', async () => {
  const { api } = await renderApp();
  await submitPhone();
  await advanceTime(5 * 60_000);

  await typeCode(api.sentSms[0]!.code);

  expectAlert(/Code expired.*Request a new one/);
});

test('too many wrong codes name the wait for a new one', async () => {
  await renderApp();
  await submitPhone();

  for (const digit of '012356') await typeCode(digit.repeat(6));

  expectAlert(/Too many attempts.*in 1 min/);
});

test('a number outside the registry is explained', async () => {
  await renderApp();

  await submitPhone('+7 999 000 00 01');

  expectAlert(/not registered as an employee.*ask your manager/);
});

test.each([
  { cause: 'no network', response: 'dropRequest', expected: /No network.*Check mobile data/ },
  {
    cause: 'a Wi-Fi login page',
    response: { status: 200, body: '<html>' },
    expected: /No network/,
  },
  {
    cause: 'a proxy error',
    response: { status: 502, body: '<html>' },
    expected: /server is not responding/,
  },
  {
    cause: 'an unknown error code',
    response: { status: 500, body: { code: 'internal', text: '' } },
    expected: /server is not responding/,
  },
  {
    cause: 'an SMS outage',
    response: { status: 503, body: { code: 'sms_unavailable', text: '' } },
    expected: /SMS can’t be sent/,
  },
  {
    cause: 'a refused number',
    response: { status: 422, body: { code: 'invalid_phone', text: '' } },
    expected: /not a valid phone number/,
  },
] as const)('$cause is explained, and the number stays', async ({ response, expected }) => {
  const { api } = await renderApp();
  api.interceptRequests(() => response);

  await submitPhone();

  expectAlert(expected);
  expect(screen.getByDisplayValue('+7 900 555 01 23')).toBeVisible();
});

test('a token that cannot be stored is explained', async () => {
  const app = await renderApp();
  app.device.secureStore.setAvailable(false);

  await signInByPhone(app);

  expectAlert(/Sign-in was not saved/);
});

test('a new code can be requested after the countdown, and clears the field', async () => {
  const { api } = await renderApp();
  await submitPhone();
  await typeCode('123');
  await advanceTime(18_000);
  expect(screen.getByRole('button', { name: 'Send a new code in 0:42' })).toBeDisabled();

  await advanceTime(43_000);
  await pressButtonAndSettle('Send a new code');

  expect(api.sentSms).toHaveLength(2);
  expect(screen.getByLabelText('Code from SMS')).toHaveDisplayValue('');
});

test('the same number after "Change" returns to the pending code', async () => {
  const { api } = await renderApp();
  await submitPhone();

  await pressButtonAndSettle('Change number');
  await pressButtonAndSettle('Get code');

  expect(screen.getByLabelText('Code from SMS')).toBeOnTheScreen();
  expect(api.sentSms).toHaveLength(1);
});

test('a code that was sent before a restart still signs in', async () => {
  const app = await renderApp();
  await submitPhone();
  await relaunchApp(app);

  await submitPhone();
  await pressButtonAndSettle('I have a code');
  await typeCode(app.api.sentSms[0]!.code);

  expect(screen.getByRole('heading', { name: 'Create a PIN' })).toBeVisible();
});

test('Android Back returns from the code to the number', async () => {
  const pressBack = mockHardwareBack();
  await renderApp();
  await submitPhone();

  await pressBack();

  expect(screen.getByDisplayValue('+7 900 555 01 23')).toBeVisible();
});

test('the language switch applies at once and survives a restart', async () => {
  const app = await renderApp();

  await fireEvent.press(screen.getByRole('radio', { name: 'Русский' }));
  expect(await screen.findByText('Вход по телефону')).toBeVisible();
  await relaunchApp(app);

  expect(screen.getByText('Вход по телефону')).toBeVisible();
});
