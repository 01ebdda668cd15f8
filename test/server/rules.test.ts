import { readFile } from 'node:fs/promises';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  deleteField,
  doc,
  getDoc,
  getDocs,
  setDoc,
  setLogLevel,
  updateDoc,
} from 'firebase/firestore';
import { afterAll, beforeAll, expect, test } from 'vitest';
import * as layout from '../../functions/src/firestore/layout';
import { ITEM_KINDS } from '../../src/domain/admin/item';
import { RECORD_KINDS } from '../../src/domain/records/kinds';
import { createAuthoredTerm } from '../support/builders';
import { createRecordOfEachKind } from './support/records';
import { loadFixture } from './support/storedFormats';
import { readAllDocuments } from './support/documents';
import { startTestServer } from './support/testServer';

const PROFILE = 'users/owner';
const getCollectionName = (path) => path.split('/').at(-2);

let server, environment, stored, clients;

beforeAll(async () => {
  setLogLevel('silent');
  server = await startTestServer();
  const firestore = { rules: await readFile('firestore.rules', 'utf8') };
  environment = await initializeTestEnvironment({ projectId: server.projectId, firestore });
  await loadFixture(server.db, 1);
  const owner = await server.learner('owner');
  await owner.sync(createRecordOfEachKind());
  const documentsBeforeImport = await readAllDocuments(server.db);
  await owner.http.post('/admin/import', {
    exercises: [],
    programmes: [],
    terms: [createAuthoredTerm()],
    dryRun: false,
  });
  // The import deletes format 1's record of the previous one.
  stored = { ...documentsBeforeImport, ...(await readAllDocuments(server.db)) };
  clients = {
    // In the fixture the owner is also a subscriber and an editor.
    owner: environment.authenticatedContext('owner').firestore(),
    stranger: environment.authenticatedContext('stranger').firestore(),
    guest: environment.unauthenticatedContext().firestore(),
  };
});

afterAll(async () => {
  await environment.cleanup();
  await server.stop();
});

/** The names of the attempts that the rules let through. */
async function listAllowedOperations(operations) {
  const allowed = [];
  for (const [name, operation] of operations) {
    await operation().then(
      () => allowed.push(name),
      (error) => expect(error.code, name).toBe('permission-denied'),
    );
  }
  return allowed;
}

test('these tests cover every collection and every kind of record', () => {
  const paths = Object.keys(stored);
  const layoutNames = Object.values(layout).flatMap((getReference) =>
    ITEM_KINDS.map((kind) => getReference(server.db, kind).id),
  );

  expect(layoutNames.filter((name) => !paths.some((path) => path.split('/').includes(name)))).toEqual([]);
  expect(RECORD_KINDS.filter((kind) => !paths.some((path) => path.includes(`/records/${kind}.`)))).toEqual([]);
});

test.for([
  ['owner', [`get ${PROFILE}`, `update ${PROFILE}`]],
  ['stranger', []],
  ['guest', []],
])('of all that can be done to any document, the %s may only %j', async ([role, expected]) => {
  const db = clients[role];
  const operations = Object.entries(stored).flatMap(([path, { bytes, ...data }]) =>
    Object.entries({
      get: () => getDoc(doc(db, path)),
      list: () => getDocs(collection(db, doc(db, path).parent.path)),
      search: () => getDocs(collectionGroup(db, getCollectionName(path))),
      create: () => setDoc(doc(doc(db, path).parent, 'stranger'), data),
      update: () => updateDoc(doc(db, path), data),
      delete: () => deleteDoc(doc(db, path)),
    }).map(([action, operation]) => [`${action} ${path}`, operation]),
  );

  expect(await listAllowedOperations(operations)).toEqual(expected);
});

test('the owner may set a valid name, language and level, and nothing else', async () => {
  const valid = [{ displayName: 'Odette' }, { displayName: null }, { language: 'ru', level: 'advanced' }];
  const invalid = [
    { displayName: '' },
    { displayName: 'x'.repeat(101) },
    { displayName: 7 },
    { displayName: deleteField() },
    { language: 'de' },
    { level: deleteField() },
    { level: 'beginner', editor: true },
    { entitlement: { status: 'active' } },
    { revision: 0 },
    { usage: {} },
    { commitIds: [] },
    { format: 1 },
    { email: 'other@example.com' },
  ];
  const operations = [...valid, ...invalid].map((change) => [
    change,
    () => updateDoc(doc(clients.owner, PROFILE), change),
  ]);

  expect(await listAllowedOperations(operations)).toEqual(valid);
});
