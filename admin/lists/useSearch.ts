import { useDeferredValue, useMemo } from 'react';
import { normalizeText } from '../../src/domain/search/normalizeText';

interface Searchable {
  id: string;
  searchText: string;
}

/** Returns the `rows` that contain every word of `text`, those that start with it first. */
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
    return index
      .filter(({ normalizedText }) => words.every((word) => normalizedText.includes(word)))
      .sort((a, b) => Number(b.normalizedText.startsWith(query)) - Number(a.normalizedText.startsWith(query)))
      .map(({ row }) => row);
  }, [rows, index, query]);
}
