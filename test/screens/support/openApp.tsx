import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { App } from '../../../App';
import { signIn } from '../../../src/state/actions/account';
import { setPreferences } from '../../../src/state/actions/records';
import { settingsChanged } from '../../../src/state/slices/settings';
import { aSubscription } from '../../support/builders';
import { aPhone, settled } from '../../support/fakePhone';

/** Renders the whole app on a fake phone, and waits for its first screen. A new phone opens on Welcome. */
export async function openApp(phone = aPhone()) {
  render(<App services={phone.services()} />);
  await act(settled);
  await screen.findAllByRole('heading');
  return phone;
}

/** Runs the app without its screens, to leave something on the phone or to read what is there. */
export async function withStore(phone, visit) {
  const store = await phone.launch();
  await settled();
  const result = await visit(store);
  await settled();
  store.close();
  return result;
}

/** A phone that is past Welcome and the safety note. `prepare` gets its store; other options go to `aPhone`. */
export async function aReturningPhone({ subscribed = false, prepare = (_store) => {}, ...options } = {}) {
  const phone = aPhone(options);
  await withStore(phone, async (store) => {
    store.dispatch(settingsChanged({ welcomed: true }));
    store.dispatch(setPreferences({ safetyNoteRead: true }));
    if (subscribed) {
      phone.server.entitlements.set(phone.googleAccount, aSubscription());
      await store.dispatch(signIn());
      await settled();
    }
    await prepare(store);
  });
  return phone;
}

/** Presses a control by the name that a screen reader gives it, and lets saves and syncs finish. */
export async function tap(name, role = 'button') {
  fireEvent.press(await screen.findByRole(role, { name }));
  await act(settled);
}

/** React Navigation gives a tab the role of a button on iOS. */
export const openTab = (name) => tap(name, Platform.OS === 'ios' ? 'button' : 'tab');
