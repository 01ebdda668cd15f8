import type { Exercise } from '../catalogue/exercise';
import { LANGUAGES, type Language } from '../language';

/** One place to try for a track. A track has failed once all of its sources have. */
export interface Source {
  mediaId: string;
  from: 'device' | 'stream';
}

const downloaded = (mediaId: string): Source => ({ mediaId, from: 'device' });
const streamed = (mediaId: string): Source => ({ mediaId, from: 'stream' });

/** The downloaded file, else the stream, which is retried once. */
export function sourcesOf(mediaId: string): Source[] {
  return [downloaded(mediaId), streamed(mediaId), streamed(mediaId)];
}

/** The chosen language, else English, else any voice on the device. Offline, whatever is on the device comes first. */
export function voiceSourcesOf(
  { voiceTrackIds }: Pick<Exercise, 'voiceTrackIds'>,
  language: Language,
  offline: boolean,
): Source[] {
  const idsIn = (...languages: Language[]) => [...new Set(languages)].flatMap((each) => voiceTrackIds[each] ?? []);
  const understood = idsIn(language, 'en');
  const all = idsIn(language, 'en', ...LANGUAGES);
  return offline
    ? [...all.map(downloaded), ...understood.slice(0, 1).map(streamed)]
    : [...understood.flatMap(sourcesOf), ...all.slice(understood.length).map(downloaded)];
}
