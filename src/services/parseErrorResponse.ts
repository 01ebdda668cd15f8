import type { AxiosResponse } from 'axios';
import * as v from 'valibot';
import { ApiErrorSchema } from '../domain/apiError';
import type { ApiFailure } from './apiResult';

/** Cloud Functions sends these itself, without the API's error body, when no instance can take a request. */
const OVERLOAD_STATUSES = [429, 500, 502, 503, 504];

/** A Retry-After header holds a number of seconds or a date. */
function parseRetryAfterMs(header: unknown): number | undefined {
  if (typeof header !== 'string') return undefined;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return delayMs > 0 ? delayMs : undefined;
}

/** Throws if the response comes from neither the API nor its platform. */
export function parseErrorResponse({ status, data, headers }: AxiosResponse<unknown>): ApiFailure {
  const isOverload = OVERLOAD_STATUSES.includes(status) && !v.is(ApiErrorSchema, data);
  const code = isOverload ? 'unavailable' : v.parse(ApiErrorSchema, data).error.code;
  return { kind: 'refused', code, retryAfterMs: parseRetryAfterMs(headers['retry-after']) };
}
