import { createEdition } from '../../src/domain/catalogue/edition';
import { getEntitlementAt, NO_ENTITLEMENT } from '../../src/domain/entitlement';
import { createAuthoredCatalogue } from './builders';
import { createMemorySync } from './memoryLedger';

const ok = (value) => ({ ok: true, value });
const refused = (code) => ({ ok: false, failure: { kind: 'refused', code } });
const overTheWire = (value) => JSON.parse(JSON.stringify(value));

/** The API in memory, around the server's real sync exchange. */
export function createFakeServer({ published = createAuthoredCatalogue() } = {}) {
  const exchange = createMemorySync();
  const deleted = new Set();
  const asLearner = (handle) => async (uid, body) =>
    deleted.has(uid) ? refused('account-deleted') : handle(uid, body);
  let serial = 0;

  const server = {
    published,
    now: Date.parse('2027-03-01T08:00:00Z'),
    /** By uid. */
    entitlements: new Map(),
    /** The entitlement that each genuine receipt grants. */
    receipts: new Map(),
    /** The uid that has claimed each receipt. */
    receiptOwners: new Map(),
    verifierAvailable: true,

    newId: () => `id-${++serial}`,
    /** The account's name is its uid, until it is deleted and made anew. */
    uidOf: (account) => (deleted.has(account) ? server.uidOf(`${account}-again`) : account),

    async catalogue(language, known) {
      const edition = createEdition(server.published, language);
      return ok(JSON.stringify(known?.edition) === JSON.stringify(edition) ? known : { edition, etag: null });
    },
    sync: asLearner(async (uid, request) => ok(overTheWire(await exchange(uid, overTheWire(request), ++server.now)))),
    entitlement: asLearner((uid) => ok(getEntitlementAt(server.entitlements.get(uid) ?? NO_ENTITLEMENT, server.now))),
    verifyReceipt: asLearner((uid, receipt) => {
      if (!server.verifierAvailable) return refused('unavailable');
      if (!server.receipts.has(receipt)) return refused('receipt-invalid');
      if ((server.receiptOwners.get(receipt) ?? uid) !== uid) return refused('receipt-claimed');
      server.receiptOwners.set(receipt, uid);
      server.entitlements.set(uid, server.receipts.get(receipt));
      return server.entitlement(uid);
    }),
    deleteAccount: asLearner((uid) => ok(void deleted.add(uid))),
  };
  return server;
}
