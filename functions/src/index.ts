import { createHttpMediaHost } from './catalogue/httpMediaHost';
import { createFunctions } from './createFunctions';

// esbuild inlines this variable at build time.
const mediaUrlTemplate = process.env.CONSOLE_MEDIA_URL;

export const { api, account, editors, sweepDeletions } = createFunctions({
  verifier: null,
  mail: null,
  mediaHost: mediaUrlTemplate ? createHttpMediaHost(mediaUrlTemplate) : null,
});
