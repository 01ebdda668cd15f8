import type { ApiErrorCode } from '../domain/apiError';

export type ApiFailure =
  | { kind: 'offline' }
  /** The device no longer has a valid sign-in for the account. */
  | { kind: 'signedOut' }
  | { kind: 'refused'; code: ApiErrorCode; retryAfterMs?: number };

export type ApiResult<Value> = { ok: true; value: Value } | { ok: false; failure: ApiFailure };

export function hasErrorCode(failure: ApiFailure, ...codes: ApiErrorCode[]): boolean {
  return failure.kind === 'refused' && codes.includes(failure.code);
}

export class ApiRequestError extends Error {
  constructor(readonly failure: ApiFailure) {
    super(`The API request failed: ${JSON.stringify(failure)}`);
  }
}

/** Returns the value of `result`, or throws its failure as an `ApiRequestError`. */
export function unwrapResult<Value>(result: ApiResult<Value>): Value {
  if (!result.ok) throw new ApiRequestError(result.failure);
  return result.value;
}
