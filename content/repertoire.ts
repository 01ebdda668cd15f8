import type { AuthoredProgramme } from '../src/domain/catalogue/programme';
import { colourGraph } from './colouring';
import type { ExerciseEntry } from './entry';
import { MUSIC_STYLES } from './music';

/** The cost of two exercises sharing a piece. `anyPair` spreads the pieces evenly, which serves custom classes. */
const REPEAT_COSTS = { anyPair: 1, sameClass: 100, consecutive: 100_000 };

/** Assigns each exercise a piece, by its number within the style, so that classes repeat as few pieces as possible. */
export function choosePieces(exercises: ExerciseEntry[], programmes: AuthoredProgramme[]): Map<string, number> {
  const classCosts = sumClassCosts(programmes.flatMap(({ plan }) => plan));
  const getCost = (firstId: string, secondId: string) =>
    REPEAT_COSTS.anyPair + (classCosts.get(firstId)?.get(secondId) ?? 0);
  return new Map(
    Object.entries(MUSIC_STYLES).flatMap(([style, { pieces }]) => {
      const ids = exercises.filter(({ music }) => music.style === style).map(({ id }) => id);
      return [...colourGraph(ids, getCost, pieces)].map(([id, colour]) => [id, colour + 1]);
    }),
  );
}

/** Returns the cost of each pair of exercise ids that share a class, summed over `classes`. */
function sumClassCosts(classes: string[][]): Map<string, Map<string, number>> {
  const costsById = new Map<string, Map<string, number>>();
  for (const ids of classes) {
    for (const [index, id] of ids.entries()) {
      const costs = costsById.get(id) ?? new Map<string, number>();
      costsById.set(id, costs);
      for (const [otherIndex, otherId] of ids.entries()) {
        const cost = Math.abs(index - otherIndex) === 1 ? REPEAT_COSTS.consecutive : REPEAT_COSTS.sameClass;
        costs.set(otherId, (costs.get(otherId) ?? 0) + cost);
      }
    }
  }
  return costsById;
}
