import { Firestore, Query, Transaction, WriteBatch } from 'firebase-admin/firestore';

/** Firestore bills a read for each document, and one for a query or a look-up that finds nothing. */
const countReads = (result) => (Array.isArray(result) ? result.length : Math.max(1, result.size ?? 1));

const READ_METHODS = [
  [Firestore, 'getAll'],
  [Query, 'get'],
  [Transaction, 'get'],
  [Transaction, 'getAll'],
];
const WRITE_METHODS = ['create', 'set', 'update', 'delete'].map((name) => [WriteBatch, name]);

/** Counts the Firestore reads and writes that this process makes during `operation`. */
export async function measureFirestoreCost(operation) {
  const cost = { reads: 0, writes: 0 };
  const restorers = [...READ_METHODS, ...WRITE_METHODS].map(([owner, name]) => {
    const original = owner.prototype[name];
    owner.prototype[name] = function (...args) {
      const result = original.apply(this, args);
      if (owner !== WriteBatch) {
        return result.then((snapshot) => {
          cost.reads += countReads(snapshot);
          return snapshot;
        });
      }
      cost.writes++;
      return result;
    };
    return () => (owner.prototype[name] = original);
  });
  try {
    await operation();
  } finally {
    for (const restore of restorers) restore();
  }
  return cost;
}
