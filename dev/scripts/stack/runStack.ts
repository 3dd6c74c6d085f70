import { mkdir } from 'node:fs/promises';
import path from 'node:path';

import type { ConcurrentlyCommandInput } from 'concurrently';
import waitOn from 'wait-on';

import { startCompany } from '../../company/startCompany';
import { ScriptError } from '../runScript';
import { createDatabaseIfMissing } from './database';
import { runFlask } from './runFlask';
import { createServerEnvironment } from './serverEnvironment';
import { getLocalUrl, serverDirectory, type StackConfig } from './stackConfigs';

const KILL_TIMEOUT_MS = 10_000;

interface StackOptions {
  /** Supervised together with the server's processes. */
  extraCommands?: ConcurrentlyCommandInput[];
  /** Called once the API reports that it is ready. */
  onReady: () => void;
}

function createServerCommands(config: StackConfig): ConcurrentlyCommandInput[] {
  const env = {
    ...createServerEnvironment(config),
    BEAT_SCHEDULE_PATH: path.join(config.stateDirectory, 'beat-schedule'),
  };
  const commandsByName = {
    // Without --no-control-socket, two stacks would share one socket in the home directory.
    api: `gunicorn -k gevent -w 2 -b ${config.apiHost}:${config.ports.api} --no-control-socket "wheeltap:create_app()"`,
    worker:
      'celery --quiet -A wheeltap.worker worker --concurrency 2 --without-mingle --without-gossip',
    beat: 'celery --quiet -A wheeltap.worker beat --schedule "$BEAT_SCHEDULE_PATH"',
  };
  return Object.entries(commandsByName).map(([name, command]) => ({
    name,
    command: `exec poetry run ${command}`,
    cwd: serverDirectory,
    env,
  }));
}

/**
 * Starts the company stand-in, prepares the database, and supervises the API, worker and beat.
 * Resolves after SIGINT, and rejects when one of the processes fails.
 */
export async function runStack(config: StackConfig, options: StackOptions): Promise<void> {
  // A restarted stand-in no longer lists the records that tests registered.
  const syncServer = () => runFlask(config, ['sync', '--allow-shrink']);

  await mkdir(config.stateDirectory, { recursive: true });
  await createDatabaseIfMissing(config.databaseUrl);
  await startCompany({ httpPort: config.ports.company, smtpPort: config.ports.smtp, syncServer });
  await runFlask(config, ['db', 'upgrade']);
  await syncServer();

  // A static import would make tsx convert this ES module to CommonJS, which breaks it.
  const { concurrently } = await import('concurrently');
  const { result } = concurrently(
    [...createServerCommands(config), ...(options.extraCommands ?? [])],
    {
      prefix: 'name',
      prefixColors: 'auto',
      padPrefix: true,
      killOthersOn: ['failure', 'success'],
      killTimeout: KILL_TIMEOUT_MS,
    },
  );
  const stopped = result.catch(() => {
    throw new ScriptError('A process of the stack has stopped. Its output is above.');
  });
  const ready = waitOn({
    resources: [`${getLocalUrl(config.ports.api)}/health/ready`],
    proxy: false,
    simultaneous: 1,
  });
  await Promise.race([stopped, ready.then(options.onReady)]);
  await stopped;
}
