import type { ExerciseEntry } from '../../../content/entry';
import { EXERCISE_ENTRIES } from '../../../content/exercises';
import { getVideoId } from '../../../content/mediaIds';
import { computeTimeline } from '../../../content/timeline';
import type { AuthoredCatalogue } from '../../../src/domain/catalogue/edition';
import type { AuthoredExercise } from '../../../src/domain/catalogue/exercise';
import { LANGUAGES, type Language } from '../../../src/domain/language';
import { APPROACH_SEC } from '../dancer/dance';

const FIRST_GOAL_ID = 'splits-14';
/** On two cores these render in about the player's timeout, so they are cached early. */
const SLOW_CLIP_COUNT = 8;
/** A hold is rendered as one repeated breath. */
const MAX_RENDERED_HOLD_SEC = 4;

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
    ...listSlowExerciseIds().map(getVideoId),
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

/** The exercises whose clips take longest to render, slowest first. */
export function listSlowExerciseIds(): string[] {
  return EXERCISE_ENTRIES.map((entry) => ({ id: entry.id, renderedSec: estimateRenderedSec(entry) }))
    .sort((a, b) => b.renderedSec - a.renderedSec)
    .slice(0, SLOW_CLIP_COUNT)
    .map(({ id }) => id);
}

/** The seconds of movement that are not repeats, estimated without solving any pose. */
function estimateRenderedSec(entry: ExerciseEntry): number {
  const { counts, keys, twoSided, start } = entry.movement;
  const { countSec } = computeTimeline(entry);
  const repeatedSec = keys.reduce((sum, { hold = 0 }) => sum + Math.max(0, hold * countSec - MAX_RENDERED_HOLD_SEC), 0);
  const sideSec = counts * countSec - repeatedSec + (start ? 2 * APPROACH_SEC : 0);
  return sideSec * (twoSided ? 2 : 1);
}
