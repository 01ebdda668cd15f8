import { expect, test } from 'vitest';
import { nextGoals } from '../../src/domain/player/nextGoals';

test('after a goal, a paused goal is offered first, then a new one within the learner’s level', () => {
  const levels = { done: 'beginner', hard: 'advanced', easy: 'beginner', half: 'advanced' };
  const goals = Object.entries(levels).map(([id, level]) => ({ id, level }));
  const enrollments = [
    { programmeId: 'done', state: 'completed' },
    { programmeId: 'half', state: 'paused' },
  ];
  expect(nextGoals(goals, enrollments, 'beginner').map(({ id }) => id)).toEqual(['half', 'easy']);
});
