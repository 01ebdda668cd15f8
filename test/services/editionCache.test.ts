import { expect, test, vi } from 'vitest';
import { createEdition } from '../../src/domain/catalogue/edition';
import { loadEdition, saveEdition } from '../../src/services/editionCache';
import { createAuthoredCatalogue } from '../support/builders';
import { createFakeDevice, createFakeStorage } from '../support/fakeDevice';
import { launchApp, relaunchApp } from '../support/launchApp';

function createTaggedEdition(exerciseCount) {
  const edition = createEdition(createAuthoredCatalogue(), 'ru');
  const template = { ...edition.exercises[0], setup: 'ж'.repeat(400) };
  const exercises = Array.from({ length: exerciseCount }, (_, index) => ({ ...template, id: `step-${index}` }));
  return { edition: { ...edition, exercises }, etag: `etag-${exerciseCount}` };
}

test('a smaller edition removes the surplus parts of the previous one', async () => {
  const [storage, expected] = [createFakeStorage(), createFakeStorage()];
  await saveEdition(storage, createTaggedEdition(350));
  await saveEdition(storage, createTaggedEdition(50));
  await saveEdition(expected, createTaggedEdition(50));
  expect([...storage.values.keys()]).toEqual([...expected.values.keys()]);
});

test('an edition that would use up Android’s storage leaves the previous one in place', async () => {
  const storage = createFakeStorage();
  await saveEdition(storage, createTaggedEdition(350));
  await saveEdition(storage, createTaggedEdition(5000));
  expect((await loadEdition(storage)).etag).toBe('etag-350');
});

test('the app launches and fetches the catalogue when the stored one cannot be read', async () => {
  const phone = createFakeDevice();
  const firstRun = await launchApp(phone);
  vi.spyOn(phone.storage, 'multiGet').mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  const app = await relaunchApp(phone, firstRun);
  expect(app.services.serverData.catalogue().getProgramme('splits')).toBeDefined();
});
