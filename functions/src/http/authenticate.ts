import type { Request } from 'express';
import { FirebaseAuthError } from 'firebase-admin/auth';
import * as logger from 'firebase-functions/logger';
import * as v from 'valibot';
import { IdSchema } from '../../../src/domain/values';
import type { Backend, Caller } from '../backend';
import { createAccountDeletedError, ApiError } from '../ApiError';

const ClaimsSchema = v.object({
  uid: IdSchema,
  email: v.nullish(v.string(), null),
  name: v.nullish(v.string(), null),
  firebase: v.object({ sign_in_provider: v.string() }),
});

const BAD_TOKEN_CODES = ['auth/id-token-expired', 'auth/id-token-revoked', 'auth/user-disabled', 'auth/invalid-uid'];

function createUnauthenticatedError(): ApiError {
  return new ApiError('unauthenticated', 'Sign in again.');
}

/** A 401 is final for the token, so an outage of Firebase Authentication must be a 503, which clients retry. */
function toApiError(error: unknown): ApiError {
  if (error instanceof FirebaseAuthError) {
    if (error.code === 'auth/user-not-found') return createAccountDeletedError();
    // A failure to fetch Google's keys has this code too. Only the message tells it from a malformed token.
    const isMalformed = error.code === 'auth/argument-error' && error.message.includes('ID token');
    if (isMalformed || BAD_TOKEN_CODES.includes(error.code)) return createUnauthenticatedError();
  }
  logger.error('A token could not be checked', error);
  return new ApiError('unavailable', 'Sign-in cannot be checked right now. Try again in a moment.');
}

export async function authenticate({ auth }: Backend, request: Request): Promise<Caller> {
  const token = /^Bearer (\S+)$/i.exec(request.get('Authorization') ?? '')?.[1];
  if (!token) throw createUnauthenticatedError();
  // Without the check, a deleted account's token would work for up to an hour.
  const checkRevoked = true;
  const decoded = await auth.verifyIdToken(token, checkRevoked).catch((error: unknown) => {
    throw toApiError(error);
  });
  const claims = v.safeParse(ClaimsSchema, decoded);
  if (!claims.success) throw createUnauthenticatedError();
  const { uid, email, name, firebase } = claims.output;
  return { uid, email, displayName: name, authProviderId: firebase.sign_in_provider };
}
