import { EXERCISE_ENTRIES } from '../../../content/exercises';
import { posterIdOf, videoIdOf, voiceIdOf } from '../../../content/mediaIds';

const [{ id }] = EXERCISE_ENTRIES;

/** Drawing is slow, so one starter exercise lends its film to the whole fixture. By the first word of a media id. */
export const LENT_FILM = { video: videoIdOf(id), poster: posterIdOf(id), cover: posterIdOf(id) };

/** For a stack that does not hold the fixture, and so cannot speak its words. */
export const LENT_FILM_AND_VOICE = { ...LENT_FILM, voice: voiceIdOf(id, 'en') };

export function withLentMedia(url: string, lent: Record<string, string>) {
  return url.replace(/(?<=\/)([a-z]+)-[\w-]+(?=\?|$)/, (own, kind) => lent[kind] ?? own);
}
