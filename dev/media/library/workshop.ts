import { existsSync } from 'node:fs';
import PQueue from 'p-queue';
import { Piscina } from 'piscina';
import { writeAtomically } from './cache';
import type { MediaKind, Recipe } from './recipes';

/** A thread with nothing to do gives its memory back after this long. */
const IDLE_THREAD_MS = 10_000;
const LOWEST_CPU_PRIORITY = 19;

export interface Order {
  recipe: Recipe;
  file: string;
}

/** Renders files on other threads. Each kind has a lane of its own, so that nothing quick waits behind a video. */
export function createWorkshop() {
  const lanes: Record<MediaKind, Lane> = {
    video: createLane({ threads: 2 }),
    picture: createLane({ threads: 1 }),
    voice: createLane({ threads: 1 }),
    piano: createLane({ threads: 1 }),
  };
  const background = createLane({ threads: 1, niceIncrement: LOWEST_CPU_PRIORITY });

  return {
    /** Goes ahead of all that is queued, and is dropped if `signal` aborts before its turn. */
    makeNow: (order: Order, signal: AbortSignal) => lanes[order.recipe.kind].make(order, { priority: 1, signal }),

    makeSoon: (order: Order) => lanes[order.recipe.kind].make(order),

    /** The other lanes never wait for this one's work, since a busy machine may starve it. */
    async makeWhenIdle(order: Order) {
      await Promise.all(Object.values(lanes).map((lane) => lane.onIdle()));
      await background.make(order);
    },

    async close() {
      await Promise.all([...Object.values(lanes), background].map((lane) => lane.close()));
    },
  };
}

type Lane = ReturnType<typeof createLane>;

function createLane({ threads, niceIncrement = 0 }: { threads: number; niceIncrement?: number }) {
  const queue = new PQueue({ concurrency: threads });
  const pool = new Piscina<Recipe, Uint8Array>({
    filename: new URL('worker.ts', import.meta.url).href,
    // Node warns in every thread that WASI, which the English voice runs on, is experimental.
    execArgv: ['--import', new URL('registerTsx.js', import.meta.url).href, '--disable-warning=ExperimentalWarning'],
    minThreads: 0,
    maxThreads: threads,
    idleTimeout: IDLE_THREAD_MS,
    niceIncrement,
  });
  const underWay = new Map<string, Promise<void>>();
  const closing = new AbortController();

  function render({ recipe, file }: Order) {
    const written = pool
      .run(recipe)
      .then((bytes) => writeAtomically(file, bytes))
      .finally(() => underWay.delete(file));
    underWay.set(file, written);
    return written;
  }

  const madeOrUnderWay = ({ file }: Order) => (existsSync(file) ? Promise.resolve() : underWay.get(file));

  return {
    make(order: Order, { priority = 0, signal }: { priority?: number; signal?: AbortSignal } = {}): Promise<void> {
      const takeTurn = () => {
        closing.signal.throwIfAborted();
        signal?.throwIfAborted();
        return madeOrUnderWay(order) ?? render(order);
      };
      return madeOrUnderWay(order) ?? queue.add(takeTurn, { priority });
    },

    onIdle: () => queue.onIdle(),

    async close() {
      closing.abort(new Error('The media library is closed'));
      await pool.destroy();
      await queue.onIdle();
    },
  };
}
