import { signIn } from '../../src/state/actions/account';
import { createSubscription } from './builders';
import { createFakeDevice, flushPromises } from './fakeDevice';
import { createFakeStorage } from './fakeStorage';

/** Starts the store on `phone`, and waits for its first save, sync and catalogue request. */
export async function launchApp(phone = createFakeDevice()) {
  const app = await phone.launch();
  await flushPromises();
  return { ...app, phone, select: (selector) => selector(app.getState()) };
}

export async function relaunchApp(phone, app) {
  await flushPromises();
  app.close();
  return launchApp(phone);
}

export async function launchSignedIn(phone = createFakeDevice()) {
  const app = await launchApp(phone);
  await dispatchAndWait(app, signIn());
  return app;
}

/** Signs in to the account of `app` on a new device. */
export const launchOtherDevice = (app) => launchSignedIn(createFakeDevice({ server: app.phone.server }));

export function launchAsSubscriber(phone) {
  phone.server.entitlements.set(phone.googleAccount, createSubscription());
  return launchSignedIn(phone);
}

/**
 * Kills `operation` just before each of its writes in turn, and calls `check` with the relaunched app each time.
 * `setUp` returns `{ phone }` and whatever else the two need.
 */
export async function killAtEachWrite(setUp, operation, check) {
  for (let writeCount = 0, wasKilled = true; wasKilled; writeCount++) {
    const context = await setUp();
    const { phone } = context;
    let remainingWrites = writeCount;
    phone.storage.beforeWrite = () => (remainingWrites-- > 0 ? undefined : new Promise(() => {}));
    void operation(context);
    await flushPromises();
    wasKilled = remainingWrites < 0;
    context.close?.();
    phone.storage = createFakeStorage(phone.storage.values);
    await check(await launchApp(phone), context);
  }
}

/** Dispatches `action`, and waits for the listeners that it triggers. */
export async function dispatchAndWait(app, action) {
  const result = await app.dispatch(action);
  await flushPromises();
  return result;
}
