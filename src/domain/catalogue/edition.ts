import { localize, type Language } from '../language';
import type { AuthoredExercise, Exercise } from './exercise';
import type { AuthoredProgramme, Programme, ProgrammeDay } from './programme';
import type { AuthoredTerm, Term } from './term';

export interface AuthoredCatalogue {
  exercises: AuthoredExercise[];
  programmes: AuthoredProgramme[];
  terms: AuthoredTerm[];
}

/** The published catalogue in one language: the body of `GET /catalogue`. */
export interface Edition {
  language: Language;
  exercises: Exercise[];
  programmes: Programme[];
  days: ProgrammeDay[];
  terms: Term[];
}

function localizeScript({ setup, cues }: Pick<AuthoredExercise, 'setup' | 'cues'>, language: Language) {
  return {
    setup: localize(setup, language),
    cues: cues.map(({ atSec, text }) => ({ atSec, text: localize(text, language) })),
  };
}

export function createEdition({ exercises, programmes, terms = [] }: AuthoredCatalogue, language: Language): Edition {
  const published = programmes.filter((programme) => programme.published).sort((a, b) => a.rank - b.rank);
  return {
    language,
    exercises: exercises.map(({ easierVariant, ...exercise }) => ({
      ...exercise,
      ...localizeScript(exercise, language),
      easier: localize(exercise.easier, language),
      mistake: exercise.mistake && localize(exercise.mistake, language),
      easierVariant: easierVariant && { ...easierVariant, ...localizeScript(easierVariant, language) },
    })),
    programmes: published.map(({ plan, dayTitles, description, ...programme }) => ({
      ...programme,
      description: localize(description, language),
    })),
    days: published.flatMap(({ id, plan, dayTitles }) =>
      plan.map((exerciseIds, index) => {
        const title = dayTitles[index];
        return { programmeId: id, dayIndex: index + 1, title: title?.en ? title : null, exerciseIds };
      }),
    ),
    terms: [...terms]
      .sort((a, b) => a.rank - b.rank)
      .map((term) => ({
        ...term,
        pronunciation: localize(term.pronunciation, language),
        meaning: localize(term.meaning, language),
      })),
  };
}
