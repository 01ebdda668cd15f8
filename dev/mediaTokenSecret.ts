/** Shared by the emulated API, which signs media tokens, and the stand-in media host, which verifies them. */
export const DEV_MEDIA_TOKEN_SECRET = 'media-token-secret-for-local-development-only';
