import type { ItemSummary } from '../../src/domain/admin/overview';
import { TERM_SECTION_NAMES } from '../../src/domain/admin/valueNames';
import { useDraftIndex } from '../draftIndex';
import { formatCount } from '../formats';
import { createEnumPredicates, STATUS_FILTER, type ListFilter } from '../lists/filters';
import { ItemListPage } from '../lists/ItemListPage';

const FILTERS: ListFilter<ItemSummary<'terms'>>[] = [
  {
    label: 'Section',
    nullLabel: 'Any section',
    predicates: createEnumPredicates(TERM_SECTION_NAMES, ({ section }) => section),
  },
  STATUS_FILTER,
];

export function TermsPage() {
  const { terms } = useDraftIndex();
  return (
    <ItemListPage
      kind="terms"
      description={`${formatCount(terms.length, 'term')} in the glossary. A term with a lesson is a step.`}
      emptyDescription="Explain the words that your cues use, then list them in each exercise."
      summaries={terms}
      filters={FILTERS}
      getDescription={({ section }) => TERM_SECTION_NAMES[section]}
      columns={{ Lesson: ({ lessonId }) => (lessonId ? 'Yes' : 'No') }}
    />
  );
}
