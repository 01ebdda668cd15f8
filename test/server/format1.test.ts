import { expect } from 'vitest';
import { createAdminClient } from '../../admin/client';
import { sweepDeletions } from '../../functions/src/accounts/deletion';
import { createVariant } from '../domain/admin/support/items';
import fixture from '../fixtures/server-format-1.json';
import { createAuthoredTerm, createSubscription } from '../support/builders';
import { loadFixture } from './support/storedFormats';
import { test as serverTest, summarizeError } from './support/serverTest';

const test = serverTest.extend({
  format1: [async ({ server }, use) => use(await loadFixture(server.db, 1)), { auto: true }],
  owner: async ({ server }, use) => use(await server.learner('owner')),
  admin: ({ server, owner }, use) => use(createAdminClient(server.url, async () => owner.token)),
});

test('format 1: sync returns all ten records', async ({ owner }) => {
  const { cursor, more, refused, ...lists } = await owner.sync();

  expect({ cursor, more, refused }).toEqual({ cursor: 10, more: false, refused: [] });
  expect(Object.values(lists).flat()).toHaveLength(10);
  expect(lists).toMatchObject({ savedClasses: [{ name: 'Вечер 🩰' }], measurements: [{ rightMm: 225.5 }] });
});

test('format 1: the profile has its language and enrollment', async ({ owner }) => {
  const { data } = await owner.http.get('/me');

  expect(data).toMatchObject({ language: 'nl', enrollments: [{ state: 'active', currentDay: 2 }] });
});

test('format 1: the entitlement is active', async ({ owner }) => {
  expect((await owner.http.get('/entitlement')).data).toMatchObject({ status: 'active', planId: 'y1' });
});

test('format 1: a claimed subscription is refused to another account', async ({ server, learner }) => {
  server.store.set('bought', { subscriptionId: 'yearly', ...createSubscription() });

  const response = await learner.http.post('/entitlement/verify', { receipt: 'bought' });

  expect(summarizeError(response)).toEqual([409, 'receipt-claimed']);
});

test('format 1: the sweep completes an unfinished deletion', async ({ server }) => {
  await sweepDeletions({ ...server.backend, now: () => Date.parse('2027-03-02') });

  expect(server.mailbox).toMatchObject([{ to: 'deleted@example.com' }]);
});

test('format 1: the published catalogue is served', async ({ server }) => {
  expect((await server.guest.get('/catalogue?language=nl')).data).toMatchObject({
    exercises: [{ id: 'step-1', setup: 'Set-up of step-1 (nl)' }],
    days: [{ dayIndex: 1 }, { dayIndex: 2 }],
  });
});

test('format 1: the draft equals the published catalogue', async ({ admin }) => {
  expect(await admin.review()).toMatchObject({ changes: [], problems: [] });
});

test('format 1: an import removes the items of the previous import', async ({ admin }) => {
  const report = await admin.importCatalogue({ exercises: [], programmes: [], terms: [] }, { dryRun: false });

  expect(report).toMatchObject({ published: [{ type: 'removed' }, { type: 'removed' }], kept: [] });
});

test('format 1: the publication can be restored', async ({ admin }) => {
  await admin.importCatalogue({ exercises: [], programmes: [], terms: [] }, { dryRun: false });

  expect(await admin.rollBack(1)).toMatchObject({ number: 3, exercises: 1, programmes: 1 });
});

const exercise = JSON.parse(fixture['draftExercises/step-1'].json);
const programme = JSON.parse(fixture['draftProgrammes/splits'].json);
const NEW_FIELDS = { termIds: ['plie'], alternateVideoId: 'side', easierVariant: createVariant() };
const UPGRADED_CATALOGUE = {
  exercises: [{ ...exercise, ...NEW_FIELDS }],
  programmes: [{ ...programme, dayTitles: [{ en: 'First steps' }] }],
  terms: [createAuthoredTerm({ id: 'plie' })],
};

test('format 1: a stored version is still the base for a save', async ({ admin }) => {
  const save = { item: { ...exercise, isFree: true }, basedOn: fixture['draftExercises/step-1'].version };

  expect(await admin.save('exercises', [save])).toMatchObject([{ item: { isFree: true } }]);
});

test('format 1: an import upgrades and publishes untouched items', async ({ admin }) => {
  const report = await admin.importCatalogue(UPGRADED_CATALOGUE, { dryRun: false });

  expect(report).toMatchObject({ published: [{ id: 'step-1' }, { id: 'splits' }, { id: 'plie' }], kept: [] });
  expect((await admin.review()).changes).toEqual([]);
});

test('format 1: an import upgrades an exercise around a cue that an editor reworded', async ({ server, admin }) => {
  const cues = [{ atSec: 8, text: { en: 'Reworded' } }];
  await server.db
    .doc('draftExercises/step-1')
    .update({ json: JSON.stringify({ ...exercise, cues }), version: 'edited' });

  await admin.importCatalogue(UPGRADED_CATALOGUE, { dryRun: false });

  expect(await admin.list('exercises')).toMatchObject([{ item: { cues, ...NEW_FIELDS } }]);
});
