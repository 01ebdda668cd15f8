import { skipToken, useQuery } from '@tanstack/react-query';
import { useServices } from '../../context/ServicesContext';
import { playableUri } from '../../services/MediaStore';

/** Where a picture can be had: undefined while that is being found out, and null if it cannot be had. */
export function useMediaUri(mediaId: string): string | null | undefined {
  const { media } = useServices();
  const { data, isError } = useQuery({
    queryKey: ['mediaUri', mediaId],
    queryFn: media ? () => playableUri(media, mediaId) : skipToken,
    // The file may have been downloaded or removed since, and a stream's address may have expired.
    refetchOnMount: 'always',
    retryOnMount: true,
  });
  return !media || isError ? null : data;
}
