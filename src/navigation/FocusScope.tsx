import type { ReactNode } from 'react';

/** On a phone, the navigator itself keeps focus out of inactive screens. */
export function FocusScope({ children }: { children: ReactNode }) {
  return children;
}
