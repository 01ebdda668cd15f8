import type { ItemKind } from '../../src/domain/admin/item';
import { ITEM_NAMES } from '../../src/domain/admin/valueNames';
import { PagedList } from '../components/Pagination';
import { useDraftIndex } from '../draftIndex';
import { formatCount } from '../formats';
import { RestoreButton } from '../publishing/RestoreButton';

export function RemovedItems({ kind }: { kind: ItemKind }) {
  const items = useDraftIndex().removed.filter((item) => item.kind === kind);
  if (items.length === 0) return null;
  return (
    <details>
      <summary>{formatCount(items.length, `removed ${ITEM_NAMES[kind]}`)}</summary>
      <div className="card stack">
        <PagedList
          label={`removed ${kind}`}
          rows={items}
          renderRow={(item) => (
            <li key={item.id} className="item">
              <div>
                <strong>{item.title}</strong>
              </div>
              <RestoreButton item={item} />
            </li>
          )}
        />
      </div>
    </details>
  );
}
