import type { ReactNode } from 'react';
import { Column } from './Stack';
import { Text } from './Text';

/** A short passage or a group of controls under a small heading. */
export function Titled({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text preset="overline" color="muted" role="heading">
        {title}
      </Text>
      {children}
    </Column>
  );
}
