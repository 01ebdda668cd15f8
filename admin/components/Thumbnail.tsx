import { useState } from 'react';
import { useMediaTokenQuery } from '../queries';
import { useSession } from '../session/session';

export function Thumbnail({ mediaId }: { mediaId: string | undefined }) {
  const { getMediaUrl } = useSession();
  // A picture needs a token until it is published.
  const { data: token } = useMediaTokenQuery();
  const [failedSrc, setFailedSrc] = useState<string>();
  const src = mediaId && token && getMediaUrl?.(mediaId, token);
  return (
    <span className="thumbnail">
      {src && src !== failedSrc && <img src={src} alt="" loading="lazy" onError={() => setFailedSrc(src)} />}
    </span>
  );
}
