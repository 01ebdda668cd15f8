import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Linking } from 'react-native';
import { chooseLanguage } from '../../src/state/actions/records';
import { selectPreferences, selectSettings } from '../../src/state/selectors/learner';
import { createSubscription } from '../support/builders';
import { createReturningDevice, openApp, tap, withStore } from './support/openApp';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

async function openSettings(options) {
  const phone = await openApp(await createReturningDevice(options));
  await tap('Settings');
  return phone;
}

const readStored = (phone, selector) => withStore(phone, (store) => selector(store.getState()));

describe('preferences', () => {
  it('applies a language at once', async () => {
    await openSettings();
    await tap(/Language/);
    await tap('Русский', 'radio');
    expect(screen.getByRole('heading', { name: 'Настройки' })).toBeOnTheScreen();
  });

  it('stores the level', async () => {
    const phone = await openSettings();
    await tap(/Level/);
    await tap(/Advanced/, 'radio');
    expect(await readStored(phone, selectPreferences)).toMatchObject({ level: 'advanced' });
  });

  it('stores the theme', async () => {
    const phone = await openSettings();
    await tap(/Theme/);
    await tap('Dark', 'radio');
    expect(await readStored(phone, selectSettings)).toMatchObject({ theme: 'dark' });
  });
});

describe('links', () => {
  it.each([
    ['Sound and screen', /Rest between exercises/],
    ['The method', /Adults learn differently/],
    ['Dance safely', /Tightness, never pain/],
    ['About and credits', /Salamander Grand Piano V3, Alexander Holm, CC BY 3.0/],
  ])('"%s" opens its page', async (rowTitle, expectedText) => {
    await openSettings();
    await tap(rowTitle);
    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  });

  it('omits the rows that have no address', async () => {
    await openSettings({ subscribed: true, links: {} });
    expect(screen.queryAllByRole('link')).toEqual([]);
  });

  it('shows the contact address when the device has no mail app', async () => {
    jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler for mailto'));
    await openSettings({ links: { contactEmail: 'hello@example.com' } });
    await tap(/Contact us/, 'link');
    expect(await screen.findByText('No app on this device can open hello@example.com')).toBeOnTheScreen();
  });

  it('opens the store’s page for a subscriber', async () => {
    const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openSettings({ subscribed: true, links: { manageSubscription: 'https://example.com/manage' } });
    await tap('Manage subscription', 'link');
    expect(openURL).toHaveBeenLastCalledWith('https://example.com/manage');
  });
});

describe('account', () => {
  it('shows the account after signing in', async () => {
    await openSettings();
    await tap(/Sign in with Google/);
    expect(await screen.findByText('learner@example.com')).toBeOnTheScreen();
  });

  it('shows the offline message when signing in fails', async () => {
    const phone = await openSettings();
    phone.online = false;
    await tap(/Sign in with Google/);
    expect(await screen.findByRole('alert')).toHaveTextContent(/offline/);
  });

  it('warns of a failed payment during the store’s grace period', async () => {
    const phone = await openSettings();
    phone.server.entitlements.set(
      'learner',
      createSubscription({ status: 'grace', expiresAt: '2027-03-05T23:30:00.000Z' }),
    );
    await tap(/Sign in with Google/);
    expect(await screen.findByText(/payment failed.*6 March 2027/)).toBeOnTheScreen();
  });

  it('signs out after a confirmation', async () => {
    await openSettings({ subscribed: true });
    await tap('Sign out');
    await tap('Yes, sign out');
    expect(await screen.findByText('Sign in with Google')).toBeOnTheScreen();
  });

  it('says before a deletion that the subscription must be cancelled in the store', async () => {
    await openSettings({ subscribed: true });
    await tap('Delete account');
    expect(screen.getByText(/cancel it in your app store/)).toBeOnTheScreen();
  });

  it('repeats that after the deletion, in the learner’s language rather than the device’s', async () => {
    const prepare = (store) => store.dispatch(chooseLanguage('nl'));
    await openApp(await createReturningDevice({ subscribed: true, language: 'en', prepare }));
    await tap('Instellingen');
    await tap('Account verwijderen');
    await tap('Mijn account verwijderen');
    expect(await screen.findByText('Je account is verwijderd')).toBeOnTheScreen();
    expect(screen.getByText(/zeg het dan op in je appstore/)).toBeOnTheScreen();
  });

  it('reports a deletion that did not reach the server', async () => {
    const phone = await openSettings({ subscribed: true });
    phone.online = false;
    await tap('Delete account');
    await tap('Delete my account');
    expect(await screen.findByRole('alert')).toHaveTextContent(/couldn’t confirm the deletion/);
  });
});

describe('Export my data', () => {
  const getSharedFile = () => new File(shareAsync.mock.lastCall[0]);

  it('hands one JSON file to the share sheet', async () => {
    await openSettings();
    await tap(/Export my data/);
    expect(getSharedFile().name).toBe('aplomb-2027-03-01.json');
    expect(JSON.parse(await getSharedFile().text()).records.preferences).toMatchObject([{ id: 'safetyNoteRead' }]);
  });

  it('removes the file from the device on sign-out', async () => {
    await openSettings({ subscribed: true });
    await tap(/Export my data/);
    await tap('Sign out');
    await tap('Yes, sign out');
    expect(getSharedFile().exists).toBe(false);
  });

  it('reports a failure', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No space left on device'));
    await openSettings();
    await tap(/Export my data/);
    expect(await screen.findByText(/couldn’t make the file/)).toBeOnTheScreen();
  });
});
