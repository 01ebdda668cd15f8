import type { Firestore, Transaction } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { withAccount } from '../accounts/account';
import type { Backend, Caller } from '../backend';
import { fingerprint } from '../fingerprint';
import { entitlements, subscriptionClaims } from '../firestore/layout';
import { VerificationResultSchema } from '../ports';
import type { BillingContext, PurchaseTransaction } from './BillingContext';
import { NO_PURCHASES } from './purchases';

function createPurchaseTransaction(db: Firestore, transaction: Transaction): PurchaseTransaction {
  const getClaimRef = (subscriptionId: string) => subscriptionClaims(db).doc(fingerprint(subscriptionId));
  return {
    getAccount: async (uid) => (await transaction.get(entitlements(db).doc(uid))).data() ?? NO_PURCHASES,
    async findUidByAccountToken(accountToken) {
      const { docs } = await transaction.get(entitlements(db).where('accountToken', '==', accountToken).limit(1));
      return docs[0]?.id ?? null;
    },
    getClaimantUid: async (subscriptionId) => (await transaction.get(getClaimRef(subscriptionId))).data()?.uid ?? null,
    setAccount: (uid, account) => void transaction.set(entitlements(db).doc(uid), account),
    setClaimantUid(subscriptionId, uid) {
      if (uid === null) transaction.delete(getClaimRef(subscriptionId));
      else transaction.set(getClaimRef(subscriptionId), { uid });
    },
  };
}

export function createBillingContext(backend: Backend, caller: Caller): BillingContext {
  const { db, now, verifier } = backend;
  return {
    uid: caller.uid,
    now,
    async verify(receipt) {
      try {
        return verifier && v.parse(VerificationResultSchema, await verifier.verify(receipt));
      } catch (error) {
        logger.error('A receipt could not be verified', error);
        return 'unreachable';
      }
    },
    readAccount: async () => (await entitlements(db).doc(caller.uid).get()).data() ?? NO_PURCHASES,
    runTransaction: (operation) =>
      withAccount(backend, caller, ({ transaction }) => operation(createPurchaseTransaction(db, transaction))),
  };
}
