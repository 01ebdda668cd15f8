import { expect, test } from 'vitest';
import { createEdition } from '../../src/domain/catalogue/edition';
import { MAX_EDITION_BYTES } from '../../src/domain/catalogue/editionSize';
import { createEditionCache } from '../../src/services/editionCache/editionCache';
import format1Device from '../fixtures/device-format-1.json';
import { createAuthoredCatalogue } from '../support/builders';
import { flushPromises } from '../support/fakeDevice';
import { createFakeStorage } from '../support/fakeStorage';

const BROWSER_CAPACITY = 5_000_000;
const ANDROID_MAX_VALUE_BYTES = 2_000_000;

function createTaggedEdition(exerciseCount, setup = 'ж🩰'.repeat(200)) {
  const edition = createEdition(createAuthoredCatalogue(), 'ru');
  const exercises = Array.from({ length: exerciseCount }, (_, index) => ({
    ...edition.exercises[0],
    id: `step-${index}`,
    setup,
  }));
  return { edition: { ...edition, exercises }, etag: `etag-${exerciseCount}` };
}

const createCache = (storage, appVersion = '2.0.0') => createEditionCache(storage, appVersion);

async function createStorageWith(...taggedEditions) {
  const storage = Object.assign(createFakeStorage(), { capacity: BROWSER_CAPACITY });
  for (const tagged of taggedEditions) await createCache(storage).save(tagged);
  return storage;
}

test('an edition of the largest size is stored in values that Android can read', async () => {
  const tagged = createTaggedEdition(1800);
  expect(Buffer.byteLength(JSON.stringify(tagged.edition))).toBeGreaterThan(MAX_EDITION_BYTES);
  const { values } = await createStorageWith(tagged);
  const readBack = [...values].map(([key, text]) => [
    key,
    Buffer.from(text).toString('utf8', 0, ANDROID_MAX_VALUE_BYTES),
  ]);
  expect(await createCache(createFakeStorage(new Map(readBack))).load()).toEqual(tagged);
});

test('an edition replaces the previous one where both do not fit', async () => {
  const setup = 'a'.repeat(2200);
  const storage = await createStorageWith(createTaggedEdition(1000, setup), createTaggedEdition(1001, setup));
  expect(storage.getSize() * 2).toBeGreaterThan(BROWSER_CAPACITY);
  expect((await createCache(storage).load()).etag).toBe('etag-1001');
});

test('an edition leaves no value of the previous one', async () => {
  const storage = await createStorageWith(createTaggedEdition(1000), createTaggedEdition(5));
  expect(storage.values.size).toBe((await createStorageWith(createTaggedEdition(5))).values.size);
});

test('an edition that does not fit leaves no partial copy', async () => {
  const storage = Object.assign(createFakeStorage(), { capacity: 700_000 });
  await createCache(storage).save(createTaggedEdition(1000));
  expect(storage.getSize()).toBe(0);
});

test.each([0, 1, 2, 3, 4])('a kill after %i writes leaves a whole edition', async (writeCount) => {
  const [previous, next] = [createTaggedEdition(5), createTaggedEdition(500)];
  const storage = await createStorageWith(previous);
  storage.beforeWrite = () => writeCount-- > 0 || new Promise(() => {});
  void createCache(storage).save(next);
  await flushPromises();
  expect([previous, next]).toContainEqual(await createCache(storage).load());
});

test('another version of the app gets the edition without its ETag', async () => {
  const tagged = createTaggedEdition(5);
  expect(await createCache(await createStorageWith(tagged), '2.1.0').load()).toEqual({ ...tagged, etag: null });
});

test('another version of the app skips the stored items that it cannot parse', async () => {
  const tagged = createTaggedEdition(5);
  tagged.edition.exercises[0].cautions = ['neck'];
  const { edition } = await createCache(await createStorageWith(tagged), '2.1.0').load();
  expect(edition.exercises).toEqual(tagged.edition.exercises.slice(1));
});

test('an edition in format 1 loads without its ETag', async () => {
  const header = { ...format1Device['aplomb/1/device/catalogue'], etag: '"current"' };
  const entries = Object.entries({ ...format1Device, 'aplomb/1/device/catalogue': header });
  const storage = createFakeStorage(new Map(entries.map(([key, value]) => [key, JSON.stringify(value)])));
  expect(await createCache(storage).load()).toMatchObject({ edition: { language: 'nl' }, etag: null });
});

test('an unreadable edition loads as none', async () => {
  const storage = await createStorageWith(createTaggedEdition(5));
  storage.multiGet = () => Promise.reject(new Error('Row too big to fit into CursorWindow'));
  expect(await createCache(storage).load()).toBeUndefined();
});
