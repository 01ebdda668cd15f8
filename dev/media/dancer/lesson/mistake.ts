import type { ExerciseEntry } from '../../../../content/entry';
import type { LessonMistake } from '../../../../content/lesson';
import { at } from '../../../../content/movement/movement';
import { solveDance, type Dance } from '../dance';
import type { Motion } from '../motion/motion';

const MISTAKE_COUNTS = 2;

export interface SolvedMistake {
  dance: Dance;
  /** From the correct pose at 0 to the wrong pose at 1. */
  motion: Motion;
}

export function solveMistake(entry: ExerciseEntry, mistake: LessonMistake): SolvedMistake {
  const key = entry.movement.keys.find(({ count }) => count === mistake.count);
  if (!key) throw new RangeError(`The movement of ${entry.id} has no key at mistake.count ${mistake.count}`);
  const dance = solveDance({
    ...entry,
    movement: {
      ...entry.movement,
      counts: MISTAKE_COUNTS,
      repeats: 1,
      keys: [at(0, key.pose), at(MISTAKE_COUNTS, mistake.pose)],
    },
  });
  return { dance, motion: (progress) => dance.phrase(progress * MISTAKE_COUNTS * dance.timeline.countSec) };
}
