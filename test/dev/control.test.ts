import { expect, test } from 'vitest';
import { createControlClient } from '../../dev/server/controlClient';
import { startStandIns } from './standIns';

test('a broken voice spares the other tracks and the other sandboxes', async () => {
  const { url, http } = await startStandIns({ listFreeMediaIds: async () => ['voice-en-plie', 'video-plie'] });
  await createControlClient(url, 'mine').setSwitches({ brokenVoice: true });

  const getStatus = async (mediaId, sandbox) => (await http.get(`/media/${mediaId}`, { params: { sandbox } })).status;
  expect(await getStatus('voice-en-plie', 'mine')).toBe(503);
  expect(await getStatus('video-plie', 'mine')).toBe(200);
  expect(await getStatus('voice-en-plie', 'yours')).toBe(200);
});

test('a misspelt switch is refused by name', async () => {
  const { status, data } = await (await startStandIns()).http.patch('/control/switches', { fullDisk: true });
  expect([status, data.error.split(':')[0]]).toEqual([400, 'fullDisk']);
});

test('mail can be read by its recipient', async () => {
  const { http } = await startStandIns();
  const mail = { to: 'learner@example.com', subject: 'Deleted', text: 'Your account is gone.' };
  await http.post('/mail', mail);
  await http.post('/mail', { ...mail, to: 'editor@example.com' });
  expect((await http.get('/mail', { params: { to: mail.to } })).data).toEqual([mail]);
});
