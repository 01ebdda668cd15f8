import { colourEvenly } from './colouring';
import type { ExerciseEntry } from './entry';
import { MUSIC_STYLES } from './music';
import type { ProgrammeEntry } from './programmes/entry';

/** Each exercise's piece, by its number within the style, so that no class plays the same piece twice running. */
export function choosePieces(exercises: ExerciseEntry[], programmes: ProgrammeEntry[]): Map<string, number> {
  const neighbours = programmes.flatMap(({ plan }) => plan.flatMap(consecutivePairs));
  return new Map(
    Object.entries(MUSIC_STYLES).flatMap(([style, { pieces }]) => {
      const ids = exercises.filter(({ music }) => music.style === style).map(({ id }) => id);
      return [...colourEvenly(ids, neighbours, pieces)].map(([id, colour]) => [id, colour + 1]);
    }),
  );
}

function consecutivePairs(ids: string[]): [string, string][] {
  return ids.flatMap((id, index) => {
    const next = ids[index + 1];
    return next ? [[id, next]] : [];
  });
}
