import { getPosterId, getVideoId, getVoiceId } from '../../../content/mediaIds';

const EXERCISE_ID = 'demi-plie-in-first';

/** Rendering is slow, so all fixture exercises use the media of one starter exercise. Keyed by media id prefix. */
export const SHARED_VISUAL_IDS = {
  video: getVideoId(EXERCISE_ID),
  poster: getPosterId(EXERCISE_ID),
  cover: getPosterId(EXERCISE_ID),
};

/** For a backend that lacks the fixture catalogue, and so cannot synthesize its voice tracks. */
export const SHARED_VISUAL_AND_VOICE_IDS = { ...SHARED_VISUAL_IDS, voice: getVoiceId(EXERCISE_ID, 'en') };

/** Synthesis is slow, so a URL for the voice of any fixture exercise gets that of `march-1`, in the same language. */
export function replaceFixtureVoiceId(url: string) {
  return url.replace(/(?<=\/voice-[a-z]{2}-)[a-z]+-\d+(?=\?|$)/, 'march-1');
}

export function replaceMediaId(url: string, idsByPrefix: Record<string, string>) {
  return url.replace(/(?<=\/)([a-z]+)-[\w-]+(?=\?|$)/, (mediaId, prefix) => idsByPrefix[prefix] ?? mediaId);
}
