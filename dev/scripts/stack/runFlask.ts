import { runCommand } from '../runCommand';
import { createServerEnvironment } from './serverEnvironment';
import { serverDirectory, type StackConfig } from './stackConfigs';

/** Runs a command of the server's Flask CLI inside `server/`, with the variables of `config`. */
export async function runFlask(config: StackConfig, flaskArguments: string[]): Promise<void> {
  await runCommand('poetry', ['run', 'flask', '--app', 'wheeltap', ...flaskArguments], {
    cwd: serverDirectory,
    env: createServerEnvironment(config),
  });
}
