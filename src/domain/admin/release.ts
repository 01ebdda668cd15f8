import { getLargestEditionBytes, MAX_EDITION_BYTES } from '../catalogue/editionSize';
import { listChanges, type Change } from './changes';
import { toAuthoredCatalogue } from './content';
import { createTitleLookup, formatItemKey, type Item, type ItemIndex } from './item';
import { excludeProblems, findProblems, type Problem } from './problems';
import { listMediaReferences } from './references';
import { applyValidUpdates } from './updates';

/** What publishing the draft would do. */
export interface Release {
  items: ItemIndex;
  changes: Change[];
  /** These block the publication. */
  problems: Problem[];
  /** The problems of the items that are left out. Such an item keeps its live version, if it has one. */
  leftOut: Problem[];
  /** Every difference between the live catalogue and the draft, including those left out. */
  draftChanges: Change[];
}

const listMediaIds = (item: Item | undefined) => (item ? listMediaReferences(item).map(({ mediaId }) => mediaId) : []);

/**
 * Leaves out each unfinished item that nothing else in the release depends on. A problem that is already live does not
 * count. `findMissingMedia` receives the media ids that the changed items have gained.
 */
export async function planRelease(
  { draft, live }: { draft: ItemIndex; live: ItemIndex },
  findMissingMedia: (mediaIds: string[]) => Promise<string[]>,
): Promise<Release> {
  const draftChanges = listChanges(live, draft);
  const newMediaIds = draftChanges.map(formatItemKey).flatMap((key) => {
    const liveIds = listMediaIds(live.get(key));
    return listMediaIds(draft.get(key)).filter((id) => !liveIds.includes(id));
  });
  const missingMediaIds = new Set(await findMissingMedia([...new Set(newMediaIds)]));

  const getTitle = createTitleLookup(draft, live);
  const liveProblems = findProblems(live, { getTitle });
  const validate = (items: ItemIndex) =>
    excludeProblems(findProblems(items, { getTitle, missingMediaIds }), liveProblems);
  const draftProblems = validate(draft);
  const liveVersions = new Map(draftProblems.map(formatItemKey).map((key) => [key, live.get(key)]));
  const { items, appliedUpdates, problems } = applyValidUpdates(draft, liveVersions, validate);
  return {
    items,
    changes: draftChanges.filter((change) => !appliedUpdates.has(formatItemKey(change))),
    problems,
    leftOut: draftProblems.filter((problem) => appliedUpdates.has(formatItemKey(problem))),
    draftChanges,
  };
}

const formatMegabytes = (bytes: number) => `${Math.ceil(bytes / 10_000) / 100} MB`;

/** Returns a message for editors if devices could not store `items`, or else null. */
export function findSizeError(items: ItemIndex): string | null {
  const bytes = getLargestEditionBytes(toAuthoredCatalogue(items));
  if (bytes <= MAX_EDITION_BYTES) return null;
  return `The catalogue would be ${formatMegabytes(bytes)} in one language, and learners’ devices can keep ${formatMegabytes(MAX_EDITION_BYTES)}. Remove exercises or hide programmes first.`;
}
