import * as v from 'valibot';
import { CheckpointSchema, INITIAL_CHECKPOINT } from '../../domain/sync/checkpoint';
import type { EditionCache } from '../../services/editionCache/editionCache';
import type { KeyValueStorage } from '../../services/storage';
import type { SaveStatus } from '../slices/health';
import { SessionSchema } from '../slices/session';
import { DEVICE_KEYS, getCheckpointKey, getKeyOwner, isLearnerKey } from './keys';
import { listStorageEntries, planWrites, type PersistedState, type StorageEntry } from './writePlan';

/** Makes the storage equal to the state. `savedValues` tracks what it holds, so only changed values are written. */
export function createPersistor(
  storage: KeyValueStorage,
  editionCache: EditionCache,
  savedValues: Map<string, unknown>,
) {
  const isSaved = ([key, value]: StorageEntry) => savedValues.get(key) === value;

  /** Stops at the first failure, because later entries rely on earlier ones. */
  async function writeEntries(entries: readonly StorageEntry[]): Promise<void> {
    for (const [key, value] of entries.filter((entry) => !isSaved(entry))) {
      await storage.setItem(key, JSON.stringify(value));
      savedValues.set(key, value);
    }
  }

  /**
   * Runs before records are removed or marked as synced. A kill before the new checkpoint is written then causes a full
   * exchange: the old cursor could cover removed records, and the old commit id could hide a restored backup.
   */
  async function invalidateCheckpoints(learners: PersistedState['learners']): Promise<void> {
    for (const owner of new Set([...savedValues.keys()].filter(isLearnerKey).map(getKeyOwner))) {
      const saved = savedValues.get(getCheckpointKey(owner));
      if (!v.is(CheckpointSchema, saved) || saved.cursor === 0) continue;
      const current = learners[owner]?.checkpoint ?? INITIAL_CHECKPOINT;
      if (saved.cursor > current.cursor || saved.commitId !== current.commitId) {
        await writeEntries([[getCheckpointKey(owner), { ...saved, cursor: 0, commitId: null }]]);
      }
    }
  }

  async function removeObsoleteKeys(entries: readonly StorageEntry[]): Promise<void> {
    const currentKeys = new Set(entries.map(([key]) => key));
    for (const key of [...savedValues.keys()].filter((savedKey) => !currentKeys.has(savedKey))) {
      await storage.removeItem(key);
      savedValues.delete(key);
    }
  }

  async function writeOrEvict(entries: readonly StorageEntry[]): Promise<void> {
    try {
      await writeEntries(entries);
    } catch {
      await editionCache.evict();
      await writeEntries(entries);
    }
  }

  async function save(state: PersistedState): Promise<SaveStatus> {
    const plan = planWrites(state);
    try {
      await writeOrEvict([[DEVICE_KEYS.session, state.session]]);
      await invalidateCheckpoints(state.learners);
      await removeObsoleteKeys(listStorageEntries(plan));
      await writeOrEvict(plan.unsyncedWork);
      await writeEntries(plan.deviceValues);
    } catch {
      return 'failed';
    }
    // The space of an evicted catalogue stays free for more unsynced work.
    if (!editionCache.isEvicted()) await Promise.allSettled([writeEntries(plan.syncedHistory)]);
    return plan.syncedHistory.every(isSaved) ? 'saved' : 'historyUnsaved';
  }

  function isSignInSaved(uid: string): boolean {
    const session = savedValues.get(DEVICE_KEYS.session);
    return v.is(SessionSchema, session) && session.account?.uid === uid;
  }

  return { save, isSignInSaved };
}

export type Persistor = ReturnType<typeof createPersistor>;
