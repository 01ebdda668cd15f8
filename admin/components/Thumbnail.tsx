import { useState } from 'react';
import { useSession } from '../session/session';

export function Thumbnail({ mediaId }: { mediaId: string | undefined }) {
  const { getMediaUrl } = useSession();
  const [failedId, setFailedId] = useState<string>();
  return (
    <span className="thumbnail">
      {getMediaUrl && mediaId && mediaId !== failedId && (
        <img src={getMediaUrl(mediaId)} alt="" loading="lazy" onError={() => setFailedId(mediaId)} />
      )}
    </span>
  );
}
