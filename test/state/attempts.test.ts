import { expect, test } from 'vitest';
import { getLocalStartTime } from '../../src/domain/records/sessionLog';
import { beginAttempt, endAttempt, endInterruptedAttempt, saveAttempt } from '../../src/state/actions/attempts';
import { selectAttempt, selectLogs } from '../../src/state/selectors/learner';
import { selectMilestones } from '../../src/state/selectors/progress';
import { createFakeDevice } from '../support/fakeDevice';
import { launchApp, relaunchApp } from '../support/launchApp';
import { getTodayPlan, markExercisesPlayed, takeClass } from '../support/training';

async function relaunchDuringClass() {
  const app = await launchApp();
  const attempt = app.dispatch(beginAttempt(getTodayPlan(app)));
  app.dispatch(saveAttempt({ ...markExercisesPlayed(attempt, 3), stepIndex: 3 }));
  return relaunchApp(app.phone, app);
}

test('a class that a kill interrupted keeps its position', async () => {
  expect((await relaunchDuringClass()).select(selectAttempt)).toMatchObject({ stepIndex: 3 });
});

test('an interrupted class that is ended twice is logged once', async () => {
  const app = await relaunchDuringClass();
  app.dispatch(endInterruptedAttempt());
  app.dispatch(endInterruptedAttempt());
  expect(app.select(selectLogs)).toMatchObject([{ durationSec: 180, completed: false }]);
});

test.each([
  ['Europe/Amsterdam', '2027-03-01T10:00:45'],
  ['America/New_York', '2027-03-01T04:00:45'],
  ['Asia/Kathmandu', '2027-03-01T14:45:45'],
])('a log keeps its local start time in %s', async (timeZone, expected) => {
  const app = await launchApp(createFakeDevice({ now: '2027-03-01T09:00:45Z', timeZone }));
  expect(getLocalStartTime(takeClass(app))).toBe(expected);
});

test('a log keeps the name of its class', async () => {
  const app = await launchApp();
  const attempt = app.dispatch(beginAttempt({ ...getTodayPlan(app), source: 'custom', name: 'Mondays' }));
  expect(app.dispatch(endAttempt(markExercisesPlayed(attempt))).name).toBe('Mondays');
});

test('a skipped exercise does not count towards Repertoire', async () => {
  const app = await launchApp();
  expect(takeClass(app, 4).completed).toBe(true);
  expect(app.select(selectMilestones).find(({ metric }) => metric === 'exercises').value).toBe(4);
});
