import { expect } from 'vitest';

export const buildCreateRequests = (...items) => items.map((item) => ({ item, basedOn: null }));
export const buildTitleUpdate = ({ item, version }, en) => ({ item: { ...item, title: { en } }, basedOn: version });
export const getPublishedTitles = async (server) =>
  (await server.guest.get('/catalogue')).data.exercises.map(({ title }) => title.en);
export const getDraftTitles = async ({ admin }) => (await admin.list('exercises')).map(({ item }) => item.title.en);
export const matchConflict = (messagePart) => ({ code: 'conflict', message: expect.stringContaining(messagePart) });

/** Saves the draft exercise `id` with the fields in `changes`. */
export async function editExercise(admin, id, changes) {
  const { item, version } = await admin.getEntry({ kind: 'exercises', id });
  const [entry] = await admin.save('exercises', [{ item: { ...item, ...changes }, basedOn: version }]);
  return entry;
}
