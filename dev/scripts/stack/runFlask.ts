import { execa } from 'execa';

import { ScriptError } from '../runScript';
import { createServerEnvironment } from './serverEnvironment';
import { serverDirectory, type StackConfig } from './stackConfigs';

/** Runs a command of the server's Flask CLI inside `server/`, with the variables of `config`. */
export async function runFlask(config: StackConfig, flaskArguments: string[]): Promise<void> {
  const { failed } = await execa(
    'poetry',
    ['run', 'flask', '--app', 'wheeltap', ...flaskArguments],
    {
      cwd: serverDirectory,
      env: createServerEnvironment(config),
      stdio: 'inherit',
      reject: false,
    },
  );
  if (failed)
    throw new ScriptError(`"flask ${flaskArguments.join(' ')}" failed. Its output is above.`);
}
