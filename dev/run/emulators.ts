import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import firebaseConfig from '../../firebase.dev.json' with { type: 'json' };
import { LOOPBACK, PORTS, PROJECT_ID } from '../addresses';
import type { Run } from './command';
import { inRoot } from './paths';
import { startProgram } from './program';

export const EMULATOR_PORTS = [
  ...Object.entries(firebaseConfig.emulators).flatMap(([name, settings]) =>
    typeof settings === 'object' && 'port' in settings ? [{ name, port: settings.port }] : [],
  ),
  { name: 'firestore', port: firebaseConfig.emulators.firestore.websocketPort },
];

/** Without it, Google's libraries look for a cloud metadata server. */
const NO_METADATA_SERVER_ENV = { METADATA_SERVER_DETECTION: 'none' };

/** Points the Admin SDK at the emulators. */
export const EMULATOR_ENV = {
  ...NO_METADATA_SERVER_ENV,
  GCLOUD_PROJECT: PROJECT_ID,
  FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${PORTS.auth}`,
  FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${PORTS.firestore}`,
};

/**
 * Keeps the CLI off the network and away from the developer's own login: it gets settings of its own, in which the
 * message of the day was just fetched, and may not ask npm for newer versions.
 */
async function createOfflineCliEnv(configHome: string) {
  const configDirectory = path.join(configHome, 'configstore');
  await mkdir(configDirectory, { recursive: true });
  await writeFile(path.join(configDirectory, 'firebase-tools.json'), JSON.stringify({ motd: { fetched: Date.now() } }));
  return {
    ...NO_METADATA_SERVER_ENV,
    XDG_CONFIG_HOME: configHome,
    NO_UPDATE_NOTIFIER: '1',
    npm_config_offline: 'true',
  };
}

/** The default of 10 seconds is too short on a machine that is also bundling the app. */
const FUNCTIONS_DISCOVERY_TIMEOUT = '120';

export async function startEmulators(run: Run, dataDir: string): Promise<void> {
  await startProgram(run, {
    name: 'The Firebase emulators',
    command: 'firebase',
    args: [
      'emulators:start',
      '--only=auth,firestore,functions',
      `--project=${PROJECT_ID}`,
      `--config=${inRoot('firebase.dev.json')}`,
      `--import=${path.join(dataDir, 'emulators')}`,
      '--export-on-exit',
    ],
    cwd: dataDir,
    env: { ...(await createOfflineCliEnv(path.join(dataDir, 'cli'))), FUNCTIONS_DISCOVERY_TIMEOUT },
    logFile: path.join(dataDir, 'emulators.log'),
    readyText: 'All emulators ready',
  });
}
