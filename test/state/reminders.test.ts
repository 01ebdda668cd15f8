import { describe, expect, test, vi } from 'vitest';
import { deleteAccount, signOut } from '../../src/state/actions/account';
import { stopAttempt } from '../../src/state/actions/attempts';
import { pauseGoal, restartGoal, startGoal } from '../../src/state/actions/goals';
import { chooseLanguage, setPreferences } from '../../src/state/actions/records';
import { refresh } from '../../src/state/actions/refresh';
import { saveReminder } from '../../src/state/actions/reminders';
import { selectReminder } from '../../src/state/selectors/learner';
import { createSubscription } from '../support/builders';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { createFakePush } from '../support/fakePush';
import { seedGoalHistory } from '../support/goalHistory';
import { dispatchAndWait, launchApp, launchAsSubscriber, relaunchApp } from '../support/launchApp';
import { openClass, playExercises } from '../support/playClass';
import { takeClass } from '../support/training';

const REMINDER = { localTime: '08:00', enabled: true };

/** A learner in Amsterdam at 07:30 on 1 March, on day 1 of the splits goal, with a reminder at 08:00. */
async function setUpApp({ launch = launchAsSubscriber, ...pushOptions } = {}) {
  const push = createFakePush(pushOptions);
  const phone = createFakeDevice({ now: '2027-03-01T07:30+01:00', adapters: { push } });
  const app = await launch(phone);
  app.dispatch(startGoal('splits'));
  await dispatchAndWait(app, saveReminder(REMINDER));
  return { push, phone, app };
}

async function returnToApp(phone) {
  phone.setForeground(false);
  phone.setForeground(true);
  await flushPromises();
}

async function completeGoalDay(app) {
  takeClass(app);
  await flushPromises();
}

function openDayOne(app) {
  app.dispatch(setPreferences({ safetyNoteRead: true }));
  return openClass(app, { source: 'goal', programmeId: 'splits', dayIndex: 1 });
}

function expectNextTimes(push, expectedTimes) {
  const nextReminders = push.getScheduled().slice(0, expectedTimes.length);
  expect(nextReminders.map(({ at }) => new Date(at))).toEqual(expectedTimes.map((time) => new Date(time)));
}

describe('the schedule', () => {
  test('holds the daily reminder and the 20:00 nudge while the day is not done', async () => {
    const { push } = await setUpApp();
    expectNextTimes(push, ['2027-03-01T08:00+01:00', '2027-03-01T20:00+01:00', '2027-03-02T08:00+01:00']);
  });

  test('drops today’s two and keeps tomorrow’s when a subscriber finishes the day at 07:30', async () => {
    const { push, app } = await setUpApp();
    await completeGoalDay(app);
    expectNextTimes(push, ['2027-03-02T08:00+01:00', '2027-03-02T20:00+01:00']);
  });

  test.each([
    ['restarting the goal', restartGoal('splits')],
    ['switching goals', startGoal('posture')],
  ])('has nothing for a date that is already danced after %s', async (_name, action) => {
    const { push, app } = await setUpApp();
    await completeGoalDay(app);
    await dispatchAndWait(app, action);
    expectNextTimes(push, ['2027-03-02T08:00+01:00']);
  });

  test('has no reminder left by its time if a class is playing', async () => {
    const { push, app, phone } = await setUpApp();
    openDayOne(app);
    phone.clock.advance(29 * 60_000);
    await flushPromises();
    expectNextTimes(push, ['2027-03-01T20:00+01:00']);
  });

  test('gets a reminder back if the class is left before it', async () => {
    const { push, app, phone } = await setUpApp();
    phone.clock.set('2027-03-01T07:55+01:00');
    const { attempt } = openDayOne(app);
    await flushPromises();
    await dispatchAndWait(app, stopAttempt(attempt));
    expectNextTimes(push, ['2027-03-01T08:00+01:00']);
  });

  test('moves on as soon as a playing class counts, in case the app is killed', async () => {
    const { push, app } = await setUpApp();
    openDayOne(app);
    playExercises(app, 4);
    await flushPromises();
    expectNextTimes(push, ['2027-03-02T08:00+01:00']);
    expect(push.getScheduled()[0].body).toContain('Day 2');
  });

  test('is empty once a guest reaches a locked day', async () => {
    const { push, app } = await setUpApp({ launch: launchApp });
    expect(push.getScheduled()).toHaveLength(48);
    await completeGoalDay(app);
    expect(push.getScheduled()).toEqual([]);
  });

  test('empties when the subscription expires', async () => {
    const { push, app, phone } = await setUpApp();
    await completeGoalDay(app);
    phone.server.entitlements.set('learner', createSubscription({ status: 'expired' }));
    await dispatchAndWait(app, refresh());
    expect(push.getScheduled()).toEqual([]);
  });

  test('empties when an editor unpublishes the goal', async () => {
    const { push, app, phone } = await setUpApp();
    phone.server.published.programmes[0].published = false;
    await dispatchAndWait(app, refresh());
    expect(push.getScheduled()).toEqual([]);
  });

  test('names only goal B after starting it pauses goal A', async () => {
    const { push, app } = await setUpApp();
    await dispatchAndWait(app, startGoal('posture'));
    expect(new Set(push.getScheduled().map(({ title }) => title))).toEqual(new Set(['Title of posture']));
  });

  test('is empty after goal B is completed, although goal A is unfinished', async () => {
    const { push, app } = await setUpApp();
    seedGoalHistory(app, { programmeId: 'posture', daysDone: 13 });
    await completeGoalDay(app);
    expect(push.getScheduled()).toEqual([]);
  });

  test.each([
    ['pausing the goal', pauseGoal()],
    ['switching the reminder off', saveReminder({ ...REMINDER, enabled: false })],
    ['signing out', signOut()],
    ['deleting the account', deleteAccount()],
  ])('is empty after %s', async (_name, action) => {
    const { push, app } = await setUpApp();
    await dispatchAndWait(app, action);
    expect(push.getScheduled()).toEqual([]);
  });

  test('is untouched by saving the same reminder three times and relaunching', async () => {
    const { push, app, phone } = await setUpApp();
    const expected = push.getScheduled();
    const scheduleSpy = vi.spyOn(push, 'schedule');
    await dispatchAndWait(app, saveReminder(REMINDER));
    await dispatchAndWait(app, saveReminder(REMINDER));
    await relaunchApp(phone, app);
    expect(push.getScheduled()).toEqual(expected);
    expect(scheduleSpy).not.toHaveBeenCalled();
  });

  test('moves to 08:00 New York time when the app is opened there', async () => {
    const { push, phone } = await setUpApp();
    phone.clock.set('2027-03-01T21:00-05:00', 'America/New_York');
    await returnToApp(phone);
    expectNextTimes(push, ['2027-03-02T08:00-05:00']);
  });

  test('fills when the learner returns with the permission granted', async () => {
    const { push, phone } = await setUpApp({ permission: 'denied' });
    expect(push.getScheduled()).toEqual([]);
    push.permission = 'granted';
    await returnToApp(phone);
    expect(push.getScheduled()).toHaveLength(48);
  });

  test('is retried on the next return to the app after a failure', async () => {
    const { push, app, phone } = await setUpApp();
    const scheduleSpy = vi.spyOn(push, 'schedule').mockRejectedValue(new Error('Scheduling failed'));
    expect(await dispatchAndWait(app, saveReminder({ ...REMINDER, localTime: '09:15' }))).toBe(false);
    scheduleSpy.mockRestore();
    await returnToApp(phone);
    expectNextTimes(push, ['2027-03-01T09:15+01:00']);
  });
});

describe('the text', () => {
  test('names the goal, the current day and its minutes', async () => {
    const { push, app } = await setUpApp();
    await completeGoalDay(app);
    expect(push.getScheduled()[0]).toMatchObject({
      title: 'Title of splits',
      body: 'Day 2 is ready: 5 minutes, just for you.',
    });
  });

  test('counts the learner’s rests in the minutes', async () => {
    const { push, app } = await setUpApp();
    await dispatchAndWait(app, setPreferences({ restSec: 10 }));
    expect(push.getScheduled()[0].body).toContain('6 minutes');
  });

  test('follows the app’s language, not the phone’s', async () => {
    const { push, app } = await setUpApp();
    await dispatchAndWait(app, chooseLanguage('ru'));
    expect(push.getScheduled()[0]).toMatchObject({
      title: 'Title of splits (ru)',
      body: 'День 1 ждёт вас: 5 минут для себя.',
    });
  });
});

describe('the account', () => {
  async function launchSecondDevice({ server }) {
    const push = createFakePush();
    const app = await launchAsSubscriber(
      createFakeDevice({ server, now: '2027-03-01T07:30+01:00', adapters: { push } }),
    );
    return { push, app };
  }

  test('brings the reminder to a second device', async () => {
    const { phone } = await setUpApp();
    const secondDevice = await launchSecondDevice(phone);
    expectNextTimes(secondDevice.push, ['2027-03-01T08:00+01:00']);
  });

  test('requests the permission on a second device that has never asked for it', async () => {
    const { phone } = await setUpApp();
    const push = createFakePush({ permission: 'denied' });
    push.requestPermission = async () => (push.permission = 'granted');
    await launchAsSubscriber(
      createFakeDevice({ server: phone.server, now: '2027-03-01T07:30+01:00', adapters: { push } }),
    );
    expectNextTimes(push, ['2027-03-01T08:00+01:00']);
  });

  test('cancels today’s reminders once a class from a second device has synced', async () => {
    const { push, app, phone } = await setUpApp();
    await completeGoalDay((await launchSecondDevice(phone)).app);
    await dispatchAndWait(app, refresh());
    expectNextTimes(push, ['2027-03-02T08:00+01:00']);
  });

  test('stores the push token with the reminder', async () => {
    const { app } = await setUpApp({ token: 'device-token' });
    expect(selectReminder(app.getState()).pushToken).toBe('device-token');
  });
});
