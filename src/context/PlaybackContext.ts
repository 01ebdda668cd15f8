import { createContext, use, useSyncExternalStore } from 'react';
import type { ClassRun } from '../domain/player/classRun';
import type { Playback, PlaybackSnapshot } from '../services/playback/Playback';

export const PlaybackContext = createContext<Playback | null>(null);

export function usePlayback(): Playback {
  const playback = use(PlaybackContext);
  if (!playback) throw new Error('usePlayback needs a PlaybackContext above it');
  return playback;
}

/** The snapshot changes on every tick, and a component redraws only when the plain value that it picks does. */
export function useSnapshot<Value>(pick: (snapshot: PlaybackSnapshot) => Value): Value {
  const { subscribe, getSnapshot } = usePlayback();
  return useSyncExternalStore(subscribe, () => pick(getSnapshot()));
}

export function useRun<Value extends string | number | boolean | null>(pick: (run: ClassRun) => Value): Value {
  return useSnapshot(({ run }) => pick(run));
}
