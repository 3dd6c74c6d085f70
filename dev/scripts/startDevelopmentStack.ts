import { lanNetwork } from 'lan-network';

import { loadSampleRecords } from '../data/sampleRecords';
import { runScript } from './runScript';
import { checkPortIsFree, checkPrerequisites } from './stack/prerequisites';
import { runStack } from './stack/runStack';
import {
  developmentStack,
  getLocalUrl,
  previewDirectory,
  repositoryDirectory,
} from './stack/stackConfigs';

const METRO_PORT = 8081;
const { ports } = developmentStack;

function printSummary(lanAddress: string, phoneApiUrl: string): void {
  const logins = loadSampleRecords().employees.map(
    ({ phone, displayName }) => `${phone} (${displayName})`,
  );
  console.log(`
Wheeltap is running. Ctrl-C stops it.

  Browser preview   ${getLocalUrl(ports.preview)}
  Phone             exp://${lanAddress}:${METRO_PORT}
  API               ${phoneApiUrl}
  Company systems   ${getLocalUrl(ports.company)}/sms, /conclusions, /mail

  Test logins       ${logins.join('\n                    ')}
  SMS codes         printed here
  Sample cars       53736211 (one fault), 62438718 (three faults)
`);
}

runScript(async () => {
  await checkPrerequisites(developmentStack);
  await checkPortIsFree(METRO_PORT);

  const { address: lanAddress } = await lanNetwork({ noProbe: true, noDhcp: true });
  const phoneApiUrl = process.env.EXPO_PUBLIC_API_URL ?? `http://${lanAddress}:${ports.api}`;

  await runStack(developmentStack, {
    extraCommands: [
      {
        name: 'metro',
        command: `exec expo start --port ${METRO_PORT}`,
        cwd: repositoryDirectory,
        env: { EXPO_PUBLIC_API_URL: phoneApiUrl },
      },
      {
        name: 'preview',
        command: `exec expo start --web --port ${ports.preview}`,
        cwd: previewDirectory,
        env: { EXPO_PUBLIC_API_URL: getLocalUrl(ports.api), BROWSER: 'none' },
      },
    ],
    onReady: () => printSummary(lanAddress, phoneApiUrl),
  });
});
