import { expect } from 'vitest';
import { PAGE_SIZE } from '../../functions/src/sync/exchange';
import { RECORD_KINDS } from '../../src/domain/records/kinds';
import { MAX_SYNC_RECORDS } from '../../src/domain/sync/protocol';
import { createLog, createAuthoredCatalogue } from '../support/builders';
import { replaceCatalogue } from '../support/replaceCatalogue';
import { createRecordOfEachKind, uploadLogs } from './support/records';
import { measureFirestoreCost } from './support/firestoreCost';
import { summarizeError, test } from './support/serverTest';
import { readAllDocuments } from './support/documents';

const createLogs = (length) => Array.from({ length }, () => createLog());
const getSortedIds = (records) => records.map(({ id }) => id).sort();
const createLevelUpdate = (value, updatedAt) => ({ preferences: [{ id: 'level', updatedAt, value }] });

test('every kind of record reaches the same account on another device, and no other account', async ({
  server,
  learner,
}) => {
  const records = createRecordOfEachKind();
  const stranger = await server.learner();
  expect(new Set(Object.keys(records))).toEqual(new Set(RECORD_KINDS));

  const { cursor } = await learner.sync({ ...records, uid: stranger.uid, userId: stranger.uid });

  expect(await learner.sync()).toEqual({ ...records, cursor, more: false, refused: [] });
  expect(await stranger.sync({ uid: learner.uid })).toEqual({ cursor: 0, more: false, refused: [] });
});

test('a log that is sent twice at once, and again altered, is stored once as it first was', async ({ learner }) => {
  const log = createLog();
  await learner.sync();
  const [{ cursor }] = await Promise.all([learner.sync({ logs: [log] }), learner.sync({ logs: [log] })]);

  expect(await learner.sync({ logs: [{ ...log, durationSec: 1 }] })).toMatchObject({ logs: [log], cursor });
});

test.for([
  { rule: 'an earlier update is ignored', updatedAt: 1999, expected: createLevelUpdate('advanced', 2000) },
  { rule: 'a later update is stored', updatedAt: 2001, expected: createLevelUpdate('beginner', 2001) },
  {
    rule: 'a future timestamp is capped at server time',
    updatedAt: 9e12,
    expected: createLevelUpdate('beginner', 5000),
  },
])('$rule', async ({ updatedAt, expected }, { server, learner }) => {
  server.backend.now = () => 5000;
  const { cursor } = await learner.sync(createLevelUpdate('advanced', 2000));

  expect(await learner.sync({ cursor, ...createLevelUpdate('beginner', updatedAt) })).toMatchObject(expected);
});

test('a bad record is named and the rest of its request is stored', async ({ learner }) => {
  const good = createLog();
  const response = await learner.sync({
    logs: [createLog({ id: 'a/b/c' }), good, createLog({ id: 'odd', durationSec: -1 }), 7],
  });

  expect(response.logs).toEqual([good]);
  expect(response.refused.map(({ id, reason }) => [id, reason.split(':')[0]])).toEqual([
    ['a/b/c', 'id'],
    ['odd', 'durationSec'],
    [null, 'record'],
  ]);
});

test('a request with too many records is refused whole', async ({ server, learner }) => {
  const response = await learner.http.post('/sync', { logs: createLogs(MAX_SYNC_RECORDS + 1) });

  expect(summarizeError(response)).toEqual([413, 'too-large']);
  expect(await readAllDocuments(server.db)).toEqual({});
});

test('a long history arrives in pages', async ({ learner }) => {
  const logs = createLogs(PAGE_SIZE + 20);
  await uploadLogs(learner, logs);

  const firstPage = await learner.sync();
  const secondPage = await learner.sync({ cursor: firstPage.cursor });

  expect([firstPage.more, secondPage.more]).toEqual([true, false]);
  expect([...firstPage.logs, ...secondPage.logs]).toEqual(logs);
});

test('the cost of a sync does not depend on the length of the history', async ({ learner }) => {
  const cursor = await uploadLogs(learner, createLogs(PAGE_SIZE + 20));

  expect(await measureFirestoreCost(() => learner.sync({ cursor }))).toEqual({ reads: 1, writes: 0 });
  expect(await measureFirestoreCost(() => learner.sync({ cursor, logs: [createLog()] }))).toEqual({
    reads: 2,
    writes: 2,
  });
});

test('a cursor that the server never gave starts again from the beginning', async ({ learner }) => {
  const logs = createLogs(2);
  const { cursor } = await learner.sync({ logs });

  expect(await learner.sync({ cursor: cursor + 1 })).toMatchObject({ logs, cursor });
});

test('200 learners syncing at once lose nothing', async ({ server }) => {
  const learners = await Promise.all(Array.from({ length: 200 }, () => server.learner()));
  const sent = learners.map(() => createLogs(3));

  await Promise.all(learners.map((learner, index) => learner.sync({ logs: sent[index] })));

  const responses = await Promise.all(learners.map((learner) => learner.sync()));
  expect(responses.map(({ logs }) => logs)).toEqual(sent);
});

test('three devices of one learner syncing at once each end up with everything', async ({ learner }) => {
  const logs = createLogs(3);
  await learner.sync();

  const responses = await Promise.all(logs.map((log) => learner.sync({ logs: [log] })));

  for (const response of responses) {
    const rest = await learner.sync({ cursor: response.cursor });
    expect(getSortedIds([...response.logs, ...(rest.logs ?? [])])).toEqual(getSortedIds(logs));
  }
});

test('the profile follows synced preferences and derives each enrollment', async ({ learner, editor }) => {
  await learner.sync(createRecordOfEachKind());
  expect((await learner.http.get('/me')).data).toMatchObject({
    id: learner.uid,
    email: learner.email,
    authProviderId: 'google.com',
    language: 'nl',
    level: 'beginner',
    enrollments: [{ id: 'run', state: 'active', currentDay: 2, lastCompletedOn: '2027-03-01' }],
  });

  const shortened = createAuthoredCatalogue();
  Object.assign(shortened.programmes[0], { days: 1, plan: [['step-1']] });
  await replaceCatalogue(editor.admin, shortened);
  expect((await learner.http.get('/me')).data.enrollments).toMatchObject([{ state: 'completed' }]);
});

test('a change to the profile reaches devices as preference records', async ({ learner }) => {
  const { cursor } = await learner.sync(createRecordOfEachKind());

  const { data } = await learner.http.patch('/me', { displayName: ' Odette ', language: 'ru', level: 'beginner' });

  expect(data).toMatchObject({ displayName: 'Odette', language: 'ru', level: 'beginner' });
  expect((await learner.sync({ cursor })).preferences).toMatchObject([
    { id: 'language', value: 'ru' },
    { id: 'level', value: 'beginner' },
  ]);
});

test('a level that the owner writes straight to their document reaches devices too, once', async ({
  server,
  learner,
}) => {
  const { cursor } = await learner.sync(createLevelUpdate('intermediate', 1000));
  await server.db.doc(`users/${learner.uid}`).update({ level: 'advanced' });

  const response = await learner.sync({ cursor });

  expect(response.preferences).toMatchObject([{ id: 'level', value: 'advanced' }]);
  expect((await learner.sync({ cursor: response.cursor })).preferences).toBeUndefined();
});
