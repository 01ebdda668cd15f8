import type { Firestore } from 'firebase-admin/firestore';
import { changesBetween } from '../../../src/domain/admin/changes';
import { findProblems } from '../../../src/domain/admin/problems';
import type { Publication, Review } from '../../../src/domain/admin/protocol';
import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import { fingerprint } from '../fingerprint';
import { publications } from '../firestore/layout';
import { ApiError } from '../ApiError';
import { readDraft, type Signature } from './drafts';
import { goLive, readLive, type Live } from './publications';
import { readSnapshot } from './snapshots';

/** The list of changes depends on both sides, so a review goes stale when either moves. */
function reviewVersion(live: Live, draft: AuthoredCatalogue): string {
  return fingerprint([live.publication?.snapshot, draft]);
}

export function requirePublishable(catalogue: AuthoredCatalogue): void {
  const problems = findProblems(catalogue);
  if (problems.length > 0) throw new ApiError('invalid', 'Nothing was published. Mend these first:', { problems });
}

export function reviewDraft(db: Firestore): Promise<Review> {
  return db.runTransaction(
    async (transaction) => {
      const live = await readLive(db, transaction);
      const draft = await readDraft(db, transaction);
      return {
        version: reviewVersion(live, draft),
        changes: changesBetween(live.catalogue, draft),
        problems: findProblems(draft),
      };
    },
    { readOnly: true },
  );
}

export function publishDraft(db: Firestore, reviewed: string | undefined, signature: Signature): Promise<Publication> {
  return db.runTransaction(async (transaction) => {
    const live = await readLive(db, transaction);
    const draft = await readDraft(db, transaction);
    if (reviewed !== undefined && reviewed !== reviewVersion(live, draft)) {
      throw new ApiError(
        'conflict',
        'The list of changes is no longer the one you saw. Look it over and publish again.',
      );
    }
    requirePublishable(draft);
    return goLive(db, transaction, { replaces: live, catalogue: draft, signature });
  });
}

/** The draft stays as it is, so a rollback loses nobody's work. */
export async function rollBack(db: Firestore, to: number, signature: Signature): Promise<Publication> {
  const restores = (await publications(db).doc(String(to)).get()).data();
  if (!restores) throw new ApiError('not-found', `There is no publication ${to}.`);
  const catalogue = await readSnapshot(db, restores);
  return db.runTransaction(async (transaction) =>
    goLive(db, transaction, { replaces: await readLive(db, transaction), catalogue, signature, restores }),
  );
}
