import * as v from 'valibot';
import { LanguageSchema, localize, type Language } from '../language';
import { ExerciseSchema, type AuthoredExercise } from './exercise';
import { ProgrammeDaySchema, ProgrammeSchema, type AuthoredProgramme } from './programme';

export interface AuthoredCatalogue {
  exercises: AuthoredExercise[];
  programmes: AuthoredProgramme[];
}

/** The published catalogue in one language: the body of `GET /catalogue`. */
export const EditionSchema = v.object({
  language: LanguageSchema,
  exercises: v.array(ExerciseSchema),
  programmes: v.array(ProgrammeSchema),
  days: v.array(ProgrammeDaySchema),
});
export type Edition = v.InferOutput<typeof EditionSchema>;

export function editionOf({ exercises, programmes }: AuthoredCatalogue, language: Language): Edition {
  const published = programmes.filter((programme) => programme.published).sort((a, b) => a.rank - b.rank);
  return {
    language,
    exercises: exercises.map((exercise) => ({
      ...exercise,
      setup: localize(exercise.setup, language),
      easier: localize(exercise.easier, language),
      cues: exercise.cues.map(({ atSec, text }) => ({ atSec, text: localize(text, language) })),
    })),
    programmes: published.map(({ plan, description, ...programme }) => ({
      ...programme,
      description: localize(description, language),
    })),
    days: published.flatMap(({ id, plan }) =>
      plan.map((exerciseIds, index) => ({ programmeId: id, dayIndex: index + 1, exerciseIds })),
    ),
  };
}
