import { createContext, use } from 'react';
import { formatItemKey, ITEM_KINDS, type ItemLabel, type TitleLookup } from '../src/domain/admin/item';
import type { ItemSummary, Overview } from '../src/domain/admin/overview';

/** The overview, sorted for display and indexed for look-up. */
export interface DraftIndex extends Overview {
  /** By item key. */
  items: ReadonlyMap<string, ItemSummary>;
  /** By item key, including removed items. */
  labels: ReadonlyMap<string, ItemLabel>;
  exercisesById: ReadonlyMap<string, ItemSummary<'exercises'>>;
  getTitle: TitleLookup;
}

const collator = new Intl.Collator('en', { numeric: true });
const compareTitles = (a: { title: string }, b: { title: string }) => collator.compare(a.title, b.title);

export function indexOverview(overview: Overview): DraftIndex {
  const entries = ITEM_KINDS.flatMap((kind) =>
    overview[kind].map((summary) => ({ summary, label: { kind, id: summary.id, title: summary.title } })),
  );
  const labels = new Map(
    [...overview.removed, ...entries.map(({ label }) => label)].map((label) => [formatItemKey(label), label]),
  );
  return {
    ...overview,
    exercises: overview.exercises.toSorted(compareTitles),
    programmes: overview.programmes.toSorted((a, b) => a.kind.localeCompare(b.kind) || a.rank - b.rank),
    terms: overview.terms.toSorted(compareTitles),
    removed: overview.removed.toSorted(compareTitles),
    items: new Map(entries.map(({ summary, label }) => [formatItemKey(label), summary])),
    labels,
    exercisesById: new Map(overview.exercises.map((exercise) => [exercise.id, exercise])),
    getTitle: (reference) => labels.get(formatItemKey(reference))?.title ?? reference.id,
  };
}

export const DraftIndexContext = createContext<DraftIndex | null>(null);

export function useDraftIndex(): DraftIndex {
  const index = use(DraftIndexContext);
  if (!index) throw new Error('useDraftIndex must be called inside DraftIndexContext');
  return index;
}
