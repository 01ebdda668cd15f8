import { EXERCISE_FIELDS as FIELDS } from '../../src/domain/admin/fields';
import { LANGUAGES } from '../../src/domain/language';
import { MediaField } from '../forms/MediaField';
import type { VariantPrefix } from './variantPrefix';

export function VariantMedia({ prefix }: { prefix: VariantPrefix }) {
  return (
    <>
      <div className="columns">
        <MediaField name={`${prefix}videoId`} {...FIELDS.videoId} />
        <MediaField name={`${prefix}alternateVideoId`} {...FIELDS.alternateVideoId} isNullable />
        <MediaField name={`${prefix}posterId`} {...FIELDS.posterId} />
      </div>
      <div className="columns">
        {LANGUAGES.map((language) => (
          <MediaField
            key={language}
            name={`${prefix}voiceTrackIds.${language}`}
            {...FIELDS.voiceTrackIds.fields[language]}
          />
        ))}
      </div>
    </>
  );
}
