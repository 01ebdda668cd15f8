import { describe, expect, it, jest } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, Platform, StyleSheet } from 'react-native';
import { MAX_SAVED_CLASSES } from '../../src/domain/classes/saved';
import { saveRecords, setPreferences } from '../../src/state/actions/records';
import { selectSavedClasses } from '../../src/state/selectors/learner';
import { createAuthoredExercise, createAuthoredProgramme, createAuthoredVariant } from '../support/builders';
import { createFakeServer } from '../support/fakeServer';
import { createReturningDevice, openApp, openTab, tap, withStore } from './support/openApp';

const step = (id, title, traits = {}) => createAuthoredExercise({ id, title: { en: title }, isFree: true, ...traits });
const published = {
  exercises: [
    step('march', 'March'),
    step('grand', 'Grand plié', { phase: 'plie', cautions: ['knees'] }),
    step('demi', 'Demi-plié', { phase: 'plie', cautions: ['hips'], easierVariant: createAuthoredVariant('demi') }),
    step('lesson', 'Learn the fondu', { kind: 'lesson', phase: 'fondu', cautions: ['back'], isFree: false }),
    step('plank', 'Plank', { phase: 'floor', position: 'kneeling', bodyParts: ['core'], cautions: ['wrists'] }),
    ...Array.from({ length: 59 }, (_, n) => step(`tendu-${n}`, `Tendu ${n}`, { phase: 'tendu', isFree: false })),
  ],
  programmes: [createAuthoredProgramme({ plan: [['march']] })],
};

async function open({ preferences = {}, classes = [], subscribed = false } = {}) {
  function prepare(store) {
    store.dispatch(setPreferences(preferences));
    store.dispatch(saveRecords('savedClasses', ...classes));
  }
  return openApp(await createReturningDevice({ server: createFakeServer({ published }), subscribed, prepare }));
}

async function openSaved(options) {
  const phone = await open(options);
  fireEvent.press(await screen.findByLabelText('Library'));
  await tap(/My classes and favourites/);
  return phone;
}

async function openMyClass(exerciseIds, preferences = {}) {
  const phone = await openSaved({ preferences, classes: [{ id: 'mine', name: 'Mondays', exerciseIds }] });
  await tap(/Mondays/);
  return phone;
}

async function openBuiltClass(options) {
  await open({ subscribed: true, ...options });
  await tap(/Build a session/);
  await tap('Build my class');
}

const expectThePlayer = async () => expect(await screen.findByRole('button', { name: 'Pause' })).toBeOnTheScreen();

describe('the library', () => {
  it('lists every free exercise before the locked ones', async () => {
    await open();
    await openTab('Library');
    expect(screen.getAllByRole('button', { name: /1:00/ })[3]).toHaveTextContent(/Plank/);
  });

  it('mounts only its first rows, explains an empty result, and keeps a hearted exercise', async () => {
    await open();
    fireEvent.press(await screen.findByLabelText('Library'));
    expect(await screen.findByText('64 exercises')).toBeOnTheScreen();
    expect(screen.queryByText('Tendu 59')).toBeNull();

    fireEvent.changeText(screen.getByLabelText('Search exercises'), 'PLIE');
    await tap('Filters');
    await tap('Arms', 'checkbox');
    await tap('Close');
    expect(screen.getByText('Without the filters there are 2 matches.')).toBeOnTheScreen();

    await tap('Clear filters');
    await tap(/Demi-plié/);
    expect(screen.getByText('Easier demi')).toBeOnTheScreen();
    await tap('Add Demi-plié to favourites');
    await tap('Close');
    await tap('Clear search');
    await tap(/My classes and favourites/);
    expect(screen.getByRole('button', { name: 'Remove Demi-plié from favourites' })).toBeOnTheScreen();
  });
});

describe('the builder', () => {
  it('marks what a guest cannot play, and offers the longest free class', async () => {
    await open();
    await tap(/Build a session/);
    await tap('Build my class');
    expect(screen.getByText('10 min · 10 exercises')).toBeOnTheScreen();
    expect(screen.getAllByRole('img', { name: 'Premium' }).length).toBeGreaterThanOrEqual(6);

    await tap('Show the free class');
    expect(screen.getByText('4 min · 4 exercises')).toBeOnTheScreen();
    await tap('Start');
    await expectThePlayer();
  });

  it('builds for the focus whose tile was tapped', async () => {
    await open();
    await tap(/Build a session/);
    await tap('Legs and hips', 'radio');
    await tap('Build my class');
    expect(screen.getByRole('heading', { name: 'Legs and hips' })).toBeOnTheScreen();
  });

  it('heads each section of the class with its duration', async () => {
    await openBuiltClass();
    expect(screen.getByRole('heading', { name: /^Warm-up\s· 1\smin$/ })).toBeOnTheScreen();
  });

  it('suggests an unused name for a class that is being saved', async () => {
    await openBuiltClass({ classes: [{ id: 'saved', name: 'Full body', exerciseIds: ['demi'] }] });
    await tap('Save');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Full body 2');
  });

  it('shows a class as saved once it has been saved', async () => {
    await openBuiltClass();
    await tap('Save');
    await tap('Save');
    await tap('Back');
    expect(screen.getByRole('button', { name: 'Saved' })).toBeOnTheScreen();
  });

  it('waits for a connection if nothing is downloaded', async () => {
    const phone = await open();
    await tap(/Build a session/);
    act(() => phone.setOnline(false));
    await tap('Build my class');
    expect(screen.getByText(/No downloaded exercise fits/)).toBeOnTheScreen();
    await act(async () => phone.setOnline(true));
    expect(screen.getByText('10 min · 10 exercises')).toBeOnTheScreen();
  });

  it('says that it lowered the level, and why', async () => {
    await openBuiltClass({ preferences: { level: 'advanced' } });
    expect(screen.getByText(/^Too few exercises match.* We lowered the level to Beginner/)).toBeOnTheScreen();
    expect(screen.queryByText('Advanced')).toBeNull();
  });

  it('requests a splits finish when its switch is on', async () => {
    await open({ subscribed: true });
    await tap(/Build a session/);
    fireEvent(screen.getByLabelText('Finish with the splits'), 'valueChange', true);
    await tap('Build my class');
    // The catalogue has no split, so the request shows as a shortfall.
    expect(screen.getByText(/The class has no splits finish/)).toBeOnTheScreen();
  });

  it('turns the splits finish off for a class that is too short to warm up', async () => {
    await open();
    await tap(/Build a session/);
    fireEvent(screen.getByLabelText('Finish with the splits'), 'valueChange', true);
    await tap('5', 'radio');
    expect(screen.getByLabelText('Finish with the splits')).toHaveProp(
      Platform.OS === 'android' ? 'on' : 'value',
      false,
    );
  });

  it('builds the chosen type of ballet class', async () => {
    await open({ subscribed: true });
    await tap(/Build a session/);
    await tap('Barre', 'radio');
    await tap('15', 'radio');
    await tap('Build my class');
    expect(screen.getByRole('heading', { name: 'Barre class' })).toBeOnTheScreen();
    expect(screen.getByText('15 min · 15 exercises')).toBeOnTheScreen();
  });
});

describe('starting a class', () => {
  it('applies a concern chosen on the safety note to that very class, and says so', async () => {
    await openMyClass(['grand'], { safetyNoteRead: false });
    await tap('Start');
    await tap('Knees', 'checkbox');
    await tap('Begin the class');
    expect(screen.getByText('Instead of Grand plié (knees)')).toBeOnTheScreen();
    await tap('Start');
    await expectThePlayer();
    expect(screen.getByText('Demi-plié')).toBeOnTheScreen();
  });

  it('offers to leave out a marked exercise that nothing can replace', async () => {
    await openMyClass(['plank', 'demi'], { goEasyOn: ['wrists'] });
    await tap('Start');
    expect(screen.getByText('Take care: wrists')).toBeOnTheScreen();
    await tap('Start without it');
    await expectThePlayer();
    expect(screen.queryByText(/Plank/)).toBeNull();
  });

  it('marks an exercise that will play in its easier variant', async () => {
    await openMyClass(['march', 'demi'], { goEasyOn: ['hips'] });
    expect(screen.getByRole('button', { name: /Easier version/ })).toHaveTextContent(/Demi-plié/);
  });

  it('gives the set-up of the variant that will play in the exercise sheet', async () => {
    await openMyClass(['demi'], { startEasier: true });
    await tap(/^Demi-plié/);
    expect(screen.getByText('Set-up of easier-demi')).toBeOnTheScreen();
  });

  it('says what the learner misses without an unsuited lesson', async () => {
    await openMyClass(['lesson', 'demi'], { goEasyOn: ['back'] });
    expect(screen.getByText(/“Learn the fondu” is a lesson/)).toBeOnTheScreen();
  });

  it('asks a subscriber who has been offline too long to reconnect, not to buy', async () => {
    const phone = await createReturningDevice({ server: createFakeServer({ published }), subscribed: true });
    phone.setOnline(false);
    phone.clock.set('2099-01-05T00:00:00Z');
    await openApp(phone);
    fireEvent.press(await screen.findByLabelText('Library'));
    await tap(/Tendu 0/);
    expect(screen.getByText(/so that we can check your subscription/)).toBeOnTheScreen();
    expect(screen.queryByText('Unlock with Premium')).toBeNull();
  });
});

describe('my classes', () => {
  it('swaps a hidden exercise until it is brought back', async () => {
    await openMyClass(['grand']);
    await tap('Swap or hide Grand plié');
    await tap(/Hide this exercise/);
    expect(screen.getByText('Instead of Grand plié')).toBeOnTheScreen();

    await tap('Swap or hide Demi-plié');
    await tap(/Bring back Grand plié/);
    expect(screen.queryByText('Demi-plié')).toBeNull();
  });

  it('explains a withdrawn exercise, asks before dropping an edit, and saves a new name and order', async () => {
    const phone = await openMyClass(['march', 'withdrawn', 'demi']);
    expect(screen.getByText(/1 exercise has left the catalogue/)).toBeOnTheScreen();
    await tap('Edit');
    await tap('Remove No longer available');
    await tap(/Demi-plié/);
    await tap('Move Demi-plié up');

    fireEvent.changeText(screen.getByLabelText('Name'), '  ');
    await tap('Save');
    expect(screen.getByText('Give the class a name.')).toBeOnTheScreen();
    fireEvent.changeText(screen.getByLabelText('Name'), ' Tuesdays ');
    await tap('Add exercises');
    await tap(/Plank/, 'checkbox');
    await tap('Done');
    await tap('Close');
    await tap('Keep editing');
    await tap('Save');

    expect(screen.getByRole('heading', { name: 'Tuesdays' })).toBeOnTheScreen();
    screen.unmount();
    expect(await withStore(phone, (store) => selectSavedClasses(store.getState()))).toMatchObject([
      { name: 'Tuesdays', exerciseIds: ['demi', 'march', 'plank'] },
    ]);
  });

  it('inserts an added exercise in class order', async () => {
    const phone = await openMyClass(['march', 'plank']);
    await tap('Edit');
    await tap('Add exercises');
    await tap(/Demi-plié/, 'checkbox');
    await tap('Done');
    await tap('Save');
    screen.unmount();
    const [savedClass] = await withStore(phone, (store) => selectSavedClasses(store.getState()));
    expect(savedClass.exerciseIds).toEqual(['march', 'demi', 'plank']);
  });

  it('uses an exercise twice', async () => {
    await openMyClass(['march', 'plank']);
    await tap('Edit');
    await tap(/March/);
    await tap('Repeat March');
    await tap('Save');
    expect(screen.getAllByRole('button', { name: 'Swap or hide March' })).toHaveLength(2);
  });

  it('duplicates a class under a new name', async () => {
    const exerciseIds = ['march', 'plank', 'march'];
    const phone = await openMyClass(exerciseIds);
    await tap('Duplicate class');
    await tap('Save');
    screen.unmount();
    expect(await withStore(phone, (store) => selectSavedClasses(store.getState()))).toMatchObject([
      { name: 'Mondays', exerciseIds },
      { name: 'Mondays (copy)', exerciseIds },
    ]);
  });

  it('names the substitute of an exercise that will not play in the editor', async () => {
    await openMyClass(['grand'], { goEasyOn: ['knees'] });
    await tap('Edit');
    expect(screen.getByText('Demi-plié plays instead')).toBeOnTheScreen();
  });

  it('marks an exercise that raises a concern in the picker', async () => {
    await openMyClass(['march'], { goEasyOn: ['knees'] });
    await tap('Edit');
    await tap('Add exercises');
    expect(screen.getByRole('checkbox', { name: /Take care: knees/ })).toHaveTextContent(/Grand plié/);
  });

  it('scrolls by the height of the row that an exercise moves past', async () => {
    const scrollToOffset = jest.spyOn(FlatList.prototype, 'scrollToOffset');
    await openMyClass(['march', 'plank']);
    await tap('Edit');
    fireEvent(screen.getByText('Plank'), 'layout', { nativeEvent: { layout: { height: 88 } } });
    await tap(/March/);
    await tap('Move March down');
    expect(scrollToOffset).toHaveBeenLastCalledWith({ offset: 88 + StyleSheet.hairlineWidth, animated: false });
  });

  it('states its limit before any work is put into one class too many', async () => {
    const classes = Array.from({ length: MAX_SAVED_CLASSES }, (_, n) => ({
      id: `c${n}`,
      name: `C${n}`,
      exerciseIds: ['demi'],
    }));
    await openSaved({ classes });
    fireEvent.press(screen.getByText('New class'));
    expect(await screen.findByText(/You can keep 50 classes/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Name')).toBeNull();
  });
});
