import { BaseSequencer, type TestSpecification } from 'vitest/node';

const SLOW_FILES = ['test/content/exercises.test.ts', 'test/state/simulation.test.ts'];

const isSlow = ({ moduleId }: TestSpecification) => SLOW_FILES.some((file) => moduleId.endsWith(file));

/** With no recorded durations, Vitest sorts by file size. `SLOW_FILES` are small, so they would run last, on one core. */
export class SlowFilesFirstSequencer extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const sortedFiles = await super.sort(files);
    return [...sortedFiles.filter(isSlow), ...sortedFiles.filter((file) => !isSlow(file))];
  }
}
