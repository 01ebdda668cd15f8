import { describe, expect, test } from 'vitest';
import { createInitialProgress } from '../../src/domain/player/playbackState';
import { nextGoals } from '../../src/domain/player/nextGoals';
import { mayResume } from '../../src/domain/player/resuming';

describe('a class that was cut off', () => {
  const savedAt = Date.parse('2027-03-01T23:30:00Z');
  const attempt = {
    localDate: '2027-03-01',
    savedAt,
    ...createInitialProgress([{ id: 'step-1' }, { id: 'withdrawn' }]),
  };
  const minutesLater = (minutes) => savedAt + minutes * 60_000;

  test('may go on all that day, and past midnight only within the hour', () => {
    expect(mayResume({ ...attempt, savedAt: minutesLater(-900) }, '2027-03-01', savedAt)).toBe(true);
    expect(mayResume(attempt, '2027-03-02', minutesLater(60))).toBe(true);
    expect(mayResume(attempt, '2027-03-02', minutesLater(61))).toBe(false);
  });
});

test('after a goal, a paused goal is offered first, then a new one within the learner’s level', () => {
  const levels = { done: 'beginner', hard: 'advanced', easy: 'beginner', half: 'advanced' };
  const goals = Object.entries(levels).map(([id, level]) => ({ id, level }));
  const enrollments = [
    { programmeId: 'done', state: 'completed' },
    { programmeId: 'half', state: 'paused' },
  ];
  expect(nextGoals(goals, enrollments, 'beginner').map(({ id }) => id)).toEqual(['half', 'easy']);
});
