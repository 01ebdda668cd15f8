import { beforeEach, expect, test } from '@jest/globals';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createEdition } from '../../src/domain/catalogue/edition';
import { cacheStorage } from '../../src/services/editionCache/cacheStorage';
import { createEditionCache } from '../../src/services/editionCache/editionCache';
import { HEADER_KEY } from '../../src/services/editionCache/editionStorage';
import format1Values from '../fixtures/device-format-1.json';
import { createAuthoredCatalogue } from '../support/builders';

const TAGGED_EDITION = { edition: createEdition(createAuthoredCatalogue(), 'en'), etag: 'etag' };

const openCache = () => createEditionCache(cacheStorage, '2.0.0');
const seedFormat1 = () =>
  AsyncStorage.multiSet(Object.entries(format1Values).map(([key, value]) => [key, JSON.stringify(value)]));

beforeEach(async () => {
  await AsyncStorage.clear();
  await openCache().evict();
});

test('a saved catalogue loads after a relaunch', async () => {
  await openCache().save(TAGGED_EDITION);
  expect(await openCache().load()).toEqual(TAGGED_EDITION);
});

test('a new catalogue leaves no file of the previous one', async () => {
  await openCache().save(TAGGED_EDITION);
  const fileCount = (await cacheStorage.getAllKeys()).length;
  await openCache().save({ ...TAGGED_EDITION, etag: 'next' });
  expect(await cacheStorage.getAllKeys()).toHaveLength(fileCount);
});

test('the catalogue that format 1 stored in AsyncStorage loads', async () => {
  await seedFormat1();
  expect((await openCache().load()).edition.exercises).toHaveLength(format1Values[`${HEADER_KEY}/0`].length);
});

test('after a save, AsyncStorage holds everything except the catalogue', async () => {
  await seedFormat1();
  await openCache().save(TAGGED_EDITION);
  const expectedKeys = Object.keys(format1Values).filter((key) => !key.startsWith(HEADER_KEY));
  expect(await AsyncStorage.getAllKeys()).toEqual(expectedKeys);
});
