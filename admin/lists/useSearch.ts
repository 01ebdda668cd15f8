import { useDeferredValue, useMemo } from 'react';
import { normalizeText } from '../../src/domain/search/normalizeText';

interface Searchable {
  id: string;
  searchText: string;
}

/** Returns the `rows` that contain every word of `text`. A match at the start of the title or of a word comes first. */
export function useSearch<Row extends Searchable>(rows: readonly Row[], text: string): readonly Row[] {
  const query = normalizeText(useDeferredValue(text)).trim();
  const hasQuery = query !== '';
  const index = useMemo(
    () =>
      hasQuery ? rows.map((row) => ({ row, normalizedText: normalizeText(`${row.searchText} ${row.id}`) })) : undefined,
    [rows, hasQuery],
  );
  return useMemo(() => {
    if (!index) return rows;
    const words = query.split(/[\s-]+/);
    const getScore = (normalizedText: string) =>
      normalizedText.startsWith(query) ? 2 : Number(normalizedText.includes(` ${query}`));
    return index
      .filter(({ normalizedText }) => words.every((word) => normalizedText.includes(word)))
      .sort((a, b) => getScore(b.normalizedText) - getScore(a.normalizedText))
      .map(({ row }) => row);
  }, [rows, index, query]);
}
