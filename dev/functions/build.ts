import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { buildPage } from '../../admin/commands/buildPage';
import { bundleFunctions } from '../../functions/commands/bundle';
import { DEV_MEDIA_TOKEN_SECRET } from '../mediaTokenSecret';

export async function buildDevFunctions(): Promise<void> {
  // The emulator reads this file in place of the project's secrets.
  await writeFile(join(import.meta.dirname, '.secret.local'), `MEDIA_TOKEN_SECRET=${DEV_MEDIA_TOKEN_SECRET}\n`);
  await bundleFunctions({
    entry: join(import.meta.dirname, 'index.ts'),
    pages: {
      console: await buildPage(join(import.meta.dirname, '../console/index.ts')),
      account: await buildPage(join(import.meta.dirname, '../account/index.ts')),
    },
    outdir: join(import.meta.dirname, 'lib'),
    // The CLI loads the bundle with an environment of its own, in which the Admin SDK would look for a cloud around it.
    banner: { js: "'use strict'; process.env.METADATA_SERVER_DETECTION = 'none';" },
  });
}
