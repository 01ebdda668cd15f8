import { useState } from 'react';
import { findMissingTranslations, findMissingVoices } from '../../src/domain/admin/translationCoverage';
import type { AuthoredExercise } from '../../src/domain/catalogue/exercise';
import { PublicationStatus } from '../components/Badge';
import { Button } from '../components/Button';
import { NewItemLink } from '../components/NewItemLink';
import { EmptyCard, Page } from '../components/Page';
import { SearchBox } from '../components/SearchBox';
import { MissingLanguagesCell, ItemCell, Table } from '../components/Table';
import { formatCount, formatDuration } from '../formats';
import { UnsavedNotice } from '../forms/UnsavedNotice';
import { LEVEL_NAMES, PHASE_NAMES } from '../labels';
import type { Draft } from '../queries';
import { useExerciseSearch } from './useExerciseSearch';

const PAGE_SIZE = 50;

const FILTERS: { name: string; predicate: (exercise: AuthoredExercise) => boolean }[] = [
  { name: 'All', predicate: () => true },
  { name: 'Missing a translation', predicate: (exercise) => findMissingTranslations(exercise).length > 0 },
  { name: 'Missing a voice', predicate: (exercise) => findMissingVoices(exercise).length > 0 },
];

export const EMPTY_LIST_QUERY = { text: '', filter: 0 };

interface ExercisesPageProps {
  draft: Draft;
  /** Owned by the parent, so search and filter persist while an exercise is open. */
  listQuery: typeof EMPTY_LIST_QUERY;
  onListQueryChange: (listQuery: typeof EMPTY_LIST_QUERY) => void;
}

function ExerciseRow({ exercise }: { exercise: AuthoredExercise }) {
  return (
    <tr>
      <ItemCell
        kind="exercises"
        item={exercise}
        description={`${PHASE_NAMES[exercise.phase]} · ${LEVEL_NAMES[exercise.level]}`}
      />
      <td>{formatDuration(exercise.durationSec)}</td>
      <td>{exercise.isFree ? 'Free' : 'Premium'}</td>
      <MissingLanguagesCell missing={findMissingTranslations(exercise)} />
      <MissingLanguagesCell missing={findMissingVoices(exercise)} />
      <td>
        <PublicationStatus kind="exercises" id={exercise.id} />
      </td>
    </tr>
  );
}

function ExerciseTable({ draft, listQuery, onListQueryChange }: ExercisesPageProps) {
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const results = useExerciseSearch(draft.exercises, listQuery.text);
  const groups = FILTERS.map(({ name, predicate }) => ({ name, exercises: results.filter(predicate) }));
  const visibleItems = groups[listQuery.filter]?.exercises ?? results;
  return (
    <>
      <div className="row">
        <SearchBox
          label="Search in any language"
          value={listQuery.text}
          onChange={(text) => onListQueryChange({ ...listQuery, text })}
        />
        <div className="chips" role="radiogroup" aria-label="Show">
          {groups.map(({ name, exercises }, filter) => (
            <label key={name} className="chip">
              <input
                type="radio"
                name="filter"
                checked={filter === listQuery.filter}
                onChange={() => onListQueryChange({ ...listQuery, filter })}
              />
              {name} <span className="count">{exercises.length}</span>
            </label>
          ))}
        </div>
      </div>
      {visibleItems.length === 0 ? (
        <EmptyCard
          icon="search"
          title="No exercise matches"
          description="Try fewer words, or another filter."
          actions={<Button onClick={() => onListQueryChange(EMPTY_LIST_QUERY)}>Show all exercises</Button>}
        />
      ) : (
        <Table label="Table of exercises" columns={['Exercise', 'Length', 'Access', 'Text', 'Voice', 'Status']}>
          {visibleItems.slice(0, rowCount).map((exercise) => (
            <ExerciseRow key={exercise.id} exercise={exercise} />
          ))}
        </Table>
      )}
      {visibleItems.length > rowCount && (
        <Button onClick={() => setRowCount(rowCount + PAGE_SIZE)}>
          Show more ({visibleItems.length - rowCount} left)
        </Button>
      )}
    </>
  );
}

export function ExercisesPage(props: ExercisesPageProps) {
  const count = props.draft.exercises.length;
  return (
    <Page
      title="Exercises"
      description={`${formatCount(count, 'exercise')} in the draft`}
      actions={<NewItemLink kind="exercises" />}
    >
      <UnsavedNotice kinds={['exercises']} />
      {count > 0 ? (
        <ExerciseTable {...props} />
      ) : (
        <EmptyCard
          icon="exercises"
          title="No exercises yet"
          description="Write the first one, put it in a programme, and publish."
        />
      )}
    </Page>
  );
}
