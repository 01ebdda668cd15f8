import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { formatItemKey } from '../../src/domain/admin/item';
import { DIFF_PAGE_SIZE, type DiffPage, type ItemDiff } from '../../src/domain/admin/protocol';
import { ChangeBadge } from '../components/Badge';
import { Differences } from '../components/Differences';
import { ItemLink } from '../components/ItemLink';
import { Pagination } from '../components/Pagination';
import { QueryBoundary } from '../components/QueryBoundary';
import { formatCount } from '../formats';

const MAX_VISIBLE_DIFFERENCES = 12;

function ItemDiffRow({ diff, action }: { diff: ItemDiff; action: ReactNode }) {
  const { type, differences } = diff;
  const visibleCount = type === 'changed' ? MAX_VISIBLE_DIFFERENCES : 0;
  const collapsed = differences.slice(visibleCount);
  return (
    <li className="change">
      <div className="heading">
        <div className="item">
          <ChangeBadge type={type} />
          <ItemLink item={diff} />
        </div>
        {action}
      </div>
      {visibleCount > 0 && <Differences differences={differences.slice(0, visibleCount)} />}
      {collapsed.length > 0 && (
        <details>
          <summary>{formatCount(collapsed.length, visibleCount > 0 ? 'more changed field' : 'field')}</summary>
          <Differences differences={collapsed} />
        </details>
      )}
    </li>
  );
}

interface DiffListProps {
  query: Pick<UseQueryResult<DiffPage>, 'data' | 'error' | 'isFetching'> & { refetch: () => unknown };
  offset: number;
  onOffsetChange: (offset: number) => void;
  renderAction?: (diff: ItemDiff) => ReactNode;
}

export function DiffList({ query, offset, onOffsetChange, renderAction }: DiffListProps) {
  return (
    <QueryBoundary query={query}>
      {({ total, changes }) => (
        <>
          {total === 0 && <p className="muted">Nothing differs.</p>}
          <ul className="list" aria-busy={query.isFetching}>
            {changes.map((diff) => (
              <ItemDiffRow key={formatItemKey(diff)} diff={diff} action={renderAction?.(diff)} />
            ))}
          </ul>
          <Pagination
            label="changes"
            total={total}
            pageSize={DIFF_PAGE_SIZE}
            offset={offset}
            onChange={onOffsetChange}
          />
        </>
      )}
    </QueryBoundary>
  );
}
