import { RECORD_DESCRIPTORS, type LearnerRecord, type RecordDescriptor, type RecordKind } from './kinds';

export interface TaggedRecord {
  kind: RecordKind;
  record: LearnerRecord;
}

const DEFAULT_PARTITION = 'all';

function getDescriptor({ kind, record }: TaggedRecord): RecordDescriptor<LearnerRecord> {
  const descriptor = RECORD_DESCRIPTORS[kind];
  return { ...descriptor, ...descriptor.overridesById?.[record.id] };
}

/** Unique among all records of one learner. */
export function getRecordKey({ kind, record }: { kind: RecordKind; record: { id: string } }): string {
  return `${kind}.${record.id}`;
}

export function getPartitionName(tagged: TaggedRecord): string {
  return getDescriptor(tagged).getPartition?.(tagged.record) ?? DEFAULT_PARTITION;
}

export function mergeRecords(stored: LearnerRecord | undefined, incoming: TaggedRecord): TaggedRecord {
  const merged = stored && getDescriptor(incoming).mergeStrategy.merge(stored, incoming.record);
  return merged ? { kind: incoming.kind, record: merged as LearnerRecord } : incoming;
}

/** Marks what `edited` changes in `base`, for the kinds that merge per field. */
export function trackChanges(base: LearnerRecord | undefined, edited: TaggedRecord): TaggedRecord {
  const tracked = base && getDescriptor(edited).mergeStrategy.trackChanges?.(base, edited.record);
  return tracked ? { kind: edited.kind, record: tracked as LearnerRecord } : edited;
}

/** The form in which a guest's record is merged into an account. A field that the guest cleared clears nothing there. */
export function applyGuestPolicy(tagged: TaggedRecord, signedInAt: number): TaggedRecord {
  if (!('updatedAt' in tagged.record)) return tagged;
  const { fieldUpdatedAt, ...record } = tagged.record;
  const updatedAt = getDescriptor(tagged).guestPolicy({ updatedAt: record.updatedAt, signedInAt });
  return { kind: tagged.kind, record: { ...record, updatedAt } };
}
