import { describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { saveRecords } from '../../src/state/actions/records';
import { selectLengthUnit, selectSortedMeasurements } from '../../src/state/selectors/progress';
import { createAuthoredCatalogue } from '../support/builders';
import { createFakeServer } from '../support/fakeServer';
import { seedGoalHistory } from '../support/goalHistory';
import { advancePlayback } from './support/advancePlayback';
import { createReturningDevice, openApp, openTab, tap, withStore } from './support/openApp';
import { pickDateTime } from './support/pickDateTime';

const EXERCISE_SEC = 10;

const createMeasurement = (id, leftMm) => ({ id, leftMm, rightMm: null, sideMm: null });
const getMeasurements = (phone) => withStore(phone, (store) => selectSortedMeasurements(store.getState()));
const typeText = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);

/** Opens the check from Progress: for `measurement` if one is given, otherwise for today, 1 March 2027. */
async function openCheck(measurement) {
  const prepare = (store) => measurement && store.dispatch(saveRecords('measurements', measurement));
  const phone = await openApp(await createReturningDevice({ prepare }));
  await openTab('Progress');
  await tap(measurement ? /February 2027/ : 'Measure now');
  return phone;
}

/** Completes `day` of a 14-day goal with one exercise a day, and waits for the summary. */
async function completeGoalDay({ day, split = 'front', measurements = [] }) {
  const {
    exercises: [exercise],
    programmes: [goal],
  } = createAuthoredCatalogue();
  const published = {
    exercises: [{ ...exercise, durationSec: EXERCISE_SEC }],
    programmes: [{ ...goal, split, isFree: true, plan: goal.plan.map(() => [exercise.id]) }],
  };
  const phone = await createReturningDevice({
    server: createFakeServer({ published }),
    prepare(store) {
      seedGoalHistory(store, { daysDone: day - 1 });
      store.dispatch(saveRecords('measurements', ...measurements));
    },
  });
  await openApp(phone);
  await tap('Start today');
  await advancePlayback(phone, EXERCISE_SEC + 1);
  await screen.findByText(`Day ${day} of 14 complete`);
  return phone;
}

describe('the splits check', () => {
  it('saves values with a decimal comma or a unit', async () => {
    const phone = await openCheck();
    typeText('Left leg in front', '12,5');
    typeText('Right leg in front', ' 12 cm');
    await tap('Save');
    expect(await getMeasurements(phone)).toMatchObject([{ id: '2027-03-01', leftMm: 125, rightMm: 120, sideMm: null }]);
  });

  it('keeps the length of a typed value when the unit changes', async () => {
    const phone = await openCheck({ ...createMeasurement('2027-02-20', 200), rightMm: 240 });
    typeText('Left leg in front', '19');
    await tap('Inches', 'radio');
    await tap('Save');
    expect(await getMeasurements(phone)).toMatchObject([{ leftMm: 190, rightMm: 240 }]);
  });

  it.each([
    ['in', ['Save']],
    ['cm', ['Close', 'Discard']],
  ])('leaves the unit at %s after choosing inches and %j', async (expected, buttons) => {
    const phone = await openCheck();
    await tap('Inches', 'radio');
    typeText('Left leg in front', '8');
    for (const button of buttons) await tap(button);
    expect(await withStore(phone, (store) => selectLengthUnit(store.getState()))).toBe(expected);
  });

  it('moves a measurement to another date', async () => {
    const phone = await openCheck(createMeasurement('2027-02-20', 300));
    await pickDateTime('Date', '2027-02-18T12:00:00Z');
    await tap('Save');
    expect(await getMeasurements(phone)).toMatchObject([{ id: '2027-02-18', leftMm: 300 }]);
  });

  it('refuses a date that has another measurement', async () => {
    await openCheck(createMeasurement('2027-02-20', 300));
    await tap('Close');
    await tap('Measure now');
    await pickDateTime('Date', '2027-02-20T12:00:00Z');
    expect(screen.getByRole('alert')).toHaveTextContent(/already has a check/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('converts a saved value when the unit changes', async () => {
    await openCheck(createMeasurement('2027-02-20', 254));
    await tap('Inches', 'radio');
    expect(screen.getByLabelText('Left leg in front')).toHaveDisplayValue('10');
  });

  it('returns to an invalid field of the other split, with its text and error', async () => {
    await openCheck();
    typeText('Left leg in front', '250');
    await tap('Side split', 'radio');
    await tap('Save');
    expect(screen.getByLabelText('Left leg in front')).toHaveDisplayValue('250');
    expect(screen.getByRole('alert')).toHaveTextContent(/at most 100\scm/);
  });

  it('hides the picture while the keyboard is open', async () => {
    await openCheck();
    expect(screen.getByLabelText(/with a ruler/)).toBeOnTheScreen();
    await act(async () =>
      DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { screenY: 300, height: 260 } }),
    );
    expect(screen.queryByLabelText(/with a ruler/)).toBeNull();
  });

  it('asks before discarding typed text', async () => {
    await openCheck();
    typeText('Left leg in front', '20');
    await tap('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('corrects an earlier measurement without changing its date', async () => {
    const phone = await openCheck(createMeasurement('2027-02-20', 300));
    typeText('Left leg in front', '20');
    await tap('Save');
    expect(await getMeasurements(phone)).toMatchObject([{ id: '2027-02-20', leftMm: 200 }]);
  });

  it('deletes a measurement after confirmation', async () => {
    const phone = await openCheck(createMeasurement('2027-02-20', 300));
    await tap('Delete this check');
    await tap('Delete');
    expect(await getMeasurements(phone)).toEqual([]);
  });
});

describe('the summary of a goal day', () => {
  it('offers the side gap on day 1 of a side-splits goal', async () => {
    const phone = await completeGoalDay({ day: 1, split: 'side' });
    await tap('Measure now');
    typeText('Gap to the floor', '40');
    await tap('Save');
    expect(await getMeasurements(phone)).toMatchObject([{ leftMm: null, sideMm: 400 }]);
  });

  it('corrects the same check after midnight', async () => {
    const phone = await completeGoalDay({ day: 1 });
    await tap('Measure now');
    typeText('Left leg in front', '20');
    await tap('Save');
    phone.clock.set('2027-03-01T23:05:00Z');
    await advancePlayback(phone, 30);
    await tap('Correct this check');
    typeText('Left leg in front', '19');
    await tap('Save');
    expect(await getMeasurements(phone)).toMatchObject([{ id: '2027-03-01', leftMm: 190 }]);
  });

  it.each([
    ['between check days', { day: 2 }],
    ['for a goal without a split', { day: 1, split: null }],
  ])('offers no check %s', async (_, options) => {
    await completeGoalDay(options);
    expect(screen.queryByText('Splits check')).toBeNull();
  });

  it('shows on the last day the change since the goal began, without earlier measurements', async () => {
    const measurements = [
      createMeasurement('2027-01-01', 400),
      createMeasurement('2027-02-16', 300),
      createMeasurement('2027-02-22', 255),
    ];
    await completeGoalDay({ day: 14, measurements });
    expect(screen.getByText(/^4.5\scm closer$/)).toBeOnTheScreen();
  });

  it('mentions only the milestone that this class earned', async () => {
    await completeGoalDay({ day: 3 });
    expect(screen.getByText('Pas de trois')).toBeOnTheScreen();
    expect(screen.getAllByText('New milestone')).toHaveLength(1);
  });
});
