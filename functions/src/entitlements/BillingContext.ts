import type { AccountPurchases } from '../firestore/documents';
import type { VerificationResult } from '../ports';

/** Every read must precede the first write. */
export interface PurchaseTransaction {
  getAccount(uid: string): Promise<AccountPurchases>;
  findUidByAccountToken(accountToken: string): Promise<string | null>;
  getClaimantUid(subscriptionId: string): Promise<string | null>;
  setAccount(uid: string, account: AccountPurchases): void;
  setClaimantUid(subscriptionId: string, uid: string | null): void;
}

/** The database and the app stores, for one request by the account `uid`. */
export interface BillingContext {
  uid: string;
  now: () => number;
  verify: (receipt: string) => Promise<VerificationResult | 'unreachable'>;
  readAccount: () => Promise<AccountPurchases>;
  runTransaction: <Result>(operation: (transaction: PurchaseTransaction) => Promise<Result>) => Promise<Result>;
}
