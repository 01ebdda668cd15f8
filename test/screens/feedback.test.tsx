import { expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { rateClass } from '../../src/state/actions/feedback';
import { saveRecords, setPreferences } from '../../src/state/actions/records';
import { selectPreferences, selectVariantChoices } from '../../src/state/selectors/learner';
import { flushPromises } from '../support/fakeDevice';
import { openClass, playExercises } from '../support/playClass';
import { createReturningDevice, openApp, tap, withStore } from './support/openApp';

/** Opens the summary of a class. `actions` are dispatched before it. Returns a reader of the saved state. */
async function openSummary(...actions) {
  function prepare(store) {
    for (const action of actions) store.dispatch(action);
    openClass(store, { source: 'special', programmeId: 'morning' });
    playExercises(store, 4);
  }
  const phone = await openApp(await createReturningDevice({ prepare }));
  await tap('End class');
  return (selector) => withStore(phone, (store) => selector(store.getState()));
}

it('changes nothing until the offer is accepted', async () => {
  const readState = await openSummary();
  await tap('Too hard', 'radio');
  expect(await readState(selectPreferences)).toMatchObject({ startEasier: false });
  await tap('Use easier versions');
  expect(await readState(selectPreferences)).toMatchObject({ startEasier: true });
});

it('clears the remembered standard variants of this class only', async () => {
  const readState = await openSummary(
    saveRecords('variantChoices', { id: 'step-1', variant: 'standard' }, { id: 'other', variant: 'standard' }),
  );
  await tap('Too hard', 'radio');
  await tap('Use easier versions');
  expect([...(await readState(selectVariantChoices)).keys()]).toEqual(['other']);
});

it('offers the next level when two classes in a row were too easy', async () => {
  const readState = await openSummary(rateClass('previous', 'tooEasy'));
  await tap('Too easy', 'radio');
  await tap('Change my level');
  expect(await readState(selectPreferences)).toMatchObject({ level: 'intermediate', tooEasyAttemptId: null });
});

it('offers nothing when another rating came in between', async () => {
  await openSummary(rateClass('first', 'tooEasy'), rateClass('second', 'justRight'));
  await tap('Too easy', 'radio');
  expect(screen.getByText(/If your next class feels too easy as well/)).toBeOnTheScreen();
});

it('advises to stop as soon as pain is reported', async () => {
  await openSummary();
  await tap('Something hurt', 'radio');
  expect(screen.getByText(/Stop any movement that hurts. If the pain persists/)).toBeOnTheScreen();
});

it('adds the painful area to the existing go-easy choices', async () => {
  const readState = await openSummary(setPreferences({ goEasyOn: ['wrists'] }));
  await tap('Something hurt', 'radio');
  await tap('Knees', 'radio');
  await tap('Yes, go easy');
  expect((await readState(selectPreferences)).goEasyOn).toEqual(['knees', 'wrists']);
});

it('lets Settings undo an accepted offer of easier versions', async () => {
  const readState = await openSummary();
  await tap('Too hard', 'radio');
  await tap('Use easier versions');
  await tap('Done');
  await tap('Settings');
  await tap('Easier versions');
  fireEvent(await screen.findByLabelText('Start with easier versions'), 'valueChange', false);
  await act(flushPromises);
  expect(await readState(selectPreferences)).toMatchObject({ startEasier: false });
});
