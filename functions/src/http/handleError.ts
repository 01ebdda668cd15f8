import type { ErrorRequestHandler, Response } from 'express';
import { GrpcStatus } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import type { ApiErrorCode } from '../../../src/domain/apiError';
import { ApiError } from '../ApiError';

const RETRY_AFTER_SEC = 3;

const STATUSES: Record<ApiErrorCode, number> = {
  invalid: 400,
  unauthenticated: 401,
  'account-deleted': 401,
  forbidden: 403,
  'not-found': 404,
  conflict: 409,
  'receipt-claimed': 409,
  'receipt-pending': 409,
  'too-large': 413,
  'receipt-invalid': 422,
  internal: 500,
  unavailable: 503,
};

const BusyDatabaseSchema = v.object({
  code: v.picklist([
    GrpcStatus.ABORTED,
    GrpcStatus.DEADLINE_EXCEEDED,
    GrpcStatus.RESOURCE_EXHAUSTED,
    GrpcStatus.UNAVAILABLE,
  ]),
});

function toApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error;
  if (error instanceof URIError) return new ApiError('invalid', 'The address is malformed.');
  logger.error('A request failed', error);
  return v.is(BusyDatabaseSchema, error)
    ? new ApiError('unavailable', 'The server is busy. Try again in a moment.')
    : new ApiError('internal', 'Something went wrong on the server.');
}

/** Does nothing if `response` has been sent, as it has when a handler outlasts its timeout. */
export function sendError(response: Response, { code, message, details }: ApiError): void {
  if (response.headersSent) return;
  if (code === 'unavailable') response.set('Retry-After', String(RETRY_AFTER_SEC));
  response.status(STATUSES[code]).json({ error: { code, message, ...details } });
}

export const handleError: ErrorRequestHandler = (error, _request, response, _next) =>
  sendError(response, toApiError(error));
