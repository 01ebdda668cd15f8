import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { computeTimeline } from '../../../content/timeline';
import { findLayoutProblems } from '../dancer/checks/keys';
import { findDuplicateExercises } from '../dancer/checks/likeness';
import { validateExercise } from '../dancer/checks/problems';
import { loadEntries, EXERCISES_DIRECTORY } from '../dancer/sheets/entries';
import { stripOf, vocabularyStrips } from '../dancer/sheets/strips';

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    out: { type: 'string', default: '.cache/sheets' },
    zoom: { type: 'string', default: '1' },
    check: { type: 'boolean', default: false },
    poses: { type: 'boolean', default: false },
  },
});
const zoom = Number(options.zoom);
if (!(zoom >= 0.5 && zoom <= 4)) throw new Error('--zoom takes a number from 0.5 to 4');

const names = positionals.length > 0 || options.poses ? positionals : [EXERCISES_DIRECTORY];
const entries = [...new Set((await Promise.all(names.map(loadEntries))).flat())];
const solvable = entries.filter(({ movement }) => findLayoutProblems(movement).length === 0);

let problemCount = 0;
function report(heading: string, problems: string[]): void {
  problemCount += problems.length;
  console.log([heading, ...problems].join('\n  ✗ '));
}
for (const entry of entries) report(`${entry.id}: ${computeTimeline(entry).durationSec} s`, validateExercise(entry));
report(`${entries.length} exercises`, findDuplicateExercises(solvable));
console.log(`${problemCount} problems`);
process.exitCode = problemCount > 0 ? 1 : 0;

if (!options.check) {
  const { drawSheets } = await import('../dancer/sheets/sheet');
  const strips = [...(options.poses ? vocabularyStrips() : []), ...solvable.map(stripOf)];
  await mkdir(options.out, { recursive: true });
  for (const [index, sheet] of drawSheets(strips, zoom).entries()) {
    const file = join(options.out, `sheet-${index + 1}.png`);
    await writeFile(file, await sheet.encode('png'));
    console.log(file);
  }
}
