import type { ItemLabel } from '../../src/domain/admin/item';
import { ITEM_NAMES } from '../../src/domain/admin/valueNames';
import { buildHref } from '../route';

export function ItemLink({ item: { kind, id, title } }: { item: ItemLabel }) {
  return (
    <span>
      <a href={buildHref(kind, id)}>{title}</a> <span className="hint">{ITEM_NAMES[kind]}</span>
    </span>
  );
}
