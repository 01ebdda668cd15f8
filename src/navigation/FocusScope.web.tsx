import { useIsFocused } from '@react-navigation/native';
import { useEffect, useRef, type CSSProperties, type FocusEvent, type ReactNode } from 'react';

const STYLE: CSSProperties = { display: 'flex', flex: 1, flexDirection: 'column', minHeight: 0, outline: 'none' };

/**
 * The navigators only mark an inactive screen `aria-hidden`, which leaves its controls in the tab order. This makes it
 * inert, moves the focus into a screen that opens, and restores it to the last focused control on the way back.
 */
export function FocusScope({ children }: { children: ReactNode }) {
  const isActive = useIsFocused();
  const containerRef = useRef<HTMLDivElement>(null);
  const lastFocusedRef = useRef<HTMLElement>(null);

  useEffect(() => {
    const { activeElement, body } = document;
    const isFocusLost = activeElement === body || activeElement?.closest('[inert]');
    if (!isActive || !isFocusLost) return;
    const target = lastFocusedRef.current?.isConnected ? lastFocusedRef.current : containerRef.current;
    target?.focus({ preventScroll: true });
  }, [isActive]);

  function recordFocus({ currentTarget, target }: FocusEvent<HTMLElement>) {
    // A sheet's events also bubble here, through its portal.
    if (currentTarget.contains(target)) lastFocusedRef.current = target;
  }

  return (
    <div ref={containerRef} inert={!isActive} tabIndex={-1} onFocus={recordFocus} style={STYLE}>
      {children}
    </div>
  );
}
