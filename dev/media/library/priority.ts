import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import type { AuthoredExercise } from '../../../src/domain/catalogue/exercise';

const FIRST_GOAL_ID = 'splits-14';
/** The rest of the first class renders long before these have been played. */
const STARTUP_EXERCISE_COUNT = 2;

/** Lists the catalogue's media ids in the order to render them. Each list starts with the one before it. */
export function prioritizeMediaIds({ exercises, programmes, terms }: AuthoredCatalogue) {
  const exercisesById = new Map(exercises.map((exercise) => [exercise.id, exercise]));
  const getExercises = (ids: string[] = []) => ids.flatMap((id) => exercisesById.get(id) ?? []);

  const firstClass = getExercises(programmes.find(({ id }) => id === FIRST_GOAL_ID)?.plan[0]);
  const firstDays = programmes.filter(({ kind }) => kind === 'goal').flatMap(({ plan }) => getExercises(plan[0]));
  const orderedExercises = [
    ...programmes.filter(({ isFree }) => isFree).flatMap(({ plan }) => getExercises(plan.flat())),
    ...exercises.filter(({ isFree }) => isFree),
    ...programmes.flatMap(({ plan }) => getExercises(plan.flat())),
    ...exercises,
  ];

  const startupIds = new Set([
    ...programmes.map(({ coverId }) => coverId),
    ...firstClass.slice(0, STARTUP_EXERCISE_COUNT).flatMap(listDefaultIds),
  ]);
  const firstClassIds = new Set([...startupIds, ...firstClass.flatMap(listDefaultIds)]);
  const allIds = new Set([
    ...firstClassIds,
    // All the posters together cost less than a few videos, and the library shows them to everyone.
    ...exercises.map(({ posterId }) => posterId),
    ...terms.map(({ pictureId }) => pictureId),
    ...firstDays.flatMap(listDefaultIds),
    ...firstClass.flatMap(listAllIds),
    // Only a drill repeats its phrase, so the other kinds take longest to render on request.
    ...orderedExercises.filter(({ kind }) => kind !== 'drill').map(({ videoId }) => videoId),
    ...orderedExercises.flatMap(listDefaultIds),
    ...[...firstDays, ...orderedExercises].flatMap(listAllIds),
  ]);
  return { startupIds: [...startupIds], firstClassIds: [...firstClassIds], allIds: [...allIds] };
}

/** The standard variant from the main angle, in English. */
function listDefaultIds({ posterId, videoId, musicTrackId, voiceTrackIds }: AuthoredExercise): string[] {
  return [posterId, videoId, musicTrackId, voiceTrackIds.en];
}

function listAllIds(exercise: AuthoredExercise): string[] {
  const variants = exercise.easierVariant ? [exercise, exercise.easierVariant] : [exercise];
  const variantIds = variants.flatMap(({ voiceTrackIds, posterId, videoId, alternateVideoId }) => [
    ...Object.values(voiceTrackIds),
    posterId,
    videoId,
    alternateVideoId,
  ]);
  return [exercise.musicTrackId, ...variantIds.filter((id) => id !== null)];
}
