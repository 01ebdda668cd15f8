import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import type { RequestHandler } from 'express';
import { getFirestore } from 'firebase-admin/firestore';
import { LOCAL, PORTS } from '../addresses';
import { buildDevFunctions } from '../functions/build';
import { createExerciseFinder } from '../functions/exerciseFinder';
import { createMediaLibrary, type MediaLibrary } from '../media/library';
import { fetchFreeMediaIds } from '../server/mediaGuard';
import { startStandInServer } from '../server/standInServer';
import { adminApp } from './adminApp';
import type { Run } from './command';
import { startEmulators } from './emulators';

export function openMediaLibrary(run: Run): MediaLibrary {
  const library = createMediaLibrary({ findExercise: createExerciseFinder(getFirestore(adminApp)) });
  run.addCleanup(library.close);
  return library;
}

/** Starts the stand-in server and the emulators, which keep their data and logs in `dataDir`. */
export async function startBackend(run: Run, dataDir: string, media: RequestHandler): Promise<void> {
  await mkdir(dataDir, { recursive: true });
  const server = await startStandInServer({
    port: PORTS.standIns,
    storeFile: path.join(dataDir, 'store.json'),
    media,
    listFreeMediaIds: () => fetchFreeMediaIds(LOCAL.api),
  });
  run.addCleanup(() => server.close().closeAllConnections());
  await buildDevFunctions();
  await startEmulators(run, dataDir);
}
