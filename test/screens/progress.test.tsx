import { describe, expect, it } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { addDays } from '../../src/domain/days';
import { saveRecords } from '../../src/state/actions/records';
import { selectPreferences } from '../../src/state/selectors/learner';
import { settingsChanged } from '../../src/state/slices/settings';
import { createLog } from '../support/builders';
import { createFakeDevice } from '../support/fakeDevice';
import { seedLogs } from '../support/goalHistory';
import { US_REGION } from '../support/regions';
import { createReturningDevice, openApp, openTab, tap, withStore } from './support/openApp';

const WEDNESDAY = '2027-03-03';

const createWednesdayLog = (overrides = {}) => createLog({ localDate: WEDNESDAY, ...overrides });
const createLogs = (dayOffsets) => dayOffsets.map((offset) => createLog({ localDate: addDays(WEDNESDAY, offset) }));

async function openProgress(logs, savedClasses = []) {
  function seedStore(store) {
    seedLogs(store, logs);
    store.dispatch(saveRecords('savedClasses', ...savedClasses));
  }
  const phone = await createReturningDevice({ now: `${WEDNESDAY}T12:00:00Z`, prepare: seedStore });
  await openApp(phone);
  await openTab('Progress');
  return phone;
}

describe('Progress', () => {
  it('leads a learner without classes to Home', async () => {
    await openProgress([]);
    await tap('Find a class');
    expect(screen.getByText('Choose a goal')).toBeOnTheScreen();
  });

  it('shows the total minutes and both streaks', async () => {
    await openProgress(createLogs([-9, -8, -7, -1]));
    for (const label of ['Total minutes: 20', 'Current streak: 1 day', 'Best streak: 3 days']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  it('saves a new weekly target', async () => {
    const phone = await openProgress(createLogs([-2, 0]));
    await tap('Change weekly target');
    await tap('2 days', 'radio');
    await tap('Done');
    expect(screen.getByText('2 of 2 days')).toBeOnTheScreen();
    expect(await withStore(phone, (store) => selectPreferences(store.getState()).weeklyTargetDays)).toBe(2);
  });

  it('removes a class from the totals after confirmation', async () => {
    await openProgress(createLogs([-1, 0]));
    for (const button of ['Edit this day’s classes', 'Remove Your class', 'Remove class']) await tap(button);
    expect(screen.getByLabelText('Total minutes: 5')).toBeOnTheScreen();
  });

  it('dates an earned milestone by the class that earned it', async () => {
    await openProgress(createLogs([-9, -8, -7]));
    await tap('See all');
    expect(screen.getByText('Reached on 22 Feb 2027')).toBeOnTheScreen();
  });
});

describe('the calendar', () => {
  it('lists the classes of a tapped day', async () => {
    await openProgress([createLog({ localDate: '2027-03-01', source: 'special', programmeId: 'bedtime' })]);
    await tap(/^Monday,? 1 March, 1 class$/, 'radio');
    expect(screen.getByText('Title of bedtime')).toBeOnTheScreen();
  });

  it('pages back as far as the month of the first class', async () => {
    await openProgress(createLogs([-10]));
    await tap('Previous month');
    expect(screen.getByRole('radio', { name: /21 February, 1 class/ })).toBeChecked();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });

  it('moves to the new month when the date changes', async () => {
    const phone = await openProgress([createWednesdayLog()]);
    phone.clock.set('2027-04-01T06:00:00Z');
    await act(async () => phone.setForeground(true));
    expect(screen.getByText('April 2027')).toBeOnTheScreen();
  });

  it('repeats a past class', async () => {
    await openProgress([createWednesdayLog({ source: 'special', programmeId: 'morning' })]);
    await tap('Repeat Title of morning');
    expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();
  });

  it('opens the preview of a past class', async () => {
    await openProgress([createWednesdayLog({ source: 'special', programmeId: 'morning' })]);
    await tap(/^Title of morning/);
    expect(screen.getByRole('heading', { name: 'Title of morning' })).toBeOnTheScreen();
  });

  it('names a past class after the saved class with the same exercises', async () => {
    const exerciseIds = ['step-1', 'step-2'];
    await openProgress(
      [createWednesdayLog({ source: 'custom', exerciseIds })],
      [{ id: 'saved', name: 'Mondays', exerciseIds }],
    );
    expect(screen.getByRole('button', { name: 'Repeat Mondays' })).toBeOnTheScreen();
  });

  it('says what was unpublished from a class', async () => {
    await openProgress([
      createWednesdayLog({ source: 'special', programmeId: 'removed', exerciseIds: ['step-1', 'removed'] }),
    ]);
    expect(
      screen.getByText('This programme is no longer offered. 1 exercise has left the catalogue.'),
    ).toBeOnTheScreen();
  });

  it('lists a fully unpublished class without a repeat button', async () => {
    await openProgress([createWednesdayLog({ exerciseIds: ['removed'] })]);
    expect(screen.getByText(/No longer in the catalogue/)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Repeat/ })).toBeNull();
  });

  it('does not call a class unpublished before a catalogue has loaded', async () => {
    const phone = createFakeDevice();
    phone.online = false;
    await withStore(phone, (store) => {
      store.dispatch(settingsChanged({ welcomed: true }));
      seedLogs(store, [createLog()]);
    });
    await openApp(phone);
    await openTab('Progress');
    expect(screen.getByText('Your class')).toBeOnTheScreen();
    expect(screen.queryByText(/No longer in the catalogue/)).toBeNull();
  });
});

describe('the weekly chart', () => {
  it('gives a screen reader the minutes of each day', async () => {
    await openProgress(createLogs([-2, -2]));
    expect(screen.getByRole('img', { name: /^Monday,? 1 March: 10\smin$/ })).toBeOnTheScreen();
    expect(screen.getAllByRole('img', { name: /March: No classes$/ })).toHaveLength(6);
  });

  it('pages back as far as the week of the first class', async () => {
    await openProgress(createLogs([-3]));
    await tap('Previous week');
    expect(screen.getByRole('img', { name: /^Sunday,? 28 February: 5\smin$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Previous week' })).toBeDisabled();
  });
});

describe('Progress in the United States', () => {
  const createUsDevice = () =>
    createReturningDevice({
      now: `${WEDNESDAY}T12:00:00Z`,
      region: US_REGION,
      prepare: (store) => seedLogs(store, createLogs([-4, -3])),
    });

  it('starts the week of the calendar, the chart and the target on Sunday', async () => {
    await openApp(await createUsDevice());
    await openTab('Progress');
    const weekdays = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
    const labels = screen.getAllByText(new RegExp(`^(${weekdays.join('|')})$`), { includeHiddenElements: true });
    expect(labels.map(({ props }) => props.children)).toEqual([...weekdays, ...weekdays]);
    expect(screen.getByText('1 of 3 days')).toBeOnTheScreen();
  });

  it('measures in inches by default', async () => {
    const preferences = await withStore(await createUsDevice(), (store) => selectPreferences(store.getState()));
    expect(preferences.lengthUnit).toBe('in');
  });
});
