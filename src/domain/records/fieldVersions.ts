import type { FieldCodec } from './fieldCodecs';
import { omitVersion, type MutableRecord } from './mutableRecord';

/** A last-write-wins register. `value` is undefined once the field has been cleared. */
export interface FieldVersion<Value = unknown> {
  value: Value;
  updatedAt: number;
}

/** Ties are broken by value, so the order of the arguments never matters. Any value beats a cleared field. */
export function pickLatest<Value>(a: FieldVersion<Value>, b: FieldVersion<Value>): FieldVersion<Value> {
  if (a.updatedAt !== b.updatedAt) return a.updatedAt > b.updatedAt ? a : b;
  const getSortKey = ({ value }: FieldVersion) => (value === undefined ? '' : JSON.stringify(value));
  return getSortKey(a) >= getSortKey(b) ? a : b;
}

/** The version of each field that `record` has set or cleared, by name. */
export function decodeFields(record: MutableRecord, codec: FieldCodec): Map<string, FieldVersion> {
  const { id, ...content } = omitVersion(record);
  const versions = new Map<string, FieldVersion>();
  for (const [name, value] of Object.entries(codec.toFields(content))) {
    versions.set(name, { value, updatedAt: record.updatedAt });
  }
  for (const [name, updatedAt] of Object.entries(record.fieldUpdatedAt ?? {})) {
    versions.set(name, { value: versions.get(name)?.value, updatedAt });
  }
  return versions;
}

/** The inverse of `decodeFields`. */
export function encodeFields(
  { id, updatedAt, deletedAt }: MutableRecord,
  versions: ReadonlyMap<string, FieldVersion>,
  codec: FieldCodec,
): MutableRecord {
  const fields: Record<string, unknown> = {};
  const fieldUpdatedAt: Record<string, number> = {};
  for (const [name, version] of versions) {
    if (version.value !== undefined) fields[name] = version.value;
    if (version.value === undefined || version.updatedAt !== updatedAt) fieldUpdatedAt[name] = version.updatedAt;
  }
  return {
    id,
    updatedAt,
    ...(deletedAt !== undefined && { deletedAt }),
    ...(Object.keys(fieldUpdatedAt).length > 0 && { fieldUpdatedAt }),
    ...codec.fromFields(fields),
  };
}
