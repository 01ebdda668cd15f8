import type { Entitlement } from '../../domain/entitlement';
import { listPartitions } from '../../domain/sync/replica';
import type { RootState } from '../rootReducer';
import { getUnsyncedEntries } from '../selectors/sync';
import { DEVICE_KEYS, getAttemptKey, getCheckpointKey, getEntitlementKey, getPartitionKey } from './keys';
import { FORMAT_VERSION } from './migrations';

export interface PersistedState extends Pick<RootState, 'session' | 'settings' | 'downloads' | 'learners'> {
  /** Of the signed-in account. */
  entitlement: Entitlement;
}

export type StorageEntry = [key: string, value: unknown];

/** Every stored value, in three groups that are written in this order. */
interface WritePlan {
  /** Values that exist only on this device. */
  unsyncedWork: StorageEntry[];
  deviceValues: StorageEntry[];
  /** Values that can be fetched from the server again. */
  syncedHistory: StorageEntry[];
}

/**
 * The order makes a kill between any two writes harmless: the session's claim on guest data comes before that data
 * moves, a backup before the damaged value is replaced, a log before its attempt is cleared, a checkpoint after the
 * records that it covers, and the format version after every migrated value.
 */
export function planWrites({ session, settings, downloads, learners, entitlement }: PersistedState): WritePlan {
  const unsyncedWork: StorageEntry[] = [[DEVICE_KEYS.session, session]];
  const deviceValues: StorageEntry[] = [
    [DEVICE_KEYS.settings, settings],
    [DEVICE_KEYS.downloads, downloads],
  ];
  const syncedHistory: StorageEntry[] = [];

  if (session.account) deviceValues.push([getEntitlementKey(session.account.uid), entitlement]);
  for (const [owner, { opaqueValues, partitions, attempt, checkpoint }] of Object.entries(learners)) {
    unsyncedWork.push(...Object.entries(opaqueValues));
    for (const { kind, name, partition } of listPartitions(partitions)) {
      const group = getUnsyncedEntries(partition).length > 0 ? unsyncedWork : syncedHistory;
      group.push([getPartitionKey(owner, kind, name), partition]);
    }
    unsyncedWork.push([getAttemptKey(owner), attempt]);
    syncedHistory.push([getCheckpointKey(owner), checkpoint]);
  }
  syncedHistory.push([DEVICE_KEYS.format, FORMAT_VERSION]);
  return { unsyncedWork, deviceValues, syncedHistory };
}

export function listStorageEntries({ unsyncedWork, deviceValues, syncedHistory }: WritePlan): StorageEntry[] {
  return [...unsyncedWork, ...deviceValues, ...syncedHistory];
}
