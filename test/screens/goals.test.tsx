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
    await openAppOnDayFive();
    await tap('See the plan');
    expect(screen.getAllByLabelText('Done')).toHaveLength(4);
  });

  it('resumes on the day on which it was paused', async () => {
    const phone = await openAppOnDayFive();
    await tap('See the plan');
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
