import type { TaggedEdition } from '../api';
import type { KeyValueStorage } from '../storage';
import { readEdition, removeEdition, writeEdition } from './editionStorage';
import { readFormat1Edition } from './format1Edition';

/** Keeps the catalogue on the device for offline use. No method rejects, since a lost copy is only fetched again. */
export function createEditionCache(storage: KeyValueStorage, appVersion: string) {
  let current: TaggedEdition | undefined;
  let isEvicted = false;
  let lastOperation: Promise<unknown> = Promise.resolve();

  function enqueue<Result>(operation: () => Promise<Result>): Promise<Result | undefined> {
    const result = lastOperation.then(operation).catch(() => undefined);
    lastOperation = result;
    return result;
  }

  /** A failed write removes the previous edition too, with its own partial copy. */
  async function tryWriteEdition(tagged: TaggedEdition): Promise<boolean> {
    const [{ status }] = await Promise.allSettled([writeEdition(storage, tagged, appVersion)]);
    if (status === 'rejected') await removeEdition(storage);
    return status === 'fulfilled';
  }

  return {
    load: () =>
      enqueue(async () => {
        current = (await readEdition(storage, appVersion)) ?? (await readFormat1Edition(storage));
        return current;
      }),

    save: (tagged: TaggedEdition) =>
      enqueue(async () => {
        current = tagged;
        // The second attempt succeeds where the storage has room for only one edition.
        isEvicted = !(await tryWriteEdition(tagged)) && !(await tryWriteEdition(tagged));
      }),

    /** Frees the cache's space for data that cannot be fetched again. */
    evict: () =>
      enqueue(async () => {
        await removeEdition(storage);
        isEvicted = current !== undefined;
      }),

    /** Stores an evicted edition again, if it fits. */
    retrySave: () =>
      enqueue(async () => {
        if (current && isEvicted) isEvicted = !(await tryWriteEdition(current));
      }),

    /** True while the current edition is not stored for lack of space. */
    isEvicted: () => isEvicted,
  };
}

export type EditionCache = ReturnType<typeof createEditionCache>;
