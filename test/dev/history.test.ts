import { expect, test } from 'vitest';
import { createSampleHistory } from '../../dev/run/seed/history';
import { EMPTY_CATALOGUE } from '../../src/domain/catalogue/catalogue';
import { deriveEnrollments } from '../../src/domain/goals/enrollment';
import { streakOf } from '../../src/domain/streak';
import { validateRecords } from '../../functions/src/sync/validateRecords';
import { MAX_SYNC_RECORDS } from '../../src/domain/sync/protocol';
import { CATALOGUE } from '../browser/support/catalogue';

const TODAY = '2027-04-10';
const history = createSampleHistory(CATALOGUE, TODAY);

test('the subscriber’s history is valid, and fits one sync', () => {
  const { records, refused } = validateRecords(history);
  expect(refused).toEqual([]);
  expect(records.length).toBeLessThanOrEqual(MAX_SYNC_RECORDS);
  expect(new Set(history.logs.map(({ id }) => id)).size).toBe(history.logs.length);
});

test('the subscriber has finished one goal, is on day 9 of another, and has a streak to keep today', () => {
  const runs = deriveEnrollments(
    { ...history, activeGoal: history.activeGoals[0] },
    (id) => CATALOGUE.getProgramme(id).days,
  );
  expect(runs).toMatchObject([
    { programmeId: 'posture-14', state: 'completed', startedAt: '2027-01-09' },
    { programmeId: 'splits-14', state: 'active', currentDay: 9 },
  ]);
  expect(streakOf(history.logs, TODAY)).toMatchObject({ current: 7, trainedToday: false });
});

test('an empty catalogue gives no classes', () => {
  expect(createSampleHistory(EMPTY_CATALOGUE, TODAY)).toMatchObject({ logs: [], enrollments: [], activeGoals: [] });
});
