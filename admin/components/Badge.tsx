import type { ReactNode } from 'react';
import type { Change } from '../../src/domain/admin/changes';
import type { ItemKind } from '../../src/domain/admin/draft';
import type { Tone } from '../../src/theme/tokens';
import { CHANGE_NAMES } from '../labels';
import { useReview } from '../queries';

const CHANGE_TONES: Record<Change['type'], Tone> = { added: 'success', changed: 'accent', removed: 'danger' };

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <span className="badge" data-tone={tone}>
      {children}
    </span>
  );
}

export function ChangeBadge({ type }: Pick<Change, 'type'>) {
  return <Badge tone={CHANGE_TONES[type]}>{CHANGE_NAMES[type]}</Badge>;
}

export function PublicationStatus({ kind, id, hidden }: { kind: ItemKind; id: string; hidden?: boolean }) {
  const { data: review } = useReview();
  if (!review) return null;
  const matchesItem = (item: { kind: ItemKind; id: string }) => item.kind === kind && item.id === id;
  if (review.problems.some(matchesItem)) return <Badge tone="danger">Unfinished</Badge>;
  const change = review.changes.find(matchesItem);
  return change ? <ChangeBadge type={change.type} /> : <span className="muted">{hidden ? 'Hidden' : 'Live'}</span>;
}
