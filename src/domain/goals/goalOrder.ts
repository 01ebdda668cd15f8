import { INTERESTS, type Interest, type Programme } from '../catalogue/programme';
import { compareLevels } from '../catalogue/vocabulary';
import { groupBy } from '../groupBy';

export interface GoalGroup {
  interest: Interest | null;
  goals: Programme[];
}

/** The goals that `nextProgrammeId` leads to from `goal`, nearest first. Stops at a missing goal or a cycle. */
export function listSuccessors(goal: Programme, goals: readonly Programme[]): Programme[] {
  const findNext = ({ nextProgrammeId }: Programme) => goals.find(({ id }) => id === nextProgrammeId);
  const chain = [goal];
  for (let next = findNext(goal); next && !chain.includes(next); next = findNext(next)) chain.push(next);
  return chain.slice(1);
}

/** Sorts by level, except that no goal comes before one that leads to it. Ties keep their order. */
export function sortGoals(goals: readonly Programme[]): Programme[] {
  const goalsByLevel = [...goals].sort((a, b) => compareLevels(a.level, b.level));
  const visited = new Set<Programme>();
  function visitGoal(goal: Programme): Programme[] {
    if (visited.has(goal)) return [];
    visited.add(goal);
    const predecessors = goalsByLevel.filter(({ nextProgrammeId }) => nextProgrammeId === goal.id);
    return [...predecessors.flatMap(visitGoal), goal];
  }
  return goalsByLevel.flatMap(visitGoal);
}

/** The group of `firstInterest` leads, followed by ballet. Goals without an interest come last. */
export function groupGoalsByInterest(goals: readonly Programme[], firstInterest: Interest | null): GoalGroup[] {
  const goalsByInterest = groupBy(sortGoals(goals), ({ interest }) => interest);
  const interests = new Set([firstInterest ?? 'ballet', 'ballet', ...INTERESTS, null] as const);
  return [...interests]
    .map((interest) => ({ interest, goals: goalsByInterest.get(interest) ?? [] }))
    .filter((group) => group.goals.length > 0);
}
