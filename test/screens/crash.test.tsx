import { afterEach, beforeEach, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import * as accountCard from '../../src/components/account/AccountCard';
import { chooseLanguage } from '../../src/state/actions/records';
import { createReturningDevice, openApp, tap } from './support/openApp';

const RENDER_ERROR = new Error('AccountCard failed to render');

beforeEach(() => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(accountCard, 'AccountCard').mockImplementation(() => {
    throw RENDER_ERROR;
  });
});
afterEach(() => void jest.restoreAllMocks());

it('recovers to Home after a screen crashes', async () => {
  await openApp(await createReturningDevice());
  await tap('Settings');
  await tap('Start again');
  expect(await screen.findByText('Choose a goal')).toBeOnTheScreen();
});

it('shows the crash screen in the learner’s language', async () => {
  await openApp(await createReturningDevice({ prepare: (store) => store.dispatch(chooseLanguage('ru')) }));
  await tap('Настройки');
  expect(await screen.findByText('Мы потеряли равновесие')).toBeOnTheScreen();
});

it('reports the error', async () => {
  const crashReporter = { start: jest.fn(), reportError: jest.fn() };
  await openApp(await createReturningDevice({ adapters: { crashReporter } }));
  await tap('Settings');
  expect(crashReporter.reportError).toHaveBeenCalledWith(RENDER_ERROR);
});

it('opens the stored data on a second try after storage fails at launch', async () => {
  const phone = await createReturningDevice();
  jest.spyOn(phone.storage, 'getAllKeys').mockRejectedValueOnce(new Error('The database is locked'));
  await openApp(phone);
  await tap('Start again');
  expect(await screen.findByText('Choose a goal')).toBeOnTheScreen();
});
