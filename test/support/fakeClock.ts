import { environmentManager, timeoutManager } from '@tanstack/react-query';

function createTimerQueue() {
  const timers = new Set();
  const queue = {
    elapsedMs: 0,
    add(callback, delayMs, repeats) {
      const timer = { callback, delayMs, repeats, dueMs: queue.elapsedMs + delayMs };
      timers.add(timer);
      return timer;
    },
    remove: (timer) => timers.delete(timer),
    advance(durationMs) {
      const endMs = queue.elapsedMs + durationMs;
      for (;;) {
        const [timer] = [...timers].filter(({ dueMs }) => dueMs <= endMs).sort((a, b) => a.dueMs - b.dueMs);
        if (!timer) break;
        queue.elapsedMs = timer.dueMs;
        timer.dueMs += timer.delayMs;
        if (!timer.repeats) timers.delete(timer);
        timer.callback();
      }
      queue.elapsedMs = endMs;
    },
  };
  return queue;
}

// react-query has one timer provider per process, so every fake clock advances the timers of all devices.
const queryTimers = createTimerQueue();
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => (delayMs === 0 ? setTimeout(callback) : queryTimers.add(callback, delayMs, false)),
  clearTimeout: (timer) => queryTimers.remove(timer) || clearTimeout(timer),
  setInterval: (callback, delayMs) => queryTimers.add(callback, delayMs, true),
  clearInterval: queryTimers.remove,
});
// It would take Node for a server, where it sets no timers.
environmentManager.setIsServer(() => false);

/** A clock that moves only when told to. */
export function createFakeClock({ now = '2027-03-01T08:00:00Z', timeZone = 'Europe/Amsterdam' } = {}) {
  const timers = createTimerQueue();
  let originMs = Date.parse(now);
  return {
    now: () => originMs + timers.elapsedMs,
    monotonicMs: () => timers.elapsedMs,
    timeZone: () => timeZone,
    every(intervalMs, tick) {
      const timer = timers.add(tick, intervalMs, true);
      return () => timers.remove(timer);
    },
    /** Runs every timer that falls due within `durationMs`. */
    advance(durationMs) {
      timers.advance(durationMs);
      queryTimers.advance(durationMs);
    },
    /** Sets the time, and optionally the zone, without running any timer. */
    set(instant, zone = timeZone) {
      originMs = new Date(instant).getTime() - timers.elapsedMs;
      timeZone = zone;
    },
  };
}
