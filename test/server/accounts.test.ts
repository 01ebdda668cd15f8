import { describe, expect, vi } from 'vitest';
import { addDays } from '../../src/domain/days';
import { RECORD_DESCRIPTORS } from '../../src/domain/records/kinds';
import { createLog, createMeasurement } from '../support/builders';
import { createGoalLog } from '../support/goalHistory';
import { readAllDocuments } from './support/documents';
import { measureFirestoreCost } from './support/firestoreCost';
import { loadFixture } from './support/storedFormats';
import { createRecordOfEachKind } from './support/records';
import { summarizeError, test } from './support/serverTest';

const createLogs = (length) => Array.from({ length }, () => createLog());

/** Returns the function that restores the backup. */
async function createBackup(db) {
  const documents = await readAllDocuments(db);
  return async () => {
    await db.recursiveDelete(db.collection('users'));
    await Promise.all(Object.entries(documents).map(([path, data]) => db.doc(path).set(data)));
  };
}

describe('a commit id', () => {
  test('stays valid after another device has written', async ({ learner }) => {
    const { cursor, commitId } = await learner.sync({ commitId: null, logs: createLogs(2) });
    const logs = createLogs(1);
    await learner.sync({ logs });

    expect(await learner.sync({ cursor, commitId })).toMatchObject({ reset: false, logs });
  });

  test('reveals a restore whose revisions have been reused', async ({ server, learner }) => {
    server.backend.now = () => 5000;
    await learner.sync({ logs: createLogs(5) });
    const restoreBackup = await createBackup(server.db);
    const { cursor, commitId } = await learner.sync({ commitId: null, logs: createLogs(5) });
    await restoreBackup();
    await learner.sync({ logs: createLogs(6) });

    expect(await learner.sync({ cursor, commitId })).toMatchObject({ reset: true, logs: { length: 11 } });
  });
});

test('a cursor from before a restore misses no later write, even without a commit id', async ({ server, learner }) => {
  const restoreBackup = await createBackup(server.db);
  const { cursor } = await learner.sync({ logs: createLogs(2) });
  await restoreBackup();
  const logs = createLogs(3);
  await learner.sync({ logs });

  expect((await learner.sync({ cursor })).logs).toEqual(logs);
});

describe('the quota', () => {
  const exerciseIds = Array(360).fill('x'.repeat(120));
  const createLargeClasses = (prefix) =>
    Array.from({ length: 12 }, (_, index) => ({ id: `${prefix}-${index}`, updatedAt: 1, name: 'Large', exerciseIds }));

  test('refuses the records past its byte count', async ({ learner }) => {
    const { cursor } = await learner.sync({ savedClasses: createLargeClasses('a') });
    const { refused } = await learner.sync({ cursor, savedClasses: createLargeClasses('b') });

    const reason = 'An account holds at most 5000 records and 1000000 bytes of savedClasses.';
    expect(refused).toEqual(['b-10', 'b-11'].map((id) => ({ kind: 'savedClasses', id, code: 'over-quota', reason })));
  });

  test('refuses the records past its record count', async ({ server, learner }) => {
    await learner.sync();
    const usage = { logs: { recordCount: RECORD_DESCRIPTORS.logs.quota.recordCount - 1, byteCount: 0 } };
    await server.db.doc(`users/${learner.uid}`).update({ usage });
    const [last, surplus] = createLogs(2);

    expect(await learner.sync({ logs: [last, surplus] })).toMatchObject({
      logs: [last],
      refused: [{ id: surplus.id }],
    });
  });

  test('allows a deletion in an account that is over it', async ({ server, learner }) => {
    const [savedClass] = createRecordOfEachKind().savedClasses;
    await learner.sync({ savedClasses: [savedClass] });
    await server.db
      .doc(`users/${learner.uid}`)
      .update({ usage: { savedClasses: { recordCount: 1e6, byteCount: 1e9 } } });
    const savedClasses = [{ ...savedClass, updatedAt: 2000, deletedAt: 2000 }];

    expect(await learner.sync({ savedClasses })).toMatchObject({ savedClasses, refused: [] });
  });
});

test('the cost of the profile does not depend on the number of logs', async ({ learner }) => {
  const records = createRecordOfEachKind();
  await learner.sync(records);
  const costWithOneLog = await measureFirestoreCost(() => learner.http.get('/me'));
  await learner.sync({
    logs: Array.from({ length: 40 }, (_, index) => createGoalLog(records.enrollments[0], index + 2)),
  });

  expect(await measureFirestoreCost(() => learner.http.get('/me'))).toEqual(costWithOneLog);
  expect((await learner.http.get('/me')).data.enrollments).toMatchObject([
    { currentDay: 42, lastCompletedOn: addDays('2027-03-01', 40), completedOn: { length: 41 } },
  ]);
});

test('a request whose Firestore call hangs gets 503 with Retry-After', async ({ server, learner }) => {
  server.backend.timeoutsMs.learner = 200;
  vi.spyOn(server.db, 'runTransaction').mockReturnValue(new Promise(() => {}));

  const response = await learner.http.post('/sync', {});

  expect([...summarizeError(response), response.headers['retry-after']]).toEqual([503, 'unavailable', '3']);
});

describe('an account in format 1', () => {
  const format1Test = test.extend({
    async owner({ server }, use) {
      await loadFixture(server.db, 1);
      await use(await server.learner('owner'));
    },
  });

  format1Test('gets a commit id before its first write', async ({ owner }) => {
    const { cursor, commitId } = await owner.sync({ commitId: null });

    expect(await owner.sync({ cursor, commitId })).toEqual({
      cursor,
      commitId,
      more: false,
      reset: false,
      refused: [],
    });
  });

  format1Test('has its records counted towards the quota', async ({ server, owner }) => {
    await owner.sync({ logs: createLogs(1) });

    expect((await server.db.doc('users/owner').get()).get('usage.logs.recordCount')).toBe(2);
  });

  format1Test('merges its measurement per field', async ({ owner }) => {
    const { measurements } = await owner.sync({ measurements: [createMeasurement({ sideMm: 400, updatedAt: 2000 })] });

    expect(measurements).toMatchObject([{ leftMm: 250, rightMm: 225.5, sideMm: 400 }]);
  });

  format1Test('serves a log whose start does not exist with a start on its date', async ({ server, owner }) => {
    const json = JSON.stringify(createLog({ id: 'day-1', startedAt: '2027-02-31T10:00:00+23' }));
    await server.db.doc('users/owner/records/logs.day-1').update({ json });

    expect((await owner.sync()).logs).toMatchObject([{ startedAt: '2027-03-01T12:00:00.000Z' }]);
  });
});
