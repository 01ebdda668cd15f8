import type { Exercise } from '../catalogue/exercise';
import { isOnFloor, getSection, type Section } from './sections';

const MIN_EXERCISE_COUNT = 10;
const MIN_MEAN_SECTION_SIZE = 2;
const STANDING_SECTIONS: readonly Section[] = ['warmUp', 'barre', 'centre'];

export interface OutlineEntry {
  section: Section;
  /** The index of the entry's first exercise in the class. */
  startIndex: number;
  exercises: Exercise[];
}

function getDisplayedSection(exercise: Exercise): Section {
  const section = getSection(exercise);
  return isOnFloor(exercise) && STANDING_SECTIONS.includes(section) ? 'floor' : section;
}

/** Groups consecutive `exercises` by section. Empty for a class too short or too mixed for headings to help. */
export function getClassOutline(exercises: readonly Exercise[]): OutlineEntry[] {
  const entries: OutlineEntry[] = [];
  for (const [index, exercise] of exercises.entries()) {
    const section = getDisplayedSection(exercise);
    const lastEntry = entries.at(-1);
    if (lastEntry?.section === section) lastEntry.exercises.push(exercise);
    else entries.push({ section, startIndex: index, exercises: [exercise] });
  }
  const requiredCount = Math.max(MIN_EXERCISE_COUNT, entries.length * MIN_MEAN_SECTION_SIZE);
  return exercises.length >= requiredCount ? entries : [];
}
