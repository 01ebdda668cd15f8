import type { ItemKind } from '../../src/domain/admin/draft';
import { ITEM_NAMES } from '../labels';
import { buildHref, NEW_ITEM } from '../route';
import { Icon } from './Icon';

export function NewItemLink({ kind }: { kind: ItemKind }) {
  return (
    <a className="button primary" href={buildHref(kind, NEW_ITEM)}>
      <Icon name="add" />
      New {ITEM_NAMES[kind]}
    </a>
  );
}
