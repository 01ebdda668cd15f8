import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { restartGoal } from '../../src/state/actions/goals';
import { saveRecords } from '../../src/state/actions/records';
import { selectLogs } from '../../src/state/selectors/learner';
import { seedGoalHistory } from '../support/goalHistory';
import { openClass, playExercises } from '../support/playClass';
import { createReturningDevice, openApp, tap, withStore } from './support/openApp';

/** Opens Home after a kill `exerciseCount` exercises into day 3. `actions` are dispatched in between. */
async function openAppAfterKill(exerciseCount, ...actions) {
  function prepare(store) {
    seedGoalHistory(store, { daysDone: 2 });
    openClass(store, { source: 'goal', programmeId: 'splits', dayIndex: 3 });
    playExercises(store, exerciseCount);
    for (const action of actions) store.dispatch(action);
  }
  return openApp(await createReturningDevice({ subscribed: true, prepare }));
}

const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const expectPlayer = async () => expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();

describe('an interrupted class that does not count yet', () => {
  it('is continued by the goal’s own button', async () => {
    await openAppAfterKill(3);
    await tap('Continue today’s class');
    expectText('Title of step-4');
  });

  it('asks about an exercise that has since been hidden', async () => {
    await openAppAfterKill(3, saveRecords('hiddenExercises', { id: 'step-4' }));
    await tap('Resume class');
    await tap('Start without it');
    expectText('Title of step-5');
  });

  it('is logged once ending it is confirmed', async () => {
    const phone = await openAppAfterKill(3);
    await tap('End class');
    expectText(/It needs 1 more exercise to count/);
    await tap('End it now');
    const logs = await withStore(phone, (store) => selectLogs(store.getState()));
    expect(logs).toContainEqual(expect.objectContaining({ durationSec: 180, completed: false }));
  });

  it('says that it will not advance a goal that was restarted', async () => {
    await openAppAfterKill(3, restartGoal('splits'));
    ['This won’t advance your goal today', 'Day 1 is ready for you today.'].forEach(expectText);
  });
});

describe('an interrupted class that counts', () => {
  it('shows its summary when it is ended', async () => {
    await openAppAfterKill(4);
    await tap('End class');
    expectText('Day 3 of 14 complete');
  });

  it('shows its summary before a class that replaces it', async () => {
    await openAppAfterKill(4);
    await tap('Repeat day 3');
    await tap('End it and start the new class');
    expectText('Day 3 of 14 complete');
    await tap('Start the new class');
    await expectPlayer();
  });
});
