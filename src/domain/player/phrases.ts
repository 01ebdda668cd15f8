import { getSecondsPerCount, type Exercise } from '../catalogue/exercise';
import { COUNTS_PER_PHRASE, hasCounts, type ExerciseTiming } from './counts';
import type { TimeRange } from './playbackState';

/** A shorter loop would spend most of its time seeking. */
const MIN_CUE_PHRASE_SEC = 2;

/** What Practice loops: up to eight counts of one side, or the span of one cue if the exercise has no counts. */
export interface Phrase extends TimeRange {
  sideIndex: number;
  /** Where stepping stops: on each count, or each second if the exercise has no counts. */
  stopPositionsSec: number[];
}

/** A clip that has not been timed is treated as one side. */
function listSides({ sides, durationSec }: ExerciseTiming): TimeRange[] {
  return sides.length > 0 ? sides : [{ fromSec: 0, toSec: durationSec }];
}

/** From the first count of the first side to the end of the last side. */
export function getMovementRange({ sides, durationSec }: ExerciseTiming): TimeRange {
  return { fromSec: sides[0]?.fromSec ?? 0, toSec: sides.at(-1)?.toSec ?? durationSec };
}

function listPositions({ fromSec, toSec }: TimeRange, intervalSec: number): number[] {
  const length = Math.round((toSec - fromSec) / intervalSec);
  return Array.from({ length }, (_, index) => fromSec + index * intervalSec);
}

function splitByCounts(side: TimeRange, sideIndex: number, countSec: number): Phrase[] {
  const positionsSec = listPositions(side, countSec);
  return positionsSec.flatMap((fromSec, countIndex) => {
    if (countIndex % COUNTS_PER_PHRASE !== 0) return [];
    const endIndex = countIndex + COUNTS_PER_PHRASE;
    const stopPositionsSec = positionsSec.slice(countIndex, endIndex);
    return { sideIndex, fromSec, toSec: positionsSec[endIndex] ?? side.toSec, stopPositionsSec };
  });
}

function splitByCues(side: TimeRange, sideIndex: number, cues: Exercise['cues']): Phrase[] {
  const ranges: TimeRange[] = [];
  let { fromSec } = side;
  for (const atSec of cues.map((cue) => cue.atSec).sort((a, b) => a - b)) {
    if (Math.min(atSec - fromSec, side.toSec - atSec) < MIN_CUE_PHRASE_SEC) continue;
    ranges.push({ fromSec, toSec: atSec });
    fromSec = atSec;
  }
  ranges.push({ fromSec, toSec: side.toSec });
  return ranges.map((range) => ({ ...range, sideIndex, stopPositionsSec: listPositions(range, 1) }));
}

export function listPhrases(exercise: ExerciseTiming & Pick<Exercise, 'cues'>): Phrase[] {
  return listSides(exercise).flatMap((side, sideIndex) =>
    hasCounts(exercise)
      ? splitByCounts(side, sideIndex, getSecondsPerCount(exercise))
      : splitByCues(side, sideIndex, exercise.cues),
  );
}

/** The phrase at `positionSec`. Between sides it is the one that follows, and after the last side the last one. */
export function findPhrase(phrases: readonly Phrase[], positionSec: number): Phrase | undefined {
  return phrases.find(({ toSec }) => positionSec < toSec) ?? phrases.at(-1);
}

/**
 * The position whose caption a loop shows. A combination or dance calls each phrase during the one before it, so the
 * call that introduced the current phrase is kept to its end.
 */
export function getLoopCaptionPosition(
  kind: Exercise['kind'],
  phrases: readonly Phrase[],
  positionSec: number,
): number {
  const hasAdvanceCalls = kind === 'combination' || kind === 'dance';
  return hasAdvanceCalls ? (findPhrase(phrases, positionSec)?.fromSec ?? positionSec) : positionSec;
}

/** The stop position before or after `positionSec`. It wraps around within `loopRange`. */
export function getAdjacentStopPosition(
  phrases: readonly Phrase[],
  loopRange: TimeRange,
  positionSec: number,
  direction: 'previous' | 'next',
): number {
  const positionsSec = phrases
    .flatMap((phrase) => phrase.stopPositionsSec)
    .filter((stopSec) => stopSec >= loopRange.fromSec && stopSec < loopRange.toSec);
  const adjacentSec =
    direction === 'next'
      ? positionsSec.find((stopSec) => stopSec > positionSec)
      : (positionsSec.findLast((stopSec) => stopSec < positionSec) ?? positionsSec.at(-1));
  return adjacentSec ?? loopRange.fromSec;
}
