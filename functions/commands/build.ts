import { join } from 'node:path';
import { bundleFunctions } from './bundle';

const root = join(import.meta.dirname, '../..');

await bundleFunctions({ entry: join(root, 'functions/src/index.ts'), outdir: join(root, 'functions/lib') });
