import * as v from 'valibot';
import type { Exercise } from '../catalogue/exercise';
import type { Language } from '../language';
import { IdSchema } from '../values';

/** The ids of the four files that one exercise needs offline. */
export const ExerciseMediaSchema = v.object({
  posterId: IdSchema,
  musicTrackId: IdSchema,
  voiceTrackId: IdSchema,
  videoId: IdSchema,
});
export type ExerciseMedia = v.InferOutput<typeof ExerciseMediaSchema>;

export function getExerciseMedia(exercise: Exercise, language: Language): ExerciseMedia {
  const { posterId, musicTrackId, voiceTrackIds, videoId } = exercise;
  return { posterId, musicTrackId, voiceTrackId: voiceTrackIds[language] ?? voiceTrackIds.en, videoId };
}

/** Whether an editor has replaced any file of `media`. A voice track in another language is not outdated. */
export function isMediaOutdated(media: ExerciseMedia, exercise: Exercise): boolean {
  return (
    media.videoId !== exercise.videoId ||
    media.posterId !== exercise.posterId ||
    media.musicTrackId !== exercise.musicTrackId ||
    !Object.values(exercise.voiceTrackIds).includes(media.voiceTrackId)
  );
}

/** Points a re-filmed exercise at its downloaded `media`, so that it still plays offline. */
export function applyDownloadedMedia(exercise: Exercise, media: ExerciseMedia | undefined): Exercise {
  if (!media || !isMediaOutdated(media, exercise)) return exercise;
  const { voiceTrackId, ...mediaIds } = media;
  // Every language falls back to the `en` track.
  return { ...exercise, ...mediaIds, voiceTrackIds: { en: voiceTrackId } };
}
