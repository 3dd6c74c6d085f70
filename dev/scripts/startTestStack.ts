import { rm } from 'node:fs/promises';
import path from 'node:path';

import express from 'express';

import { exportBundles } from './exportBundles';
import { runScript } from './runScript';
import { dropDatabase } from './stack/database';
import { checkPrerequisites } from './stack/prerequisites';
import { runStack } from './stack/runStack';
import { getLocalUrl, previewDirectory, testStack } from './stack/stackConfigs';

const { ports, stateDirectory, databaseUrl } = testStack;
const outputDirectory = path.join(stateDirectory, 'preview');

runScript(async () => {
  await checkPrerequisites(testStack);
  await dropDatabase(databaseUrl);
  await rm(stateDirectory, { recursive: true, force: true });

  await exportBundles({
    projectDirectory: previewDirectory,
    outputDirectory,
    apiUrl: getLocalUrl(ports.api),
    exportArguments: ['--platform', 'web'],
  });

  // Playwright waits for the preview, so it is served only once the API is ready.
  await runStack(testStack, {
    onReady: () =>
      express().use(express.static(outputDirectory)).listen(ports.preview, '127.0.0.1'),
  });
});
