import type { TaggedRecord } from '../../../src/domain/records/taggedRecord';
import type { Usage } from './quota';

export interface RevisedRecord extends TaggedRecord {
  revision: number;
}

export interface SyncState {
  /** The highest revision of any record, or 0. */
  revision: number;
  /** The random ids of the latest writes, oldest first. A restored backup lacks those of the writes that it lost. */
  commitIds: string[];
  usage: Usage;
}

/** One account's records within one transaction. */
export interface RecordStore {
  state: SyncState;
  findByKeys(keys: string[]): Promise<RevisedRecord[]>;
  /** Lowest revision first. */
  listAfter(revision: number, limit: number): Promise<RevisedRecord[]>;
  /** Upserts `records` and replaces the state. No read may follow. */
  commit(records: RevisedRecord[], state: SyncState): void;
}
