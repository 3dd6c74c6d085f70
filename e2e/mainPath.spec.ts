import { expect } from '@playwright/test';
import type { Page } from '@playwright/test';

import { ACCOUNTING_MEDIA_TOKEN } from '@dev/company/credentials';
import { TAIGA_DEPOT } from '@dev/gateways/positions';
import { ONE_FAULT_CAR_NUMBER } from '@dev/testing/sampleData';

import { startInspection } from './support/carLookup';
import { readLastSmsCode } from './support/company';
import { decideAndSend, waitForDelivery } from './support/decision';
import { confirmFindingInEditor } from './support/finding';
import { test } from './support/fixtures';
import { pressButton } from './support/interactions';
import { launchApp, launchSignedIn, PIN } from './support/launch';
import { registerPhone, submitNewPin, submitPhone } from './support/signIn';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);
const MAX_TAP_COUNT = 12;

async function signInByPhone(page: Page) {
  const phone = await registerPhone();
  await submitPhone(page, phone);
  const codeField = page.getByLabel('Code from SMS');
  await codeField.waitFor();
  await codeField.fill(await readLastSmsCode(phone));
  await submitNewPin(page, PIN);
  await submitNewPin(page, PIN);
  await page.getByRole('dialog').getByRole('button', { name: 'Continue' }).click();
  await pressButton(page, 'Allow location access');
}

test('an inspection goes from a fresh install to accounting, with its photo', async ({
  page,
  request,
}) => {
  await launchApp(page);
  await signInByPhone(page);

  await startInspection(page, ONE_FAULT_CAR_NUMBER);
  await pressButton(page, /^102 Thin flange/);
  await confirmFindingInEditor(page, { reading: '23,5' });
  await decideAndSend(page, 'confirm');

  await expect(page.getByRole('heading', { name: 'Sent', exact: true })).toBeVisible();
  const conclusion = await waitForDelivery(page);
  expect(conclusion).toMatchObject({
    carNumber: ONE_FAULT_CAR_NUMBER,
    inspector: { displayName: 'Pavel Morozov' },
    stationName: 'Taiga depot',
    conclusionFix: { lat: TAIGA_DEPOT.lat, lon: TAIGA_DEPOT.lon },
    transferVerdict: 'confirm',
    action: 'none',
    findings: [
      {
        faultCode: '102',
        verdict: 'confirmed',
        measurements: [{ templateId: 'flange-thickness', value: 23.5 }],
        photos: [{ url: expect.any(String) }],
      },
    ],
  });
  const photo = await request.get(Reflect.get(conclusion.findings[0]!.photos[0]!, 'url'), {
    headers: { Authorization: `Bearer ${ACCOUNTING_MEDIA_TOKEN}` },
  });
  expect(photo.headers()['content-type']).toBe('image/jpeg');
  expect((await photo.body()).subarray(0, JPEG_SIGNATURE.length)).toEqual(JPEG_SIGNATURE);
});

test(`a one-fault car goes from Home to Queued in at most ${MAX_TAP_COUNT} taps`, async ({
  page,
  session,
}) => {
  await launchSignedIn(page, session);
  await page.evaluate(async () => {
    const { device, services } = window.wheeltapDev;
    await services.sync.refreshAll();
    device.network.setConnected(false);
  });
  const tapCounter = await page.evaluateHandle(() => {
    const counter = { tapCount: 0 };
    window.addEventListener('pointerdown', () => (counter.tapCount += 1), { capture: true });
    return counter;
  });

  await pressButton(page, 'New inspection');
  await pressButton(page, /^5373\s6211/);
  await pressButton(page, /^102 Thin flange/);
  await page.getByRole('textbox', { name: 'Flange thickness' }).click();
  await page.keyboard.type('23,5');
  await confirmFindingInEditor(page);
  await decideAndSend(page, 'confirm');

  await expect(page.getByRole('heading', { name: 'Queued', exact: true })).toBeVisible();
  const { tapCount } = await tapCounter.jsonValue();
  console.info(`Home to Queued: ${tapCount} taps`);
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
});
