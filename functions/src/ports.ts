import * as v from 'valibot';
import { PLAN_IDS, SUSPENSIONS } from '../../src/domain/entitlement';
import { InstantSchema } from '../../src/domain/values';

export const SubscriptionSchema = v.object({
  /** The store's id, which stays the same over renewals. */
  subscriptionId: v.string(),
  status: v.picklist(['trial', 'intro', 'active', 'grace', ...SUSPENSIONS, 'expired', 'refunded']),
  planId: v.picklist(PLAN_IDS),
  /** In `grace`, the end of the grace period. */
  expiresAt: InstantSchema,
  introUsed: v.boolean(),
  /** What `BillingService.purchase` was given for the latest purchase. Swift prints a UUID in upper case. */
  accountToken: v.nullish(v.pipe(v.string(), v.toLowerCase()), null),
});
export type Subscription = v.InferOutput<typeof SubscriptionSchema>;

/**
 * `pending` is a purchase that has not been paid yet, `purged` one that expired so long ago that the store no longer
 * has it, and null a receipt that the store never issued.
 */
export const VerificationResultSchema = v.nullable(v.union([SubscriptionSchema, v.picklist(['pending', 'purged'])]));
export type VerificationResult = v.InferOutput<typeof VerificationResultSchema>;

/** The server's side of the app stores' billing. */
export interface PurchaseVerifier {
  /**
   * Resolves to the current state of the subscription that a `receipt` of any age belongs to. Rejects, within a few
   * seconds, when the store cannot be reached.
   */
  verify(receipt: string): Promise<VerificationResult>;
}

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface MailSender {
  /** Rejects unless the mail was accepted for delivery. */
  send(mail: Mail): Promise<void>;
}

export interface MediaHost {
  /** `token` is a media token. Rejects when the host cannot be reached or `signal` aborts. */
  hasMedia(mediaId: string, options: { token: string; signal: AbortSignal }): Promise<boolean>;
}

/** Supplied by an entry point. Without `verifier` every receipt is refused, and without `mail` no mail is sent. */
export interface Adapters {
  verifier: PurchaseVerifier | null;
  mail: MailSender | null;
  /** Without it, publishing does not check that media exist. */
  mediaHost: MediaHost | null;
}
