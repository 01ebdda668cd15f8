import type { ItemSummary } from '../../src/domain/admin/overview';
import { LEVEL_NAMES, PROGRAMME_KIND_NAMES } from '../../src/domain/admin/valueNames';
import { useDraftIndex } from '../draftIndex';
import { formatCount } from '../formats';
import { createEnumPredicates, STATUS_FILTER, type ListFilter } from '../lists/filters';
import { ItemListPage } from '../lists/ItemListPage';

const FILTERS: ListFilter<ItemSummary<'programmes'>>[] = [
  { label: 'Kind', nullLabel: 'Any kind', predicates: createEnumPredicates(PROGRAMME_KIND_NAMES, ({ kind }) => kind) },
  STATUS_FILTER,
];

export function ProgrammesPage() {
  const { programmes } = useDraftIndex();
  return (
    <ItemListPage
      kind="programmes"
      description="A goal runs over days. A special is one class."
      emptyDescription="Until the first one is published, the app has nothing to show."
      summaries={programmes}
      filters={FILTERS}
      getDescription={({ kind, level }) => `${PROGRAMME_KIND_NAMES[kind]} · ${LEVEL_NAMES[level]}`}
      columns={{
        Length: ({ kind, days, minutesPerDay }) =>
          kind === 'goal' ? `${formatCount(days, 'day')} of ${minutesPerDay} min` : `${minutesPerDay} min`,
        Access: ({ isFree }) => (isFree ? 'Free' : 'Premium'),
      }}
    />
  );
}
