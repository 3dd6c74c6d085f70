import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

import which from 'which';

import { ScriptError } from '../runScript';
import { serverDirectory, type StackConfig } from './stackConfigs';

const DEFAULT_REDIS_PORT = 6379;

async function isListening(host: string, port: number): Promise<boolean> {
  const socket = connect(port, host);
  try {
    await once(socket, 'connect');
    return true;
  } catch {
    return false;
  } finally {
    socket.destroy();
  }
}

export async function checkPortIsFree(port: number): Promise<void> {
  if (await isListening('127.0.0.1', port)) {
    throw new ScriptError(`Port ${port} is in use. Stop the process that listens on it.`);
  }
}

export function checkServerPackages(): void {
  if (!which.sync('poetry', { nothrow: true })) {
    throw new ScriptError(
      'Poetry is not on PATH. Install Poetry 2: https://python-poetry.org/docs/',
    );
  }
  if (!existsSync(path.join(serverDirectory, '.venv/bin/gunicorn'))) {
    throw new ScriptError("The server's packages are not installed. Run: poetry -C server install");
  }
}

async function checkRedis(redisUrl: string): Promise<void> {
  const { hostname, port, host } = new URL(redisUrl);
  if (!(await isListening(hostname, Number(port) || DEFAULT_REDIS_PORT))) {
    throw new ScriptError(`Redis is not reachable at ${host}. Start it, or set REDIS_URL.`);
  }
}

/** PostgreSQL is checked by the first connection to it. */
export async function checkPrerequisites(config: StackConfig): Promise<void> {
  checkServerPackages();
  await checkRedis(config.redisUrl);
  for (const port of Object.values(config.ports)) await checkPortIsFree(port);
}
