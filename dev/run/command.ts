/** A failure whose message says all that the developer needs. */
export class Problem extends Error {}

export interface Run {
  /** Aborts as soon as the run begins to end. */
  ending: AbortSignal;
  /** Adds a step to the run's end. The last one added goes first. */
  atEnd: (step: () => unknown) => void;
  fail: (error: unknown) => void;
}

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];
const INTERRUPTED = 130;

function explain(error: unknown): void {
  console.error(error instanceof Problem ? `\n${error.message}\n` : error);
}

/** Runs a command's body, then stops all that it started and exits, whether it finished, failed or was interrupted. */
export async function runCommand(body: (run: Run) => Promise<void>, { codeWhenStopped = INTERRUPTED } = {}) {
  const steps: (() => unknown)[] = [];
  const ending = new AbortController();

  const exitCode = await new Promise<number>((end) => {
    const fail = (error: unknown) => {
      if (!ending.signal.aborted) explain(error);
      end(1);
    };
    for (const signal of STOP_SIGNALS) process.on(signal, () => end(codeWhenStopped));
    process.on('uncaughtException', fail);
    body({ ending: ending.signal, atEnd: (step) => steps.push(step), fail }).then(() => end(0), fail);
  });

  ending.abort();
  while (steps.length > 0) await Promise.resolve().then(steps.pop()).catch(explain);
  process.exit(exitCode);
}
