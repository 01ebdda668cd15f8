import type { ReactNode } from 'react';
import { titleOf, type Item, type ItemKind } from '../../src/domain/admin/draft';
import type { Language } from '../../src/domain/language';
import { LANGUAGE_NAMES } from '../labels';
import { buildHref } from '../route';
import { Badge } from './Badge';
import { Icon } from './Icon';
import { Thumbnail } from './Thumbnail';

export function Table({ label, columns, children }: { label: string; columns: string[]; children: ReactNode }) {
  return (
    <div className="card table" role="region" aria-label={label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {columns.map((column) => (
              <th key={column} scope="col">
                {column}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>{children}</tbody>
      </table>
    </div>
  );
}

export function ItemCell({ kind, item, description }: { kind: ItemKind; item: Item; description: string }) {
  return (
    <th scope="row">
      <div className="item">
        <Thumbnail mediaId={'posterId' in item ? item.posterId : item.coverId} />
        <div>
          <a href={buildHref(kind, item.id)}>{titleOf(item)}</a>
          <p className="hint">{description}</p>
        </div>
      </div>
    </th>
  );
}

export function MissingLanguagesCell({ missing }: { missing: readonly Language[] }) {
  return (
    <td>
      <div className="language-badges">
        {missing.length === 0 && (
          <span className="complete">
            <Icon name="done" />
            All three
          </span>
        )}
        {missing.map((language) => (
          <Badge key={language} tone="danger">
            No {LANGUAGE_NAMES[language]}
          </Badge>
        ))}
      </div>
    </td>
  );
}
