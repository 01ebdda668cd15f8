import * as v from 'valibot';
import { PublicationNumberSchema, PublicationSchema } from '../../../src/domain/admin/protocol';
import { LEVELS } from '../../../src/domain/catalogue/vocabulary';
import { LanguageSchema } from '../../../src/domain/language';
import { RECORD_KINDS } from '../../../src/domain/records/kinds';
import { SubscriptionSchema } from '../ports';

// A field that is added to a released schema needs a default, so that the stored documents still parse.
// Records and items are stored as JSON text, since Firestore holds no list of lists and would index every field.

const PROFILE_PREFERENCE_ENTRIES = { language: LanguageSchema, level: v.picklist(LEVELS) };

export const UserSchema = v.object({
  authProviderId: v.string(),
  email: v.nullable(v.string()),
  displayName: v.nullable(v.string()),
  ...PROFILE_PREFERENCE_ENTRIES,
  createdAt: v.string(),
  /** The revision of the record that was written last. */
  revision: v.number(),
  format: v.optional(v.number(), 1),
  commitIds: v.optional(v.array(v.string()), []),
  /** By record kind. */
  usage: v.optional(v.record(v.string(), v.object({ recordCount: v.number(), byteCount: v.number() })), {}),
  /** Language and level as the preference records have them. They differ from the above after a direct write. */
  synced: v.object(PROFILE_PREFERENCE_ENTRIES),
});
export type User = v.InferOutput<typeof UserSchema>;

export const StoredRecordSchema = v.object({ kind: v.picklist(RECORD_KINDS), revision: v.number(), json: v.string() });
export type StoredRecord = v.InferOutput<typeof StoredRecordSchema>;

/** The days that advanced the enrollment with the same id. */
export const GoalProgressSchema = v.object({
  days: v.array(v.object({ dayIndex: v.nullable(v.number()), localDate: v.string(), finished: v.boolean() })),
});

const PurchaseSchema = v.object({
  ...SubscriptionSchema.entries,
  /** Null once the store has purged it, or the subscription belongs to another account. */
  receipt: v.nullable(v.string()),
});
export type Purchase = v.InferOutput<typeof PurchaseSchema>;

export const AccountPurchasesSchema = v.object({
  purchases: v.array(PurchaseSchema),
  introUsed: v.boolean(),
  /** Identifies this account as the payer of a subscription. Null until its first checkout. */
  accountToken: v.nullish(v.string(), null),
});
export type AccountPurchases = v.InferOutput<typeof AccountPurchasesSchema>;

export const ClaimSchema = v.object({ uid: v.string() });

export const RoleSchema = v.object({ editor: v.boolean() });

export const DeletionSchema = v.object({
  requestedAt: v.number(),
  finished: v.boolean(),
  /** The recipient of the confirmation mail. Null once the deletion has finished. */
  email: v.nullable(v.string()),
  language: LanguageSchema,
});
export type Deletion = v.InferOutput<typeof DeletionSchema>;

export const StoredDraftSchema = v.object({
  json: v.string(),
  version: v.string(),
  updatedAt: v.string(),
  updatedBy: v.string(),
  /** A removed item keeps its document, so that it can be restored. */
  removed: v.optional(v.boolean(), false),
});
export type StoredDraft = v.InferOutput<typeof StoredDraftSchema>;

export const StoredPublicationSchema = v.object({
  ...PublicationSchema.entries,
  /** The publication whose chunks hold the content: its own, unless it is a rollback. */
  snapshot: PublicationNumberSchema,
  /** Each goal's day count, so that `GET /me` does not read the snapshot. */
  goals: v.array(v.object({ id: v.string(), days: v.number() })),
});
export type StoredPublication = v.InferOutput<typeof StoredPublicationSchema>;

export const ChunkSchema = v.object({ index: v.number(), bytes: v.instance(Buffer) });
export type Chunk = v.InferOutput<typeof ChunkSchema>;

export const LastImportSchema = v.object({ json: v.string() });

export function parseStored<Value>(schema: v.GenericSchema<unknown, Value>, json: string): Value {
  return v.parse(schema, JSON.parse(json));
}
