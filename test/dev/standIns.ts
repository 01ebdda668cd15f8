import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import axios from 'axios';
import { onTestFinished } from 'vitest';
import { LOOPBACK } from '../../dev/addresses';
import { startStandInServer } from '../../dev/server/standInServer';

/** A stand-in server for one test, on a free port. Every media file holds the word "media". */
export async function startStandIns({
  listFreeMediaIds = async () => [],
  dataDirectory = mkdtempSync(path.join(tmpdir(), 'aplomb-')),
} = {}) {
  const server = await startStandInServer({
    port: 0,
    storeFile: path.join(dataDirectory, 'store.json'),
    media: (_, response) => response.send('media'),
    listFreeMediaIds,
  });
  const stop = async () => server.close().closeAllConnections();
  onTestFinished(() => stop().then(() => rmSync(dataDirectory, { recursive: true, force: true })));

  const url = `http://${LOOPBACK}:${server.address().port}`;
  return {
    url,
    http: axios.create({ baseURL: url, validateStatus: null, maxRedirects: 0 }),
    stop,
    restart: () => stop().then(() => startStandIns({ listFreeMediaIds, dataDirectory })),
  };
}
