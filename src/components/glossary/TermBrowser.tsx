import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import type { Term } from '../../domain/catalogue/term';
import { createTermSearch } from '../../domain/search/termSearch';
import { useAppNavigation } from '../../hooks/common/useAppNavigation';
import { space } from '../../theme/tokens';
import { EmptyState } from '../common/EmptyState';
import { Column } from '../common/Stack';
import { Text } from '../common/Text';
import { ApproximateMatchNotice } from '../library/ApproximateMatchNotice';
import { SearchField } from '../library/SearchField';
import { TermGrid } from './TermGrid';
import { TermSheet } from './TermSheet';

/** `terms` with a search field. A step opens its page, and any other term a sheet. */
export function TermBrowser({ terms }: { terms: readonly Term[] }) {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const [selectedTerm, setSelectedTerm] = useState<Term | null>(null);
  const deferredQuery = useDeferredValue(query.trim());
  const hasQuery = deferredQuery !== '';
  const searchTerms = useMemo(() => createTermSearch(terms), [terms]);
  const { items, isApproximate } = useMemo(() => searchTerms(deferredQuery), [searchTerms, deferredQuery]);

  function openTerm(term: Term) {
    Keyboard.dismiss();
    if (term.lessonId === null) setSelectedTerm(term);
    else navigation.navigate('Step', { termId: term.id });
  }

  const resultHeader = (
    <Column style={styles.resultHeader}>
      {isApproximate && <ApproximateMatchNotice />}
      <View aria-live="polite">
        <Text preset="caption" color="muted">
          {t('glossary.matchCount', { count: items.length })}
        </Text>
      </View>
    </Column>
  );

  return (
    <>
      <View style={styles.search}>
        <SearchField
          label={t('glossary.search')}
          placeholder={t('glossary.searchHint')}
          value={query}
          onChange={setQuery}
        />
      </View>
      <TermGrid
        terms={items}
        isGrouped={!hasQuery}
        onSelect={openTerm}
        header={hasQuery ? resultHeader : null}
        empty={
          <EmptyState
            icon="search-outline"
            title={t('glossary.none.title')}
            message={t('glossary.none.message')}
            action={{ label: t('library.clearSearch'), onPress: () => setQuery('') }}
          />
        }
      />
      {selectedTerm && <TermSheet term={selectedTerm} onClose={() => setSelectedTerm(null)} />}
    </>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
  resultHeader: { paddingTop: space.xs, paddingBottom: space.md },
});
