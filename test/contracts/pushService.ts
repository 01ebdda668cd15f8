import type { PushService } from '../../src/services/PushService';
import type { Contract } from './contract';

interface PushRig {
  /** With the permission granted and nothing scheduled. */
  push: Omit<PushService, 'onTap'>;
  /** The device's time at the start of the test, in milliseconds since 1970. */
  startTime: number;
  advanceTime(ms: number): Promise<void>;
  denyPermission(): Promise<void>;
  /** The notifications that the system has shown, in order. */
  getDelivered(): Promise<{ title: string; body: string }[]>;
  tapLastDelivered(): Promise<void>;
  /** Calls `onTap`, and returns a function that reads how often the listener has run. */
  subscribeToTaps(): Promise<() => Promise<number>>;
}

const HOUR_MS = 3_600_000;

function createReminder({ startTime }: PushRig, hoursAhead: number, id = `reminder-${hoursAhead}`) {
  return { id, at: startTime + hoursAhead * HOUR_MS, title: 'Шпагат за 14 дней', body: `Due in ${hoursAhead} h` };
}

async function deliverReminder(rig: PushRig) {
  await rig.push.schedule(createReminder(rig, 1));
  await rig.advanceTime(HOUR_MS);
}

export const PUSH_SERVICE_CONTRACT: Contract<PushRig> = {
  async 'reports a granted permission'({ push }, expect) {
    expect([await push.requestPermission(), await push.getPermission()]).toEqual(['granted', 'granted']);
  },

  async 'reports a denied permission'({ push, denyPermission }, expect) {
    await denyPermission();
    expect([await push.requestPermission(), await push.getPermission()]).toEqual(['denied', 'denied']);
  },

  async 'lists 48 reminders over 24 days exactly as they were scheduled'(rig, expect) {
    const reminders = Array.from({ length: 48 }, (_, index) => createReminder(rig, 12 * (index + 1)));
    for (const reminder of reminders) await rig.push.schedule(reminder);
    await rig.advanceTime(HOUR_MS);
    expect((await rig.push.listScheduled()).toSorted((a, b) => a.at - b.at)).toEqual(reminders);
  },

  async 'replaces a reminder that has the same id'(rig, expect) {
    await rig.push.schedule(createReminder(rig, 1, 'same-id'));
    await rig.push.schedule(createReminder(rig, 2, 'same-id'));
    await rig.advanceTime(3 * HOUR_MS);
    expect(await rig.getDelivered()).toMatchObject([{ body: 'Due in 2 h' }]);
  },

  async 'delivers only the reminders that are due'(rig, expect) {
    await rig.push.schedule(createReminder(rig, 2));
    await deliverReminder(rig);
    expect(await rig.getDelivered()).toMatchObject([{ title: 'Шпагат за 14 дней', body: 'Due in 1 h' }]);
  },

  async 'stops listing a reminder once it is delivered'(rig, expect) {
    await deliverReminder(rig);
    expect(await rig.push.listScheduled()).toEqual([]);
  },

  async 'does not deliver a cancelled reminder'(rig, expect) {
    await rig.push.schedule(createReminder(rig, 1, 'cancelled-id'));
    await rig.push.cancel('cancelled-id');
    await rig.advanceTime(2 * HOUR_MS);
    expect(await rig.getDelivered()).toEqual([]);
  },

  async 'ignores a reminder whose time has passed'(rig, expect) {
    await rig.push.schedule(createReminder(rig, -1));
    await rig.advanceTime(HOUR_MS);
    expect(await rig.getDelivered()).toEqual([]);
  },

  async 'reports a tap once'(rig, expect) {
    const getTapCount = await rig.subscribeToTaps();
    await deliverReminder(rig);
    await rig.tapLastDelivered();
    expect(await getTapCount()).toBe(1);
  },

  async 'reports an earlier tap to the first listener only'(rig, expect) {
    await deliverReminder(rig);
    await rig.tapLastDelivered();
    const getFirstCount = await rig.subscribeToTaps();
    const getSecondCount = await rig.subscribeToTaps();
    expect([await getFirstCount(), await getSecondCount()]).toEqual([1, 0]);
  },
};
