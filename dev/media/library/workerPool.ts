import { Tinypool } from 'tinypool';
import type { Recipe } from './recipes';

/** An idle process exits after this long, which frees its memory. */
const IDLE_TIMEOUT_MS = 20_000;
/** V8 collects garbage sooner in a small heap, which also frees the native memory of canvases. */
const HEAP_LIMIT_FLAGS = ['--max-old-space-size=512', '--max-semi-space-size=4'];
const LOW_PRIORITY_PRELOAD = new URL('lowerCpuPriority.js', import.meta.url).href;

export interface WorkerPoolOptions {
  processCount: number;
  hasLowCpuPriority?: boolean;
}

export interface WorkerPool {
  /** `filename` is the worker module. Aborting `signal` kills the process that renders `recipe`. */
  run: (recipe: Recipe, options: { filename: string; signal: AbortSignal }) => Promise<Uint8Array>;
  destroy: () => Promise<void>;
}

/** Uses processes, because a native addon in a worker thread can crash the whole server when that thread ends. */
export function createWorkerPool({ processCount, hasLowCpuPriority }: WorkerPoolOptions): WorkerPool {
  const pool = new Tinypool({
    runtime: 'child_process',
    serialization: 'advanced',
    // The default would pass on this process's TypeScript loader.
    execArgv: [...HEAP_LIMIT_FLAGS, ...(hasLowCpuPriority ? ['--import', LOW_PRIORITY_PRELOAD] : [])],
    minThreads: 0,
    maxThreads: processCount,
    idleTimeout: IDLE_TIMEOUT_MS,
  });
  // Emitted when an idle process ends, as each does on Ctrl-C. The pool starts another for the next task.
  pool.on('error', () => undefined);
  return {
    run: (recipe, options) => pool.run(recipe, options) as Promise<Uint8Array>,
    destroy: () => pool.destroy(),
  };
}
