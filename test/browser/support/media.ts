import { posterIdOf, videoIdOf, voiceIdOf } from '../../../content/mediaIds';

const EXERCISE_ID = 'demi-plie-in-first';

/** Rendering is slow, so all fixture exercises use the media of one starter exercise. Keyed by media id prefix. */
export const SHARED_VISUAL_IDS = {
  video: videoIdOf(EXERCISE_ID),
  poster: posterIdOf(EXERCISE_ID),
  cover: posterIdOf(EXERCISE_ID),
};

/** For a backend that lacks the fixture catalogue, and so cannot synthesize its voice tracks. */
export const SHARED_VISUAL_AND_VOICE_IDS = { ...SHARED_VISUAL_IDS, voice: voiceIdOf(EXERCISE_ID, 'en') };

export function replaceMediaId(url: string, idsByPrefix: Record<string, string>) {
  return url.replace(/(?<=\/)([a-z]+)-[\w-]+(?=\?|$)/, (mediaId, prefix) => idsByPrefix[prefix] ?? mediaId);
}
