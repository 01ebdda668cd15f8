import { useDeferredValue, useMemo } from 'react';
import { fold } from '../../src/domain/search/words';

interface Searchable {
  id: string;
  searchText: string;
}

/** Returns the `rows` that contain every word of `text`, those that start with it first. */
export function useSearch<Row extends Searchable>(rows: readonly Row[], text: string): readonly Row[] {
  const query = fold(useDeferredValue(text)).trim();
  const hasQuery = query !== '';
  const index = useMemo(
    () => (hasQuery ? rows.map((row) => ({ row, foldedText: fold(`${row.searchText} ${row.id}`) })) : undefined),
    [rows, hasQuery],
  );
  return useMemo(() => {
    if (!index) return rows;
    const words = query.split(/[\s-]+/);
    return index
      .filter(({ foldedText }) => words.every((word) => foldedText.includes(word)))
      .sort((a, b) => Number(b.foldedText.startsWith(query)) - Number(a.foldedText.startsWith(query)))
      .map(({ row }) => row);
  }, [rows, index, query]);
}
