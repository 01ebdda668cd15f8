import type { Language, LocalizedText } from '../language';
import type { Edition } from './edition';
import type { Exercise } from './exercise';
import type { Programme } from './programme';
import type { Term } from './term';

/** An edition indexed for look-up. An editor may remove anything, so a look-up can find nothing. */
export interface Catalogue {
  /** The language of the longer texts, which lags behind the app's until the next edition arrives. */
  language: Language;
  exercises: Exercise[];
  goals: Programme[];
  specials: Programme[];
  terms: Term[];
  getExercise: (id: string) => Exercise | undefined;
  getProgramme: (id: string) => Programme | undefined;
  getTerm: (id: string) => Term | undefined;
  /** Those of the ids that still exist, in order. */
  getExercises: (ids: readonly string[]) => Exercise[];
  getDayExercises: (programmeId: string, dayIndex: number) => Exercise[];
  getDayTitle: (programmeId: string, dayIndex: number) => LocalizedText | null;
}

export function indexEdition({ language, exercises, programmes, days, terms }: Edition): Catalogue {
  const exerciseById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const programmeById = new Map(programmes.map((programme) => [programme.id, programme]));
  const termById = new Map(terms.map((term) => [term.id, term]));
  const dayByKey = new Map(days.map((day) => [`${day.programmeId}/${day.dayIndex}`, day]));
  const findDay = (programmeId: string, dayIndex: number) => dayByKey.get(`${programmeId}/${dayIndex}`);
  const getExercises = (ids: readonly string[]) => ids.flatMap((id) => exerciseById.get(id) ?? []);
  return {
    language,
    exercises,
    goals: programmes.filter(({ kind }) => kind === 'goal'),
    specials: programmes.filter(({ kind }) => kind === 'special'),
    terms,
    getExercise: (id) => exerciseById.get(id),
    getProgramme: (id) => programmeById.get(id),
    getTerm: (id) => termById.get(id),
    getExercises,
    getDayExercises: (programmeId, dayIndex) => getExercises(findDay(programmeId, dayIndex)?.exerciseIds ?? []),
    getDayTitle: (programmeId, dayIndex) => findDay(programmeId, dayIndex)?.title ?? null,
  };
}

export const EMPTY_CATALOGUE = indexEdition({ language: 'en', exercises: [], programmes: [], days: [], terms: [] });
