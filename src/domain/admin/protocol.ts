import * as v from 'valibot';
import { ApiErrorSchema } from '../apiError';
import { InstantSchema, createIntegerSchema } from '../values';
import { CHANGE_TYPES, ChangeSchema } from './changes';
import { DRAFT_SCHEMAS, ItemLabelSchema, MAX_ITEMS, type Item, type ItemKind } from './draft';
import { ProblemSchema } from './problems';

export const MAX_SAVES = 500;

/** Names the content of an item, or of the whole draft. */
export const VersionSchema = v.pipe(v.string(), v.maxLength(64));

export interface DraftEntry<Kind extends ItemKind = ItemKind> {
  item: Item<Kind>;
  version: string;
  updatedAt: string;
  updatedBy: string;
}

export function draftEntriesSchema<Kind extends ItemKind>(
  kind: Kind,
): v.GenericSchema<unknown, { entries: DraftEntry<Kind>[] }> {
  const item: v.GenericSchema<unknown, Item<Kind>> = DRAFT_SCHEMAS[kind];
  return v.object({
    entries: v.array(v.object({ item, version: VersionSchema, updatedAt: InstantSchema, updatedBy: v.string() })),
  });
}

/** `basedOn` is the version that the editor started from, or null for a new item. */
export interface Save<Kind extends ItemKind = ItemKind> {
  item: Item<Kind>;
  basedOn: string | null;
}

function distinctList<Value>(element: v.GenericSchema<unknown, Value>, most: number, idOf: (value: Value) => string) {
  return v.pipe(
    v.array(v.unknown()),
    v.maxLength(most, `Send at most ${most} at once`),
    v.array(element),
    v.check((list) => new Set(list.map(idOf)).size === list.length, 'Each id may appear only once'),
  );
}

export function savesSchema(kind: ItemKind) {
  const save = v.object({ item: DRAFT_SCHEMAS[kind], basedOn: v.nullable(VersionSchema) });
  return v.object({ saves: distinctList<Save>(save, MAX_SAVES, ({ item }) => item.id) });
}

/** What publishing would do now. */
export const ReviewSchema = v.object({
  version: VersionSchema,
  changes: v.array(ChangeSchema),
  problems: v.array(ProblemSchema),
});
export type Review = v.InferOutput<typeof ReviewSchema>;

/** With the version of a review, nothing is published that the editor has not seen listed. */
export const PublishRequestSchema = v.object({ reviewed: v.optional(VersionSchema) });

export const PublicationNumberSchema = createIntegerSchema(1, Number.MAX_SAFE_INTEGER);

/** The one with the highest number is what learners see. */
export const PublicationSchema = v.object({
  number: PublicationNumberSchema,
  publishedAt: InstantSchema,
  publishedBy: v.string(),
  /** The earlier publication that this one rolled back to. */
  restores: v.nullable(PublicationNumberSchema),
  exercises: v.number(),
  programmes: v.number(),
  ...v.entriesFromList(CHANGE_TYPES, v.number()),
});
export type Publication = v.InferOutput<typeof PublicationSchema>;

export const PublicationsSchema = v.object({ publications: v.array(PublicationSchema) });

export const RollbackRequestSchema = v.object({ to: PublicationNumberSchema });

export const ImportRequestSchema = v.object({
  exercises: distinctList(DRAFT_SCHEMAS.exercises, MAX_ITEMS.exercises, ({ id }) => id),
  programmes: distinctList(DRAFT_SCHEMAS.programmes, MAX_ITEMS.programmes, ({ id }) => id),
  dryRun: v.boolean(),
});

export const ImportReportSchema = v.object({
  /** What changes for learners. */
  published: v.array(ChangeSchema),
  /** What changes in the draft. */
  drafted: v.array(ChangeSchema),
  /** What stays as the editors have it. */
  kept: v.array(ItemLabelSchema),
});
export type ImportReport = v.InferOutput<typeof ImportReportSchema>;

/** A refusal to publish also lists every problem. */
export const AdminErrorSchema = v.object({
  error: v.object({ ...ApiErrorSchema.entries.error.entries, problems: v.optional(v.array(ProblemSchema)) }),
});
export type AdminErrorBody = v.InferOutput<typeof AdminErrorSchema>['error'];
