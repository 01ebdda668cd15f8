import { existsSync } from 'node:fs';
import { createRenderQueue, type JobOptions, type RenderJob } from './renderQueue';
import type { WorkerPool, WorkerPoolOptions } from './workerPool';

const LOWEST_CPU_PRIORITY = 19;

/** Gives video, pictures and audio a queue each, so that a short job never waits behind a video. */
export function createScheduler(createPool: (options: WorkerPoolOptions) => WorkerPool) {
  const createQueue = (options: WorkerPoolOptions) => createRenderQueue(createPool(options), options.threadCount);
  const video = createQueue({ threadCount: 2 });
  const picture = createQueue({ threadCount: 1 });
  const audio = createQueue({ threadCount: 1 });
  const background = createQueue({ threadCount: 1, niceIncrement: LOWEST_CPU_PRIORITY });
  const foregroundQueues = [video, picture, audio];
  const queueByKind = { video, picture, voice: audio, piano: audio };

  return {
    /** Preempts the background render, which a busy machine may starve and whose thread holds memory. */
    async render(job: RenderJob, options?: JobOptions): Promise<void> {
      if (existsSync(job.outputFile)) return;
      background.cancelActive();
      await queueByKind[job.recipe.kind].add(job, options);
    },

    /** Renders `job` while the foreground queues are idle, and restarts it after each preemption. */
    async renderInBackground(job: RenderJob): Promise<void> {
      while (!existsSync(job.outputFile)) {
        const busyQueue = foregroundQueues.find((queue) => !queue.isIdle());
        await (busyQueue ? busyQueue.waitForIdle() : background.add(job).catch(ignoreAbortError));
      }
    },

    async close(): Promise<void> {
      await Promise.all([...foregroundQueues, background].map((queue) => queue.close()));
    },
  };
}

function ignoreAbortError(error: unknown): void {
  if (!(error instanceof Error && error.name === 'AbortError')) throw error;
}
