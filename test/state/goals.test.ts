import { expect, test } from 'vitest';
import { DAY_MS } from '../../src/domain/days';
import { beginAttempt, endAttempt } from '../../src/state/actions/attempts';
import { pauseGoal, restartGoal, startGoal } from '../../src/state/actions/goals';
import { refresh } from '../../src/state/actions/refresh';
import { selectEnrollments, selectIsShortened } from '../../src/state/selectors/goals';
import { selectLogs, selectStreak } from '../../src/state/selectors/learner';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { markExercisesPlayed, getGoal, getTodayPlan, takeClass } from '../support/training';

async function launchWithSplitsGoal(time = {}) {
  const phone = createFakeDevice(time);
  const app = await phone.launch();
  await flushPromises();
  app.dispatch(startGoal('splits'));
  const trainDays = (days) => {
    for (let day = 0; day < days; day++) {
      takeClass(app);
      phone.clock.set(phone.clock.now() + DAY_MS);
      phone.setForeground(true);
    }
  };
  return { phone, app, trainDays };
}

const getEnrollmentStates = (app) =>
  selectEnrollments(app.getState(), app.services.serverData.getCatalogue()).map(
    ({ programmeId, state }) => `${programmeId} ${state}`,
  );

test('80% of day 1 moves the goal to day 2, and a second class that day moves it no further', async () => {
  const { app } = await launchWithSplitsGoal();
  takeClass(app, 4);
  expect(getGoal(app)).toMatchObject({ daysUntilDue: 1, enrollment: { currentDay: 2 } });
  expect(takeClass(app)).toMatchObject({ completed: true, advanced: false });
  expect(getGoal(app).enrollment.currentDay).toBe(2);
});

test('repeating an earlier day does not move the goal on', async () => {
  const { app, trainDays } = await launchWithSplitsGoal();
  trainDays(2);
  app.dispatch(endAttempt(markExercisesPlayed(app.dispatch(beginAttempt({ ...getTodayPlan(app), dayIndex: 1 })))));
  expect(getGoal(app)).toMatchObject({ daysUntilDue: 0, enrollment: { currentDay: 3 } });
});

test('the goal advances once on the 25-hour day, and the streak runs through it', async () => {
  const { phone, app } = await launchWithSplitsGoal({ now: '2027-10-30T10:00:00+02:00' });
  takeClass(app);
  for (const instant of ['2027-10-31T00:30:00+02:00', '2027-10-31T23:40:00+01:00', '2027-11-01T10:00:00+01:00']) {
    phone.clock.set(instant);
    takeClass(app);
  }
  expect(selectStreak(app.getState()).current).toBe(3);
  expect(getGoal(app).enrollment.currentDay).toBe(4);
});

test('a class from 23:57 to 00:02 is one five-minute log on the day it began', async () => {
  const { phone, app } = await launchWithSplitsGoal({ now: '2027-03-01T23:57:00+01:00' });
  const attempt = app.dispatch(beginAttempt(getTodayPlan(app)));
  phone.clock.advance(5 * 60_000);
  app.dispatch(endAttempt(markExercisesPlayed(attempt)));
  expect(selectLogs(app.getState())).toMatchObject([{ localDate: '2027-03-01', durationSec: 300 }]);
  expect(getGoal(app)).toMatchObject({ daysUntilDue: 0, enrollment: { lastCompletedOn: '2027-03-01' } });
});

test('a Monday morning streak lives through Tuesday and ends at midnight while the app is open', async () => {
  const { phone, app } = await launchWithSplitsGoal({ now: '2027-03-01T07:00:00+01:00' });
  takeClass(app);
  phone.clock.set('2027-03-02T21:00:00+01:00');
  phone.setForeground(true);
  expect(selectStreak(app.getState()).current).toBe(1);
  phone.clock.advance(3 * 3_600_000 + 30_000);
  expect(selectStreak(app.getState())).toMatchObject({ current: 0, best: 1 });
});

test('switching to another goal pauses the first, which resumes on the day it had reached', async () => {
  const { app, trainDays } = await launchWithSplitsGoal();
  trainDays(4);
  app.dispatch(startGoal('posture'));
  expect(getEnrollmentStates(app)).toEqual(['splits paused', 'posture active']);
  app.dispatch(startGoal('splits'));
  expect(getGoal(app).enrollment).toMatchObject({ programmeId: 'splits', currentDay: 5 });
});

test('a paused goal stays the current one', async () => {
  const { app, trainDays } = await launchWithSplitsGoal();
  trainDays(4);
  app.dispatch(pauseGoal());
  expect(getGoal(app)).toMatchObject({ status: 'paused', enrollment: { currentDay: 5 } });
});

test('three missed days raise the question and reset nothing; resuming answers it', async () => {
  const { phone, app, trainDays } = await launchWithSplitsGoal();
  trainDays(2);
  const lapsedByDay = [1, 2, 3].map(() => {
    phone.clock.set(phone.clock.now() + DAY_MS);
    phone.setForeground(true);
    return getGoal(app).isLapsed;
  });
  expect(lapsedByDay).toEqual([false, false, true]);
  expect(getGoal(app, false)).toMatchObject({ isLocked: true, isLapsed: false });
  app.dispatch(startGoal('splits'));
  expect(getGoal(app)).toMatchObject({ isLapsed: false, enrollment: { currentDay: 3 } });
});

test.each([
  ['a class', takeClass],
  ['resuming', (app) => app.dispatch(startGoal('splits'))],
])('%s with the clock a year ahead does not suppress the missed-days prompt', async (_, act) => {
  const { phone, app } = await launchWithSplitsGoal();
  const startedAt = phone.clock.now();
  phone.clock.set(startedAt + 365 * DAY_MS);
  act(app);
  phone.clock.set(startedAt + 5 * DAY_MS);
  phone.setForeground(true);
  expect(getGoal(app).isLapsed).toBe(true);
});

test('restarting goes back to day 1 and keeps the history', async () => {
  const { app, trainDays } = await launchWithSplitsGoal();
  trainDays(3);
  app.dispatch(restartGoal('splits'));
  expect(getGoal(app).enrollment.currentDay).toBe(1);
  expect(getEnrollmentStates(app)).toEqual(['splits abandoned', 'splits active']);
  expect(selectLogs(app.getState())).toHaveLength(3);
});

test('the last day completes the goal, which can then be taken again', async () => {
  const { app, trainDays } = await launchWithSplitsGoal();
  trainDays(14);
  expect(getGoal(app).status).toBe('completed');
  app.dispatch(startGoal('splits'));
  expect(getEnrollmentStates(app)).toEqual(['splits completed', 'splits active']);
});

test.each([
  [3, true],
  [2, false],
])('with %i days done when an editor cuts the goal to 3, selectIsShortened ends as %s', async (dayCount, expected) => {
  const { phone, app, trainDays } = await launchWithSplitsGoal();
  trainDays(dayCount);
  const goal = phone.server.published.programmes.find(({ id }) => id === 'splits');
  Object.assign(goal, { days: 3, plan: goal.plan.slice(0, 3) });
  await flushPromises();
  await app.dispatch(refresh());
  trainDays(3 - dayCount);
  expect(selectIsShortened(app.getState(), getGoal(app).enrollment)).toBe(expected);
});
