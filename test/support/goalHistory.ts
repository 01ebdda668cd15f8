import { addDays } from '../../src/domain/days';
import { saveRecords } from '../../src/state/actions/records';
import { selectOwner } from '../../src/state/selectors/learner';
import { selectToday } from '../../src/state/selectors/deviceStatus';
import { recordsWritten } from '../../src/state/slices/learners';
import { createAuthoredCatalogue, createLog } from './builders';
import { createFakeServer } from './fakeServer';

/** A server on which the goal `splits` advises three classes a week. */
export function createWeeklyCourseServer() {
  const published = createAuthoredCatalogue();
  published.programmes.find(({ id }) => id === 'splits').daysPerWeek = 3;
  return createFakeServer({ published });
}

export function seedLogs(store, logs) {
  const records = logs.map((record) => ({ kind: 'logs', record }));
  store.dispatch(recordsWritten({ owner: selectOwner(store.getState()), records }));
}

/** Activates a goal, with its first `daysDone` days completed on consecutive dates that end `daysAgo` days ago. */
export function seedGoalHistory(store, { programmeId = 'splits', daysDone = 1, daysAgo = 1 } = {}) {
  const startedAt = addDays(selectToday(store.getState()), 1 - daysDone - daysAgo);
  const enrollmentId = `enrollment-${programmeId}`;
  store.dispatch(saveRecords('enrollments', { id: enrollmentId, programmeId, startedAt, closed: false }));
  store.dispatch(saveRecords('activeGoals', { id: 'active', programmeId, since: startedAt }));
  const logs = Array.from({ length: daysDone }, (_, index) =>
    createGoalLog({ id: enrollmentId, programmeId, startedAt }, index + 1),
  );
  seedLogs(store, logs);
}

/** The log that completes `dayIndex` of `enrollment`, on the date that it has when no day is missed. */
export function createGoalLog({ id: enrollmentId, programmeId, startedAt }, dayIndex) {
  const localDate = addDays(startedAt, dayIndex - 1);
  return createLog({ source: 'goal', programmeId, enrollmentId, dayIndex, localDate, advanced: true });
}
