import type { Language } from '../language';
import type { Edition } from './edition';
import type { Exercise } from './exercise';
import type { Programme } from './programme';

/** An edition indexed for look-up. An editor may remove anything, so a look-up can find nothing. */
export interface Catalogue {
  /** The language of the longer texts, which lags behind the app's until the next edition arrives. */
  language: Language;
  exercises: Exercise[];
  goals: Programme[];
  specials: Programme[];
  exercise: (id: string) => Exercise | undefined;
  programme: (id: string) => Programme | undefined;
  /** Those of the ids that still exist, in order. */
  exercisesOf: (ids: readonly string[]) => Exercise[];
  day: (programmeId: string, dayIndex: number) => Exercise[];
}

export function indexEdition({ language, exercises, programmes, days }: Edition): Catalogue {
  const exerciseById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const programmeById = new Map(programmes.map((programme) => [programme.id, programme]));
  const idsByDay = new Map(days.map((day) => [`${day.programmeId}/${day.dayIndex}`, day.exerciseIds]));
  const exercisesOf = (ids: readonly string[]) => ids.flatMap((id) => exerciseById.get(id) ?? []);
  return {
    language,
    exercises,
    goals: programmes.filter(({ kind }) => kind === 'goal'),
    specials: programmes.filter(({ kind }) => kind === 'special'),
    exercise: (id) => exerciseById.get(id),
    programme: (id) => programmeById.get(id),
    exercisesOf,
    day: (programmeId, dayIndex) => exercisesOf(idsByDay.get(`${programmeId}/${dayIndex}`) ?? []),
  };
}

export const EMPTY_CATALOGUE = indexEdition({ language: 'en', exercises: [], programmes: [], days: [] });
