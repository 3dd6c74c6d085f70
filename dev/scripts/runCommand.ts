import { spawn } from 'node:child_process';
import { once } from 'node:events';

import { ScriptError } from './runScript';

interface CommandOptions {
  cwd: string;
  /** Added to the environment of this process. */
  env: Record<string, string>;
}

/** Runs `command` with this process's output streams, and rejects unless it exits with 0. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  { cwd, env }: CommandOptions,
): Promise<void> {
  const child = spawn(command, commandArguments, {
    cwd,
    env: { ...process.env, ...env },
    stdio: 'inherit',
  });
  await once(child, 'exit');
  if (child.exitCode !== 0) {
    throw new ScriptError(
      `"${command} ${commandArguments.join(' ')}" failed. Its output is above.`,
    );
  }
}
