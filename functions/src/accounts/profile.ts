import type { Firestore } from 'firebase-admin/firestore';
import { deriveEnrollments } from '../../../src/domain/goals/enrollment';
import type { RecordKind, RecordOf } from '../../../src/domain/records/kinds';
import { isTombstone } from '../../../src/domain/records/mutableRecord';
import type { Backend, Caller } from '../backend';
import type { User } from '../firestore/documents';
import { livePointer, records } from '../firestore/layout';
import { parseStoredRecord } from '../sync/storedRecord';
import { syncProfilePreferences } from '../sync/syncRecords';
import { withAccount } from './account';
import { readGoalAdvances } from './goalProgress';

async function readLiveRecords<Kind extends RecordKind>(
  db: Firestore,
  uid: string,
  kind: Kind,
): Promise<RecordOf<Kind>[]> {
  const { docs } = await records(db, uid).where('kind', '==', kind).get();
  return docs.map((document) => parseStoredRecord(document.data()).record).filter((record) => !isTombstone(record));
}

async function readEnrollments(db: Firestore, uid: string) {
  const [enrollments, [activeGoal], logs, livePublication] = await Promise.all([
    readLiveRecords(db, uid, 'enrollments'),
    readLiveRecords(db, uid, 'activeGoals'),
    readGoalAdvances(db, uid),
    livePointer(db).get(),
  ]);
  const dayCounts = new Map(livePublication.data()?.goals.map(({ id, days }) => [id, days]));
  return deriveEnrollments({ enrollments, logs, activeGoal }, (programmeId) => dayCounts.get(programmeId));
}

export async function getProfile(backend: Backend, caller: Caller) {
  const user = await withAccount(backend, caller, (account) => account.user);
  const { authProviderId, email, displayName, language, level, createdAt } = user;
  const enrollments = await readEnrollments(backend.db, caller.uid);
  return { id: caller.uid, authProviderId, email, displayName, language, level, createdAt, enrollments };
}

export function updateProfile(
  backend: Backend,
  caller: Caller,
  changes: Partial<Pick<User, 'displayName' | 'language' | 'level'>>,
): Promise<void> {
  return withAccount(backend, caller, (account) => {
    account.user = { ...account.user, ...changes };
    return syncProfilePreferences(backend, account, changes);
  });
}
