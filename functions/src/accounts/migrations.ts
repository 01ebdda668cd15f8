import type { Firestore } from 'firebase-admin/firestore';
import { records } from '../firestore/layout';
import { appendCommitId } from '../sync/commitIds';
import { addUsage, type Usage } from '../sync/quota';
import { parseStoredRecord } from '../sync/storedRecord';
import type { Account } from './account';
import { indexGoalProgress } from './goalProgress';

/** Converts `account` to the next format, within its transaction. */
type Migration = (db: Firestore, account: Account) => Promise<void>;

/** Derives the usage and the goal progress from the records, and gives the existing history a commit id. */
const migrateToFormat2: Migration = async (db, account) => {
  const { docs } = await account.transaction.get(records(db, account.uid));
  const storedRecords = docs.map((document) => parseStoredRecord(document.data()));
  indexGoalProgress(db, account, storedRecords);
  const usage = storedRecords.reduce<Usage>((total, record) => addUsage(total, record), {});
  account.user = { ...account.user, format: 2, commitIds: appendCommitId([]), usage };
};

/** In order, starting from format 1. */
const MIGRATIONS = [migrateToFormat2];

export const ACCOUNT_FORMAT = MIGRATIONS.length + 1;

/** Undefined for an account that is up to date. */
export const getNextMigration = (format: number) => MIGRATIONS[format - 1];
