import * as v from 'valibot';
import type { AuthoredCatalogue } from '../catalogue/edition';
import { MAX_EXERCISE_SEC, MIN_EXERCISE_SEC, type AuthoredExercise } from '../catalogue/exercise';
import type { AuthoredProgramme } from '../catalogue/programme';
import { byId, ItemLabelSchema, labelOf } from './draft';

export const ProblemSchema = v.object({ ...ItemLabelSchema.entries, field: v.string(), message: v.string() });
export type Problem = v.InferOutput<typeof ProblemSchema>;
export type FieldProblem = Pick<Problem, 'field' | 'message'>;

function unless(holds: unknown, field: string, message: string): FieldProblem[] {
  return holds ? [] : [{ field, message }];
}

export function exerciseProblems(exercise: AuthoredExercise): FieldProblem[] {
  const { durationSec } = exercise;
  return [
    ...unless(exercise.title.en, 'title.en', 'Write an English title'),
    ...unless(
      durationSec >= MIN_EXERCISE_SEC && durationSec <= MAX_EXERCISE_SEC,
      'durationSec',
      `Make it last from ${MIN_EXERCISE_SEC} to ${MAX_EXERCISE_SEC} seconds`,
    ),
    ...exercise.cues.flatMap(({ atSec, text }, index) => [
      ...unless(text.en, `cues.${index}.text.en`, `Write cue ${index + 1} in English`),
      ...unless(atSec <= durationSec, `cues.${index}.atSec`, `Cue ${index + 1} comes after the exercise has ended`),
    ]),
    ...exercise.sides.flatMap(({ fromSec, toSec }, index) =>
      unless(
        fromSec < toSec && toSec <= durationSec,
        `sides.${index}.toSec`,
        `Side ${index + 1} must end after it starts, and within the exercise`,
      ),
    ),
    ...unless(exercise.videoId, 'videoId', 'Choose a video'),
    ...unless(exercise.posterId, 'posterId', 'Choose a picture'),
    ...unless(exercise.musicTrackId, 'musicTrackId', 'Choose a piano track'),
    ...unless(exercise.voiceTrackIds.en, 'voiceTrackIds.en', 'Choose an English voice'),
  ];
}

/** A hidden programme reaches no learner, so it may stay unfinished. */
export function programmeProblems(
  programme: AuthoredProgramme,
  exercises: ReadonlyMap<string, unknown>,
): FieldProblem[] {
  const { kind, days, plan } = programme;
  if (!programme.published) return [];
  return [
    ...unless(programme.title.en, 'title.en', 'Write an English title'),
    ...unless(programme.coverId, 'coverId', 'Choose a cover picture'),
    ...unless(kind === 'goal' || days === 1, 'days', 'A special has one day'),
    ...unless(plan.length === days, 'days', `Its length in days is ${days}, but its plan has ${plan.length}`),
    ...plan.flatMap((ids, day) => [
      ...unless(ids.length > 0, `plan.${day}`, `Day ${day + 1} has no exercises`),
      ...[...new Set(ids)].flatMap((id) =>
        unless(exercises.has(id), `plan.${day}`, `Day ${day + 1} uses “${id}”, which is not among the exercises`),
      ),
    ]),
  ];
}

/** Everything that keeps a draft from being published. */
export function findProblems({ exercises, programmes }: AuthoredCatalogue): Problem[] {
  const known = byId(exercises);
  return [
    ...exercises.flatMap((item) =>
      exerciseProblems(item).map((found) => ({ ...labelOf('exercises', item), ...found })),
    ),
    ...programmes.flatMap((item) =>
      programmeProblems(item, known).map((found) => ({ ...labelOf('programmes', item), ...found })),
    ),
  ];
}
