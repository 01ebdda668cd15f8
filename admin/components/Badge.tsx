import type { ReactNode } from 'react';
import type { ChangeType } from '../../src/domain/admin/changes';
import type { Tone } from '../../src/theme/tokens';
import { CHANGE_NAMES } from '../formats';

const CHANGE_TONES: Record<ChangeType, Tone> = { added: 'success', changed: 'accent', removed: 'danger' };

export function Badge({ tone, children }: { tone: Tone; children: ReactNode }) {
  return (
    <span className="badge" data-tone={tone}>
      {children}
    </span>
  );
}

export function ChangeBadge({ type }: { type: ChangeType }) {
  return <Badge tone={CHANGE_TONES[type]}>{CHANGE_NAMES[type]}</Badge>;
}
