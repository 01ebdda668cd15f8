import { describe, expect, test } from 'vitest';
import { listLiveRecords } from '../../src/domain/sync/replica';
import { signIn } from '../../src/state/actions/account';
import { pauseGoal, startGoal } from '../../src/state/actions/goals';
import { chooseLanguage, removeRecord, saveRecords, setPreferences } from '../../src/state/actions/records';
import { selectConcerns } from '../../src/state/selectors/classes';
import { selectEnrollments } from '../../src/state/selectors/goals';
import { selectLearner, selectLogs, selectMeasurements, selectPreferences } from '../../src/state/selectors/learner';
import { createMeasurement } from '../support/builders';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import { seedGoalHistory } from '../support/goalHistory';
import { dispatchAndWait, killAtEachWrite, launchApp, launchOtherDevice, launchSignedIn } from '../support/launchApp';
import { getGoal, takeClass } from '../support/training';

/** A minute after the last write to `server`, a guest on a new device dispatches `actions` and signs in. */
async function signInAfter(server, ...actions) {
  const app = await launchApp(createFakeDevice({ server }));
  app.phone.clock.set((server.now += 60_000));
  for (const action of actions) app.dispatch(action);
  await dispatchAndWait(app, signIn());
  return app;
}

/** Returns a server with an account that has dispatched `actions`. */
async function createAccount(...actions) {
  const app = await launchSignedIn();
  for (const action of actions) await dispatchAndWait(app, action);
  return app.phone.server;
}

async function launchGuestOnDayTwo(phone = createFakeDevice()) {
  const app = await launchApp(phone);
  app.dispatch(startGoal('splits'));
  takeClass(app);
  await flushPromises();
  return app;
}

const goEasyOn = (...concerns) => setPreferences({ goEasyOn: concerns });

test('a guest’s progress reaches the account’s other devices', async () => {
  const app = await launchGuestOnDayTwo();
  await dispatchAndWait(app, signIn());
  expect(getGoal(await launchOtherDevice(app)).enrollment.currentDay).toBe(2);
});

test('a kill at any write of a sign-in keeps the guest’s progress', () =>
  killAtEachWrite(
    launchGuestOnDayTwo,
    (app) => app.dispatch(signIn()),
    (app) => expect([app.select(selectLogs).length, getGoal(app).enrollment.currentDay]).toEqual([1, 2]),
  ));

test('a guest’s day 1 does not hide the account’s day 9', async () => {
  const account = await launchSignedIn();
  seedGoalHistory(account, { daysDone: 8 });
  const app = await launchGuestOnDayTwo(createFakeDevice({ server: account.phone.server }));
  await dispatchAndWait(app, signIn());
  expect(getGoal(app).enrollment.currentDay).toBe(9);
});

test('a guest’s preferences only fill gaps in the account’s', async () => {
  const server = await createAccount(chooseLanguage('nl'));
  const app = await signInAfter(server, chooseLanguage('ru'), setPreferences({ level: 'advanced' }));
  expect(app.select(selectPreferences)).toMatchObject({ language: 'nl', level: 'advanced' });
});

test.each([
  ['advanced', 'intermediate'],
  ['intermediate', 'advanced'],
])('the level %s from an earlier guest wins against a later guest’s %s', async (earlierLevel, laterLevel) => {
  const server = createFakeServer();
  await signInAfter(server, setPreferences({ level: earlierLevel }));
  const app = await signInAfter(server, setPreferences({ level: laterLevel }));
  expect(app.select(selectPreferences).level).toBe(earlierLevel);
});

test('a guest’s side split joins the account’s front splits of the same day', async () => {
  const server = await createAccount(saveRecords('measurements', createMeasurement({ leftMm: 300, rightMm: 310 })));
  const app = await signInAfter(server, saveRecords('measurements', createMeasurement({ sideMm: 400 })));
  expect(app.select(selectMeasurements)).toMatchObject([{ leftMm: 300, rightMm: 310, sideMm: 400 }]);
});

test.each([
  ['hiddenExercises', { id: 'step-1' }],
  ['measurements', createMeasurement({ leftMm: 120 })],
])('a guest’s removal from %s leaves the account’s record', async (kind, record) => {
  const server = await createAccount(saveRecords(kind, record));
  const app = await signInAfter(server, saveRecords(kind, record), removeRecord(kind, record.id));
  expect(listLiveRecords(app.select(selectLearner).partitions[kind])).toMatchObject([record]);
});

describe('a guest’s go-easy choice', () => {
  test('joins those of the account', async () => {
    const app = await signInAfter(await createAccount(goEasyOn('knees')), goEasyOn('wrists'));
    expect(app.select(selectConcerns)).toEqual(['knees', 'wrists']);
  });

  test('that was unticked stays ticked in the account', async () => {
    const app = await signInAfter(await createAccount(goEasyOn('knees')), goEasyOn('knees'), goEasyOn());
    expect(app.select(selectConcerns)).toEqual(['knees']);
  });

  test('is kept although the account unticked it later', async () => {
    const account = await launchSignedIn();
    const { server } = account.phone;
    const guest = await launchApp(createFakeDevice({ server }));
    guest.dispatch(goEasyOn('wrists'));
    account.phone.clock.set((server.now += 60_000));
    for (const action of [goEasyOn('wrists'), goEasyOn()]) await dispatchAndWait(account, action);
    guest.phone.clock.set((server.now += 60_000));
    await dispatchAndWait(guest, signIn());
    expect(guest.select(selectConcerns)).toEqual(['wrists']);
  });
});

describe('a guest’s goal', () => {
  const getStates = (app) =>
    Object.fromEntries(
      selectEnrollments(app.getState(), app.services.serverData.getCatalogue())
        .filter(({ state }) => state !== 'abandoned')
        .map(({ programmeId, state }) => [programmeId, state]),
    );

  test.each([
    [
      'is paused when the account has another',
      [startGoal('posture')],
      { splits: 'paused', posture: 'active' },
      'splits',
    ],
    ['stays active when the account’s is paused', [startGoal('posture'), pauseGoal()], { splits: 'active' }, null],
    ['stays active when the account has the same', [startGoal('splits')], { splits: 'active' }, null],
    ['stays active when the account has none', [], { splits: 'active' }, null],
  ])('%s', async (_, accountActions, expectedStates, reportedGoalId) => {
    const app = await signInAfter(await createAccount(...accountActions), startGoal('splits'));
    expect(getStates(app)).toMatchObject(expectedStates);
    expect(app.getState().session.guestGoalId).toBe(reportedGoalId);
  });
});
