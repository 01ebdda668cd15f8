import { secondsPerCount } from '../catalogue/exercise';
import { COUNTS_PER_PHRASE, type ExerciseTiming } from './counts';
import type { TimeRange } from './playbackState';

/** Up to eight counts of one side. */
export interface Phrase extends TimeRange {
  sideIndex: number;
  /** The position at which each count starts. */
  countPositionsSec: number[];
}

/** A clip that has not been timed is treated as one side. */
function listSides({ sides, durationSec }: ExerciseTiming): TimeRange[] {
  return sides.length > 0 ? sides : [{ fromSec: 0, toSec: durationSec }];
}

/** From the first count of the first side to the end of the last side. */
export function getMovementRange({ sides, durationSec }: ExerciseTiming): TimeRange {
  return { fromSec: sides[0]?.fromSec ?? 0, toSec: sides.at(-1)?.toSec ?? durationSec };
}

export function listPhrases(exercise: ExerciseTiming): Phrase[] {
  const countSec = secondsPerCount(exercise);
  return listSides(exercise).flatMap((side, sideIndex) => {
    const sideCounts = Math.round((side.toSec - side.fromSec) / countSec);
    const positionsSec = Array.from({ length: sideCounts }, (_, countIndex) => side.fromSec + countIndex * countSec);
    return positionsSec.flatMap((fromSec, countIndex) => {
      if (countIndex % COUNTS_PER_PHRASE !== 0) return [];
      const endIndex = countIndex + COUNTS_PER_PHRASE;
      const countPositionsSec = positionsSec.slice(countIndex, endIndex);
      return { sideIndex, fromSec, toSec: positionsSec[endIndex] ?? side.toSec, countPositionsSec };
    });
  });
}

/** The phrase at `positionSec`. Between sides it is the one that follows, and after the last side the last one. */
export function findPhrase(phrases: readonly Phrase[], positionSec: number): Phrase | undefined {
  return phrases.find(({ toSec }) => positionSec < toSec) ?? phrases.at(-1);
}

/** The position of the count before or after `positionSec`. It wraps around within `loopRange`. */
export function getAdjacentCountPosition(
  phrases: readonly Phrase[],
  loopRange: TimeRange,
  positionSec: number,
  direction: 'previous' | 'next',
): number {
  const positionsSec = phrases
    .flatMap((phrase) => phrase.countPositionsSec)
    .filter((countSec) => countSec >= loopRange.fromSec && countSec < loopRange.toSec);
  const adjacentSec =
    direction === 'next'
      ? positionsSec.find((countSec) => countSec > positionSec)
      : (positionsSec.findLast((countSec) => countSec < positionSec) ?? positionsSec.at(-1));
  return adjacentSec ?? loopRange.fromSec;
}
