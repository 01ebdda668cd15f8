import { once } from 'node:events';
import { expect, test as base } from '@playwright/test';
import { buildSync } from 'esbuild';
import express from 'express';
import { LOOPBACK } from '../../dev/addresses';
import { inRoot } from '../../dev/run/paths';
import { MEDIA_STORE_CONTRACT } from '../contracts/mediaStore';

const FILES = [
  { mediaId: 'piano-waltz', bytes: 40_000 },
  { mediaId: 'video-plie', bytes: 2_000_000 },
];

const TOKEN = 'media-token';

const [bundle] = buildSync({
  bundle: true,
  write: false,
  stdin: {
    resolveDir: inRoot('dev/app/media'),
    contents: `
      import { openDownloadStorage } from './deviceStorage.web';
      import { createMediaStore } from './mediaStore';
      const server = { addressOf: async (path) => location.origin + path, switches: async () => ({}), call: async () => {} };
      window.store = createMediaStore(server, openDownloadStorage());`,
  },
}).outputFiles;

/** Sends half of each file, and then the rest unless `halfway` has other plans for it. */
function createHost(halfway) {
  return express()
    .get('/', (_, response) => response.send('<script src="/store.js"></script>'))
    .get('/store.js', (_, response) => response.type('js').send(bundle.text))
    .get('/media/:id', ({ params: { id }, query }, response) => {
      if (query.token !== TOKEN) return void response.sendStatus(401);
      const half = Buffer.alloc(FILES.find(({ mediaId }) => mediaId === id).bytes / 2);
      const goOn = halfway.get(id) ?? (() => response.end(half));
      response.set('Content-Length', `${half.length * 2}`).write(half, () => goOn(response));
    });
}

/** The page's MediaStore, as one that can be called from here. */
function storeIn(page) {
  const remote = (method) => (mediaId) => page.evaluate(([method, id]) => window.store[method](id), [method, mediaId]);
  return {
    getStreamUrl: (mediaId, { token }) =>
      page.evaluate(([id, token]) => window.store.getStreamUrl(id, { token }), [mediaId, token]),
    localPath: remote('localPath'),
    listMediaIds: remote('listMediaIds'),
    remove: remote('remove'),
    async download(exerciseId, { mediaIds, token, signal, onProgress }) {
      signal.onabort = () => page.evaluate(() => window.cancel.abort());
      const result = await page.evaluate(
        ([exerciseId, mediaIds, token]) => {
          const { cancel, progress } = Object.assign(window, { cancel: new AbortController(), progress: [] });
          return window.store.download(exerciseId, {
            mediaIds,
            token,
            signal: cancel.signal,
            onProgress: (to) => progress.push(to),
          });
        },
        [exerciseId, mediaIds, token],
      );
      for (const fraction of await page.evaluate(() => window.progress)) onProgress(fraction);
      return result;
    },
  };
}

const test = base.extend({
  async rig({ page, context }, use) {
    const halfway = new Map();
    const host = createHost(halfway).listen(0, LOOPBACK);
    await once(host, 'listening');
    const origin = `http://${LOOPBACK}:${host.address().port}`;
    const devTools = await context.newCDPSession(page);
    await page.clock.install();
    await page.goto(origin);

    await use({
      store: storeIn(page),
      relaunch: () => page.reload().then(() => storeIn(page)),
      token: TOKEN,
      files: FILES,
      fetchStatus: async (url) => (await page.request.get(url)).status(),
      bytesAt: (localPath) => page.evaluate(async (url) => (await (await fetch(url)).blob()).size, localPath),
      filesOnDevice: () => page.evaluate(async () => (await (await caches.open('aplomb-media')).keys()).length),
      cutDuring: (mediaId) => halfway.set(mediaId, (response) => response.destroy()),
      async stallDuring(mediaId) {
        halfway.set(mediaId, () => {});
        const stalledAt = (FILES.findIndex((file) => file.mediaId === mediaId) + 0.5) / FILES.length;
        await page.waitForFunction((fraction) => window.progress?.includes(fraction), stalledAt);
      },
      passTime: (ms) => page.clock.fastForward(ms),
      fillDisk: () => devTools.send('Storage.overrideQuotaForOrigin', { origin, quotaSize: FILES[1].bytes / 2 }),
    });
    host.close().closeAllConnections();
  },
});

for (const [name, check] of Object.entries(MEDIA_STORE_CONTRACT)) test(name, ({ rig }) => check(rig, expect));
