import { signIn } from '../../src/state/actions/account';
import { createSubscription } from './builders';
import { flushPromises } from './fakeDevice';

/** Starts the store on `phone`, and waits for its first save, sync and catalogue request. */
export async function launchApp(phone) {
  const app = await phone.launch();
  await flushPromises();
  return app;
}

export async function relaunchApp(phone, app) {
  await flushPromises();
  app.close();
  return launchApp(phone);
}

export async function launchAsSubscriber(phone) {
  phone.server.entitlements.set(phone.googleAccount, createSubscription());
  const app = await launchApp(phone);
  await dispatchAndWait(app, signIn());
  return app;
}

/** Dispatches `action`, and waits for the listeners that it triggers. */
export async function dispatchAndWait(app, action) {
  const result = await app.dispatch(action);
  await flushPromises();
  return result;
}
