import { useMemo } from 'react';
import { LANGUAGES } from '../../src/domain/language';
import { Card } from '../components/Page';
import { getUniqueIds, MediaField } from '../forms/MediaField';
import { FIELD_NAMES, LANGUAGE_NAMES } from '../labels';
import type { Draft } from '../queries';

const TRACKS = [
  { name: 'videoId', type: 'video' },
  { name: 'posterId', type: 'picture' },
  { name: 'musicTrackId', type: 'sound' },
] as const;

export function MediaCard({ id, entries }: { id: string; entries: Draft['exercises'] }) {
  const [tracks, voices] = useMemo(
    () =>
      [
        TRACKS.map((track) => ({ ...track, suggestedIds: getUniqueIds(entries.map(({ item }) => item[track.name])) })),
        LANGUAGES.map((language) => ({
          language,
          suggestedIds: getUniqueIds(entries.map(({ item }) => item.voiceTrackIds[language])),
        })),
      ] as const,
    [entries],
  );
  const draftVersion = entries.find(({ item }) => item.id === id)?.version;
  return (
    <Card
      title="Video and sound"
      description="Type an id, or pick one that is already in use. A language without a voice plays the English one."
    >
      <div className="columns">
        {tracks.map((track) => (
          <MediaField key={track.name} label={FIELD_NAMES[track.name]} {...track} />
        ))}
      </div>
      <div className="columns">
        {voices.map(({ language, suggestedIds }) => (
          <MediaField
            key={language}
            name={`voiceTrackIds.${language}`}
            label={`${LANGUAGE_NAMES[language]} voice`}
            type="sound"
            suggestedIds={suggestedIds}
            draftVersion={draftVersion}
          />
        ))}
      </div>
    </Card>
  );
}
