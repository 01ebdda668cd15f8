import type { Router } from 'express';
import moment from 'moment';
import { indexEdition } from '../../src/domain/catalogue/catalogue';
import { createEdition, type AuthoredCatalogue } from '../../src/domain/catalogue/edition';
import type { MediaLibrary } from '../media/library';
import { TEST_ACCOUNTS } from '../server/accounts';
import { adminApp } from './adminApp';
import { openMediaLibrary, startBackend } from './backend';
import type { Run } from './command';
import { buildWebBundle, startExpo } from './expo';
import { restoreSessions } from './restoreSessions';
import { publishAsEditor } from './seed/editor';
import { openLearner } from './seed/learner';

interface StackOptions {
  catalogue: AuthoredCatalogue;
  dataDirectory: string;
  /** The address at which devices reach this computer. */
  host: string;
  onStepDone: (stepName: string) => void;
}

async function startSeededBackend(run: Run, mediaRouter: Router, options: StackOptions) {
  const { catalogue, dataDirectory, onStepDone } = options;
  await startBackend(run, dataDirectory, mediaRouter);
  await restoreSessions(adminApp);
  await publishAsEditor(catalogue);
  const subscriber = await openLearner(TEST_ACCOUNTS.subscriber.email);
  await subscriber.subscribe('subscriber');
  await subscriber.addHistory(indexEdition(createEdition(catalogue, 'en')), moment().format(moment.HTML5_FMT.DATE));
  onStepDone('Emulators, catalogue and test accounts');
}

async function startApp(run: Run, { dataDirectory, host, onStepDone }: StackOptions) {
  await startExpo(run, dataDirectory, host);
  if (await buildWebBundle()) onStepDone('The app');
  else console.error(`  ✗ The web bundle failed to build. See expo.log in ${dataDirectory}.`);
}

/** Resolves once the first class can be started. */
export async function startDevStack(run: Run, options: StackOptions): Promise<MediaLibrary> {
  const library = openMediaLibrary(run);
  await Promise.all([
    startSeededBackend(run, library.router, options),
    startApp(run, options),
    library.ready(library.startupIds).then(() => options.onStepDone('Video and sound for the first class')),
  ]);
  return library;
}
