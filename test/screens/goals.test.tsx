import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { selectEnrollments } from '../../src/state/selectors/goals';
import { createCatalogue } from '../support/builders';
import { seedGoalHistory } from '../support/goalHistory';
import { createReturningDevice, openApp, openTab, tap, withStore } from './support/openApp';

const getEnrollments = (phone) => withStore(phone, (store) => selectEnrollments(store.getState(), createCatalogue()));

async function openAppOnDayFive() {
  const prepare = (store) => seedGoalHistory(store, { daysDone: 4 });
  return openApp(await createReturningDevice({ subscribed: true, prepare }));
}

async function openGoalDetail(history) {
  const prepare = (store) => seedGoalHistory(store, history);
  const phone = await openApp(await createReturningDevice({ subscribed: true, prepare }));
  await tap('See the plan');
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

  it('says before tomorrow’s class that it will not count today', async () => {
    await openGoalDetail({ daysDone: 4, daysAgo: 0 });
    await tap(/Day 5 is waiting for you tomorrow/);
    expect(screen.getByText('Today this class won’t move your goal on')).toBeOnTheScreen();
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
