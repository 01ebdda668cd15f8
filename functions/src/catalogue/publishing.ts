import { formatItemKey } from '../../../src/domain/admin/item';
import { buildOverview, type Overview } from '../../../src/domain/admin/overview';
import type { Problem } from '../../../src/domain/admin/problems';
import type { Publication, Review, RollbackRequest } from '../../../src/domain/admin/protocol';
import { findSizeError, planRelease } from '../../../src/domain/admin/release';
import { ApiError } from '../ApiError';
import { fingerprint } from '../fingerprint';
import type { CatalogueStore } from './catalogueStore';
import type { Signature } from './drafts';
import { assertLiveNumber, commitPublication, createSnapshot, readPublishedCatalogue } from './publications';

export function assertNoProblems(problems: Problem[]): void {
  if (problems.length > 0) throw new ApiError('invalid', 'Nothing was published. Mend these first:', { problems });
}

/** `version` identifies the live catalogue and the changes to it. Fails if `reviewedVersion` is given and differs. */
export async function readRelease(store: CatalogueStore, reviewedVersion?: string) {
  const [draft, live] = await Promise.all([store.readDraft(), store.readLive()]);
  const release = await planRelease({ draft: draft.items, live: live.items }, store.findMissingMedia);
  const releasedVersions = release.changes.map(formatItemKey).map((key) => [key, draft.entries.get(key)?.version]);
  const version = fingerprint([live.publication?.snapshot, releasedVersions]);
  if (reviewedVersion !== undefined && reviewedVersion !== version) {
    throw new ApiError('conflict', 'The list of changes is no longer the one you saw. Look it over again.');
  }
  return { draft, live, version, release };
}

export async function readOverview(store: CatalogueStore): Promise<Overview> {
  const { draft, live, release } = await readRelease(store);
  const restorableItems = new Map([...live.items, ...draft.removedItems].filter(([key]) => !draft.items.has(key)));
  return buildOverview(draft.items, [...restorableItems.values()], release);
}

export async function reviewDraft(store: CatalogueStore): Promise<Review> {
  const { version, release } = await readRelease(store);
  const { items, changes, problems, leftOut } = release;
  return { version, changes, problems, leftOut, sizeError: changes.length > 0 ? findSizeError(items) : null };
}

export async function publishDraft(
  store: CatalogueStore,
  reviewedVersion: string | undefined,
  signature: Signature,
): Promise<Publication> {
  const { live, release } = await readRelease(store, reviewedVersion);
  assertNoProblems(release.problems);
  // If every change is left out, success would be misleading.
  if (release.changes.length === 0) assertNoProblems(release.leftOut);
  return commitPublication(store.db, { replaces: live, snapshot: await createSnapshot(release.items), signature });
}

/** Leaves the draft unchanged. */
export async function rollBack(
  store: CatalogueStore,
  { to, basedOn }: RollbackRequest,
  signature: Signature,
): Promise<Publication> {
  const live = await store.readLive();
  if (basedOn !== undefined) assertLiveNumber(live.publication, basedOn);
  const { publication, items } = await readPublishedCatalogue(store, to);
  const snapshot = await createSnapshot(items);
  return commitPublication(store.db, { replaces: live, snapshot, signature, restores: publication });
}
