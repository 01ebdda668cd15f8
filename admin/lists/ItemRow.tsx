import type { ReactNode } from 'react';
import type { ItemKind } from '../../src/domain/admin/item';
import type { ItemSummary } from '../../src/domain/admin/overview';
import { LANGUAGE_NAMES } from '../../src/domain/admin/valueNames';
import type { Language } from '../../src/domain/language';
import { Badge, ChangeBadge } from '../components/Badge';
import { Icon } from '../components/Icon';
import { Thumbnail } from '../components/Thumbnail';
import { buildHref } from '../route';

export function LanguageCoverage({ missing, outdated = [] }: { missing: Language[]; outdated?: Language[] }) {
  return (
    <div className="language-badges">
      {missing.length + outdated.length === 0 && (
        <span className="complete">
          <Icon name="done" />
          All three
        </span>
      )}
      {missing.map((language) => (
        <Badge key={language} tone="danger">
          Missing {LANGUAGE_NAMES[language]}
        </Badge>
      ))}
      {outdated.map((language) => (
        <Badge key={language} tone="premium">
          Outdated {LANGUAGE_NAMES[language]}
        </Badge>
      ))}
    </div>
  );
}

function PublicationStatus({ summary }: { summary: ItemSummary }) {
  if (summary.isUnfinished) return <Badge tone="danger">Unfinished</Badge>;
  if (summary.change) return <ChangeBadge type={summary.change} />;
  return <span className="muted">{'published' in summary && !summary.published ? 'Hidden' : 'Live'}</span>;
}

export interface RowLayout<Summary> {
  kind: ItemKind;
  getDescription: (summary: Summary) => string;
  /** Cell renderers by column header. */
  columns: Record<string, (summary: Summary) => ReactNode>;
}

export const COMMON_COLUMNS: RowLayout<ItemSummary>['columns'] = {
  Text: (summary) => <LanguageCoverage missing={summary.missingTranslations} outdated={summary.outdatedTranslations} />,
  Status: (summary) => <PublicationStatus summary={summary} />,
};

interface ItemRowProps<Summary> extends RowLayout<Summary> {
  summary: Summary;
  onOpen: (linkId: string) => void;
}

export function ItemRow<Summary extends ItemSummary>(props: ItemRowProps<Summary>) {
  const { kind, summary, getDescription, columns, onOpen } = props;
  const linkId = `item-${summary.id}`;
  return (
    <tr>
      <th scope="row">
        <div className="item">
          <Thumbnail mediaId={summary.pictureId} />
          <div>
            <a id={linkId} href={buildHref(kind, summary.id)} onClick={() => onOpen(linkId)}>
              {summary.title}
            </a>
            <p className="hint">{getDescription(summary)}</p>
          </div>
        </div>
      </th>
      {Object.entries(columns).map(([header, renderCell]) => (
        <td key={header} data-header={header}>
          {renderCell(summary)}
        </td>
      ))}
    </tr>
  );
}
