import { formatMediaUrl } from '../src/domain/mediaAccess';
import { RELEASE_SETTINGS } from './session/releaseSettings';
import { startConsole } from './startConsole';

// esbuild inlines this variable at build time.
const mediaUrlTemplate = process.env.CONSOLE_MEDIA_URL;

void startConsole({
  ...RELEASE_SETTINGS,
  getMediaUrl: mediaUrlTemplate ? (mediaId, token) => formatMediaUrl(mediaUrlTemplate, mediaId, token) : null,
});
