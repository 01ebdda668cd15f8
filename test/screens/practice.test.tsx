import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { advancePlayback } from './support/advancePlayback';
import { getPlayingUris, livePlayers } from './support/expoPlayers';
import { openApp, openTab, tap } from './support/openApp';
import { createVariantDevice, getPlayingVideoIds, startVariantClass } from './support/variantClass';

const getPracticeVideo = () => [...livePlayers].findLast(({ uri }) => uri.includes('video'));
const expectCount = (number) => expect(screen.getByRole('img', { name: `Count ${number}` })).toBeOnTheScreen();

/** Pauses in the second phrase of the first exercise, and opens Practice. */
async function openFromClass() {
  const phone = await startVariantClass();
  await advancePlayback(phone, 19.5);
  await tap('Pause');
  await tap('Practise');
  return phone;
}

describe('Practice from a paused class', () => {
  test('starts the phrase in which the class was paused, without the voice', async () => {
    await openFromClass();
    expect(screen.getByText('Phrase 2 of 4')).toBeOnTheScreen();
    expect(getPlayingUris()).toEqual(['stream://piano-step-1', 'stream://video-step-1']);
    expect(getPracticeVideo().currentTime).toBe(16);
  });

  test('plays at half speed', async () => {
    const phone = await openFromClass();
    await tap('0.5×', 'radio');
    await advancePlayback(phone, 5);
    expectCount(3);
  });

  test('steps one count at a time, paused', async () => {
    await openFromClass();
    for (const name of ['Forward 1 count', 'Forward 1 count', 'Back 1 count']) await tap(name);
    expectCount(2);
    expect(getPracticeVideo()).toMatchObject({ currentTime: 17, playing: false });
  });

  test('moves to another phrase', async () => {
    await openFromClass();
    await tap('Next phrase');
    expect(screen.getByLabelText('Phrase 3 of 4, Second side')).toBeOnTheScreen();
    expect(getPracticeVideo().currentTime).toBe(28);
  });

  test('returns to the class, paused where it was left', async () => {
    await advancePlayback(await openFromClass(), 15);
    await tap('Back');
    expect(await screen.findByRole('timer')).toHaveTextContent('0:41');
    expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
  });

  test('carries a switch to Easier back to the class', async () => {
    const phone = await openFromClass();
    await tap('Easier', 'switch');
    await advancePlayback(phone, 3);
    await tap('Back');
    expect(await screen.findByText('Cue of easier-step-1')).toBeOnTheScreen();
    expect(screen.getByRole('timer')).toBeOnTheScreen();
  });
});

describe('an exercise’s preview', () => {
  async function openPreview(title) {
    const phone = await openApp(await createVariantDevice());
    await openTab(/Library/);
    await tap(title);
    return phone;
  }

  test('shows the easier variant from its second angle', async () => {
    const phone = await openPreview(/^Title of step-1\b/);
    for (const name of ['Easier', 'Angle']) await tap(name, 'switch');
    await advancePlayback(phone, 3);
    expect(getPlayingVideoIds()).toEqual(['video-alt-easier-step-1']);
  });

  test('opens Practice', async () => {
    await openPreview(/^Title of step-1\b/);
    await tap('Practise');
    expect(screen.getByText('Phrase 1 of 4')).toBeOnTheScreen();
  });

  test('offers no Practice for a locked exercise', async () => {
    await openPreview(/^Title of step-2\b/);
    expect(screen.getByRole('heading', { name: 'Title of step-2' })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Practise' })).toBeNull();
  });
});
