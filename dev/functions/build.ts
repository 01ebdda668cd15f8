import { join } from 'node:path';
import { bundleFunctions } from '../../functions/commands/bundle';

export function buildDevFunctions(): Promise<void> {
  return bundleFunctions({
    entry: join(import.meta.dirname, 'index.ts'),
    outdir: join(import.meta.dirname, 'lib'),
    // The CLI loads the bundle with an environment of its own, in which the Admin SDK would look for a cloud around it.
    banner: { js: "'use strict'; process.env.METADATA_SERVER_DETECTION = 'none';" },
  });
}
