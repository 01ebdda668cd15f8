import type { Programme } from '../catalogue/programme';
import { LEVELS, type Level } from '../catalogue/vocabulary';
import { findEnrollment, type Enrollment } from '../goals/enrollment';

const SUGGESTIONS = 2;

/** What to offer when a goal is finished: goals left half done, then new ones, those within the learner's level first. */
export function nextGoals(goals: readonly Programme[], enrollments: readonly Enrollment[], level: Level): Programme[] {
  const stateOf = (goal: Programme) => findEnrollment(enrollments, goal.id)?.state;
  const stretchOf = (goal: Programme) => Math.max(0, LEVELS.indexOf(goal.level) - LEVELS.indexOf(level));
  const untried = goals.filter((goal) => !stateOf(goal)).sort((a, b) => stretchOf(a) - stretchOf(b));
  return [...goals.filter((goal) => stateOf(goal) === 'paused'), ...untried].slice(0, SUGGESTIONS);
}
