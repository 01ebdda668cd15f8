import type { Exercise } from '../../domain/catalogue/exercise';
import type { Variant } from '../../domain/catalogue/variant';
import { createInitialProgress, type TimeRange } from '../../domain/player/playbackState';
import type { PlaybackController } from '../../services/playback/PlaybackController';
import { useCreatePlayback } from './useCreatePlayback';

/** Loops part of one exercise, with the piano and without the voice. Only the first render's arguments are read. */
export function useLoopPlayback(exercise: Exercise, variant: Variant, loopRange: TimeRange): PlaybackController {
  const playlist = { exercises: [exercise], variants: { [exercise.id]: variant } };
  const start = { ...createInitialProgress([exercise]), positionSec: loopRange.fromSec, loopRange };
  return useCreatePlayback(playlist, start, { hasVoice: false });
}
