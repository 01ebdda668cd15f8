import * as v from 'valibot';
import { IdSchema, createIntegerSchema } from '../values';

/** Milliseconds since 1970. */
const StampSchema = createIntegerSchema(0, Number.MAX_SAFE_INTEGER);

/** What every record that can change carries. A removed record stays, with `deletedAt`, so that its removal syncs. */
export const CHANGING = { id: IdSchema, updatedAt: StampSchema, deletedAt: v.optional(StampSchema) };
