import { toError } from '../../src/domain/errors';

/** Runs a script's `main`. If it throws, prints the cause and exits with status 1. */
export function runScript(main: () => Promise<void>): void {
  main().catch((error: unknown) => {
    console.error(toError(error).message);
    process.exitCode = 1;
  });
}
