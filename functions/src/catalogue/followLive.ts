import type { Firestore } from 'firebase-admin/firestore';
import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import { livePointer } from '../firestore/layout';
import { readSnapshot } from './snapshots';

/** Something derived from the live catalogue. Each call reads the pointer, and the snapshot only if that has moved. */
export function followLive<Derived>(
  db: Firestore,
  derive: (live: AuthoredCatalogue) => Derived,
): () => Promise<Derived> {
  let cached: { key: string; derived: Promise<Derived> } | undefined;
  return async () => {
    const publication = (await livePointer(db).get()).data();
    // A number alone can come round again, in a database restored from a backup.
    const key = `${publication?.number} ${publication?.publishedAt}`;
    if (cached?.key !== key) cached = { key, derived: readSnapshot(db, publication).then(derive) };
    return cached.derived.catch((error: unknown) => {
      cached = undefined;
      throw error;
    });
  };
}
