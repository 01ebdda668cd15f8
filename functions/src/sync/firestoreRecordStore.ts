import { getRecordKey } from '../../../src/domain/records/taggedRecord';
import type { Account } from '../accounts/account';
import { indexGoalProgress } from '../accounts/goalProgress';
import type { Backend } from '../backend';
import { records } from '../firestore/layout';
import { copyPreferenceToProfile } from './profilePreferences';
import type { RecordStore } from './RecordStore';
import { parseStoredRecord, serializeRecord } from './storedRecord';

export function createFirestoreRecordStore({ db }: Backend, account: Account): RecordStore {
  const { uid, transaction } = account;
  const collection = records(db, uid);
  return {
    state: account.user,
    async findByKeys(keys) {
      const documents = await transaction.getAll(...keys.map((key) => collection.doc(key)));
      return documents.flatMap((document) => document.data() ?? []).map(parseStoredRecord);
    },
    async listAfter(revision, limit) {
      const { docs } = await transaction.get(collection.orderBy('revision').startAfter(revision).limit(limit));
      return docs.map((document) => parseStoredRecord(document.data()));
    },
    commit(changedRecords, state) {
      for (const record of changedRecords)
        transaction.set(collection.doc(getRecordKey(record)), serializeRecord(record));
      indexGoalProgress(db, account, changedRecords);
      account.user = { ...changedRecords.reduce(copyPreferenceToProfile, account.user), ...state };
    },
  };
}
