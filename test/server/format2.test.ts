import { expect } from 'vitest';
import { createAdminClient } from '../../admin/client';
import fixture from '../fixtures/server-format-2.json';
import { test as serverTest } from './support/serverTest';
import { loadFixture } from './support/storedFormats';

const test = serverTest.extend({
  format2: [async ({ server }, use) => use(await loadFixture(server.db, 2)), { auto: true }],
  owner: async ({ server }, use) => use(await server.learner('owner')),
  admin: ({ server, owner }, use) => use(createAdminClient(server.url, async () => owner.token)),
});

test('format 2: sync returns every record unchanged', async ({ owner }) => {
  const records = Object.values(fixture).filter(({ kind }) => kind);
  const expectedLists = Object.fromEntries(records.map(({ kind, json }) => [kind, [JSON.parse(json)]]));

  expect(records).toHaveLength(13);
  expect(await owner.sync()).toMatchObject(expectedLists);
});

test('format 2: a device’s checkpoint stays valid', async ({ owner }) => {
  const { revision, commitIds } = fixture['users/owner'];

  expect(await owner.sync({ cursor: revision, commitId: commitIds.at(-1) })).toMatchObject({
    cursor: revision,
    reset: false,
  });
});

test('format 2: the profile has its enrollment', async ({ owner }) => {
  expect((await owner.http.get('/me')).data).toMatchObject({ enrollments: [{ state: 'active', currentDay: 2 }] });
});

test('format 2: the entitlement is active', async ({ owner }) => {
  expect((await owner.http.get('/entitlement')).data).toMatchObject({ status: 'active', planId: 'y1' });
});

test('format 2: the published catalogue is served', async ({ server }) => {
  expect((await server.guest.get('/catalogue?language=nl')).data).toMatchObject({
    exercises: [{ kind: 'lesson', easierVariant: { setup: 'Set-up of easier-step-1 (nl)' } }],
    days: [{ title: { en: 'First steps' } }, { title: { en: 'Again' } }],
    terms: [{ id: 'plie', lessonId: 'step-1' }],
  });
});

test('format 2: the draft equals the published catalogue', async ({ admin }) => {
  expect(await admin.review()).toMatchObject({ changes: [], problems: [] });
});

test('format 2: the publication can be restored after an import has removed its items', async ({ admin }) => {
  await admin.importCatalogue({ exercises: [], programmes: [], terms: [] }, { dryRun: false });

  expect(await admin.rollBack(1)).toMatchObject({ number: 3, exercises: 1, programmes: 1, terms: 1 });
});
