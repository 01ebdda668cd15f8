import { useSyncExternalStore } from 'react';

function subscribeToHash(listener: () => void) {
  addEventListener('hashchange', listener);
  return () => removeEventListener('hashchange', listener);
}

/** The URL fragment, including its `#`. */
export function useLocationHash(): string {
  return useSyncExternalStore(subscribeToHash, () => location.hash);
}
