import { expect, onTestFinished, test } from 'vitest';
import { selectTrainingDays } from '../../src/state/selectors/progress';
import { createLog } from '../support/builders';
import { createFakeDevice } from '../support/fakeDevice';
import { seedLogs } from '../support/goalHistory';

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
