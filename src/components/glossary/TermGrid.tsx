import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GLOSSARY_SECTIONS, type Term } from '../../domain/glossary/glossary';
import { size, space } from '../../theme/tokens';
import { SectionHeader } from '../common/SectionHeader';
import { Column } from '../common/Stack';
import { TermTile } from './TermTile';

/** Fits the longest word of any name, "Выворотность", at a font scale of 1. */
const MIN_TILE_WIDTH = 106;
const COLUMN_GAP = space.md;
/** Enough to fill a phone's screen. */
const INITIAL_SECTION_COUNT = 3;

interface TermGridProps {
  terms: readonly Term[];
  onSelect: (term: Term) => void;
  header: ReactElement | null;
  empty: ReactElement;
}

/** Shows `terms` as tiles, grouped by section. */
export function TermGrid({ terms, onSelect, header, empty }: TermGridProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, size.column) - 2 * space.lg + COLUMN_GAP;
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale + COLUMN_GAP)));
  const cellWidth = Math.floor(gridWidth / columnCount);
  const sections = GLOSSARY_SECTIONS.map((section) => ({
    id: section.id,
    terms: section.terms.filter((term) => terms.includes(term)),
  })).filter((section) => section.terms.length > 0);

  // The search field is outside the list, so new results can arrive while the list is scrolled.
  const listRef = useRef<FlatList>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms]);

  return (
    <FlatList<(typeof sections)[number]>
      ref={listRef}
      data={sections}
      renderItem={({ item: section }) => (
        <Column>
          <SectionHeader title={t(`glossary.sections.${section.id}`)} />
          <View style={styles.grid}>
            {section.terms.map((term) => (
              <View key={term.id} style={[styles.cell, { width: cellWidth }]}>
                <TermTile term={term} onPress={() => onSelect(term)} />
              </View>
            ))}
          </View>
        </Column>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={INITIAL_SECTION_COUNT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.sm },
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -COLUMN_GAP / 2 },
  cell: { paddingHorizontal: COLUMN_GAP / 2, paddingBottom: space.lg },
});
