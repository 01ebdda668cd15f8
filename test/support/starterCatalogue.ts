import { buildStarterCatalogue } from '../../content/catalogue';
import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { createEdition } from '../../src/domain/catalogue/edition';

export const authoredCatalogue = buildStarterCatalogue();

/** The starter catalogue as the app receives it in English. */
export const catalogue = indexEdition(createEdition(authoredCatalogue, 'en'));

export function getDays(programme) {
  return Array.from({ length: programme.days }, (_, index) => ({
    programme,
    dayIndex: index + 1,
    label: `${programme.id} day ${index + 1}`,
    exercises: catalogue.getDayExercises(programme.id, index + 1),
  }));
}

export const allDays = [...catalogue.goals, ...catalogue.specials].flatMap(getDays);

/** Labels each of `days` that satisfies `predicate`, so that a failure names it. */
export const findDays = (days, predicate) => days.filter(predicate).map(({ label }) => label);

/** Labels each exercise of `days` that satisfies `predicate(exercise, index, day)`, so that a failure names it. */
export function findExercises(days, predicate) {
  return days.flatMap((day) =>
    day.exercises.filter((exercise, index) => predicate(exercise, index, day)).map(({ id }) => `${day.label}: ${id}`),
  );
}
