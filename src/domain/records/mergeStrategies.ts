import isEqual from 'fast-deep-equal';
import { IDENTITY_CODEC, type FieldCodec } from './fieldCodecs';
import { decodeFields, encodeFields, pickLatest } from './fieldVersions';
import type { MutableRecord } from './mutableRecord';

export interface MergeStrategy<Value> {
  /** Combines two versions of one record. Commutative, associative and idempotent. */
  merge(stored: Value, incoming: Value): Value;
  /** Adds the metadata that `merge` needs to `edited`, which was made from `base`. */
  trackChanges?(base: Value, edited: Value): Value;
}

function mergeFields(a: MutableRecord, b: MutableRecord, codec: FieldCodec): MutableRecord {
  const versions = decodeFields(a, codec);
  for (const [name, version] of decodeFields(b, codec)) {
    versions.set(name, pickLatest(versions.get(name) ?? version, version));
  }
  const { value: deletedAt, updatedAt } = pickLatest(
    { value: a.deletedAt, updatedAt: a.updatedAt },
    { value: b.deletedAt, updatedAt: b.updatedAt },
  );
  return encodeFields({ id: a.id, updatedAt, deletedAt }, versions, codec);
}

function trackFieldChanges(base: MutableRecord, edited: MutableRecord, codec: FieldCodec): MutableRecord {
  const versions = decodeFields(base, codec);
  // A property that `edited` lacks is unknown to its writer, and so is unchanged.
  const editedVersions = decodeFields({ ...base, ...edited }, codec);
  for (const name of [...versions.keys(), ...editedVersions.keys()]) {
    const value = editedVersions.get(name)?.value;
    if (!isEqual(value, versions.get(name)?.value)) versions.set(name, { value, updatedAt: edited.updatedAt });
  }
  return encodeFields(edited, versions, codec);
}

/** For a record that never changes. Its copies differ only where an older app has dropped fields that it does not know. */
export const IMMUTABLE: MergeStrategy<object> = { merge: (stored, incoming) => ({ ...incoming, ...stored }) };

/** The later version replaces the earlier one, except for fields that its writer does not know. */
export const LAST_WRITE_WINS: MergeStrategy<MutableRecord> = { merge: (a, b) => mergeFields(a, b, IDENTITY_CODEC) };

/** The latest change of each field wins, so concurrent edits of different fields are all kept. */
export function createPerFieldStrategy(codec: FieldCodec): MergeStrategy<MutableRecord> {
  return {
    merge: (a, b) => mergeFields(a, b, codec),
    trackChanges: (base, edited) => trackFieldChanges(base, edited, codec),
  };
}
