import type { Transaction } from 'firebase-admin/firestore';
import { createAccountDeletedError } from '../ApiError';
import type { Backend, Caller } from '../backend';
import type { User } from '../firestore/documents';
import { deletions, users } from '../firestore/layout';
import { DEFAULT_PROFILE_PREFERENCES } from '../sync/profilePreferences';
import { ACCOUNT_FORMAT, getNextMigration } from './migrations';

export interface Account {
  readonly uid: string;
  readonly transaction: Transaction;
  /** Saved with the transaction if it is replaced. */
  user: User;
}

function createUser({ uid, ...identity }: Caller, now: number): User {
  return {
    ...identity,
    ...DEFAULT_PROFILE_PREFERENCES,
    synced: DEFAULT_PROFILE_PREFERENCES,
    createdAt: new Date(now).toISOString(),
    format: ACCOUNT_FORMAT,
    revision: 0,
    commitIds: [],
    usage: {},
  };
}

/**
 * Runs `operation` in a transaction on the caller's account, which is created or migrated first. A deletion replaces
 * the user's document with its marker in one commit, so a request that races it either comes first or is refused.
 */
export async function withAccount<Result>(
  backend: Backend,
  caller: Caller,
  operation: (account: Account) => Result | Promise<Result>,
): Promise<Result> {
  const { db, now } = backend;
  const { uid } = caller;
  const outcome = await db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(users(db).doc(uid))).data();
    if (!stored && (await transaction.get(deletions(db).doc(uid))).exists) throw createAccountDeletedError();
    const account = { uid, transaction, user: stored ?? createUser(caller, now()) };
    const migrate = getNextMigration(account.user.format);
    await migrate?.(db, account);
    // A transaction cannot read after it has written, so after a migration `operation` needs a new one.
    const completed = migrate ? null : { result: await operation(account) };
    if (account.user !== stored) transaction.set(users(db).doc(uid), account.user);
    return completed;
  });
  return outcome ? outcome.result : withAccount(backend, caller, operation);
}
