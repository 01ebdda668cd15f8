import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { pauseGoal } from '../../src/state/actions/goals';
import { setPreferences } from '../../src/state/actions/records';
import { selectAccount, selectLogs, selectPreferences } from '../../src/state/selectors/learner';
import { createLog, createAuthoredExercise, createAuthoredCatalogue, createSubscription } from '../support/builders';
import { createFakeDevice } from '../support/fakeDevice';
import { createFakeServer } from '../support/fakeServer';
import { createWeeklyCourseServer, seedGoalHistory, seedLogs } from '../support/goalHistory';
import { createReturningDevice, openApp, tap, withStore } from './support/openApp';

const createPhoneWithGoal = (history, subscribed = true) =>
  createReturningDevice({ subscribed, prepare: (store) => seedGoalHistory(store, history) });

describe('Welcome', () => {
  it('opens in the device language', async () => {
    await openApp(createFakeDevice({ language: 'nl' }));
    expect(screen.getByRole('radio', { name: 'Houding' })).toBeOnTheScreen();
  });

  it('makes Home propose the goal for the chosen interest', async () => {
    await openApp();
    await tap('Posture', 'radio');
    await tap('Skip');
    expect(await screen.findByRole('heading', { name: 'Title of posture' })).toBeOnTheScreen();
  });

  it('saves the choices to the account that signs in', async () => {
    const phone = await openApp(createFakeDevice({ language: 'nl' }));
    await tap('English', 'radio');
    await tap('Advanced', 'radio');
    await tap('Continue with Google');
    await screen.findByText('Choose a goal');

    const state = await withStore(phone, (store) => store.getState());
    expect(selectAccount(state).uid).toBe('learner');
    expect(selectPreferences(state)).toMatchObject({ language: 'en', level: 'advanced' });
  });

  it('shows the offline message when signing in without a connection', async () => {
    const phone = createFakeDevice();
    phone.online = false;
    await openApp(phone);
    await tap('Continue with Google');
    expect(screen.getByRole('alert')).toHaveTextContent(/offline/);
  });
});

describe('the safety note', () => {
  async function openSafetyNote() {
    const phone = await createPhoneWithGoal({ daysDone: 0 }, false);
    await withStore(phone, (store) => store.dispatch(setPreferences({ safetyNoteRead: false })));
    await openApp(phone);
    await tap('Start today');
  }

  it('comes before the first class and starts it', async () => {
    await openSafetyNote();
    await tap('Begin the class');
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('proposes another goal when the active one conflicts with a caution', async () => {
    await openSafetyNote();
    await tap('Hips', 'checkbox');
    expect(screen.getByRole('button', { name: 'See “Title of posture”' })).toBeOnTheScreen();
  });
});

describe('the suggestion on Home', () => {
  const SUGGESTION = /Your arms have had less attention/;

  /** The goal trains only the legs, and the catalogue also has five minutes of arm exercises. */
  async function openHome({ daysAgo, laterLogs = [] }) {
    const published = createAuthoredCatalogue();
    published.exercises.push(...Array.from({ length: 5 }, () => createAuthoredExercise({ bodyParts: ['arms'] })));
    const prepare = (store) => {
      seedGoalHistory(store, { daysAgo });
      seedLogs(store, laterLogs);
    };
    await openApp(await createReturningDevice({ subscribed: true, server: createFakeServer({ published }), prepare }));
  }

  it('is absent until today’s goal day is done', async () => {
    await openHome({ daysAgo: 1 });
    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });

  it('leads to a playable class for the neglected body part', async () => {
    await openHome({ daysAgo: 0 });
    await tap(SUGGESTION);
    await tap('Start');
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('is absent once another class has followed the goal day', async () => {
    await openHome({ daysAgo: 0, laterLogs: [createLog({ startedAt: '2027-03-01T08:10:00.000Z' })] });
    expect(screen.queryByText(SUGGESTION)).toBeNull();
  });
});

describe('Home', () => {
  it('acceptance check 1: a fresh install offline shows "No programmes yet", and Retry loads them', async () => {
    const phone = createFakeDevice();
    phone.online = false;
    await openApp(phone);
    await tap('Skip');
    expect(await screen.findByText('No programmes yet')).toBeOnTheScreen();

    phone.online = true;
    await tap('Retry');
    expect(await screen.findByText('Choose a goal')).toBeOnTheScreen();
  });

  it('explains an empty catalogue when nothing is published', async () => {
    await openApp(
      await createReturningDevice({ server: createFakeServer({ published: { exercises: [], programmes: [] } }) }),
    );
    expect(await screen.findByText(/as soon as they are published/)).toBeVisible();
  });

  it('shows today as done, with the streak', async () => {
    await openApp(await createPhoneWithGoal({ daysDone: 4, daysAgo: 0 }));
    expect(screen.getByText('Day 4 of 14')).toBeVisible();
    expect(screen.getByText('4 days in a row')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Repeat day 4' })).toBeVisible();
    expect(screen.queryByText('Start today')).toBeNull();
  });

  it('resumes a paused goal', async () => {
    const phone = await createPhoneWithGoal({ daysDone: 4 });
    await withStore(phone, (store) => store.dispatch(pauseGoal()));
    await openApp(phone);
    await tap('Resume at day 5');
    expect(screen.getByRole('button', { name: 'Start today' })).toBeVisible();
  });

  it('counts this week’s classes of a course that advises three', async () => {
    const prepare = (store) => seedGoalHistory(store, { daysDone: 4 });
    const wednesday = '2027-03-03T08:00:00Z';
    await openApp(
      await createReturningDevice({ subscribed: true, now: wednesday, server: createWeeklyCourseServer(), prepare }),
    );
    expect(screen.getByText('2 of 3 classes this week')).toBeVisible();
  });

  it('offers to resume after three missed days', async () => {
    await openApp(await createPhoneWithGoal({ daysDone: 4, daysAgo: 4 }));
    expect(screen.getByRole('button', { name: 'Resume at day 5' })).toBeVisible();
  });

  it('keeps the logs when a goal is restarted', async () => {
    const phone = await openApp(await createPhoneWithGoal({ daysDone: 4, daysAgo: 4 }));
    await tap('Restart from day 1');
    await tap('Restart');
    expect(screen.getByText('Day 1 of 14')).toBeVisible();
    expect(await withStore(phone, (store) => selectLogs(store.getState()))).toHaveLength(4);
  });

  it('leads with a free class beside the offer when the next day is locked, however many days were missed', async () => {
    await openApp(await createPhoneWithGoal({ daysAgo: 9 }, false));
    expect(screen.getByRole('heading', { name: 'Title of morning' })).toBeVisible();
    expect(screen.getByRole('button', { name: 'Unlock day 2' })).toBeVisible();
    expect(screen.queryByText('Welcome back')).toBeNull();
  });

  it('marks the free first day as done for today although the next day is locked', async () => {
    await openApp(await createPhoneWithGoal({ daysAgo: 0 }, false));
    expect(screen.getByText('Done for today')).toBeVisible();
  });

  it('asks a subscriber who has been offline too long to reconnect, not to buy', async () => {
    const phone = await createPhoneWithGoal();
    phone.server.entitlements.set('learner', createSubscription({ expiresAt: '2027-03-02T00:00:00.000Z' }));
    await withStore(phone, () => {});
    phone.online = false;
    phone.clock.set('2027-03-06T08:00:00Z');
    await openApp(phone);
    expect(screen.getByText('Reconnect to open day 2')).toBeVisible();
    expect(screen.queryByText('Unlock day 2')).toBeNull();
  });

  it('proposes another goal when an editor has withdrawn the active one', async () => {
    const phone = await createPhoneWithGoal();
    const { exercises, programmes } = createAuthoredCatalogue();
    phone.server.published = { exercises, programmes: programmes.filter(({ id }) => id !== 'splits') };
    await openApp(phone);
    expect(await screen.findByText(/no longer offered/)).toBeVisible();
    expect(screen.getByRole('heading', { name: 'Title of posture' })).toBeVisible();
  });

  it('explains a goal that is completed because an editor shortened it', async () => {
    const phone = await createPhoneWithGoal({ daysDone: 3 });
    const goal = phone.server.published.programmes.find(({ id }) => id === 'splits');
    Object.assign(goal, { days: 2, plan: goal.plan.slice(0, 2) });
    await openApp(phone);
    expect(await screen.findByText(/has been shortened/)).toBeVisible();
  });

  it('says when the device refuses to save', async () => {
    const phone = createFakeDevice();
    phone.storage.beforeWrite = () => Promise.reject(new Error('The disk is full'));
    await openApp(phone);
    await tap('Skip');
    expect(await screen.findByText('Your progress isn’t saved yet')).toBeOnTheScreen();
  });
});
