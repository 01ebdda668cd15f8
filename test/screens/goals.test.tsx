import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { setPreferences } from '../../src/state/actions/records';
import { selectEnrollments } from '../../src/state/selectors/goals';
import { createBalletCatalogue } from '../support/balletPath';
import { createCatalogue } from '../support/builders';
import { createFakeServer } from '../support/fakeServer';
import { seedGoalHistory } from '../support/goalHistory';
import { openClass, playExercises } from '../support/playClass';
import { createReturningDevice, openApp, openTab, tap, withStore } from './support/openApp';

const getEnrollments = (phone) => withStore(phone, (store) => selectEnrollments(store.getState(), createCatalogue()));

async function openAppOnDayFive() {
  const prepare = (store) => seedGoalHistory(store, { daysDone: 4 });
  return openApp(await createReturningDevice({ subscribed: true, prepare }));
}

async function openGoalDetail(history) {
  const prepare = (store) => seedGoalHistory(store, history);
  const phone = await openApp(await createReturningDevice({ subscribed: true, prepare }));
  await openTab('Goals');
  await tap(/Title of splits/);
  return phone;
}

async function startPostureGoal() {
  await openTab('Goals');
  await tap(/Title of posture/);
  await tap('Start programme');
}

describe('Goal detail', () => {
  it('acceptance check 5: starting another goal asks first, then pauses the one that was active', async () => {
    const phone = await openAppOnDayFive();
    await startPostureGoal();
    expect(screen.getByText(/“Title of splits” will be paused at day 5/)).toBeOnTheScreen();
    await tap('Pause and switch');
    expect(await getEnrollments(phone)).toMatchObject([
      { programmeId: 'splits', state: 'paused', currentDay: 5 },
      { programmeId: 'posture', state: 'active', currentDay: 1 },
    ]);
  });

  it('keeps the active goal when the switch is cancelled', async () => {
    const phone = await openAppOnDayFive();
    await startPostureGoal();
    await tap('Cancel');
    expect(await getEnrollments(phone)).toMatchObject([{ programmeId: 'splits', state: 'active' }]);
  });

  it('marks the completed days', async () => {
    await openGoalDetail({ daysDone: 4 });
    expect(screen.getAllByLabelText('Done')).toHaveLength(4);
  });

  it('lists the days of a completed week only on request', async () => {
    await openGoalDetail({ daysDone: 8 });
    expect(screen.getAllByLabelText('Done')).toHaveLength(1);
    await tap(/Week 1/);
    expect(screen.getAllByLabelText('Done')).toHaveLength(8);
  });

  it('says before tomorrow’s class that it will not count today', async () => {
    await openGoalDetail({ daysDone: 4, daysAgo: 0 });
    await tap(/Day 5 is waiting for you tomorrow/);
    expect(screen.getByText('This won’t advance your goal today')).toBeOnTheScreen();
  });

  it('asks before a completed goal is begun again', async () => {
    const phone = await openGoalDetail({ daysDone: 14 });
    await tap('Do it again');
    await tap('Cancel');
    expect(await getEnrollments(phone)).toMatchObject([{ state: 'completed' }]);
  });

  it('resumes on the day on which it was paused', async () => {
    const phone = await openGoalDetail({ daysDone: 4 });
    await tap('Pause this goal');
    await tap('Resume at day 5');
    expect(await getEnrollments(phone)).toMatchObject([{ state: 'active', currentDay: 5 }]);
  });

  it('shows a guest that day 1 is free and the other thirteen are locked', async () => {
    await openApp(await createReturningDevice());
    await tap('See the plan');
    expect(screen.getByText('Day 1 free')).toBeOnTheScreen();
    expect(screen.getAllByRole('button', { name: 'Premium' })).toHaveLength(13);
  });
});

describe('a ballet course', () => {
  async function openAppWithCourses(prepare) {
    const server = createFakeServer({ published: createBalletCatalogue() });
    await openApp(await createReturningDevice({ subscribed: true, server, prepare }));
  }
  const seedFirstCourse = (store, daysDone) => seedGoalHistory(store, { programmeId: 'first', daysDone });

  async function openLastSummary() {
    await openAppWithCourses((store) => {
      seedFirstCourse(store, 2);
      openClass(store, { source: 'goal', programmeId: 'first', dayIndex: 3 });
      playExercises(store, 2);
    });
    await tap('See the summary');
  }

  it('is marked on the path when it suits the learner’s level', async () => {
    await openAppWithCourses((store) => store.dispatch(setPreferences({ level: 'intermediate' })));
    await openTab('Goals');
    expect(screen.getByRole('button', { name: /For you/ })).toHaveTextContent(/Course 4 of 5Title of returning/);
  });

  it('shows each day’s title with its new steps', async () => {
    await openAppWithCourses((store) => seedFirstCourse(store, 1));
    await tap('See the plan');
    expect(screen.getByRole('button', { name: /Your first plié/ })).toHaveTextContent(/Day 1.*New: Name of plie/);
  });

  it('names today’s class on Home', async () => {
    await openAppWithCourses((store) => seedFirstCourse(store, 1));
    expect(screen.getByText('A quiet day')).toBeVisible();
  });

  it('names a day in its preview', async () => {
    await openAppWithCourses((store) => seedFirstCourse(store, 1));
    await tap('See the plan');
    await tap(/Your first plié/);
    for (const text of ['Day 1 of 3', 'Your first plié']) expect(screen.getByText(text)).toBeOnTheScreen();
  });

  it('is summed up in its last summary', async () => {
    await openLastSummary();
    for (const label of ['3 classes', '12 minutes', '2 steps learned'])
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  it('leads from its last summary to the next course', async () => {
    await openLastSummary();
    await tap(/Title of second/);
    expect(screen.getByText('Description of second')).toBeOnTheScreen();
  });

  it('is followed on Home by the next course', async () => {
    await openAppWithCourses((store) => seedFirstCourse(store, 3));
    expect(screen.getByRole('heading', { name: 'Title of second' })).toBeVisible();
  });
});
