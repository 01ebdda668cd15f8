import { createContext, use, useSyncExternalStore } from 'react';
import type { PlaybackState } from '../domain/player/playbackState';
import type { PlaybackController } from '../services/playback/PlaybackController';
import type { PlaybackSnapshot } from '../services/playback/snapshot';

export const PlaybackContext = createContext<PlaybackController | null>(null);

export function usePlaybackController(): PlaybackController {
  const controller = use(PlaybackContext);
  if (!controller) throw new Error('usePlaybackController must be used inside a PlaybackContext');
  return controller;
}

/** The snapshot changes on every tick. The component renders again only when the selected value changes. */
export function usePlaybackSnapshot<Value>(select: (snapshot: PlaybackSnapshot) => Value): Value {
  const { subscribe, getSnapshot } = usePlaybackController();
  return useSyncExternalStore(subscribe, () => select(getSnapshot()));
}

export function usePlaybackState<Value>(select: (state: PlaybackState) => Value): Value {
  return usePlaybackSnapshot(({ state }) => select(state));
}
