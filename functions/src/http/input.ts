import type { Request } from 'express';
import * as v from 'valibot';
import { ApiError } from '../ApiError';

const SMALL_BODY_BYTES = 4000;

export function readInput<Schema extends v.GenericSchema>(schema: Schema, input: unknown): v.InferOutput<Schema> {
  const parsed = v.safeParse(schema, input, { abortEarly: true });
  if (parsed.success) return parsed.output;
  const [issue] = parsed.issues;
  const field = v.getDotPath(issue) ?? 'body';
  throw new ApiError('invalid', `${field}: ${issue.message}`, { field });
}

/** `rawBody` is set by Cloud Functions. Unlike Content-Length, it is also true of a chunked or compressed body. */
export function readBody<Schema extends v.GenericSchema>(
  request: Request & { rawBody?: Buffer },
  schema: Schema,
  maxBytes = SMALL_BODY_BYTES,
): v.InferOutput<Schema> {
  const bytes = request.rawBody?.length ?? 0;
  if (bytes > maxBytes) throw new ApiError('too-large', `Send at most ${maxBytes} bytes.`);
  if (bytes === 0) return readInput(schema, {});
  if (!request.is('json') || Array.isArray(request.body)) {
    throw new ApiError('invalid', 'Send a JSON object, as application/json.', { field: 'body' });
  }
  return readInput(schema, request.body);
}
