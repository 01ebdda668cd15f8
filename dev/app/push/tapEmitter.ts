/** Passes notification taps to listeners, and buffers one that arrives before any has subscribed. */
export function createTapEmitter() {
  const listeners = new Set<() => void>();
  let hasBufferedTap = false;

  function emitTap(): void {
    hasBufferedTap = listeners.size === 0;
    for (const listener of listeners) listener();
  }

  function onTap(listener: () => void): () => void {
    listeners.add(listener);
    if (hasBufferedTap) emitTap();
    return () => listeners.delete(listener);
  }

  return { emitTap, onTap };
}
