import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/catalogue/exercise';
import { sortForBrowsing } from '../../domain/search/browseOrder';
import { createExerciseSearch } from '../../domain/search/exerciseSearch';
import { hasActiveFilters, matchesFilters, NO_FILTERS } from '../../domain/search/filters';
import { useCatalogue } from '../../hooks/catalogue/useCatalogue';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/selectors/learner';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { ApproximateMatchNotice } from './ApproximateMatchNotice';
import { FilterSheet } from './FilterSheet';
import { MatchCount } from './MatchCount';
import { RowList } from './RowList';
import { SearchField } from './SearchField';

interface ExerciseBrowserProps {
  renderRow: (exercise: Exercise) => ReactElement;
  /** Shown above the list while there is no query and no filter. */
  intro?: ReactNode;
}

/** The whole catalogue with search and filters. */
export function ExerciseBrowser({ renderRow, intro }: ExerciseBrowserProps) {
  const { t } = useTranslation();
  const catalogue = useCatalogue();
  const hasPremium = useHasPremium();
  const { level } = useAppSelector(selectPreferences);
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isFilterSheetOpen, setIsFilterSheetOpen] = useState(false);

  // Deferred, so that searching and rendering the results never block typing.
  const deferredQuery = useDeferredValue(query.trim());
  const searchExercises = useMemo(() => createExerciseSearch(catalogue), [catalogue]);
  const { items, isApproximate } = useMemo(() => searchExercises(deferredQuery), [searchExercises, deferredQuery]);
  const visibleExercises = useMemo(() => {
    const filteredExercises = items.filter((exercise) => matchesFilters(exercise, filters));
    return deferredQuery === '' ? sortForBrowsing(filteredExercises, level, hasPremium) : filteredExercises;
  }, [items, filters, deferredQuery, level, hasPremium]);
  const isFiltered = hasActiveFilters(filters);
  const clearFilters = () => setFilters(NO_FILTERS);

  const header = (
    <>
      <Row gap="sm">
        <Column fill>
          <SearchField
            label={t('library.search')}
            placeholder={t('library.searchHint')}
            value={query}
            onChange={setQuery}
          />
        </Column>
        <IconButton
          icon={isFiltered ? 'options' : 'options-outline'}
          variant={isFiltered ? 'filled' : 'tinted'}
          label={t('library.filters.title')}
          onPress={() => setIsFilterSheetOpen(true)}
        />
      </Row>
      {query === '' && !isFiltered && intro}
      {isApproximate && visibleExercises.length > 0 && <ApproximateMatchNotice />}
      <MatchCount count={visibleExercises.length} filters={filters} onClear={clearFilters} />
    </>
  );

  const emptyState = (
    <EmptyState
      icon="search-outline"
      title={t('library.none.title')}
      message={items.length > 0 ? t('library.none.filtered', { count: items.length }) : t('library.none.message')}
      action={
        items.length > 0
          ? { label: t('library.filters.clear'), onPress: clearFilters }
          : { label: t('library.clearSearch'), onPress: () => setQuery('') }
      }
    />
  );

  return (
    <>
      <RowList data={visibleExercises} renderItem={({ item }) => renderRow(item)} header={header} empty={emptyState} />
      <FilterSheet
        visible={isFilterSheetOpen}
        onClose={() => setIsFilterSheetOpen(false)}
        filters={filters}
        onChange={setFilters}
        matchCount={visibleExercises.length}
      />
    </>
  );
}
