import { signIn, signOut } from '../../../src/state/actions/account';
import { selectUid } from '../../../src/state/selectors/learner';
import { createFakeDevice, flushPromises } from '../fakeDevice';
import { createFakeStorage } from '../fakeStorage';
import { updateChanges } from './changes';

const hang = () => new Promise(() => {});

/** A phone that runs the real store, with injected network faults, and can be killed just before any write. */
export function createSimulatedDevice(world, index) {
  const phone = createFakeDevice({ server: world.server });
  const device = {
    index,
    phone,
    app: null,
    /** Runs in place of `app` until the device is upgraded. */
    format1App: null,
    isRunning: false,
    remainingWrites: Infinity,
    networkFault: 'none',
  };

  phone.network = async (send) => {
    const { storage } = phone;
    if (!device.isRunning || device.networkFault === 'lostRequest') return undefined;
    if (device.networkFault === 'lateRequest') return void world.delayedDeliveries.push(send);
    if (device.networkFault === 'repeatedRequest') world.delayedDeliveries.push(send);
    const response = await send();
    if (device.networkFault === 'lostResponse') return undefined;
    if (device.networkFault === 'lateResponse') await new Promise((deliver) => world.delayedDeliveries.push(deliver));
    return device.isRunning && phone.storage === storage ? response : hang();
  };

  device.launch = async () => {
    device.app?.close();
    const { values, capacity } = phone.storage;
    phone.storage.beforeWrite = hang;
    phone.storage = Object.assign(createFakeStorage(values), {
      capacity,
      beforeWrite(key) {
        // One event can save a sign-in and then the sign-out after it.
        if (key.endsWith('/session')) updateChanges(world);
        device.isRunning &&= device.remainingWrites-- > 0;
        return device.isRunning ? undefined : hang();
      },
    });
    Object.assign(device, { app: null, format1App: null, isRunning: true });
    device.app = await Promise.race([phone.launch(), flushPromises().then(() => null)]);
    await flushPromises();
  };

  device.ensureRunning = async () => {
    if (device.isRunning) return;
    device.remainingWrites = Infinity;
    await device.launch();
  };

  device.getUid = () => (device.format1App ? phone.signedInUid : selectUid(device.app.getState()));

  /** Signs out, and then in to `account` unless it is null. */
  device.switchAccount = async (account) => {
    if (device.getUid()) void device.app.dispatch(signOut());
    await flushPromises();
    if (!account || !device.isRunning || device.getUid()) return;
    phone.googleAccount = account;
    void device.app.dispatch(signIn());
    await flushPromises();
  };

  return device;
}
