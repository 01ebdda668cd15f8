import { DEV_MEDIA_TOKEN_SECRET } from '../../dev/mediaTokenSecret';
import { signMediaToken } from '../../functions/src/mediaToken';

/** With the defaults, a token that the stand-in media host accepts. */
export function signDevMediaToken({ secret = DEV_MEDIA_TOKEN_SECRET, ageMs = 0 } = {}) {
  return signMediaToken({ getMediaTokenSecret: () => secret, now: () => Date.now() - ageMs });
}
