import { existsSync } from 'node:fs';
import PQueue from 'p-queue';
import { writeAtomically } from './cache';
import type { Recipe } from './recipes';
import type { WorkerPool } from './workerPool';

/** A player that is reopened disconnects and asks again at once, so a render continues this long without a caller. */
const RETRY_GRACE_MS = 1000;

export interface RenderJob {
  recipe: Recipe;
  workerFile: string;
  outputFile: string;
}

export interface JobOptions {
  /** Higher runs first. */
  priority?: number;
  /** Aborts when the caller no longer needs the file. */
  signal?: AbortSignal;
}

interface ActiveRender {
  completion: Promise<void>;
  cancellation: AbortController;
  callerCount: number;
}

/** Renders each missing file once, however many callers ask for it, and cancels it when all of them have aborted. */
export function createRenderQueue(pool: WorkerPool, concurrency: number) {
  const queue = new PQueue({ concurrency });
  const activeRenders = new Map<string, ActiveRender>();
  const closing = new AbortController();

  function startRender({ recipe, workerFile, outputFile }: RenderJob): ActiveRender {
    const cancellation = new AbortController();
    const completion = pool
      .run(recipe, { filename: workerFile, signal: cancellation.signal })
      .then((bytes) => writeAtomically(outputFile, bytes))
      .finally(() => activeRenders.delete(outputFile));
    const render = { completion, cancellation, callerCount: 0 };
    activeRenders.set(outputFile, render);
    return render;
  }

  async function runJob(job: RenderJob, signal?: AbortSignal): Promise<void> {
    closing.signal.throwIfAborted();
    signal?.throwIfAborted();
    if (existsSync(job.outputFile)) return;

    const render = activeRenders.get(job.outputFile) ?? startRender(job);
    const removeCaller = () => {
      render.callerCount--;
      if (render.callerCount === 0) render.cancellation.abort();
    };
    render.callerCount++;
    signal?.addEventListener('abort', () => setTimeout(removeCaller, RETRY_GRACE_MS).unref());
    await render.completion;
  }

  return {
    add(job: RenderJob, { priority = 0, signal }: JobOptions = {}): Promise<void> {
      if (activeRenders.has(job.outputFile)) return runJob(job, signal);
      return queue.add(() => runJob(job, signal), { priority });
    },

    cancel: ({ outputFile }: RenderJob) => activeRenders.get(outputFile)?.cancellation.abort(),

    isIdle: () => queue.size + queue.pending === 0,

    waitForIdle: () => queue.onIdle(),

    async close() {
      closing.abort(new Error('The media library is closed'));
      await pool.destroy();
      await queue.onIdle();
    },
  };
}
