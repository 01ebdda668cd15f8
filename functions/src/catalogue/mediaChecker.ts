import pMap from 'p-map';
import type { Backend } from '../backend';
import { signMediaToken } from '../mediaToken';

const CONCURRENCY = 32;
const TIMEOUT_MS = 15_000;

/**
 * Returns a function that lists the ids that `mediaHost` does not confirm within the timeout. Confirmed ids are cached,
 * so a repeated call continues where the last one stopped. Without a media host, nothing is missing.
 */
export function createMediaChecker(backend: Pick<Backend, 'mediaHost' | 'getMediaTokenSecret' | 'now'>) {
  const { mediaHost } = backend;
  const confirmedIds = new Set<string>();
  const isUnconfirmed = (mediaId: string) => !confirmedIds.has(mediaId);

  return async function findMissingMedia(mediaIds: string[]): Promise<string[]> {
    if (!mediaHost) return [];
    const options = { token: await signMediaToken(backend), signal: AbortSignal.timeout(TIMEOUT_MS) };
    const confirmMedia = async (mediaId: string) => {
      if (await mediaHost.hasMedia(mediaId, options).catch(() => false)) confirmedIds.add(mediaId);
    };
    await pMap(mediaIds.filter(isUnconfirmed), confirmMedia, { concurrency: CONCURRENCY });
    return mediaIds.filter(isUnconfirmed);
  };
}
