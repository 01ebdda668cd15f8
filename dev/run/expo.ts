import path from 'node:path';
import axios from 'axios';
import { LOCAL, LOOPBACK, PORTS } from '../addresses';
import type { Run } from './command';
import { inRoot, ROOT } from './paths';
import { startProgram } from './program';

/** No account, telemetry, version check, network announcement or download of developer tools. */
export const OFFLINE_EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_UNSTABLE_HEADLESS: '1' };
export const EXPO = inRoot('node_modules/.bin/expo');

/** Serves the dev entry to devices that reach this computer as `host`. */
export function startExpo(run: Run, dataDir: string, host: string): Promise<void> {
  return startProgram(run, {
    name: 'Expo',
    command: EXPO,
    args: ['start', 'dev', `--port=${PORTS.app}`, host === LOOPBACK ? '--localhost' : '--lan'],
    cwd: ROOT,
    env: { ...OFFLINE_EXPO_ENV, EXPO_PUBLIC_DEV_HOST: host, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    logFile: path.join(dataDir, 'expo.log'),
    readyText: 'Waiting on',
  });
}

/** Requests the web bundle, so that the first visit does not wait for it. Resolves to whether it built. */
export async function buildWebBundle(): Promise<boolean> {
  const expo = axios.create({ baseURL: LOCAL.app, responseType: 'text', validateStatus: null });
  const script = /<script src="([^"]+)"/.exec((await expo.get<string>('/')).data)?.[1];
  return script !== undefined && (await expo.get(script)).status === 200;
}
