import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import express from 'express';
import { createMediaLibrary } from '../../dev/media/library';

/** Serves a media library with an empty cache on a free port. */
export async function startMediaServer(options = {}) {
  const cacheDir = await mkdtemp(path.join(tmpdir(), 'aplomb-media-'));
  const library = createMediaLibrary({ cacheDir, ...options });
  const server = express().use(library.router).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    library,
    fetchMedia: (id, init) => fetch(`http://127.0.0.1:${server.address().port}/${id}`, init),
    async close() {
      server.close().closeAllConnections();
      await library.close();
      await rm(cacheDir, { recursive: true });
    },
  };
}
