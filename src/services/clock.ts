import { getCalendars } from 'expo-localization';

export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** Milliseconds that only go forward, whatever is done to the device's time. */
  monotonicMs(): number;
  /** The IANA name of the zone that the device is in now. */
  timeZone(): string;
  /** Returns a function that stops the repeats. */
  every(intervalMs: number, tick: () => void): () => void;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonicMs: () => performance.now(),
  timeZone: () => getCalendars()[0].timeZone ?? 'UTC',
  every(intervalMs, tick) {
    const timer = setInterval(tick, intervalMs);
    return () => clearInterval(timer);
  },
};
