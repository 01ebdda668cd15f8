import type { PlanId } from '../domain/entitlement';

/** Prices are text as the store formats them. An offer appears only if the store will grant it to this buyer. */
export interface Plan {
  id: PlanId;
  /** The amount billed each term. */
  price: string;
  pricePerMonth: string;
  /** Zero when there is no trial. */
  trialDays: number;
  /** The discounted price of the first term. */
  welcomePrice: string | null;
}

/** The store's proof of a subscription. Only the server can verify it. */
export interface StorePurchase {
  receipt: string;
}

/**
 * `pending` awaits an approval (Ask to Buy) or a payment, and grants nothing yet. `alreadyOwned` means that the store
 * account has a running or suspended subscription, which was neither charged for nor changed.
 */
export const UNPAID_OUTCOMES = ['pending', 'alreadyOwned', 'cancelled', 'failed'] as const;

export type PurchaseResult = ({ outcome: 'purchased' } & StorePurchase) | { outcome: (typeof UNPAID_OUTCOMES)[number] };

/**
 * The app store's billing. A method rejects when it needs the store and cannot reach it. None returns a purchase that
 * is still pending.
 */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  /** `accountToken` is a UUID that the store must attach to the purchase, so that the server can tell who paid. */
  purchase(planId: PlanId, accountToken: string): Promise<PurchaseResult>;
  /** Like `getEntitlement`, but bypasses the device's cache and may show the store's own sign-in. */
  restore(): Promise<StorePurchase | null>;
  /** The store account's running or suspended subscription, from any device. It may return an ended one. Shows nothing. */
  getEntitlement(): Promise<StorePurchase | null>;
  /** Every purchase that awaits `finishPurchase`, including those completed while the app was closed. */
  getUnfinishedPurchases(): Promise<StorePurchase[]>;
  /** Confirms delivery, without which Google Play refunds a purchase after three days. Idempotent. */
  finishPurchase(receipt: string): Promise<void>;
  /** Calls `listener` when a purchase completes outside a `purchase` call. Returns the unsubscribe function. */
  onPurchaseUpdate(listener: () => void): () => void;
}
