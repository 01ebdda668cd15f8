import { getRecordKey } from '../../src/domain/records/taggedRecord';

export const createMemoryAccount = () => ({ records: {}, state: { revision: 0, commitIds: [], usage: {} } });

/** The server's `RecordStore` over an account in memory. */
export function createMemoryRecordStore(account) {
  return {
    state: account.state,
    findByKeys: async (keys) => keys.flatMap((key) => account.records[key] ?? []),
    listAfter: async (cursor, limit) =>
      Object.values(account.records)
        .filter(({ revision }) => revision > cursor)
        .sort((a, b) => a.revision - b.revision)
        .slice(0, limit),
    commit(records, state) {
      for (const record of records) account.records[getRecordKey(record)] = record;
      account.state = state;
    },
  };
}
