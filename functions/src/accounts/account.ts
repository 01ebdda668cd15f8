import type { Transaction } from 'firebase-admin/firestore';
import type { Backend, Caller } from '../backend';
import type { User } from '../firestore/documents';
import { deletions, users } from '../firestore/layout';
import { createAccountDeletedError } from '../ApiError';
import { DEFAULT_CHOICES } from '../sync/mirror';

export interface Account {
  readonly uid: string;
  readonly transaction: Transaction;
  /** Saved with the transaction if it is replaced. */
  user: User;
}

function newUser({ uid, ...identity }: Caller, now: number): User {
  return {
    ...identity,
    ...DEFAULT_CHOICES,
    synced: DEFAULT_CHOICES,
    createdAt: new Date(now).toISOString(),
    revision: 0,
  };
}

/**
 * Every write of a learner's data goes through here, which creates the account on first use. A deletion swaps the
 * user's document for its marker in one commit, so a request that races it either comes first or is refused.
 */
export function withAccount<Result>(
  { db, now }: Backend,
  caller: Caller,
  work: (account: Account) => Result | Promise<Result>,
): Promise<Result> {
  const { uid } = caller;
  return db.runTransaction(async (transaction) => {
    const stored = (await transaction.get(users(db).doc(uid))).data();
    if (!stored && (await transaction.get(deletions(db).doc(uid))).exists) throw createAccountDeletedError();
    const account = { uid, transaction, user: stored ?? newUser(caller, now()) };
    const result = await work(account);
    if (account.user !== stored) transaction.set(users(db).doc(uid), account.user);
    return result;
  });
}
