import { defineConfig } from '@playwright/test';
import which from 'which';

import type { ApiImplementation } from './e2e/contract/fixtures';
import { previewUrl, reusesDevelopmentStack } from './e2e/support/stackUrls';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.');
  }
  return executablePath;
}

export default defineConfig<object, { implementation: ApiImplementation }>({
  testDir: 'e2e',
  workers: 2,
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  projects: [
    { name: 'contract-server', testDir: 'e2e/contract', use: { implementation: 'server' } },
    { name: 'contract-in-memory', testDir: 'e2e/contract', use: { implementation: 'in-memory' } },
    {
      name: 'app',
      testIgnore: 'contract/**',
      use: {
        baseURL: previewUrl,
        viewport: { width: 390, height: 844 },
        locale: 'en-US',
        contextOptions: { reducedMotion: 'reduce' },
        actionTimeout: 30_000,
        navigationTimeout: 120_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: findChromium() },
      },
    },
  ],
  webServer: reusesDevelopmentStack
    ? undefined
    : {
        command: 'tsx dev/scripts/startTestStack.ts',
        url: previewUrl,
        timeout: 600_000,
        gracefulShutdown: { signal: 'SIGINT', timeout: 15_000 },
      },
});
