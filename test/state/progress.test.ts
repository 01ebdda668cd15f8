import { describe, expect, onTestFinished, test } from 'vitest';
import { startGoal } from '../../src/state/actions/goals';
import { removeLog, setWeeklyTarget } from '../../src/state/actions/progress';
import { selectLogs, selectStreak } from '../../src/state/selectors/learner';
import { selectTrainingDays, selectWeeklyTarget } from '../../src/state/selectors/progress';
import { createLog } from '../support/builders';
import { createFakeDevice } from '../support/fakeDevice';
import { seedLogs } from '../support/goalHistory';
import { dispatchAndWait, launchOtherDevice, launchSignedIn } from '../support/launchApp';
import { getGoal, takeClass } from '../support/training';

async function createStoreWithLogs(dates) {
  const store = await createFakeDevice().launch();
  onTestFinished(() => store.close());
  seedLogs(
    store,
    dates.map((localDate) => createLog({ localDate })),
  );
  return store;
}

test('training days are in date order when an earlier month is stored last', async () => {
  const store = await createStoreWithLogs(['2027-03-01', '2026-12-31']);
  expect(selectTrainingDays(store.getState()).map((day) => day.date)).toEqual(['2026-12-31', '2027-03-01']);
});

test('a new log does not regroup the other months', async () => {
  const store = await createStoreWithLogs(['2027-02-10']);
  const [februaryDay] = selectTrainingDays(store.getState());
  seedLogs(store, [createLog({ localDate: '2027-03-01' })]);

  const days = selectTrainingDays(store.getState());
  expect(days).toHaveLength(2);
  expect(days[0]).toBe(februaryDay);
});

describe('a removed class', () => {
  async function removeGoalDay() {
    const app = await launchSignedIn();
    app.dispatch(startGoal('splits'));
    await dispatchAndWait(app, removeLog(takeClass(app).id));
    return app;
  }

  test('leaves the training days and the streak', async () => {
    const app = await removeGoalDay();
    expect([app.select(selectTrainingDays), app.select(selectStreak).best]).toEqual([[], 0]);
  });

  test('keeps the goal day that it completed', async () => {
    expect(getGoal(await removeGoalDay()).enrollment.currentDay).toBe(2);
  });

  test('is also removed on another device', async () => {
    expect((await launchOtherDevice(await removeGoalDay())).select(selectLogs)).toEqual([]);
  });
});

test.each([
  ['raising the target keeps the earned week', [5]],
  ['trying out a lower target earns no other week', [1, 3]],
])('%s', async (_, targets) => {
  const store = await createStoreWithLogs(['2027-02-15', '2027-02-22', '2027-02-24', '2027-02-26']);
  for (const target of targets) store.dispatch(setWeeklyTarget(target));
  expect(selectWeeklyTarget(store.getState())).toMatchObject({ targetDays: targets.at(-1), weekStreak: 1 });
});
