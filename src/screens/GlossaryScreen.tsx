import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { EmptyState } from '../components/common/EmptyState';
import { Screen } from '../components/common/Screen';
import { Text } from '../components/common/Text';
import { TermGrid } from '../components/glossary/TermGrid';
import { TermSheet } from '../components/glossary/TermSheet';
import { SearchField } from '../components/library/SearchField';
import type { Term } from '../domain/glossary/glossary';
import { createTermSearch } from '../domain/glossary/termSearch';
import { useLanguage } from '../i18n/I18nProvider';
import { space } from '../theme/tokens';

export function GlossaryScreen() {
  const { t } = useTranslation();
  const language = useLanguage();
  const [query, setQuery] = useState('');
  const [selectedTerm, setSelectedTerm] = useState<Term | null>(null);
  const deferredQuery = useDeferredValue(query);
  const searchTerms = useMemo(() => createTermSearch(language), [language]);
  const terms = useMemo(() => searchTerms(deferredQuery), [searchTerms, deferredQuery]);

  function openTerm(term: Term) {
    Keyboard.dismiss();
    setSelectedTerm(term);
  }

  const matchCount = (
    <View aria-live="polite">
      <Text preset="caption" color="muted">
        {t('glossary.matchCount', { count: terms.length })}
      </Text>
    </View>
  );

  return (
    <Screen title={t('glossary.title')} exit="back" scroll={false}>
      <View style={styles.search}>
        <SearchField
          label={t('glossary.search')}
          placeholder={t('glossary.searchHint')}
          value={query}
          onChange={setQuery}
        />
      </View>
      <TermGrid
        terms={terms}
        onSelect={openTerm}
        header={deferredQuery === '' ? null : matchCount}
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
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingTop: space.xs, paddingHorizontal: space.lg, paddingBottom: space.sm },
});
