import { Piscina } from 'piscina';
import type { Recipe } from './recipes';

/** An idle thread exits after this long, which frees its memory. */
const IDLE_TIMEOUT_MS = 20_000;
/** V8 collects garbage sooner in a small heap. The longest clip keeps about 30 MB alive. */
const HEAP_LIMITS = { maxOldGenerationSizeMb: 256, maxYoungGenerationSizeMb: 16 };

export interface WorkerPoolOptions {
  threadCount: number;
  /** Lowers the threads' CPU priority, from 0 to 19. */
  niceIncrement?: number;
}

export interface WorkerPool {
  /** `filename` is the worker module. Aborting `signal` terminates the thread that renders `recipe`. */
  run: (recipe: Recipe, options: { filename: string; signal: AbortSignal }) => Promise<Uint8Array>;
  destroy: () => Promise<void>;
}

export function createWorkerPool({ threadCount, niceIncrement = 0 }: WorkerPoolOptions): WorkerPool {
  return new Piscina<Recipe, Uint8Array>({
    // The default would pass the main thread's TypeScript loader on.
    execArgv: [],
    // The default blocks an idle thread's event loop, so the finalizers that free native memory never run.
    atomics: 'disabled',
    resourceLimits: HEAP_LIMITS,
    minThreads: 0,
    maxThreads: threadCount,
    idleTimeout: IDLE_TIMEOUT_MS,
    niceIncrement,
  });
}
