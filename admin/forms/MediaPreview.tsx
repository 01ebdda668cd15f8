import { useEffect, useState } from 'react';
import * as v from 'valibot';
import type { MediaType } from '../../src/domain/admin/fieldTypes';
import { IdSchema } from '../../src/domain/values';
import { useMediaTokenQuery } from '../queries';
import { useSession } from '../session/session';
import { useEditorState } from './editorContext';

const DEBOUNCE_MS = 400;

function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

export function MediaPreview({ mediaId, mediaType, label }: { mediaId: string; mediaType: MediaType; label: string }) {
  const { getMediaUrl } = useSession();
  const { savedVersion } = useEditorState();
  const { data: token, error } = useMediaTokenQuery();
  const debouncedId = useDebouncedValue(mediaId);
  const [failedSrc, setFailedSrc] = useState<string>();
  if (!getMediaUrl) return <p className="hint">Previews need a media host, and none is set up</p>;
  if (!v.is(IdSchema, debouncedId)) return <p className="hint">Nothing chosen yet</p>;
  if (!token) return <p className={error ? 'error-text' : 'hint'}>{error?.message ?? 'Loading the preview…'}</p>;
  const src = getMediaUrl(debouncedId, token, mediaType === 'voice' ? savedVersion : undefined);
  if (src === failedSrc) return <p className="error-text">Nothing was found under this id</p>;
  const source = { src, onError: () => setFailedSrc(src) };
  if (mediaType === 'picture') return <img {...source} alt={`Preview: ${label}`} />;
  const Player = mediaType === 'video' ? 'video' : 'audio';
  return (
    <Player {...source} controls muted={mediaType === 'video'} preload="metadata" aria-label={`Preview: ${label}`} />
  );
}
