import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { buildPage } from '../../admin/commands/buildPage';
import { bundleFunctions } from './bundle';

const CONSOLE_SETTINGS = [
  'EXPO_PUBLIC_API_URL',
  'EXPO_PUBLIC_FIREBASE_API_KEY',
  'EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID',
  'CONSOLE_MEDIA_URL',
];

const resolveFromRoot = (path: string) => join(import.meta.dirname, '../..', path);

if (existsSync(resolveFromRoot('.env'))) process.loadEnvFile(resolveFromRoot('.env'));
const missingSettings = CONSOLE_SETTINGS.filter((name) => !process.env[name]);
if (missingSettings.length > 0) console.warn(`The editors’ console is built without ${missingSettings.join(', ')}.`);

const settings = Object.fromEntries(CONSOLE_SETTINGS.map((name) => [name, process.env[name] ?? '']));
await bundleFunctions({
  entry: resolveFromRoot('functions/src/index.ts'),
  consolePage: await buildPage(resolveFromRoot('admin/index.ts'), settings),
  outdir: resolveFromRoot('functions/lib'),
});
