import { describe, expect, test } from 'vitest';
import { RESUME_REQUEST } from '../../src/domain/classes/start';
import { signIn } from '../../src/state/actions/account';
import { endInterruptedAttempt, saveAttempt, stopAttempt } from '../../src/state/actions/attempts';
import { readClock } from '../../src/state/actions/clock';
import { restartGoal, startGoal } from '../../src/state/actions/goals';
import { saveRecords, setPreferences } from '../../src/state/actions/records';
import { refresh } from '../../src/state/actions/refresh';
import { selectAttempt, selectLogs, selectStreak } from '../../src/state/selectors/learner';
import { selectTotalSeconds } from '../../src/state/selectors/progress';
import {
  createAuthoredCatalogue,
  createAuthoredExercise,
  createAuthoredVariant,
  createSubscription,
} from '../support/builders';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import { seedGoalHistory } from '../support/goalHistory';
import { dispatchAndWait, killAtEachWrite, launchApp, launchAsSubscriber, relaunchApp } from '../support/launchApp';
import { openClass, playExercises } from '../support/playClass';
import { getGoal } from '../support/training';

const DAY_ONE = { source: 'goal', programmeId: 'splits', dayIndex: 1 };
const FREE_SPECIAL = { source: 'special', programmeId: 'morning' };
const PREMIUM_SPECIAL = { source: 'special', programmeId: 'bedtime' };
const CUSTOM_CLASS = { source: 'custom', exerciseIds: ['step-5', 'step-3', 'step-2', 'step-4', 'step-1'] };

/** It is 09:00 on 1 March in Amsterdam. `step-4` loads the knees, and `step-5` the wrists unless it is made easier. */
async function launchWithGoal(launch = launchAsSubscriber) {
  const published = createAuthoredCatalogue();
  published.exercises[3].cautions = ['knees'];
  Object.assign(published.exercises[4], { cautions: ['wrists'], easierVariant: createAuthoredVariant('step-5') });
  const app = await launch(createFakeDevice({ server: createFakeServer({ published }) }));
  app.dispatch(setPreferences({ safetyNoteRead: true }));
  app.dispatch(startGoal('splits'));
  return app;
}

async function killDuringClass({ request = DAY_ONE, exerciseCount = 3, launch = launchAsSubscriber } = {}) {
  const app = await launchWithGoal(launch);
  openClass(app, request);
  playExercises(app, exerciseCount);
  return relaunchApp(app.phone, app);
}

function setTime(app, localTime) {
  app.phone.clock.set(`${localTime}+01:00`);
  app.dispatch(readClock());
}

const finishClass = (app) => app.dispatch(stopAttempt(playExercises(app, 5)));

test('nothing starts while a class is playing', async () => {
  const app = await launchWithGoal();
  openClass(app, DAY_ONE);
  expect(openClass(app, FREE_SPECIAL).type).toBe('busy');
});

describe('resuming', () => {
  test.each([
    ['going easy on it', setPreferences({ goEasyOn: ['knees'] })],
    ['hiding it', saveRecords('hiddenExercises', { id: 'step-4' })],
  ])('announces a remaining exercise after %s, even from a preview', async (_, action) => {
    const app = await killDuringClass();
    app.dispatch(action);
    expect(openClass(app, DAY_ONE, { isAnnounced: true })).toEqual({ type: 'changes', request: RESUME_REQUEST });
  });

  test('leaves out an unsuited exercise when asked to', async () => {
    const app = await killDuringClass();
    app.dispatch(setPreferences({ goEasyOn: ['knees'] }));
    openClass(app, { ...RESUME_REQUEST, withoutUnsuited: true }, { isAnnounced: true });
    finishClass(app);
    expect(app.select(selectLogs)).toMatchObject([
      { exerciseIds: ['step-1', 'step-2', 'step-3', 'step-5'], advanced: true },
    ]);
  });

  test.each([
    ['a new go-easy choice', setPreferences({ goEasyOn: ['wrists'] })],
    ['choosing it', saveRecords('variantChoices', { id: 'step-5', variant: 'easier' })],
  ])('plays the easier variant after %s', async (_, action) => {
    const app = await killDuringClass();
    app.dispatch(action);
    expect(openClass(app, RESUME_REQUEST).plan.variants['step-5']).toBe('easier');
  });

  test('keeps the speed', async () => {
    const app = await launchWithGoal();
    app.dispatch(saveAttempt({ ...openClass(app, DAY_ONE).attempt, speed: 0.75 }));
    expect(openClass(await relaunchApp(app.phone, app), RESUME_REQUEST).attempt.speed).toBe(0.75);
  });

  test.each([
    ['13:00', 'play'],
    ['13:01', 'locked'],
  ])('a premium class from 09:00 at %s, after the subscription has ended, gives %s', async (time, expected) => {
    const app = await killDuringClass({ request: PREMIUM_SPECIAL });
    app.phone.server.entitlements.set('learner', createSubscription({ status: 'expired' }));
    await dispatchAndWait(app, refresh());
    setTime(app, `2027-03-01T${time}`);
    expect(openClass(app, RESUME_REQUEST).type).toBe(expected);
  });

  test('offers to start a free day again once its premium substitute is locked', async () => {
    const app = await launchWithGoal();
    app.phone.server.published.exercises.push(createAuthoredExercise({ id: 'premium-step' }));
    await dispatchAndWait(app, refresh());
    openClass(app, { ...DAY_ONE, swaps: { 'step-5': 'premium-step' } });
    playExercises(app, 3);

    app.phone.server.entitlements.set('learner', createSubscription({ status: 'expired' }));
    setTime(app, '2027-03-01T13:01');

    expect(openClass(await relaunchApp(app.phone, app), DAY_ONE).type).toBe('conflict');
  });

  test.each([
    ['a short summary', stopAttempt],
    ['the end of the last exercise', saveAttempt],
  ])('goes back to the first skipped exercise after a kill at %s', async (_, saveProgress) => {
    const app = await launchWithGoal();
    openClass(app, DAY_ONE);
    app.dispatch(saveAttempt({ ...playExercises(app, 1), stepIndex: 3 }));
    app.dispatch(saveProgress({ ...playExercises(app, 2), positionSec: 60 }));
    const { attempt } = openClass(await relaunchApp(app.phone, app), RESUME_REQUEST);
    expect(attempt).toMatchObject({ stepIndex: 1, positionSec: 0 });
  });

  test('advances the new enrollment if the goal was restarted on day 1', async () => {
    const app = await killDuringClass();
    app.dispatch(restartGoal('splits'));
    openClass(app, DAY_ONE);
    finishClass(app);
    expect(getGoal(app).enrollment.currentDay).toBe(2);
  });
});

describe('starting while a class is interrupted', () => {
  test.each([DAY_ONE, FREE_SPECIAL, CUSTOM_CLASS])('resumes the same $source class', async (request) => {
    const app = await killDuringClass({ request });
    expect(openClass(app, request)).toMatchObject({ type: 'play', attempt: { stepIndex: 3 } });
  });

  test.each([FREE_SPECIAL, CUSTOM_CLASS, { ...DAY_ONE, dayIndex: 2 }])(
    'asks before another $source class',
    async (request) => {
      const app = await killDuringClass();
      expect(openClass(app, request).type).toBe('conflict');
      expect(app.select(selectAttempt).stepIndex).toBe(3);
    },
  );

  test('logs its minutes once the learner agrees to end it', async () => {
    const app = await killDuringClass();
    expect(openClass(app, { ...FREE_SPECIAL, endsInterrupted: true }).plan.programmeId).toBe('morning');
    expect(app.select(selectLogs)).toMatchObject([{ durationSec: 180, completed: false }]);
  });

  test('shows its summary first if it counts', async () => {
    const app = await killDuringClass({ exerciseCount: 4 });
    const request = { ...FREE_SPECIAL, endsInterrupted: true };
    expect(openClass(app, request)).toMatchObject({ type: 'complete', nextRequest: request });
  });

  test('does not ask if nothing of it was played', async () => {
    const app = await killDuringClass({ exerciseCount: 0 });
    expect(openClass(app, FREE_SPECIAL).type).toBe('play');
  });
});

test('a sign-in keeps the interrupted class, whichever write a kill interrupts', () =>
  killAtEachWrite(
    () => killDuringClass({ launch: launchApp }),
    (app) => app.dispatch(signIn()),
    (app) => expect(openClass(app, RESUME_REQUEST)).toMatchObject({ type: 'play', attempt: { stepIndex: 3 } }),
  ));

describe('a class that is paused in the player overnight', () => {
  async function pauseOvernight(exerciseCount) {
    const app = await launchWithGoal();
    openClass(app, DAY_ONE);
    playExercises(app, exerciseCount);
    setTime(app, '2027-03-02T09:00');
    return app;
  }

  test('counts for the day on which it is danced', async () => {
    const app = await pauseOvernight(1);
    finishClass(app);
    setTime(app, '2027-03-03T09:00');
    expect(app.select(selectLogs)).toMatchObject([{ localDate: '2027-03-02', startedAt: '2027-03-02T08:00:00.000Z' }]);
    expect(app.select(selectStreak).current).toBe(1);
  });

  test('keeps its date if it is ended without more dancing', async () => {
    const app = await pauseOvernight(1);
    app.dispatch(endInterruptedAttempt());
    expect(app.select(selectLogs)).toMatchObject([{ localDate: '2027-03-01' }]);
  });

  test('keeps the date for which it had already counted', async () => {
    const app = await pauseOvernight(4);
    finishClass(app);
    expect(app.select(selectLogs)).toMatchObject([{ localDate: '2027-03-01', durationSec: 300 }]);
  });
});

describe('an interrupted class', () => {
  test.each([
    ['00:30', 0],
    ['00:31', 1],
  ])('from 23:30 has at %s become %i logs', async (time, expected) => {
    const app = await launchWithGoal();
    setTime(app, '2027-03-01T23:30');
    openClass(app, DAY_ONE);
    app.dispatch(stopAttempt(playExercises(app, 2)));
    setTime(app, `2027-03-02T${time}`);
    await flushPromises();
    expect(app.select(selectLogs)).toHaveLength(expected);
  });

  test('is logged once an editor has removed one of its exercises', async () => {
    const app = await killDuringClass({ request: CUSTOM_CLASS });
    app.phone.server.published.exercises.shift();
    await dispatchAndWait(app, refresh());
    expect((await relaunchApp(app.phone, app)).select(selectLogs)).toMatchObject([{ durationSec: 180 }]);
  });
});

describe('a class that was killed after it counted', () => {
  test('has advanced the goal and the streak', async () => {
    const app = await killDuringClass({ exerciseCount: 4 });
    expect([getGoal(app).enrollment.currentDay, app.select(selectStreak).current]).toEqual([2, 1]);
  });

  test('shows the minutes up to the kill', async () => {
    const app = await launchWithGoal();
    openClass(app, DAY_ONE);
    playExercises(app, 4);
    playExercises(app, 1);
    expect((await relaunchApp(app.phone, app)).select(selectTotalSeconds)).toBe(300);
  });

  test('ends in one log when the rest is danced', async () => {
    const app = await killDuringClass({ exerciseCount: 4 });
    openClass(app, RESUME_REQUEST);
    finishClass(app);
    expect(app.select(selectLogs)).toMatchObject([{ durationSec: 300, exercisesDone: 5, advanced: true }]);
  });

  test('does not close a goal that was begun again after its last day', async () => {
    const app = await launchWithGoal();
    seedGoalHistory(app, { daysDone: 13 });
    openClass(app, { ...DAY_ONE, dayIndex: 14 });
    playExercises(app, 4);
    app.dispatch(restartGoal('splits'));
    app.dispatch(endInterruptedAttempt());
    expect(getGoal(app)).toMatchObject({ status: 'active', enrollment: { currentDay: 1 } });
  });
});
