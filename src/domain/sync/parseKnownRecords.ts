import * as v from 'valibot';
import { mapValues } from '../mapValues';
import { RECORD_DESCRIPTORS, RECORD_KINDS, type RecordKind } from '../records/kinds';
import type { TaggedRecord } from '../records/taggedRecord';
import type { RecordLists } from './protocol';

const ObjectSchema = v.record(v.string(), v.unknown());

/** Removes from the lists in `input` the enum values that `issues` reports as unknown. */
function removeUnknownMembers(input: unknown, issues: readonly v.GenericIssue[]): unknown {
  if (!v.is(ObjectSchema, input)) return input;
  const unknownValues = new Set(issues.filter(({ type }) => type === 'picklist').map((issue) => issue.input));
  return mapValues(input, (value) =>
    Array.isArray(value) ? value.filter((member) => !unknownValues.has(member)) : value,
  );
}

function parseKnownRecord(kind: RecordKind, input: unknown): TaggedRecord | undefined {
  const { schema } = RECORD_DESCRIPTORS[kind];
  let result = v.safeParse(schema, input);
  if (!result.success) result = v.safeParse(schema, removeUnknownMembers(input, result.issues));
  return result.success ? { kind, record: result.output } : undefined;
}

/** Reads as much of `lists` as this version of the app understands. A newer version may have written them. */
export function parseKnownRecords(lists: RecordLists): TaggedRecord[] {
  return RECORD_KINDS.flatMap((kind) => (lists[kind] ?? []).flatMap((input) => parseKnownRecord(kind, input) ?? []));
}
