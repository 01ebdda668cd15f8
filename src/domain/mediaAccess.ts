import { canPlayDay, canPlayExercise } from './access';
import type { Catalogue } from './catalogue/catalogue';
import type { Exercise } from './catalogue/exercise';
import { listDayIndexes } from './catalogue/programme';
import { getVariantFields, VARIANTS } from './catalogue/variant';
import { MINUTE_MS } from './days';

/** Outlasts a class that is resumed four hours after its start, when its subscription may have ended. */
export const MEDIA_TOKEN_LIFETIME_MS = 6 * 60 * MINUTE_MS;

const listVariants = (exercise: Exercise) => VARIANTS.map((variant) => getVariantFields(exercise, variant));

function listTrackIds(exercise: Exercise): string[] {
  const variantTrackIds = listVariants(exercise).flatMap(({ videoId, alternateVideoId, voiceTrackIds }) => [
    videoId,
    alternateVideoId,
    ...Object.values(voiceTrackIds),
  ]);
  return [exercise.musicTrackId, ...variantTrackIds].filter((mediaId) => typeof mediaId === 'string');
}

/** The files that need no media token: every picture, and every track of a free exercise or a free class. */
export function getFreeMediaIds({ exercises, goals, specials, terms, getDayExercises }: Catalogue): Set<string> {
  const programmes = [...goals, ...specials];
  const freeClassExercises = programmes.flatMap((programme) =>
    listDayIndexes(programme)
      .filter((dayIndex) => canPlayDay(programme, dayIndex, false))
      .flatMap((dayIndex) => getDayExercises(programme.id, dayIndex)),
  );
  const freeExercises = exercises.filter((exercise) => canPlayExercise(exercise, false));
  return new Set([
    ...programmes.map(({ coverId }) => coverId),
    ...terms.map(({ pictureId }) => pictureId),
    ...exercises.flatMap(listVariants).map(({ posterId }) => posterId),
    ...[...new Set([...freeExercises, ...freeClassExercises])].flatMap(listTrackIds),
  ]);
}

/** Fills in the placeholders `{id}` and `{token}`. Both values are URL-safe. */
export function formatMediaUrl(urlTemplate: string, mediaId: string, token: string): string {
  return urlTemplate.replaceAll('{id}', mediaId).replaceAll('{token}', token);
}
