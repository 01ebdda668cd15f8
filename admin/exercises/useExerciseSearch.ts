import { useDeferredValue, useMemo } from 'react';
import { byId, titleOf } from '../../src/domain/admin/draft';
import { createEdition } from '../../src/domain/catalogue/edition';
import type { AuthoredExercise } from '../../src/domain/catalogue/exercise';
import { createSearch } from '../../src/domain/search/search';
import { BODY_PART_NAMES } from '../labels';
import type { Draft } from '../queries';

/** Runs the app's search on the draft. An empty `text` returns all exercises, sorted by title. */
export function useExerciseSearch(entries: Draft['exercises'], text: string): AuthoredExercise[] {
  const search = useMemo(() => {
    const exercises = entries.map(({ item }) => item).sort((a, b) => titleOf(a).localeCompare(titleOf(b)));
    const authored = byId(exercises);
    const findExercises = createSearch(
      createEdition({ exercises, programmes: [] }, 'en').exercises,
      (part) => BODY_PART_NAMES[part],
    );
    return (query: string) => findExercises(query).flatMap(({ id }) => authored.get(id) ?? []);
  }, [entries]);
  const query = useDeferredValue(text);
  return useMemo(() => search(query), [search, query]);
}
