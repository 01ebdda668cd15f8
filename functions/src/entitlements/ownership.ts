import { randomUUID } from 'node:crypto';
import isEqual from 'fast-deep-equal';
import type { Purchase } from '../firestore/documents';
import type { BillingContext } from './BillingContext';
import { closePurchase, hasEnded, upsertPurchase } from './purchases';

/** Returns the UUID that a store attaches to the caller's purchases, and creates it on first use. */
export function ensureAccountToken({ uid, runTransaction }: BillingContext): Promise<string> {
  return runTransaction(async (transaction) => {
    const account = await transaction.getAccount(uid);
    if (account.accountToken !== null) return account.accountToken;
    const accountToken = randomUUID();
    transaction.setAccount(uid, { ...account, accountToken });
    return accountToken;
  });
}

/**
 * Stores `purchase` for its owner, who need not be the caller, and resolves to the owner's uid. The owner is the
 * account that paid. If the store names none, or that account is deleted, it is the one with the claim, and else
 * `defaultOwnerUid`. An ended subscription loses its claim.
 */
export function recordPurchase(
  { uid: callerUid, now, runTransaction }: BillingContext,
  purchase: Purchase,
  defaultOwnerUid: string | null,
): Promise<string | null> {
  const { subscriptionId, accountToken } = purchase;
  return runTransaction(async (transaction) => {
    const payerUid = accountToken === null ? null : await transaction.findUidByAccountToken(accountToken);
    const claimantUid = await transaction.getClaimantUid(subscriptionId);
    const ownerUid = payerUid ?? claimantUid ?? defaultOwnerUid;

    const affectedUids = [...new Set([callerUid, claimantUid, ownerUid])].filter((uid) => uid !== null);
    const affected = await Promise.all(
      affectedUids.map(async (uid) => ({ uid, account: await transaction.getAccount(uid) })),
    );
    for (const { uid, account } of affected) {
      const updated =
        uid === ownerUid ? upsertPurchase(account, purchase, now()) : closePurchase(account, subscriptionId);
      if (!isEqual(updated, account)) transaction.setAccount(uid, updated);
    }

    const nextClaimantUid = hasEnded(purchase) ? null : ownerUid;
    if (nextClaimantUid !== claimantUid) transaction.setClaimantUid(subscriptionId, nextClaimantUid);
    return ownerUid;
  });
}
