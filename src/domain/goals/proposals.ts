import type { Programme, TimeOfDay } from '../catalogue/programme';
import { compareLevels } from '../catalogue/vocabulary';
import type { Preferences } from '../records/preferences';
import { findEnrollment, findLatestEnrollment, type Enrollment } from './enrollment';
import { listSuccessors, sortGoals } from './goalOrder';

/**
 * The goal to take next in each interest, best first. Leaves out a goal that is active or completed, and one that
 * leads to a completed goal.
 */
export function proposeGoals(
  goals: readonly Programme[],
  { interest, level }: Pick<Preferences, 'interest' | 'level'>,
  enrollments: readonly Enrollment[],
): Programme[] {
  const getState = (goal: Programme) => findEnrollment(enrollments, goal.id)?.state;
  const isCompleted = (goal: Programme) => getState(goal) === 'completed';
  const isCandidate = (goal: Programme) =>
    getState(goal) !== 'active' && ![goal, ...listSuccessors(goal, goals)].some(isCompleted);

  const lastCompletedId = findLatestEnrollment(enrollments.filter(({ state }) => state === 'completed'))?.programmeId;
  const currentPath = goals.filter(({ id }) => id === lastCompletedId).flatMap((goal) => listSuccessors(goal, goals));
  const nextIds = goals.filter(isCompleted).map(({ nextProgrammeId }) => nextProgrammeId);

  // In order of precedence. The higher score wins.
  const scorers: ((goal: Programme) => number)[] = [
    (goal) => Number(currentPath.includes(goal)),
    (goal) => Number(interest !== null && goal.interest === interest),
    (goal) => Number(nextIds.includes(goal.id) || getState(goal) === 'paused'),
    (goal) => Number(compareLevels(goal.level, level) <= 0),
    (goal) => -Math.abs(compareLevels(goal.level, level)),
  ];
  return sortGoals(goals)
    .filter(isCandidate)
    .sort((a, b) => scorers.reduce((order, getScore) => order || getScore(b) - getScore(a), 0))
    .filter((goal, _, ranked) => ranked.find((other) => other.interest === goal.interest) === goal);
}

/** The class to offer while the goal's next day is locked. A daytime special suits any hour. */
export function findFreeSpecial(specials: readonly Programme[], timeOfDay: TimeOfDay): Programme | undefined {
  const freeSpecials = specials.filter((special) => special.isFree);
  const findByTime = (time: TimeOfDay) => freeSpecials.find((special) => special.timeOfDay === time);
  return findByTime(timeOfDay) ?? findByTime('daytime') ?? freeSpecials[0];
}
