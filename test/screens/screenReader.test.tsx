import { describe, expect, test } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { startGoal } from '../../src/state/actions/goals';
import { createPlayableStore } from '../support/fakeMedia';
import { createFakeDevice } from '../support/fakeDevice';
import { createReturningDevice, openApp, tap } from './support/openApp';

const { announceForAccessibility } = AccessibilityInfo;

async function openPlayer() {
  const adapters = { media: createPlayableStore() };
  await openApp(await createReturningDevice({ adapters, prepare: (store) => store.dispatch(startGoal('splits')) }));
  await tap('Start today');
}

describe('a screen reader', () => {
  test('reads the player from its header to its controls', async () => {
    await openPlayer();
    const labels = screen.getAllByLabelText(/./).map(({ props }) => props['aria-label'] ?? props.accessibilityLabel);
    expect(labels).toEqual([
      'Class progress',
      'Leave class',
      'Time left: 1:00',
      'Sound and screen',
      'Exercise 1 of 5: Title of step-1',
      'Easier',
      'Previous exercise',
      'Pause',
      'Skip exercise',
      'Slow, 0.75× speed',
      'Music volume',
    ]);
  });

  test('announces a pause', async () => {
    await openPlayer();
    await tap('Pause');
    expect(announceForAccessibility).toHaveBeenLastCalledWith('Paused');
  });

  test('gets a switch’s name from the prop that the native Switch reads', async () => {
    await openPlayer();
    await tap('Sound and screen');
    expect(screen.getByLabelText('Use my own music')).toHaveProp('accessibilityLabel', 'Use my own music');
  });

  test('announces a failed sign-in', async () => {
    const phone = createFakeDevice();
    phone.online = false;
    await openApp(phone);
    await tap('Continue with Google');
    expect(announceForAccessibility).toHaveBeenLastCalledWith(expect.stringContaining('We couldn’t sign you in'));
  });

  test('is told the app’s language where that differs from the phone’s', async () => {
    await openApp();
    await tap('Русский', 'radio');
    expect(screen.getByRole('button', { name: 'Пропустить' })).toHaveProp('accessibilityLanguage', 'ru');
  });
});
