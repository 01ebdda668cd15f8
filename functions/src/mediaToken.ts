import { SignJWT } from 'jose';
import { MEDIA_TOKEN_LIFETIME_MS } from '../../src/domain/mediaAccess';
import type { Backend } from './backend';

export const MEDIA_TOKEN_ALGORITHM = 'HS256';
export const MEDIA_TOKEN_AUDIENCE = 'aplomb-media';
/** RFC 7518 requires a key of at least 256 bits for HS256. */
export const MIN_SECRET_LENGTH = 32;

/** Returns a JWT that opens every file on the media host. It names no account, so the host holds no personal data. */
export async function signMediaToken({ getMediaTokenSecret, now }: Pick<Backend, 'getMediaTokenSecret' | 'now'>) {
  const secret = getMediaTokenSecret();
  if (secret.length < MIN_SECRET_LENGTH)
    throw new Error(`MEDIA_TOKEN_SECRET must have at least ${MIN_SECRET_LENGTH} characters`);
  return new SignJWT()
    .setProtectedHeader({ alg: MEDIA_TOKEN_ALGORITHM })
    .setAudience(MEDIA_TOKEN_AUDIENCE)
    .setExpirationTime(new Date(now() + MEDIA_TOKEN_LIFETIME_MS))
    .sign(Buffer.from(secret));
}
