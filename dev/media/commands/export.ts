import path from 'node:path';
import { Presets, SingleBar } from 'cli-progress';
import { createMediaLibrary } from '../library';
import { exportMedia } from '../library/export';

const [target, ...requestedIds] = process.argv.slice(2);
if (!target || target.startsWith('-')) {
  console.error('Usage: npm run media:export -- DIRECTORY [MEDIA_ID...]');
  process.exit(2);
}

// npm runs a script from the project root, and stores the caller's working directory in INIT_CWD.
const outputDirectory = path.resolve(process.env.INIT_CWD ?? '.', target);
const library = createMediaLibrary();
const ids = requestedIds.length > 0 ? [...new Set(requestedIds)] : library.allIds;
const progressBar = new SingleBar(
  { format: '{bar} {value}/{total} files, {duration_formatted}', noTTYOutput: true, notTTYSchedule: 10_000 },
  Presets.shades_classic,
);

try {
  progressBar.start(ids.length, 0);
  const failures = await exportMedia(library, { ids, outputDirectory, onProgress: () => progressBar.increment() });
  progressBar.stop();
  for (const { id, error } of failures) console.error(`Could not export ${id}: ${String(error)}`);
  console.log(`${ids.length - failures.length} of ${ids.length} files are in ${outputDirectory}`);
  process.exitCode = failures.length > 0 ? 1 : 0;
} catch (error) {
  progressBar.stop();
  console.error(`Could not export to ${outputDirectory}: ${String(error)}`);
  process.exitCode = 1;
} finally {
  await library.close();
}
