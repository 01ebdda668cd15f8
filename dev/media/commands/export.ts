import path from 'node:path';
import { Presets, SingleBar } from 'cli-progress';
import { createMediaLibrary } from '../library';
import { exportMedia } from '../library/export';

const [target, ...extra] = process.argv.slice(2);
if (!target || target.startsWith('-') || extra.length > 0) {
  console.error('Usage: npm run media:export -- FOLDER');
  process.exit(2);
}

// npm runs a script from the project's root, and keeps the folder where the command was typed in INIT_CWD.
const folder = path.resolve(process.env.INIT_CWD ?? '.', target);
const library = createMediaLibrary();
const bar = new SingleBar(
  { format: '{bar} {value}/{total} files, {duration_formatted}', noTTYOutput: true, notTTYSchedule: 10_000 },
  Presets.shades_classic,
);

try {
  bar.start(library.allIds.length, 0);
  const failures = await exportMedia(library, folder, () => bar.increment());
  bar.stop();
  for (const { id, error } of failures) console.error(`Could not export ${id}: ${String(error)}`);
  console.log(`${library.allIds.length - failures.length} of ${library.allIds.length} files are in ${folder}`);
  process.exitCode = failures.length > 0 ? 1 : 0;
} catch (error) {
  bar.stop();
  console.error(`Could not export to ${folder}: ${String(error)}`);
  process.exitCode = 1;
} finally {
  await library.close();
}
