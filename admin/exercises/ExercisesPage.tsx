import type { ItemSummary } from '../../src/domain/admin/overview';
import { EXERCISE_KIND_NAMES, LEVEL_NAMES, PHASE_NAMES } from '../../src/domain/admin/valueNames';
import { useDraftIndex } from '../draftIndex';
import { formatCount, formatDuration } from '../formats';
import { createEnumPredicates, STATUS_FILTER, type ListFilter } from '../lists/filters';
import { ItemListPage } from '../lists/ItemListPage';
import { LanguageCoverage } from '../lists/ItemRow';

const FILTERS: ListFilter<ItemSummary<'exercises'>>[] = [
  { label: 'Kind', nullLabel: 'Any kind', predicates: createEnumPredicates(EXERCISE_KIND_NAMES, ({ kind }) => kind) },
  {
    label: 'Place in a class',
    nullLabel: 'Any place',
    predicates: createEnumPredicates(PHASE_NAMES, ({ phase }) => phase),
  },
  {
    ...STATUS_FILTER,
    predicates: {
      ...STATUS_FILTER.predicates,
      'Missing a voice': ({ missingVoices }) => missingVoices.length > 0,
      'No easier variant': ({ hasEasierVariant }) => !hasEasierVariant,
    },
  },
];

export function ExercisesPage() {
  const { exercises } = useDraftIndex();
  return (
    <ItemListPage
      kind="exercises"
      description={`${formatCount(exercises.length, 'exercise')} in the draft`}
      emptyDescription="Write the first one, put it in a programme, and publish."
      summaries={exercises}
      filters={FILTERS}
      getDescription={({ kind, phase, level }) =>
        [EXERCISE_KIND_NAMES[kind], PHASE_NAMES[phase], LEVEL_NAMES[level]].join(' · ')
      }
      columns={{
        Length: ({ durationSec }) => formatDuration(durationSec),
        Access: ({ isFree }) => (isFree ? 'Free' : 'Premium'),
        Voice: ({ missingVoices }) => <LanguageCoverage missing={missingVoices} />,
      }}
    />
  );
}
