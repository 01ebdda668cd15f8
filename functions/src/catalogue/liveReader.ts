import type { Firestore } from 'firebase-admin/firestore';
import type { ItemIndex } from '../../../src/domain/admin/item';
import type { StoredPublication } from '../firestore/documents';
import { livePointer } from '../firestore/layout';
import { readSnapshot } from './snapshots';

export interface Live {
  /** Undefined before the first publication, when `items` is empty. */
  publication: StoredPublication | undefined;
  items: ItemIndex;
}

async function loadLive(db: Firestore, publication: StoredPublication | undefined): Promise<Live> {
  return { publication, items: publication ? await readSnapshot(db, publication) : new Map() };
}

/** Each call reads the live pointer, and returns the same object for as long as that is unchanged. */
export function createLiveReader(db: Firestore): () => Promise<Live> {
  let cached: { key: string; live: Promise<Live> } | undefined;
  return async () => {
    const publication = (await livePointer(db).get()).data();
    // A number can be reused after the database is restored from a backup.
    const key = `${publication?.number} ${publication?.publishedAt}`;
    if (cached?.key !== key) cached = { key, live: loadLive(db, publication) };
    return cached.live.catch((error: unknown) => {
      cached = undefined;
      throw error;
    });
  };
}
