import type * as v from 'valibot';
import { deriveEnrollments } from '../../../src/domain/goals/enrollment';
import { RECORD_SCHEMAS, type RecordKind } from '../../../src/domain/records/kinds';
import type { Backend, Caller } from '../backend';
import { parseStored, type User } from '../firestore/documents';
import { livePointer, records } from '../firestore/layout';
import { syncChoices } from '../sync/firestoreLedger';
import { withAccount } from './account';

async function enrollmentsOf({ db }: Backend, uid: string) {
  async function read<Value extends object>(kind: RecordKind, schema: v.GenericSchema<unknown, Value>) {
    const { docs } = await records(db, uid).where('kind', '==', kind).get();
    return docs.map((stored) => parseStored(schema, stored.data().json)).filter((record) => !('deletedAt' in record));
  }
  const [enrollments, logs, [activeGoal], live] = await Promise.all([
    read('enrollments', RECORD_SCHEMAS.enrollments),
    read('logs', RECORD_SCHEMAS.logs),
    read('activeGoals', RECORD_SCHEMAS.activeGoals),
    livePointer(db).get(),
  ]);
  const lengths = new Map(live.data()?.goals.map(({ id, days }) => [id, days]));
  return deriveEnrollments({ enrollments, logs, activeGoal }, (programmeId) => lengths.get(programmeId));
}

export async function describeLearner(backend: Backend, caller: Caller) {
  const { revision, synced, ...profile } = await withAccount(backend, caller, ({ user }) => user);
  return { id: caller.uid, ...profile, enrollments: await enrollmentsOf(backend, caller.uid) };
}

export function changeProfile(
  backend: Backend,
  caller: Caller,
  change: Partial<Pick<User, 'displayName' | 'language' | 'level'>>,
): Promise<void> {
  return withAccount(backend, caller, (account) => {
    account.user = { ...account.user, ...change };
    return syncChoices(backend, account, change);
  });
}
