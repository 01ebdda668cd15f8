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

/** The store's proof of a subscription. Only the server can tell what it is worth. */
export interface StorePurchase {
  receipt: string;
}

export type PurchaseResult = ({ outcome: 'purchased' } & StorePurchase) | { outcome: 'cancelled' | 'failed' };

/** The app store's billing. Every method rejects when the store cannot be reached. */
export interface BillingService {
  getPlans(): Promise<Plan[]>;
  purchase(planId: PlanId): Promise<PurchaseResult>;
  /** Asks the store for the buyer's subscription, which may show the store's own sign-in. */
  restore(): Promise<StorePurchase | null>;
  /** The purchase that this device already knows of. Shows nothing. */
  getEntitlement(): Promise<StorePurchase | null>;
}
