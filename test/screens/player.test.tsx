import { describe, expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, StyleSheet } from 'react-native';
import { translatorFor } from '../../src/i18n/translator';
import { startGoal } from '../../src/state/actions/goals';
import { selectLogs } from '../../src/state/selectors/learner';
import { settingsChanged } from '../../src/state/slices/settings';
import { createAuthoredProgramme, createAuthoredCatalogue } from '../support/builders';
import { createPlayableStore } from '../support/fakeMedia';
import { createFakeServer } from '../support/fakeServer';
import { advancePlayback } from './support/advancePlayback';
import { ASSET_URI, expoSpeech, getPlayingUris, livePlayers } from './support/expoPlayers';
import { createReturningDevice, openApp, tap, withStore } from './support/openApp';

function createCatalogue(getOverrides = (_exercise) => ({ durationSec: 10 })) {
  const { exercises, programmes } = createAuthoredCatalogue();
  return {
    exercises: exercises.map((exercise) => ({ ...exercise, ...getOverrides(exercise) })),
    programmes: [...programmes, createAuthoredProgramme({ id: 'taster', plan: [['step-1']] })],
  };
}

/** Starts day 1 of a goal: five exercises of ten seconds, unless `published` says otherwise. */
async function startClass({ published = createCatalogue(), goal = 'splits', ...options } = {}) {
  const phone = await createReturningDevice({
    server: createFakeServer({ published }),
    adapters: { media: createPlayableStore() },
    prepare: (store) => store.dispatch(startGoal(goal)),
    ...options,
  });
  await openApp(phone);
  await tap(translatorFor(options.language ?? 'en')('goals.startToday'));
  return phone;
}

async function relaunchApp(phone) {
  screen.unmount();
  await openApp(phone);
}

const getLogs = (phone) => withStore(phone, (store) => selectLogs(store.getState()));
const getPianoPlayer = () => [...livePlayers].find(({ uri }) => uri.includes('piano'));
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();
const expectTimeLeft = (time) => expect(screen.getByRole('timer')).toHaveTextContent(time);

describe('the player', () => {
  test('starts video, voice and piano together', async () => {
    await startClass();
    expect(getPlayingUris()).toEqual(['stream://piano-step-1', 'stream://video-step-1', 'stream://voice-step-1-en']);
  });

  test('shows the title, current cue, next exercise and time left', async () => {
    await advancePlayback(await startClass(), 18.5);
    ['Title of step-2', 'Cue of step-2', 'Next · Title of step-3'].forEach(expectText);
    expectTimeLeft('0:02');
  });

  test('announces each exercise to a screen reader', async () => {
    await advancePlayback(await startClass(), 11);
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Exercise 2 of 5: Title of step-2');
  });

  test('ends in a summary of the goal day', async () => {
    await advancePlayback(await startClass(), 51);
    expectText('Day 1 of 14 complete');
    for (const name of ['50 seconds', '5 exercises', '1 day in a row']) {
      expect(screen.getByRole('group', { name })).toBeOnTheScreen();
    }
  });

  test('releases every media player at the end', async () => {
    await advancePlayback(await startClass(), 51);
    await waitFor(() => expect(livePlayers.size).toBe(0));
  });

  test('acceptance 9: an exercise with no Dutch voice plays the English one, and the screen stays Dutch', async () => {
    const published = createCatalogue(({ voiceTrackIds: { en } }) => ({ voiceTrackIds: { en } }));
    await startClass({ published, language: 'nl' });
    expect(getPlayingUris()).toContain('stream://voice-step-1-en');
    ['Title of step-1 (nl)', 'Set-up of step-1 (nl)', 'Hierna · Title of step-2 (nl)'].forEach(expectText);
  });

  test('runs on captions, the countdown and the phone’s voice where there is no media store', async () => {
    await advancePlayback(await startClass({ adapters: {} }), 8.5);
    ['Cue of step-1', 'No video: follow the words'].forEach(expectText);
    expectTimeLeft('0:02');
    expect(expoSpeech.speak).toHaveBeenLastCalledWith('Cue of step-1', { language: 'en', rate: 1, volume: 1 });
  });

  test('plays the recorded voice when the chosen phone voice lacks the language', async () => {
    expoSpeech.getAvailableVoicesAsync.mockResolvedValueOnce([{ language: 'de-DE' }]);
    const prepare = (store) => [startGoal('splits'), settingsChanged({ phoneVoice: true })].forEach(store.dispatch);
    await advancePlayback(await startClass({ prepare }), 1);
    await waitFor(() => expect(getPlayingUris()).toContain('stream://voice-step-1-en'));
  });

  test('shows the next exercise in the view that preloaded it', async () => {
    const phone = await startClass();
    await advancePlayback(phone, 9);
    const [, preloadedView] = screen.UNSAFE_getAllByType('VideoView');
    const preloadStyle = StyleSheet.flatten(preloadedView.props.style);
    await advancePlayback(phone, 2);
    expect(screen.UNSAFE_getAllByType('VideoView').indexOf(preloadedView)).toBe(0);
    expect(StyleSheet.flatten(preloadedView.props.style)).toEqual({ ...preloadStyle, opacity: undefined });
  });

  test('keeps the audio focus while the class is paused', async () => {
    await startClass();
    await tap('Pause');
    expect([...livePlayers].filter((player) => player.playing)).toMatchObject([{ uri: ASSET_URI }]);
  });

  test('shows the easier version on request', async () => {
    await startClass();
    await tap('Easier', 'switch');
    expectText('Easier step-1');
  });

  test('slows the tracks and the countdown to 0.75', async () => {
    await startClass();
    await tap(/^Slow/, 'switch');
    expectTimeLeft('0:14');
    expect(getPianoPlayer().rate).toBe(0.75);
  });

  test('applies the music volume to the piano, ducked under the voice', async () => {
    await startClass();
    fireEvent(screen.getByLabelText('Music volume'), 'valueChange', 20);
    expect(getPianoPlayer().volume).toBe(0.09);
  });

  test('rests in silence between exercises once a rest is chosen', async () => {
    const phone = await startClass();
    await tap('Sound and screen');
    await tap(/^5\ss/, 'radio');
    await tap('Close');
    await advancePlayback(phone, 11);
    ['Rest', 'Set-up of step-2'].forEach(expectText);
    expect(getPlayingUris()).toEqual([]);
  });

  test('pauses and asks on "back", and leaving past 80% still counts', async () => {
    const onBack = jest.spyOn(BackHandler, 'addEventListener');
    const phone = await startClass();
    await advancePlayback(phone, 41);
    act(() => void onBack.mock.calls.findLast(([, handler]) => handler()));
    expectText('You’ve done enough for this class to count.');
    expect(getPlayingUris()).toEqual([]);
    await tap('End class');
    expectText('Day 1 of 14 complete');
  });

  test('keeps the time of a class left at its start, and goes straight back', async () => {
    const phone = await startClass();
    await advancePlayback(phone, 6);
    await tap('Leave class');
    await tap('End class');
    expectText('Start today');
    expect(await getLogs(phone)).toMatchObject([{ durationSec: 6, completed: false }]);
  });

  test('logs a class from 23:57 to 00:02 as five minutes on the day it began', async () => {
    const phone = await startClass({ published: createAuthoredCatalogue(), now: '2027-03-01T23:57:00+01:00' });
    await advancePlayback(phone, 301);
    expect(screen.getByRole('group', { name: '5 minutes' })).toBeOnTheScreen();
    expect(await getLogs(phone)).toMatchObject([{ localDate: '2027-03-01', durationSec: 300, advanced: true }]);
  });
});

describe('the summary', () => {
  test('gives no day and no streak for skipping through, and one log once the rest is danced', async () => {
    const phone = await startClass();
    await advancePlayback(phone, 6);
    for (let skips = 0; skips < 5; skips++) await tap('Skip exercise');
    ['Day 1 isn’t complete yet', /It needs 4 more exercises/].forEach(expectText);
    expect(screen.queryByText(/in a row/)).toBeNull();

    await tap('Finish the class');
    await advancePlayback(phone, 51);
    expectText('Day 1 of 14 complete');
    expect(await getLogs(phone)).toMatchObject([{ durationSec: 56, exercisesDone: 5, advanced: true }]);
  });

  test('logs the minutes of a short class on "Done"', async () => {
    const phone = await startClass();
    await advancePlayback(phone, 12);
    for (const button of ['Leave class', 'End class', 'Done']) await tap(button);
    expect(screen.queryByText('Resume class')).toBeNull();
    expect(await getLogs(phone)).toMatchObject([{ durationSec: 12, exercisesDone: 1, completed: false }]);
  });

  test('does not congratulate a learner who had to skip every failed stream', async () => {
    const broken = createCatalogue().exercises.map(({ videoId }) => videoId);
    const phone = await startClass({ adapters: { media: createPlayableStore({ broken }) } });
    expectText('This exercise won’t play');
    for (let skips = 0; skips < 5; skips++) await tap('Skip this exercise');
    ['Not finished yet', '5 exercises wouldn’t play and were left out.'].forEach(expectText);
    await tap('Done');
    expect(await getLogs(phone)).toEqual([]);
  });

  test('offers other goals after a goal’s last day', async () => {
    await advancePlayback(await startClass({ goal: 'taster' }), 11);
    expectText('You finished your goal');
    await tap(/Title of posture/);
    expectText('Start programme');
  });
});

describe('a class that was killed in its fourth exercise', () => {
  async function killAppMidClass() {
    const phone = await startClass();
    await advancePlayback(phone, 34);
    await relaunchApp(phone);
    return phone;
  }

  test('resumes there, and ends in one log', async () => {
    const phone = await killAppMidClass();
    expectText('Exercise 4 of 5');
    await tap('Resume class');
    expectText('Title of step-4');
    await advancePlayback(phone, 18);
    expect(await getLogs(phone)).toMatchObject([{ durationSec: 50, completed: true }]);
  });

  test('is logged once, and no longer offered, the next day', async () => {
    const phone = await killAppMidClass();
    phone.clock.set('2027-03-02T08:00:00Z');
    await relaunchApp(phone);
    await relaunchApp(phone);
    expect(screen.queryByText('Resume class')).toBeNull();
    expect(await getLogs(phone)).toMatchObject([{ localDate: '2027-03-01', durationSec: 33 }]);
  });
});
