/**
 * Wraps a job so that its runs never overlap. Calls made before the next run starts share that run, so each caller
 * waits for a run that began after its call.
 */
export function oneAtATime<Result>(job: () => Promise<Result>): () => Promise<Result> {
  let latest: Promise<unknown> = Promise.resolve();
  let waiting: Promise<Result> | null = null;
  const start = () => {
    waiting = null;
    return job();
  };
  return () => (latest = waiting ??= latest.then(start, start));
}
