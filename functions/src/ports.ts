import * as v from 'valibot';
import { PLAN_IDS } from '../../src/domain/entitlement';
import { InstantSchema } from '../../src/domain/values';

export const SubscriptionSchema = v.object({
  /** The store's own name for it, which stays the same over renewals. */
  subscriptionId: v.string(),
  status: v.picklist(['trial', 'intro', 'active', 'grace', 'expired', 'refunded']),
  planId: v.picklist(PLAN_IDS),
  /** In `grace`, the end of the grace period. */
  expiresAt: InstantSchema,
  introUsed: v.boolean(),
});
export type Subscription = v.InferOutput<typeof SubscriptionSchema>;

/** The server's side of the app stores' billing. */
export interface PurchaseVerifier {
  /**
   * The present state of the subscription that a receipt of any age belongs to, or null if the store never issued it.
   * Rejects, within a few seconds, when the store cannot be reached.
   */
  verify(receipt: string): Promise<Subscription | null>;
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
  /** Rejects when the host cannot be reached or `signal` aborts. */
  hasMedia(mediaId: string, signal: AbortSignal): Promise<boolean>;
}

/** What an entry hands in. Without a verifier every receipt is refused, and without a sender no mail is sent. */
export interface Adapters {
  verifier: PurchaseVerifier | null;
  mail: MailSender | null;
  /** Without it, publishing does not check that media exist. */
  mediaHost: MediaHost | null;
}
