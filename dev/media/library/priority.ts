import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import type { AuthoredExercise } from '../../../src/domain/catalogue/exercise';
import { LANGUAGES, type Language } from '../../../src/domain/language';

const FIRST_GOAL_ID = 'splits-14';

/** The covers and first class that a newcomer sees first, and all media ids in order of first use. */
export function prioritizeMediaIds({ exercises, programmes }: AuthoredCatalogue) {
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const getExercises = (ids: string[] = []) => ids.flatMap((id) => byId.get(id) ?? []);

  const firstGoal = programmes.filter(({ id }) => id === FIRST_GOAL_ID);
  const firstClass = firstGoal.flatMap(({ plan }) => getExercises(plan[0]));
  const free = [
    ...programmes.filter(({ kind }) => kind === 'goal').flatMap(({ plan }) => getExercises(plan[0])),
    ...programmes.filter(({ isFree }) => isFree).flatMap(({ plan }) => getExercises(plan.flat())),
    ...exercises.filter(({ isFree }) => isFree),
  ];
  const programmed = programmes.flatMap(({ plan }) => getExercises(plan.flat()));

  const firstClassIds = new Set([...programmes.map(({ coverId }) => coverId), ...listMediaIds(firstClass, ['en'])]);
  const allIds = new Set([
    ...firstClassIds,
    ...listMediaIds(firstClass, LANGUAGES),
    // All the posters together cost less than a few videos, and the library shows them to everyone.
    ...exercises.map(({ posterId }) => posterId),
    ...listMediaIds([...free, ...programmed, ...exercises], LANGUAGES),
  ]);
  return { firstClassIds: [...firstClassIds], allIds: [...allIds] };
}

function listMediaIds(exercises: AuthoredExercise[], languages: readonly Language[]): string[] {
  return exercises.flatMap(({ posterId, videoId, musicTrackId, voiceTrackIds }) => [
    posterId,
    videoId,
    musicTrackId,
    ...languages.flatMap((language) => voiceTrackIds[language] ?? []),
  ]);
}
