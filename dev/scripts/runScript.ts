/** A failure that the developer can fix, so its message is printed without a stack trace. */
export class ScriptError extends Error {}

/** Runs `main`, then exits the process, which also closes the servers that `main` opened. */
export function runScript(main: () => Promise<void>): void {
  main().then(
    () => process.exit(0),
    (error: unknown) => {
      console.error(error instanceof ScriptError ? `\n${error.message}\n` : error);
      process.exit(1);
    },
  );
}
