import * as v from 'valibot';
import { IdSchema } from './values';

/** Who is signed in, as the device remembers it. */
export const AccountSchema = v.object({
  uid: IdSchema,
  email: v.nullable(v.string()),
  displayName: v.nullable(v.string()),
});
export type Account = v.InferOutput<typeof AccountSchema>;
