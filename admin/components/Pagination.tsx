import { useRef, useState, type ReactNode } from 'react';
import { formatNumber } from '../formats';
import { IconButton } from './Button';

interface PaginationProps {
  /** The plural noun for what is listed. */
  label: string;
  total: number;
  pageSize: number;
  offset: number;
  onChange: (offset: number) => void;
}

/** Goes below a list. Changing the page scrolls to the top of their common parent. */
export function Pagination({ label, total, pageSize, offset, onChange }: PaginationProps) {
  const navigation = useRef<HTMLElement>(null);
  if (total <= pageSize) return null;
  const offsets = Array.from({ length: Math.ceil(total / pageSize) }, (_, index) => index * pageSize);

  function changeOffset(nextOffset: number) {
    onChange(nextOffset);
    navigation.current?.parentElement?.scrollIntoView();
  }

  return (
    <nav ref={navigation} className="pagination" aria-label={`Pages of ${label}`}>
      <IconButton
        icon="left"
        label="Previous page"
        disabled={offset === 0}
        onClick={() => changeOffset(offset - pageSize)}
      />
      <select aria-label="Page" value={offset} onChange={({ target }) => changeOffset(Number(target.value))}>
        {offsets.map((start) => (
          <option key={start} value={start}>
            {formatNumber(start + 1)}–{formatNumber(Math.min(start + pageSize, total))} of {formatNumber(total)}
          </option>
        ))}
      </select>
      <IconButton
        icon="right"
        label="Next page"
        disabled={offset + pageSize >= total}
        onClick={() => changeOffset(offset + pageSize)}
      />
    </nav>
  );
}

/** Returns the page of `rows` at `offset`, or the first page if the list has shrunk below it. */
export function getPage<Row>(rows: readonly Row[], offset: number, pageSize: number) {
  const start = offset < rows.length ? offset : 0;
  return { rows: rows.slice(start, start + pageSize), position: { offset: start, total: rows.length, pageSize } };
}

const PAGED_LIST_SIZE = 25;

interface PagedListProps<Row> extends Pick<PaginationProps, 'label'> {
  rows: readonly Row[];
  /** Returns a keyed `li`. */
  renderRow: (row: Row) => ReactNode;
}

export function PagedList<Row>({ label, rows, renderRow }: PagedListProps<Row>) {
  const [offset, setOffset] = useState(0);
  const page = getPage(rows, offset, PAGED_LIST_SIZE);
  return (
    <>
      <ul className="list">{page.rows.map(renderRow)}</ul>
      <Pagination label={label} {...page.position} onChange={setOffset} />
    </>
  );
}
