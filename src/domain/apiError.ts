import * as v from 'valibot';

const API_ERROR_CODES = [
  'unauthenticated',
  'account-deleted',
  'forbidden',
  'not-found',
  'invalid',
  'too-large',
  'conflict',
  'receipt-invalid',
  'receipt-claimed',
  'receipt-pending',
  'unavailable',
  'internal',
] as const;
export type ApiErrorCode = (typeof API_ERROR_CODES)[number];

/** The body of every error response. `field` is the path of the invalid value. An unknown code reads as `internal`. */
export const ApiErrorSchema = v.object({
  error: v.object({
    code: v.pipe(v.string(), v.fallback(v.picklist(API_ERROR_CODES), 'internal')),
    message: v.string(),
    field: v.optional(v.string()),
  }),
});
