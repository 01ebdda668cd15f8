import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import * as v from 'valibot';
import { computeTimeline } from '../../../content/timeline';
import { LANGUAGES } from '../../../src/domain/language';
import { findDuplicateExercises } from '../dancer/checks/duplicates';
import { formatProblem, validateExercise, validateLayout } from '../dancer/checks/validateExercise';
import { EXERCISES_DIRECTORY, loadEntries, sampleEntries } from '../dancer/sheets/entries';
import { createExerciseBlocks } from '../dancer/sheets/exerciseBlocks';
import { createPoseBlocks } from '../dancer/sheets/poseBlocks';
import { drawSheets, type Block } from '../dancer/sheets/sheet';

function createNumberSchema(option: string, min: number, max: number) {
  const message = `--${option} takes a number from ${min} to ${max}`;
  return v.pipe(v.string(), v.transform(Number), v.number(message), v.minValue(min, message), v.maxValue(max, message));
}

const { values: options, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    out: { type: 'string', default: '.cache/sheets' },
    zoom: { type: 'string', default: '1' },
    language: { type: 'string', default: 'en' },
    sample: { type: 'string' },
    seed: { type: 'string', default: '1' },
    check: { type: 'boolean', default: false },
    passing: { type: 'boolean', default: false },
    poses: { type: 'boolean', default: false },
  },
});
const zoom = v.parse(createNumberSchema('zoom', 0.5, 4), options.zoom);
const sampleSize = v.parse(v.optional(createNumberSchema('sample', 1, 10_000)), options.sample);
const language = v.parse(v.picklist(LANGUAGES, `--language takes ${LANGUAGES.join(', ')}`), options.language);

const sources = positionals.length > 0 || options.poses ? positionals : [EXERCISES_DIRECTORY];
const loadedEntries = [...new Set((await Promise.all(sources.map(loadEntries))).flat())];
const entries = sampleSize ? sampleEntries(loadedEntries, sampleSize, options.seed) : loadedEntries;

let problemCount = 0;
function report(heading: string, problems: string[]): void {
  problemCount += problems.length;
  console.log([heading, ...problems].join('\n  ✗ '));
}

async function writeSheets(name: string, blocks: Block[]): Promise<void> {
  await mkdir(options.out, { recursive: true });
  for (const [index, sheet] of drawSheets(blocks).entries()) {
    const file = join(options.out, index === 0 ? `${name}.png` : `${name}.${index + 1}.png`);
    await writeFile(file, await sheet.encode('png'));
    console.log(`  ${file}`);
  }
}

if (options.poses) await writeSheets('poses', createPoseBlocks(zoom));
const solvableEntries = entries.filter((entry) => validateLayout(entry).length === 0);
for (const entry of entries) {
  report(`${entry.id}: ${computeTimeline(entry).durationSec} s`, validateExercise(entry).map(formatProblem));
  if (!options.check && solvableEntries.includes(entry)) {
    await writeSheets(entry.id, createExerciseBlocks(entry, { zoom, language, showsPassingKeys: options.passing }));
  }
}
report(`${entries.length} exercises`, findDuplicateExercises(solvableEntries));
console.log(`${problemCount} problems`);
process.exitCode = problemCount > 0 ? 1 : 0;
