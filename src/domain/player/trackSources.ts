import type { Exercise } from '../catalogue/exercise';
import { LANGUAGES, type Language } from '../language';

/** One candidate for a track. A track has failed once all of its sources have. */
export interface TrackSource {
  mediaId: string;
  type: 'download' | 'stream';
}

const createDownloadSource = (mediaId: string): TrackSource => ({ mediaId, type: 'download' });
const createStreamSource = (mediaId: string): TrackSource => ({ mediaId, type: 'stream' });

/** The downloaded file, else the stream, which is retried once. */
export function listTrackSources(mediaId: string): TrackSource[] {
  return [createDownloadSource(mediaId), createStreamSource(mediaId), createStreamSource(mediaId)];
}

/** The voice in `language`, else English, else any downloaded one. Offline, every download comes before the stream. */
export function listVoiceSources(
  { voiceTrackIds }: Pick<Exercise, 'voiceTrackIds'>,
  language: Language,
  isOffline: boolean,
): TrackSource[] {
  const listIds = (...languages: Language[]) => [...new Set(languages)].flatMap((key) => voiceTrackIds[key] ?? []);
  const preferredIds = listIds(language, 'en');
  const allIds = listIds(language, 'en', ...LANGUAGES);
  return isOffline
    ? [...allIds.map(createDownloadSource), ...preferredIds.slice(0, 1).map(createStreamSource)]
    : [...preferredIds.flatMap(listTrackSources), ...allIds.slice(preferredIds.length).map(createDownloadSource)];
}
