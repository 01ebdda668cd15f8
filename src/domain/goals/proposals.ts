import type { Interest, Programme, TimeOfDay } from '../catalogue/programme';
import { LEVELS, type Level } from '../catalogue/vocabulary';
import { findEnrollment, type Enrollment } from './enrollment';

interface Taste {
  interest: Interest | null;
  level: Level;
}

/** The goals that answer the learner's interest come first, led by those within their level. The rest keep their order. */
export function goalsInOrder(goals: readonly Programme[], { interest, level }: Taste): Programme[] {
  const wanted = goals.filter((goal) => interest !== null && goal.interest === interest);
  const withinLevel = wanted.filter((goal) => LEVELS.indexOf(goal.level) <= LEVELS.indexOf(level));
  return [...new Set([...withinLevel, ...wanted, ...goals])];
}

/** The first goal that the learner has not completed, or the very first once they have completed them all. */
export function proposedGoal(
  goals: readonly Programme[],
  taste: Taste,
  enrollments: readonly Enrollment[],
): Programme | undefined {
  const ordered = goalsInOrder(goals, taste);
  return ordered.find((goal) => findEnrollment(enrollments, goal.id)?.state !== 'completed') ?? ordered[0];
}

/** What to dance while the goal's next day is locked. A daytime class suits any hour. */
export function freeSpecialFor(specials: readonly Programme[], timeOfDay: TimeOfDay): Programme | undefined {
  const free = specials.filter((special) => special.isFree);
  const meantFor = (time: TimeOfDay) => free.find((special) => special.timeOfDay === time);
  return meantFor(timeOfDay) ?? meantFor('daytime') ?? free[0];
}
