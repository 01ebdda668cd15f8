import * as v from 'valibot';
import type { AuthoredCatalogue } from '../catalogue/edition';
import { AuthoredExerciseSchema } from '../catalogue/exercise';
import { AuthoredProgrammeSchema } from '../catalogue/programme';
import { perLanguage, type LocalizedText } from '../language';
import { IdSchema, createIntegerSchema } from '../values';

export const ITEM_KINDS = ['exercises', 'programmes'] as const;
export type ItemKind = (typeof ITEM_KINDS)[number];
export type Item<Kind extends ItemKind = ItemKind> = AuthoredCatalogue[Kind][number];

export const MAX_ITEMS: Record<ItemKind, number> = { exercises: 5000, programmes: 500 };

const MAX_DRAFT_SEC = 9999;

const MediaIdOrBlankSchema = v.lazy((id) => (id === '' ? v.string() : IdSchema));

/** A blank translation is the same as none, and must not count as a change. */
function withoutBlanks({ en, nl, ru }: LocalizedText): LocalizedText {
  return { en, ...(nl && { nl }), ...(ru && { ru }) };
}

/** A draft may be saved before it is filmed or timed. `findProblems` says what it lacks to be published. */
const DraftExerciseSchema = v.pipe(
  v.object({
    ...AuthoredExerciseSchema.entries,
    durationSec: createIntegerSchema(0, MAX_DRAFT_SEC),
    videoId: MediaIdOrBlankSchema,
    posterId: MediaIdOrBlankSchema,
    voiceTrackIds: perLanguage(MediaIdOrBlankSchema),
    musicTrackId: MediaIdOrBlankSchema,
  }),
  v.transform((exercise): Item<'exercises'> => ({
    ...exercise,
    title: withoutBlanks(exercise.title),
    setup: withoutBlanks(exercise.setup),
    easier: withoutBlanks(exercise.easier),
    cues: exercise.cues
      .map(({ atSec, text }) => ({ atSec, text: withoutBlanks(text) }))
      .sort((a, b) => a.atSec - b.atSec),
    bodyParts: [...new Set(exercise.bodyParts)],
    cautions: [...new Set(exercise.cautions)],
    voiceTrackIds: withoutBlanks(exercise.voiceTrackIds),
  })),
);

const DraftProgrammeSchema = v.pipe(
  v.object({ ...AuthoredProgrammeSchema.entries, coverId: MediaIdOrBlankSchema }),
  v.transform((programme): Item<'programmes'> => ({
    ...programme,
    title: withoutBlanks(programme.title),
    description: withoutBlanks(programme.description),
  })),
);

export const DRAFT_SCHEMAS: { [Kind in ItemKind]: v.GenericSchema<unknown, Item<Kind>> } = {
  exercises: DraftExerciseSchema,
  programmes: DraftProgrammeSchema,
};

/** Names an item to an editor. */
export const ItemLabelSchema = v.object({ kind: v.picklist(ITEM_KINDS), id: v.string(), title: v.string() });
export type ItemLabel = v.InferOutput<typeof ItemLabelSchema>;

export function titleOf({ id, title }: Item): string {
  return title.en || title.nl || title.ru || id;
}

export function labelOf(kind: ItemKind, item: Item): ItemLabel {
  return { kind, id: item.id, title: titleOf(item) };
}

export function byId<Value extends { id: string }>(items: readonly Value[]): Map<string, Value> {
  return new Map(items.map((item) => [item.id, item]));
}
