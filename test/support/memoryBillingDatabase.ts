import { NO_PURCHASES } from '../../functions/src/entitlements/purchases';

/** The billing documents in memory. */
export function createMemoryBillingDatabase() {
  const accounts = new Map();
  const claims = new Map();
  let lastTransaction = Promise.resolve();

  const transaction = {
    getAccount: async (uid) => accounts.get(uid) ?? NO_PURCHASES,
    findUidByAccountToken: async (token) => [...accounts].find(([, each]) => each.accountToken === token)?.[0] ?? null,
    getClaimantUid: async (subscriptionId) => claims.get(subscriptionId) ?? null,
    setAccount: (uid, account) => accounts.set(uid, account),
    setClaimantUid: (subscriptionId, uid) => claims.set(subscriptionId, uid),
  };

  return {
    readAccount: transaction.getAccount,
    runTransaction(operation) {
      const result = lastTransaction.then(() => operation(transaction));
      lastTransaction = Promise.allSettled([result]);
      return result;
    },
  };
}
