import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import type { AuthoredExercise } from '../../../src/domain/catalogue/exercise';
import { LANGUAGES, type Language } from '../../../src/domain/language';

const FIRST_GOAL_ID = 'splits-14';

/** The media of a newcomer's first class in English, and all media in the order that a newcomer comes to need it. */
export function mediaIdsByNeed({ exercises, programmes }: AuthoredCatalogue) {
  const byId = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const exercisesOf = (ids: string[] = []) => ids.flatMap((id) => byId.get(id) ?? []);

  const firstGoal = programmes.filter(({ id }) => id === FIRST_GOAL_ID);
  const firstClass = firstGoal.flatMap(({ plan }) => exercisesOf(plan[0]));
  const free = [
    ...programmes.filter(({ kind }) => kind === 'goal').flatMap(({ plan }) => exercisesOf(plan[0])),
    ...programmes.filter(({ isFree }) => isFree).flatMap(({ plan }) => exercisesOf(plan.flat())),
    ...exercises.filter(({ isFree }) => isFree),
  ];
  const programmed = programmes.flatMap(({ plan }) => exercisesOf(plan.flat()));

  const firstClassIds = new Set([...firstGoal.map(({ coverId }) => coverId), ...mediaIdsOf(firstClass, ['en'])]);
  const allIds = new Set([
    ...programmes.map(({ coverId }) => coverId),
    ...firstClassIds,
    ...mediaIdsOf(firstClass, LANGUAGES),
    // All the posters together cost less than a few videos, and the library shows them to everyone.
    ...exercises.map(({ posterId }) => posterId),
    ...mediaIdsOf([...free, ...programmed, ...exercises], LANGUAGES),
  ]);
  return { firstClassIds: [...firstClassIds], allIds: [...allIds] };
}

function mediaIdsOf(exercises: AuthoredExercise[], languages: readonly Language[]): string[] {
  return exercises.flatMap(({ posterId, videoId, musicTrackId, voiceTrackIds }) => [
    posterId,
    videoId,
    musicTrackId,
    ...languages.flatMap((language) => voiceTrackIds[language] ?? []),
  ]);
}
