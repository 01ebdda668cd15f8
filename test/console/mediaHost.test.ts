import { once } from 'node:events';
import express from 'express';
import { expect, onTestFinished, test } from 'vitest';
import { LOOPBACK } from '../../dev/addresses';
import { DEV_MEDIA_TOKEN_SECRET } from '../../dev/mediaTokenSecret';
import { createMediaGuard } from '../../dev/server/mediaGuard';
import { createHttpMediaHost } from '../../functions/src/catalogue/httpMediaHost';
import { createMediaChecker } from '../../functions/src/catalogue/mediaChecker';

/** No file on this host is free, as with media that is not published yet. */
async function startMediaHost() {
  const requestedIds = [];
  const server = express()
    .use(
      '/media',
      createMediaGuard(async () => []),
    )
    .head('/media/:id', ({ params: { id }, socket }, response) => {
      requestedIds.push(id);
      if (id === 'unreachable') socket.destroy();
      else response.sendStatus(id === 'present' ? 200 : 404);
    })
    .listen(0, LOOPBACK);
  await once(server, 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const mediaHost = createHttpMediaHost(`http://${LOOPBACK}:${server.address().port}/media/{id}?token={token}`);
  const backend = { mediaHost, getMediaTokenSecret: () => DEV_MEDIA_TOKEN_SECRET, now: Date.now };
  return { requestedIds, findMissingMedia: createMediaChecker(backend) };
}

test('an id is missing unless the media host confirms it', async () => {
  const { findMissingMedia } = await startMediaHost();

  expect(await findMissingMedia(['present', 'absent', 'unreachable'])).toEqual(['absent', 'unreachable']);
});

test('only unconfirmed ids are requested again', async () => {
  const { requestedIds, findMissingMedia } = await startMediaHost();
  await findMissingMedia(['present', 'absent']);

  await findMissingMedia(['present', 'absent']);

  expect(requestedIds.toSorted()).toEqual(['absent', 'absent', 'present']);
});
