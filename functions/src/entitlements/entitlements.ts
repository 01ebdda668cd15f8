import { isDeepStrictEqual } from 'node:util';
import * as logger from 'firebase-functions/logger';
import { isSubscribed, NO_ENTITLEMENT, type Entitlement } from '../../../src/domain/entitlement';
import { withAccount } from '../accounts/account';
import type { Backend, Caller } from '../backend';
import { fingerprint } from '../fingerprint';
import type { Holdings, Purchase } from '../firestore/documents';
import { entitlements, subscriptionClaims } from '../firestore/layout';
import { ApiError } from '../ApiError';
import { entitlementOf, mayHaveRenewed, NO_HOLDINGS, withNews } from './holdings';

function storeUnreachable(): ApiError {
  return new ApiError('unavailable', 'The store cannot be reached. Try again in a moment.');
}

async function askStore({ verifier }: Backend, receipt: string): Promise<Purchase | 'unknown' | 'unreachable'> {
  try {
    const subscription = await verifier?.verify(receipt);
    return subscription ? { ...subscription, receipt } : 'unknown';
  } catch (error) {
    logger.error('A receipt could not be verified', error);
    return 'unreachable';
  }
}

/** A subscription belongs to the first account that shows its receipt, until that account is deleted. */
function record(backend: Backend, caller: Caller, purchase: Purchase): Promise<Holdings> {
  const { db, now } = backend;
  return withAccount(backend, caller, async ({ uid, transaction }) => {
    const claim = await transaction.get(subscriptionClaims(db).doc(fingerprint(purchase.subscriptionId)));
    if (claim.exists && claim.data()?.uid !== uid) {
      throw new ApiError('receipt-claimed', 'This subscription belongs to another account.');
    }
    const stored = await transaction.get(entitlements(db).doc(uid));
    const holdings = withNews(stored.data() ?? NO_HOLDINGS, purchase, now());
    if (!claim.exists) transaction.set(claim.ref, { uid });
    if (!isDeepStrictEqual(holdings, stored.data())) transaction.set(stored.ref, holdings);
    return holdings;
  });
}

export async function redeemReceipt(backend: Backend, caller: Caller, receipt: string): Promise<Entitlement> {
  const answer = await askStore(backend, receipt);
  if (answer === 'unreachable') throw storeUnreachable();
  if (answer === 'unknown') throw new ApiError('receipt-invalid', 'No store vouches for this receipt.');
  return entitlementOf(await record(backend, caller, answer), backend.now());
}

/** Asks the store again, so that a renewal or a refund arrives without the device that made the purchase. */
export async function presentEntitlement(backend: Backend, caller: Caller): Promise<Entitlement> {
  let holdings = (await entitlements(backend.db).doc(caller.uid).get()).data();
  if (!holdings) return NO_ENTITLEMENT;
  const answers = await Promise.all(
    holdings.purchases.map(async (held) => ({ held, answer: await askStore(backend, held.receipt) })),
  );
  for (const { held, answer } of answers) {
    if (typeof answer === 'object' && !isDeepStrictEqual(answer, held))
      holdings = await record(backend, caller, answer);
  }
  const entitlement = entitlementOf(holdings, backend.now());
  const isInDoubt = answers.some(({ held, answer }) => answer === 'unreachable' && mayHaveRenewed(held));
  // Saying "expired" would ask a paying learner to buy again. With no answer the app keeps its three days' allowance.
  if (isInDoubt && !isSubscribed(entitlement)) throw storeUnreachable();
  return entitlement;
}
