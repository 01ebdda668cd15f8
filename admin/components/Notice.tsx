import type { ReactNode } from 'react';
import type { Tone } from '../../src/theme/tokens';

export function Notice({ tone, children, actions }: { tone: Tone; children: ReactNode; actions?: ReactNode }) {
  return (
    <div className="notice" data-tone={tone} role={tone === 'danger' ? 'alert' : 'status'}>
      <div>{children}</div>
      {actions && <div className="row">{actions}</div>}
    </div>
  );
}
