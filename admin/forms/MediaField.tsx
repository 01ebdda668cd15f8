import { memo, useEffect, useId, useState } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';
import { IdSchema } from '../../src/domain/values';
import { useSession } from '../session/session';
import { Field, type Fields, type PathTo } from './Field';

const DEBOUNCE_MS = 400;

interface MediaFieldProps {
  name: PathTo<string | undefined>;
  label: string;
  type: 'video' | 'picture' | 'sound';
  suggestedIds: readonly string[];
  draftVersion?: string;
}

const Suggestions = memo(function Suggestions({ id, suggestedIds }: { id: string; suggestedIds: readonly string[] }) {
  return (
    <datalist id={id}>
      {suggestedIds.map((mediaId) => (
        <option key={mediaId} value={mediaId} />
      ))}
    </datalist>
  );
});

function useDebouncedValue(value: string): string {
  const [debouncedValue, setDebouncedValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return debouncedValue;
}

function Preview({
  mediaId,
  type,
  label,
  draftVersion,
}: Omit<MediaFieldProps, 'name' | 'suggestedIds'> & { mediaId: string }) {
  const { getMediaUrl } = useSession();
  const [failedSrc, setFailedSrc] = useState<string>();
  if (!getMediaUrl) return <p className="hint">Previews need a media host, and none is set up</p>;
  if (!v.is(IdSchema, mediaId)) return <p className="hint">Nothing chosen yet</p>;
  const src = getMediaUrl(mediaId, draftVersion);
  if (src === failedSrc) return <p className="error-text">Nothing was found under this id</p>;
  const source = { src, onError: () => setFailedSrc(src) };
  if (type === 'picture') return <img {...source} alt={`Preview: ${label}`} />;
  const Player = type === 'video' ? 'video' : 'audio';
  return <Player {...source} controls muted={type === 'video'} preload="metadata" aria-label={`Preview: ${label}`} />;
}

export function MediaField({ name, suggestedIds, ...preview }: MediaFieldProps) {
  const { field } = useController<Fields, typeof name>({ name });
  const mediaId = field.value ?? '';
  const listId = useId();
  return (
    <div className="media">
      <Field name={name} label={preview.label}>
        {(control) => (
          <input list={listId} autoComplete="off" spellCheck={false} {...control} {...field} value={mediaId} />
        )}
      </Field>
      <Suggestions id={listId} suggestedIds={suggestedIds} />
      <div className={`preview ${preview.type}`}>
        <Preview mediaId={useDebouncedValue(mediaId)} {...preview} />
      </div>
    </div>
  );
}

export function getUniqueIds(ids: readonly (string | undefined)[]): string[] {
  return [...new Set(ids.flatMap((id) => id || []))].sort();
}
