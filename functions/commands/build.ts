import { join } from 'node:path';
import { buildPage } from '../../admin/commands/buildPage';
import { findSettingErrors, loadSettings } from '../../scripts/release/settings';
import { bundleFunctions } from './bundle';

const resolveFromRoot = (path: string) => join(import.meta.dirname, '../..', path);

const settings = loadSettings(resolveFromRoot('.env'));
if (findSettingErrors(settings).length > 0)
  console.warn('Some settings are missing or invalid. Run: npm run release:check');

await bundleFunctions({
  entry: resolveFromRoot('functions/src/index.ts'),
  pages: {
    console: await buildPage(resolveFromRoot('admin/index.ts'), settings),
    account: await buildPage(resolveFromRoot('account/index.ts'), settings),
  },
  define: { 'process.env.CONSOLE_MEDIA_URL': JSON.stringify(settings.CONSOLE_MEDIA_URL) },
  outdir: resolveFromRoot('functions/lib'),
});
