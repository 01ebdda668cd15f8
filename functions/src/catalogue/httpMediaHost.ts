import { formatMediaUrl } from '../../../src/domain/mediaAccess';
import type { MediaHost } from '../ports';

/** `urlTemplate` has the placeholders `{id}` and `{token}`. */
export function createHttpMediaHost(urlTemplate: string): MediaHost {
  return {
    async hasMedia(mediaId, { token, signal }) {
      const response = await fetch(formatMediaUrl(urlTemplate, mediaId, token), { method: 'HEAD', signal });
      return response.ok;
    },
  };
}
