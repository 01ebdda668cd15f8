import { describe, expect, test } from 'vitest';
import { signIn } from '../../src/state/actions/account';
import { startGoal } from '../../src/state/actions/goals';
import { chooseLanguage } from '../../src/state/actions/records';
import { selectLogs } from '../../src/state/selectors/learner';
import { createSubscription } from '../support/builders';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { createFakeStorage } from '../support/fakeStorage';
import {
  dispatchAndWait,
  killAtEachWrite,
  launchApp,
  launchAsSubscriber,
  launchSignedIn,
  relaunchApp,
} from '../support/launchApp';
import { getGoal, takeClass } from '../support/training';

function recordWrites(phone) {
  const writtenKeys = [];
  phone.storage.beforeWrite = (key) => void writtenKeys.push(key);
  return writtenKeys;
}

test('an offline launch has the catalogue in the language last fetched', async () => {
  const app = await launchApp();
  app.phone.setOnline(false);
  app.dispatch(chooseLanguage('ru'));
  const { serverData } = (await relaunchApp(app.phone, app)).services;
  expect(serverData.getCatalogue().getExercise('step-1').setup).toBe('Set-up of step-1');
});

test('an offline launch has the entitlement', async () => {
  const app = await launchAsSubscriber(createFakeDevice());
  app.phone.setOnline(false);
  const { serverData } = (await relaunchApp(app.phone, app)).services;
  expect(serverData.getEntitlement('learner')).toEqual(createSubscription());
});

test('a new log rewrites only its own month', async () => {
  const app = await launchApp();
  takeClass(app);
  await flushPromises();
  const writtenKeys = recordWrites(app.phone);
  app.phone.clock.set('2027-04-01T08:00:00Z');
  takeClass(app);
  await flushPromises();
  expect(writtenKeys).toEqual(['aplomb/1/learners/guest/logs/2027-04']);
});

test('a launch that changes nothing writes nothing', async () => {
  const app = await launchAsSubscriber(createFakeDevice());
  takeClass(app);
  await flushPromises();
  const writtenKeys = recordWrites(app.phone);
  await relaunchApp(app.phone, app);
  expect(writtenKeys).toEqual([]);
});

describe('a damaged record', () => {
  /** Closes `app` with two logs in one partition, the second of them invalid. */
  async function damageSecondLog(app) {
    const { phone } = app;
    const logs = [takeClass(app), takeClass(app, 2)];
    await flushPromises();
    app.close();
    const key = [...phone.storage.values.keys()].find((storedKey) => storedKey.includes('/logs/'));
    const text = phone.storage.values.get(key).replace('"durationSec":120', '"durationSec":"?"');
    phone.storage.values.set(key, text);
    return { phone, logs, backup: JSON.stringify({ key, text }) };
  }

  test('leaves the rest of its partition readable', async () => {
    const { phone, logs } = await damageSecondLog(await launchApp());
    expect((await launchApp(phone)).select(selectLogs)).toEqual([logs[0]]);
  });

  test('keeps a backup over later launches', async () => {
    const { phone, backup } = await damageSecondLog(await launchApp());
    await relaunchApp(phone, await launchApp(phone));
    expect([...phone.storage.values.values()]).toContain(backup);
  });

  test('is reported at one launch only', async () => {
    const { phone } = await damageSecondLog(await launchApp());
    const app = await launchApp(phone);
    expect(app.getState().health.damageFound).toBe(true);
    expect((await relaunchApp(phone, app)).getState().health.damageFound).toBe(false);
  });

  test('returns from the server, whichever write a kill interrupts', () =>
    killAtEachWrite(
      async () => damageSecondLog(await launchSignedIn()),
      ({ phone }) => phone.launch(),
      (app, { logs }) => expect(app.select(selectLogs)).toEqual(logs),
    ));
});

test('the account’s progress returns, whichever stored value is truncated', async () => {
  const original = await launchSignedIn();
  const { phone } = original;
  original.dispatch(startGoal('splits'));
  takeClass(original);
  await flushPromises();
  original.close();

  const intactValues = phone.storage.values;
  for (const [key, text] of intactValues) {
    phone.storage = createFakeStorage(new Map(intactValues).set(key, text.slice(0, text.length / 2)));
    const app = await launchApp(phone);
    if (key.endsWith('/session')) await dispatchAndWait(app, signIn());
    expect(getGoal(app).enrollment.currentDay, key).toBe(2);
    app.close();
  }
});
