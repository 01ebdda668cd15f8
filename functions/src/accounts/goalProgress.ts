import { FieldValue, type Firestore } from 'firebase-admin/firestore';
import type { GoalAdvance } from '../../../src/domain/goals/enrollment';
import { groupBy } from '../../../src/domain/groupBy';
import type { TaggedRecord } from '../../../src/domain/records/taggedRecord';
import { goalProgress } from '../firestore/layout';
import type { Account } from './account';

/** Adds the advancing logs among `records` to one document per enrollment, so that the profile reads no logs. */
export function indexGoalProgress(db: Firestore, { uid, transaction }: Account, records: TaggedRecord[]): void {
  const advances = records.flatMap(({ record }) => {
    if (!('advanced' in record) || !record.advanced || record.enrollmentId === null) return [];
    const { enrollmentId, dayIndex, localDate, finished } = record;
    return [{ enrollmentId, day: { dayIndex, localDate, finished } }];
  });
  for (const [enrollmentId, group] of groupBy(advances, (advance) => advance.enrollmentId)) {
    const days = FieldValue.arrayUnion(...group.map(({ day }) => day));
    transaction.set(goalProgress(db, uid).doc(enrollmentId), { days }, { merge: true });
  }
}

export async function readGoalAdvances(db: Firestore, uid: string): Promise<GoalAdvance[]> {
  const { docs } = await goalProgress(db, uid).get();
  return docs.flatMap((document) =>
    document.data().days.map((day) => ({ ...day, enrollmentId: document.id, advanced: true })),
  );
}
