import type { Exercise } from './catalogue/exercise';
import type { Programme } from './catalogue/programme';

export function canPlayExercise(exercise: Pick<Exercise, 'isFree'>, premium: boolean): boolean {
  return premium || exercise.isFree;
}

/** A day that may be played plays whole, even where its exercises are premium elsewhere. */
export function canPlayDay(programme: Pick<Programme, 'kind' | 'isFree'>, dayIndex: number, premium: boolean): boolean {
  return premium || programme.isFree || (programme.kind === 'goal' && dayIndex === 1);
}
