import { afterEach, expect, jest, test } from '@jest/globals';
import { act, render, screen } from '@testing-library/react-native';
import * as SplashScreen from 'expo-splash-screen';
import { App } from '../../App';
import { startGoal } from '../../src/state/actions/goals';
import { createReturningDevice, openApp, tap } from '../screens/support/openApp';
import { createFakeDevice, flushPromises } from '../support/fakeDevice';

jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));

afterEach(() => void jest.restoreAllMocks());

async function renderWithStorage(overrides) {
  const phone = createFakeDevice();
  Object.assign(phone.storage, overrides);
  SplashScreen.hide.mockClear();
  render(<App services={phone.services()} />);
  await act(flushPromises);
}

test('the splash screen stays while the stored data is loading', async () => {
  await renderWithStorage({ getAllKeys: () => new Promise(() => {}) });
  expect(SplashScreen.hide).not.toHaveBeenCalled();
});

test('the splash screen hides after the first screen has rendered', async () => {
  await renderWithStorage({});
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('the splash screen hides when the stored data cannot be read', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderWithStorage({ getAllKeys: () => Promise.reject(new Error('The database is locked')) });
  expect(SplashScreen.hide).toHaveBeenCalled();
});

test('a class that opens while the app is in the background starts paused', async () => {
  const phone = await openApp(await createReturningDevice({ prepare: (store) => store.dispatch(startGoal('splits')) }));
  act(() => phone.setForeground(false));
  await tap('Start today');
  expect(screen.getByRole('button', { name: 'Resume' })).toBeOnTheScreen();
});
