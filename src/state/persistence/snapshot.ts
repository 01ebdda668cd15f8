import * as v from 'valibot';
import { createIntegerSchema } from '../../domain/values';
import { parseStored, type KeyValueStorage } from '../../services/storage';
import { DEVICE_KEYS, isLearnerKey } from './keys';
import { migrateValue } from './migrations';

const FormatVersionSchema = createIntegerSchema(1, Number.MAX_SAFE_INTEGER);

export interface StoredValue {
  text: string | null;
  /** Parsed and migrated, but not validated. Undefined if `text` is not JSON. */
  json: unknown;
  isMigrated: boolean;
}

/** By storage key. */
export type Snapshot = ReadonlyMap<string, StoredValue>;

/** Reads the persisted state and migrates it in memory, so that it also opens on a device that cannot write. */
export async function readSnapshot(storage: KeyValueStorage): Promise<{ snapshot: Snapshot; storedVersion: number }> {
  const learnerKeys = (await storage.getAllKeys()).filter(isLearnerKey);
  const texts = new Map(await storage.multiGet([...Object.values(DEVICE_KEYS), ...learnerKeys]));
  // Format 1 stores no version.
  const storedVersion = parseStored(FormatVersionSchema, texts.get(DEVICE_KEYS.format)) ?? 1;

  const snapshot = new Map<string, StoredValue>();
  for (const [key, text] of texts) {
    if (text === null) continue;
    const storedJson = parseStored(v.unknown(), text);
    const json = migrateValue(key, storedJson, storedVersion);
    snapshot.set(key, { text, json, isMigrated: json !== storedJson });
  }
  return { snapshot, storedVersion };
}
