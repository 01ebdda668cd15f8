import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import type { MediaStore } from '../../services/MediaStore';

/** Pictures need no token, so their URLs stay the same and can be cached. */
async function getPictureUri(media: MediaStore, mediaId: string, signal: AbortSignal): Promise<string> {
  return (await media.localPath(mediaId)) ?? media.getStreamUrl(mediaId, { token: null, signal });
}

/** The URI of a picture: undefined while it is being resolved, and null if it is unavailable. */
export function useMediaUri(mediaId: string): string | null | undefined {
  const { media } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['mediaUri', mediaId],
    queryFn: media ? ({ signal }) => getPictureUri(media, mediaId, signal) : skipToken,
    // The file may have been downloaded or removed since, and a stream's URL may have expired.
    refetchOnMount: 'always',
    retryOnMount: true,
  });
  return !media || isError ? null : data;
}
