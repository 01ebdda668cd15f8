import type { Language } from '../language';
import { hasFile, type DownloadIndex } from './downloadIndex';
import { getExerciseMedia } from './exerciseMedia';
import type { AvailableDownload } from './plan';

// Averages for the formats in docs/media.md.
const BYTES_PER_SEC = { video: 20_300, voice: 3000, piano: 6000 };
const PICTURE_BYTES = 10_000;

/** Estimates what a download of `plan` would transfer: each file once, and none that `index` already has. */
export function estimateTransferBytes(plan: AvailableDownload, index: DownloadIndex, language: Language): number {
  const bytesByMediaId = new Map(plan.coverId === null ? [] : [[plan.coverId, PICTURE_BYTES]]);
  for (const exercise of plan.variants.values()) {
    const { posterId, videoId, voiceTrackId, musicTrackId } = getExerciseMedia(exercise, language);
    bytesByMediaId.set(posterId, PICTURE_BYTES);
    bytesByMediaId.set(videoId, exercise.durationSec * BYTES_PER_SEC.video);
    bytesByMediaId.set(voiceTrackId, exercise.durationSec * BYTES_PER_SEC.voice);
    bytesByMediaId.set(musicTrackId, exercise.durationSec * BYTES_PER_SEC.piano);
  }
  return [...bytesByMediaId].reduce((sum, [mediaId, bytes]) => (hasFile(index, mediaId) ? sum : sum + bytes), 0);
}
