import {
  RECORD_DESCRIPTORS,
  type LearnerRecord,
  type RecordKind,
  type StorageSize,
} from '../../../src/domain/records/kinds';
import { omitVersion } from '../../../src/domain/records/mutableRecord';
import type { TaggedRecord } from '../../../src/domain/records/taggedRecord';
import type { RefusedRecord } from '../../../src/domain/sync/protocol';

export type Usage = Partial<Record<RecordKind, StorageSize>>;

const ZERO_SIZE: StorageSize = { recordCount: 0, byteCount: 0 };

/** Version metadata is not counted, so that a deletion never exceeds the quota. */
function getByteCount(record: LearnerRecord | undefined): number {
  return record ? Buffer.byteLength(JSON.stringify(omitVersion(record))) : 0;
}

/** The usage after `record` has been stored in place of `replaced`. */
export function addUsage(usage: Usage, { kind, record }: TaggedRecord, replaced?: LearnerRecord): Usage {
  const { recordCount, byteCount } = usage[kind] ?? ZERO_SIZE;
  return {
    ...usage,
    [kind]: {
      recordCount: recordCount + (replaced ? 0 : 1),
      byteCount: byteCount + getByteCount(record) - getByteCount(replaced),
    },
  };
}

/** An account that is already over its quota can still make any change that does not add to it. */
export function exceedsQuota(kind: RecordKind, previousUsage: Usage, usage: Usage): boolean {
  const { quota } = RECORD_DESCRIPTORS[kind];
  const [previousSize, size] = [previousUsage[kind] ?? ZERO_SIZE, usage[kind] ?? ZERO_SIZE];
  return (['recordCount', 'byteCount'] as const).some((unit) => size[unit] > Math.max(quota[unit], previousSize[unit]));
}

export function createQuotaRefusal({ kind, record }: TaggedRecord): RefusedRecord {
  const { recordCount, byteCount } = RECORD_DESCRIPTORS[kind].quota;
  const reason = `An account holds at most ${recordCount} records and ${byteCount} bytes of ${kind}.`;
  return { kind, id: record.id, code: 'over-quota', reason };
}
