import { existsSync } from 'node:fs';
import { createRenderQueue, type JobOptions, type RenderJob } from './renderQueue';
import type { WorkerPool, WorkerPoolOptions } from './workerPool';

/** Gives video, pictures and audio a queue each, so that a short job never waits behind a video. */
export function createScheduler(createPool: (options: WorkerPoolOptions) => WorkerPool) {
  const createQueue = (options: WorkerPoolOptions) => createRenderQueue(createPool(options), options.processCount);
  const video = createQueue({ processCount: 2 });
  const picture = createQueue({ processCount: 1 });
  const audio = createQueue({ processCount: 1 });
  const background = createQueue({ processCount: 1, hasLowCpuPriority: true });
  const foregroundQueues = [video, picture, audio];
  const queueByKind = { video, picture, voice: audio, piano: audio };

  return {
    /** Cancels a background render of the same file, which a busy machine may starve. */
    async render(job: RenderJob, options?: JobOptions): Promise<void> {
      if (existsSync(job.outputFile)) return;
      background.cancel(job);
      await queueByKind[job.recipe.kind].add(job, options);
    },

    /** Starts `job` once the foreground queues are idle, and again if a foreground job takes it over and fails. */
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
