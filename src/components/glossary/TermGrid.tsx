import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { groupTermsBySection, type Term, type TermSection } from '../../domain/catalogue/term';
import { size, space } from '../../theme/tokens';
import { SectionHeader } from '../common/SectionHeader';
import { Column } from '../common/Stack';
import { TermTile } from './TermTile';

/** Fits the longest word of any name, "Выворотность", at a font scale of 1. */
const MIN_TILE_WIDTH = 106;
const COLUMN_GAP = space.md;
/** Enough to fill a phone's screen. Each mounted tile requests its picture. */
const ROWS_PER_BATCH = 5;
const MOUNTED_VIEWPORT_COUNT = 3;

interface TermGridProps {
  terms: readonly Term[];
  /** Groups `terms` under section headings. Otherwise they keep their order. */
  isGrouped: boolean;
  onSelect: (term: Term) => void;
  /** Renders a line under the name of `term`. */
  renderNote?: (term: Term) => ReactNode;
  header: ReactElement | null;
  empty: ReactElement;
}

interface GridRow {
  /** The section that starts with this row. */
  section?: TermSection;
  terms: Term[];
}

function splitIntoRows(terms: readonly Term[], columnCount: number, section?: TermSection): GridRow[] {
  return Array.from({ length: Math.ceil(terms.length / columnCount) }, (_, rowIndex) => ({
    section: rowIndex === 0 ? section : undefined,
    terms: terms.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

export function TermGrid({ terms, isGrouped, onSelect, renderNote, header, empty }: TermGridProps) {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const gridWidth = Math.min(width, size.column) - 2 * space.lg + COLUMN_GAP;
  const columnCount = Math.max(1, Math.floor(gridWidth / (MIN_TILE_WIDTH * fontScale + COLUMN_GAP)));
  const cellWidth = Math.floor(gridWidth / columnCount);
  const rows = isGrouped
    ? groupTermsBySection(terms).flatMap((group) => splitIntoRows(group.terms, columnCount, group.section))
    : splitIntoRows(terms, columnCount);

  // The search field is outside the list, so new results can arrive while the list is scrolled.
  const listRef = useRef<FlatList>(null);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [terms]);

  return (
    <FlatList<GridRow>
      ref={listRef}
      data={rows}
      renderItem={({ item: row }) => (
        <Column>
          {row.section && <SectionHeader title={t(`glossary.sections.${row.section}`)} />}
          <View style={styles.row}>
            {row.terms.map((term) => (
              <View key={term.id} style={[styles.cell, { width: cellWidth }]}>
                <TermTile term={term} note={renderNote?.(term)} onPress={() => onSelect(term)} />
              </View>
            ))}
          </View>
        </Column>
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      initialNumToRender={ROWS_PER_BATCH}
      maxToRenderPerBatch={ROWS_PER_BATCH}
      windowSize={MOUNTED_VIEWPORT_COUNT}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: space.lg, paddingBottom: space.sm },
  row: { flexDirection: 'row', marginHorizontal: -COLUMN_GAP / 2 },
  cell: { paddingHorizontal: COLUMN_GAP / 2, paddingBottom: space.lg },
});
