/**
 * Wraps `task` so that its runs never overlap. Calls made before the next run starts share that run, so each caller
 * awaits a run that began after its call.
 */
export function serializeCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  let lastRun: Promise<unknown> = Promise.resolve();
  let queuedRun: Promise<Result> | null = null;
  const startRun = () => {
    queuedRun = null;
    return task();
  };
  return () => {
    queuedRun ??= lastRun.then(startRun, startRun);
    lastRun = queuedRun;
    return queuedRun;
  };
}
