import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../context/ServicesContext';

/** Calls `onTimeout` once `delayMs` has passed since `restartKey` last changed. A null delay stops the timer. */
export function useTimeout(onTimeout: () => void, delayMs: number | null, restartKey: unknown): void {
  const { clock } = useServices();
  const handleTimeout = useEffectEvent(onTimeout);
  useEffect(() => {
    if (delayMs === null) return;
    const stopTimer = clock.every(delayMs, () => {
      stopTimer();
      handleTimeout();
    });
    return stopTimer;
  }, [clock, delayMs, restartKey]);
}
