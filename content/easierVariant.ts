import type { EasierVariant, ExerciseEntry } from './entry';
import type { Lesson } from './lesson';
import type { Movement } from './movement/movement';
import { simplifyMovement, simplifyPose } from './movement/simplification';

/** Returns the easier variant of `entry` as an entry of its own, which is rendered and checked like any other. */
export function resolveEasierVariant(entry: ExerciseEntry): ExerciseEntry | undefined {
  const { easierVariant: variant, ...shared } = entry;
  if (!variant) return undefined;
  return {
    ...shared,
    standard: entry,
    level: 'beginner',
    cautions: variant.cautions,
    position: variant.position ?? entry.position,
    setup: variant.setup === 'same' ? entry.setup : variant.setup,
    cues: variant.cues.flatMap((cue, index) => (cue === 'same' ? (entry.cues[index] ?? []) : cue)),
    movement: simplifyMovement(entry.movement, variant.movement),
    lesson: entry.lesson && mergeLesson(entry.lesson, entry.movement, variant),
  };
}

/** Returns `entry`, followed by its resolved easier variant if it has one. */
export function listVariants(entry: ExerciseEntry): ExerciseEntry[] {
  const easier = resolveEasierVariant(entry);
  return easier ? [entry, easier] : [entry];
}

function mergeLesson(lesson: Lesson, movement: Movement, variant: EasierVariant): Lesson {
  const pose = simplifyPose(lesson.mistake.pose, movement, variant.movement);
  return {
    watch: { ...lesson.watch, ...variant.lesson?.watch },
    breakdown: { ...lesson.breakdown, ...variant.lesson?.breakdown },
    mistake: { ...lesson.mistake, pose, ...variant.lesson?.mistake },
    practice: { ...lesson.practice, ...variant.lesson?.practice },
  };
}
