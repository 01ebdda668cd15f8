import { useId, useMemo, useState } from 'react';
import { useController } from 'react-hook-form';
import type { MediaType } from '../../src/domain/admin/fieldTypes';
import { useMediaIdsQuery } from '../queries';
import { Field, type FormValues, type PathTo } from './Field';
import { MediaPreview } from './MediaPreview';

const MAX_SUGGESTIONS = 30;

interface MediaFieldProps {
  name: PathTo<string | null | undefined>;
  label: string;
  mediaType: MediaType;
  /** Stores an empty input as null. */
  isNullable?: boolean;
}

export function MediaField({ name, label, mediaType, isNullable }: MediaFieldProps) {
  const { field } = useController<FormValues, typeof name>({ name });
  const mediaId = field.value ?? '';
  const listId = useId();
  const [hasBeenFocused, setHasBeenFocused] = useState(false);
  const usedIds = useMediaIdsQuery({ enabled: hasBeenFocused }).data?.[mediaType];
  const suggestedIds = useMemo(
    () => usedIds?.filter((id) => id.includes(mediaId)).slice(0, MAX_SUGGESTIONS),
    [usedIds, mediaId],
  );
  return (
    <div className="media">
      <Field name={name} label={label}>
        {(control) => (
          <input
            list={listId}
            autoComplete="off"
            spellCheck={false}
            {...control}
            {...field}
            value={mediaId}
            onChange={({ target }) => field.onChange(target.value.trim() || (isNullable ? null : ''))}
            onFocus={() => setHasBeenFocused(true)}
          />
        )}
      </Field>
      <datalist id={listId}>
        {suggestedIds?.map((id) => (
          <option key={id} value={id} />
        ))}
      </datalist>
      <div className={`preview ${mediaType}`}>
        <MediaPreview mediaId={mediaId} mediaType={mediaType} label={label} />
      </div>
    </div>
  );
}
