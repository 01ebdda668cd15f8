import isEqual from 'fast-deep-equal';
import { DAY_MS } from '../../../src/domain/days';
import { getPremiumAccess, isSubscribed, isSuspension, type Entitlement } from '../../../src/domain/entitlement';
import { ApiError } from '../ApiError';
import type { Purchase } from '../firestore/documents';
import type { BillingContext } from './BillingContext';
import { recordPurchase } from './ownership';
import { closePurchase, computeEntitlement, hasEnded, toEntitlement } from './purchases';

/** Google Play fails every request for a receipt from this long after its expiry. */
const RECEIPT_RETENTION_MS = 60 * DAY_MS;

function createStoreUnreachableError(): ApiError {
  return new ApiError('unavailable', 'The store cannot be reached. Try again in a moment.');
}

/** Records the subscription of `receipt`, and returns the caller's entitlement. */
export async function redeemReceipt(context: BillingContext, receipt: string): Promise<Entitlement> {
  const result = await context.verify(receipt);
  if (result === 'unreachable') throw createStoreUnreachableError();
  if (result === null) throw new ApiError('receipt-invalid', 'No store has issued this receipt.');
  if (result === 'pending') throw new ApiError('receipt-pending', 'This purchase has not been paid yet.');
  if (result === 'purged') return getEntitlement(context);

  const ownerUid = await recordPurchase(context, { ...result, receipt }, context.uid);
  if (ownerUid !== context.uid && !hasEnded(result))
    throw new ApiError('receipt-claimed', 'This subscription belongs to another account.');
  const entitlement = computeEntitlement(await context.readAccount(), context.now());
  // Another purchase of the account may have renewed since it was last verified.
  return isSubscribed(entitlement) ? entitlement : getEntitlement(context);
}

/** Rejects with `unavailable` rather than report an expiry that the store has not confirmed. */
export async function getEntitlement(context: BillingContext): Promise<Entitlement> {
  const { entitlement, unreachablePurchases } = await refreshPurchases(context);
  if (!isSubscribed(entitlement) && unreachablePurchases.length > 0) throw createStoreUnreachableError();
  return entitlement;
}

/** Rejects unless the app would unlock Premium, which includes its grace period while a renewal cannot be verified. */
export async function requirePremium(context: BillingContext): Promise<void> {
  const { entitlement, unreachablePurchases } = await refreshPurchases(context);
  const time = { now: context.now(), latestSeenAt: context.now() };
  const isInGracePeriod = (purchase: Purchase) => getPremiumAccess(toEntitlement(purchase), time) === 'open';
  if (isSubscribed(entitlement) || unreachablePurchases.some(isInGracePeriod)) return;
  if (unreachablePurchases.length > 0) throw createStoreUnreachableError();
  throw new ApiError('forbidden', 'This account has no subscription.');
}

/**
 * Verifies the stored receipts again, so that a renewal or a refund arrives without the device that made the purchase.
 * `unreachablePurchases` are those that may still be running, but whose store did not respond.
 */
async function refreshPurchases(context: BillingContext) {
  const stored = await context.readAccount();
  const outcomes = await Promise.all(stored.purchases.map((purchase) => refreshPurchase(context, purchase)));
  const listPurchases = (outcome: RefreshOutcome) => stored.purchases.filter((_, index) => outcomes[index] === outcome);

  const now = context.now();
  const entitlement = computeEntitlement(outcomes.includes('updated') ? await context.readAccount() : stored, now);
  // A suspension blocks new purchases, so it is reported only while the store confirms it.
  const isSuspensionUnconfirmed = [...listPurchases('unknown'), ...listPurchases('unreachable')].some(({ status }) =>
    isSuspension(status),
  );
  return {
    entitlement: isSuspensionUnconfirmed ? { ...entitlement, suspension: null } : entitlement,
    unreachablePurchases: listPurchases('unreachable').filter(
      (purchase) => !hasEnded(purchase) && now < Date.parse(purchase.expiresAt) + RECEIPT_RETENTION_MS,
    ),
  };
}

type RefreshOutcome = 'unchanged' | 'updated' | 'unknown' | 'unreachable';

async function refreshPurchase(context: BillingContext, stored: Purchase): Promise<RefreshOutcome> {
  const { uid, verify, runTransaction } = context;
  const { receipt, subscriptionId } = stored;
  if (receipt === null) return 'unchanged';

  const result = await verify(receipt);
  if (result === 'unreachable') return result;
  if (result === null || result === 'pending') return 'unknown';
  if (result === 'purged') {
    await runTransaction(async (transaction) =>
      transaction.setAccount(uid, closePurchase(await transaction.getAccount(uid), subscriptionId)),
    );
    return 'updated';
  }

  const purchase = { ...result, receipt };
  if (isEqual(purchase, stored)) return 'unchanged';
  // An old App Store receipt also resolves to later purchases on its store account, which others may have paid for.
  await recordPurchase(context, purchase, purchase.accountToken === stored.accountToken ? uid : null);
  return 'updated';
}
