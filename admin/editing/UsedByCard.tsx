import { formatItemKey, type ItemReference } from '../../src/domain/admin/item';
import { ItemLink } from '../components/ItemLink';
import { Card } from '../components/Page';
import { useDraftIndex } from '../draftIndex';

export function UsedByCard({ reference }: { reference: ItemReference }) {
  const { items, labels } = useDraftIndex();
  const users = items.get(formatItemKey(reference))?.usedBy.flatMap((key) => labels.get(key) ?? []) ?? [];
  if (users.length === 0) return null;
  return (
    <Card title="Used by">
      <ul className="links">
        {users.map((user) => (
          <li key={formatItemKey(user)}>
            <ItemLink item={user} />
          </li>
        ))}
      </ul>
    </Card>
  );
}
