import { onNpmExit } from './npmProcess';

/** An expected failure. Its message is printed without a stack trace. */
export class CommandError extends Error {}

export interface Run {
  /** Aborts before the cleanups run. */
  signal: AbortSignal;
  /** Cleanups run in reverse order of registration. */
  addCleanup: (cleanup: () => unknown) => void;
  fail: (error: unknown) => void;
}

export const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const SIGINT_EXIT_CODE = 130;

function printError(error: unknown): void {
  console.error(error instanceof CommandError ? `\n${error.message}\n` : error);
}

/** Runs `main`, then its cleanups, and exits, whether `main` finished, failed or was interrupted. */
export async function runCommand(main: (run: Run) => Promise<void>, { interruptExitCode = SIGINT_EXIT_CODE } = {}) {
  const cleanups: (() => unknown)[] = [];
  const controller = new AbortController();

  const exitCode = await new Promise<number>((resolve) => {
    const fail = (error: unknown) => {
      if (!controller.signal.aborted) printError(error);
      resolve(1);
    };
    const interrupt = () => resolve(interruptExitCode);
    for (const signal of STOP_SIGNALS) process.on(signal, interrupt);
    onNpmExit(interrupt);
    process.on('uncaughtException', fail);
    main({ signal: controller.signal, addCleanup: (cleanup) => cleanups.push(cleanup), fail }).then(
      () => resolve(0),
      fail,
    );
  });

  controller.abort();
  while (cleanups.length > 0) await Promise.resolve().then(cleanups.pop()).catch(printError);
  process.exit(exitCode);
}
