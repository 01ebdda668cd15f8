import type { LearnerRecord, RecordKind } from '../records/kinds';

/** A log has no stamp, so no copy of it is later than another. */
export function stampOf(record: LearnerRecord): number {
  return 'updatedAt' in record ? record.updatedAt : 0;
}

function stampedAtMost(record: LearnerRecord, limit: number): LearnerRecord {
  return 'updatedAt' in record && record.updatedAt > limit ? { ...record, updatedAt: limit } : record;
}

/** Later than the version it replaces, even on a device whose clock runs behind. */
export function nextStamp(replaced: LearnerRecord | undefined, now: number): number {
  return Math.max(now, replaced ? stampOf(replaced) + 1 : 1);
}

/**
 * The version to keep: `held` itself unless `offered` is later. The offered stamp is capped at `now`, or a device
 * whose clock runs ahead would win against every change made until that time came.
 */
export function settle(held: LearnerRecord | undefined, offered: LearnerRecord, now: number): LearnerRecord {
  const capped = stampedAtMost(offered, now);
  return held && stampOf(held) >= stampOf(capped) ? held : capped;
}

const CHOICES: readonly RecordKind[] = ['activeGoals', 'reminders', 'preferences'];

/** A guest's choices and deletions never override an account's records, so they get the lowest `updatedAt`. */
export function toGuestContribution(kind: RecordKind, record: LearnerRecord): LearnerRecord {
  return CHOICES.includes(kind) || 'deletedAt' in record ? stampedAtMost(record, 0) : record;
}
