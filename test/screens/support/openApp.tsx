import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../../App';
import { signIn } from '../../../src/state/actions/account';
import { setPreferences } from '../../../src/state/actions/records';
import { settingsChanged } from '../../../src/state/slices/settings';
import { createSubscription } from '../../support/builders';
import { createFakeDevice, flushPromises } from '../../support/fakeDevice';

/** Renders the whole app on a fake phone, and waits for its first screen. A new phone opens on Welcome. */
export async function openApp(phone = createFakeDevice()) {
  render(<App services={phone.services()} />);
  await act(flushPromises);
  await screen.findAllByRole('heading');
  return phone;
}

/** Runs the app without its screens, to leave something on the phone or to read what is there. */
export async function withStore(phone, visit) {
  const store = await phone.launch();
  await flushPromises();
  const result = await visit(store);
  await flushPromises();
  store.close();
  return result;
}

/** A phone that is past Welcome and the safety note. `prepare` gets its store; other options go to `createFakeDevice`. */
export async function createReturningDevice({ subscribed = false, prepare = (_store) => {}, ...options } = {}) {
  const phone = createFakeDevice(options);
  await withStore(phone, async (store) => {
    store.dispatch(settingsChanged({ welcomed: true }));
    store.dispatch(setPreferences({ safetyNoteRead: true }));
    if (subscribed) {
      phone.server.entitlements.set(phone.googleAccount, createSubscription());
      await store.dispatch(signIn());
      await flushPromises();
    }
    await prepare(store);
  });
  return phone;
}

/** Presses a control by the name that a screen reader gives it, and lets saves and syncs finish. */
export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(flushPromises);
}

/** React Navigation gives a tab the role of a button on iOS. */
export const openTab = (name) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');
