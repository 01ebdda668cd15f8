import type { MediaHost } from '../ports';

/** `urlTemplate` has `{id}` in place of the media id. */
export function createHttpMediaHost(urlTemplate: string): MediaHost {
  return {
    async hasMedia(mediaId, signal) {
      const response = await fetch(urlTemplate.replace('{id}', mediaId), { method: 'HEAD', signal });
      return response.ok;
    },
  };
}
