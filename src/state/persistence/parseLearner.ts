import * as v from 'valibot';
import { ClassAttemptSchema } from '../../domain/classes/attempt';
import { RECORD_DESCRIPTORS, RECORD_KINDS, type RecordKind } from '../../domain/records/kinds';
import { CheckpointSchema, INITIAL_CHECKPOINT } from '../../domain/sync/checkpoint';
import { SYNC_STATUSES, type RecordPartition } from '../../domain/sync/replica';
import { createLearner, type Learner } from '../slices/learners';
import { getAttemptKey, getBackupKey, getCheckpointKey, getEntitlementKey, getPartitionKey } from './keys';
import type { StoredValue } from './snapshot';

const ObjectSchema = v.record(v.string(), v.unknown());

/** An invalid entry is left out, and the rest of its partition is kept. */
function parsePartition(kind: RecordKind, json: unknown): { partition: RecordPartition; isValid: boolean } {
  if (!v.is(ObjectSchema, json)) return { partition: {}, isValid: false };
  const entrySchema = v.object({ record: RECORD_DESCRIPTORS[kind].schema, status: v.picklist(SYNC_STATUSES) });
  const partition: RecordPartition = {};
  let isValid = true;
  for (const [recordKey, input] of Object.entries(json)) {
    const result = v.safeParse(entrySchema, input);
    if (result.success) partition[recordKey] = result.output;
    else isValid = false;
  }
  // Immer skips a frozen object, which spares the launch a walk over every log.
  return { partition: Object.freeze(partition), isValid };
}

/** Adds all that is valid in the value of `key` to `learner`. Returns false if anything was left out. */
function addValue(learner: Learner, owner: string, key: string, json: unknown): boolean {
  const kind = RECORD_KINDS.find((candidate) => key.startsWith(getPartitionKey(owner, candidate, '')));
  if (kind) {
    const { partition, isValid } = parsePartition(kind, json);
    (learner.partitions[kind] ??= {})[key.slice(getPartitionKey(owner, kind, '').length)] = partition;
    return isValid;
  }
  if (key === getAttemptKey(owner)) {
    const result = v.safeParse(v.nullable(ClassAttemptSchema), json);
    if (result.success) learner.attempt = result.output;
    return result.success;
  }
  if (key === getCheckpointKey(owner)) {
    learner.checkpoint = v.parse(v.fallback(CheckpointSchema, INITIAL_CHECKPOINT), json);
  } else if (key !== getEntitlementKey(owner)) {
    learner.opaqueValues[key] = json;
  }
  return true;
}

/** Builds the learner from the stored `values` of `owner`. A damaged value is backed up under a key from `createId`. */
export function parseLearner(
  owner: string,
  values: readonly (readonly [key: string, value: StoredValue])[],
  createId: () => string,
): { learner: Learner; damagedKeys: string[] } {
  const learner = createLearner();
  const damagedKeys: string[] = [];
  for (const [key, { text, json }] of values) {
    if (addValue(learner, owner, key, json)) continue;
    damagedKeys.push(key);
    learner.opaqueValues[getBackupKey(owner, createId())] = { key, text };
  }
  return { learner, damagedKeys };
}
