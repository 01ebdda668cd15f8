import { getNextStepIndex, type PlaybackState } from '../../domain/player/playbackState';
import type { Rendition } from '../../domain/player/rendition';
import type { PlayerPool } from './PlayerPool';
import type { VideoHandle } from './ports';
import type { TrackLoader } from './TrackLoader';

/** What the views read from the controller. */
export interface PlaybackSnapshot {
  state: PlaybackState;
  rendition: Rendition;
  /** Replaces `rendition` once it has loaded. */
  pendingRendition?: Rendition;
  video?: VideoHandle;
  pendingVideo?: VideoHandle;
  nextVideo?: VideoHandle;
}

const getVideoHandle = (loader: TrackLoader | undefined) => loader?.synchronizer?.track.videoHandle;

export function createSnapshot(state: PlaybackState, pool: PlayerPool): PlaybackSnapshot {
  const switcher = pool.get(state.stepIndex)?.switcher;
  return {
    state,
    rendition: switcher?.rendition ?? { variant: pool.getVariant(state.stepIndex), angle: 'main' },
    pendingRendition: switcher?.pending?.rendition,
    video: getVideoHandle(switcher?.video),
    pendingVideo: getVideoHandle(switcher?.pending?.video),
    nextVideo: getVideoHandle(pool.get(getNextStepIndex(state))?.switcher.video),
  };
}
