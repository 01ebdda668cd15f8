import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Exercise } from '../../domain/catalogue/exercise';
import { sortForBrowsing } from '../../domain/search/browseOrder';
import { isFiltering, NO_FILTERS, passes } from '../../domain/search/filters';
import { useExerciseSearch } from '../../hooks/library/useExerciseSearch';
import { useHasPremium } from '../../hooks/subscription/useEntitlement';
import { useAppSelector } from '../../state/hooks';
import { selectPreferences } from '../../state/selectors/learner';
import { EmptyState } from '../common/EmptyState';
import { IconButton } from '../common/IconButton';
import { Column, Row } from '../common/Stack';
import { FilterSheet } from './FilterSheet';
import { MatchCount } from './MatchCount';
import { RowList } from './RowList';
import { SearchField } from './SearchField';

interface ExerciseBrowserProps {
  renderRow: (exercise: Exercise) => ReactElement;
  /** Sits above the list until the learner searches or filters. */
  intro?: ReactNode;
}

/** The whole catalogue with search and filters. */
export function ExerciseBrowser({ renderRow, intro }: ExerciseBrowserProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const [choosingFilters, setChoosingFilters] = useState(false);
  const found = useExerciseSearch(text);
  const hasPremium = useHasPremium();
  const { level } = useAppSelector(selectPreferences);
  // Deferred like the search, so that the order and the matches change in the same render.
  const hasQuery = useDeferredValue(text.trim() !== '');
  const shown = useMemo(() => {
    const matches = found.filter((exercise) => passes(exercise, filters));
    return hasQuery ? matches : sortForBrowsing(matches, level, hasPremium);
  }, [found, filters, hasQuery, level, hasPremium]);
  const clearFilters = () => setFilters(NO_FILTERS);

  const header = (
    <>
      <Row gap="sm">
        <Column fill>
          <SearchField
            label={t('library.search')}
            placeholder={t('library.searchHint')}
            value={text}
            onChange={setText}
          />
        </Column>
        <IconButton
          icon={isFiltering(filters) ? 'options' : 'options-outline'}
          variant={isFiltering(filters) ? 'filled' : 'tinted'}
          label={t('library.filters.title')}
          onPress={() => setChoosingFilters(true)}
        />
      </Row>
      {text === '' && !isFiltering(filters) && intro}
      <MatchCount count={shown.length} filters={filters} onClear={clearFilters} />
    </>
  );

  const nothingFound = (
    <EmptyState
      icon="search-outline"
      title={t('library.none.title')}
      message={found.length > 0 ? t('library.none.filtered', { count: found.length }) : t('library.none.message')}
      action={
        found.length > 0
          ? { label: t('library.filters.clear'), onPress: clearFilters }
          : { label: t('library.clearSearch'), onPress: () => setText('') }
      }
    />
  );

  return (
    <>
      <RowList data={shown} renderItem={({ item }) => renderRow(item)} header={header} empty={nothingFound} />
      <FilterSheet
        visible={choosingFilters}
        onClose={() => setChoosingFilters(false)}
        filters={filters}
        onChange={setFilters}
        matchCount={shown.length}
      />
    </>
  );
}
