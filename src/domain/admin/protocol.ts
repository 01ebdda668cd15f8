import * as v from 'valibot';
import { ApiErrorSchema } from '../apiError';
import { InstantSchema, createIntegerSchema } from '../values';
import { CHANGE_TYPES, ChangeSchema } from './changes';
import { DifferenceSchema } from './differences';
import { DRAFT_SCHEMAS } from './draftSchemas';
import { MEDIA_TYPES } from './fieldTypes';
import { ItemLabelSchema, MAX_ITEMS, type Item, type ItemKind } from './item';
import { ProblemSchema } from './problems';

export const MAX_SAVES = 500;
export const MAX_SAVE_BYTES = 4_000_000;

/** An opaque identifier of the content of an item, or of the whole draft. */
export const VersionSchema = v.pipe(v.string(), v.maxLength(64));

export const PublicationNumberSchema = createIntegerSchema(1, Number.MAX_SAFE_INTEGER);

export interface DraftEntry<Kind extends ItemKind = ItemKind> {
  item: Item<Kind>;
  version: string;
  updatedAt: string;
  updatedBy: string;
}

export function createEntrySchema<Kind extends ItemKind>(kind: Kind): v.GenericSchema<unknown, DraftEntry<Kind>> {
  const item: v.GenericSchema<unknown, Item<Kind>> = DRAFT_SCHEMAS[kind];
  return v.object({ item, version: VersionSchema, updatedAt: InstantSchema, updatedBy: v.string() });
}

export interface Save<Kind extends ItemKind = ItemKind> {
  item: Item<Kind>;
  /** The version that the editor started from, or null for a new item. */
  basedOn: string | null;
}

export interface ParsedSave extends Save {
  /** The fields of `item` that are schema defaults because the request lacked them. */
  omittedFields: string[];
}

function createDistinctListSchema<Element>(
  element: v.GenericSchema<unknown, Element>,
  maxLength: number,
  getId: (element: Element) => string,
) {
  return v.pipe(
    v.array(v.unknown()),
    v.maxLength(maxLength, `Send at most ${maxLength} at once`),
    v.array(element),
    v.check((list) => new Set(list.map(getId)).size === list.length, 'Each id may appear only once'),
  );
}

const RawSaveSchema = v.object({ item: v.looseObject({}) });

export function createSavesSchema(kind: ItemKind) {
  const save = v.lazy((input) =>
    v.pipe(
      v.object({ item: DRAFT_SCHEMAS[kind], basedOn: v.nullable(VersionSchema) }),
      v.transform((parsed): ParsedSave => {
        const sentItem = v.parse(RawSaveSchema, input).item;
        return { ...parsed, omittedFields: Object.keys(parsed.item).filter((name) => !(name in sentItem)) };
      }),
    ),
  );
  return v.object({ saves: createDistinctListSchema(save, MAX_SAVES, ({ item }) => item.id) });
}

export const RestoreRequestSchema = v.object({
  basedOn: v.nullable(VersionSchema),
  /** Defaults to the live version, or for a removed item to its last draft. */
  publication: v.optional(PublicationNumberSchema),
});
export type RestoreRequest = v.InferOutput<typeof RestoreRequestSchema>;

export const MediaIdsSchema = v.object(v.entriesFromList(MEDIA_TYPES, v.array(v.string())));

/** What publishing would do now. The lists are those of `Release`. */
export const ReviewSchema = v.object({
  version: VersionSchema,
  changes: v.array(ChangeSchema),
  problems: v.array(ProblemSchema),
  leftOut: v.array(ProblemSchema),
  /** Blocks the publication unless it is null. */
  sizeError: v.nullable(v.string()),
});
export type Review = v.InferOutput<typeof ReviewSchema>;

export const DIFF_PAGE_SIZE = 25;

const ItemDiffSchema = v.object({
  ...ChangeSchema.entries,
  differences: v.array(DifferenceSchema),
  /** The draft version that was compared, in a diff of the draft. */
  version: v.optional(VersionSchema),
});
export type ItemDiff = v.InferOutput<typeof ItemDiffSchema>;

export const DiffPageSchema = v.object({ total: v.number(), changes: v.array(ItemDiffSchema) });
export type DiffPage = v.InferOutput<typeof DiffPageSchema>;

/** With `reviewed`, the request fails if the draft or the live catalogue has changed since that review. */
export const PublishRequestSchema = v.object({ reviewed: v.optional(VersionSchema) });

/** The publication with the highest number is live. */
export const PublicationSchema = v.object({
  number: PublicationNumberSchema,
  publishedAt: InstantSchema,
  publishedBy: v.string(),
  /** The earlier publication that this one rolled back to. */
  restores: v.nullable(PublicationNumberSchema),
  exercises: v.number(),
  programmes: v.number(),
  terms: v.optional(v.number(), 0),
  ...v.entriesFromList(CHANGE_TYPES, v.number()),
});
export type Publication = v.InferOutput<typeof PublicationSchema>;

export const RollbackRequestSchema = v.object({
  to: PublicationNumberSchema,
  /** The request fails unless this publication is still live. */
  basedOn: v.optional(PublicationNumberSchema),
});
export type RollbackRequest = v.InferOutput<typeof RollbackRequestSchema>;

function createImportListSchema<Kind extends ItemKind>(kind: Kind) {
  return createDistinctListSchema<Item<Kind>>(DRAFT_SCHEMAS[kind], MAX_ITEMS[kind], ({ id }) => id);
}

export const ImportRequestSchema = v.object({
  exercises: createImportListSchema('exercises'),
  programmes: createImportListSchema('programmes'),
  /** Without it, the terms stay as they are. */
  terms: v.optional(createImportListSchema('terms')),
  dryRun: v.boolean(),
});
export type ImportRequest = v.InferOutput<typeof ImportRequestSchema>;

export const ImportReportSchema = v.object({
  /** Changes to the live catalogue. */
  published: v.array(ChangeSchema),
  /** Changes to the draft. */
  drafted: v.array(ChangeSchema),
  /** The items in which an editor's change prevailed. */
  kept: v.array(ItemLabelSchema),
});
export type ImportReport = v.InferOutput<typeof ImportReportSchema>;

/** A rejected publication also lists every problem. */
export const AdminErrorSchema = v.object({
  error: v.object({ ...ApiErrorSchema.entries.error.entries, problems: v.optional(v.array(ProblemSchema)) }),
});
export type AdminErrorBody = v.InferOutput<typeof AdminErrorSchema>['error'];
