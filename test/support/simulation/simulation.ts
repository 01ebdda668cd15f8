import assert from 'node:assert/strict';
import fc from 'fast-check';
import { listEntries } from '../../../src/domain/sync/replica';
import { startGoal } from '../../../src/state/actions/goals';
import { setPreferences } from '../../../src/state/actions/records';
import { refresh } from '../../../src/state/actions/refresh';
import { selectConcerns } from '../../../src/state/selectors/classes';
import { selectLearner, selectLogs } from '../../../src/state/selectors/learner';
import { selectUnsyncedRecords } from '../../../src/state/selectors/sync';
import { flushPromises } from '../fakeDevice';
import { createFakeServer } from '../fakeServer';
import { createFormat1App } from '../format1App';
import { getGoal } from '../training';
import { containsChange, updateChanges } from './changes';
import { createSimulatedDevice } from './device';
import { EVENTS } from './events';

const DEVICE_COUNT = 3;
const PAGE_SIZE = 3;

const anyDeviceIndex = fc.nat(DEVICE_COUNT - 1);
const anyEvent = fc.oneof(
  ...Object.entries(EVENTS).map(([name, { weight = 1, value = fc.constant(undefined) }]) => ({
    weight,
    arbitrary: fc.tuple(fc.constant(name), anyDeviceIndex, value),
  })),
);

export const anyHistory = fc.record({
  /** How each device starts. Both signed-in states use the account `first`. */
  initialStates: fc.array(fc.constantFrom('guest', 'signedIn', 'format1'), {
    minLength: DEVICE_COUNT,
    maxLength: DEVICE_COUNT,
  }),
  events: fc.array(anyEvent, { minLength: 1, maxLength: 80, size: 'max' }),
});

/** Applies `events`, ends every fault, and checks each account on every device. */
export async function checkHistory({ initialStates, events }) {
  const server = createFakeServer({ pageSize: PAGE_SIZE });
  const world = { server, devices: [], changes: [], delayedDeliveries: [], restoreBackup: server.createBackup() };
  try {
    for (const initialState of initialStates) await addDevice(world, initialState);
    for (const [name, deviceIndex, value] of events) {
      const device = world.devices[deviceIndex];
      if (!device.format1App) await device.ensureRunning();
      await EVENTS[name].apply(device, value, world);
      await flushPromises();
      updateChanges(world);
    }
    await endFaults(world);
    for (const uid of ['first', 'second']) {
      for (const device of world.devices) if (device.getUid() !== uid) await device.switchAccount(uid);
      await syncDevices(world);
      updateChanges(world);
      checkRecords(world, uid);
      await checkLaterChoicesWin(world);
    }
  } finally {
    for (const { app } of world.devices) app?.close();
  }
}

async function addDevice(world, initialState) {
  const device = createSimulatedDevice(world, world.devices.length);
  world.devices.push(device);
  device.phone.googleAccount = 'first';
  if (initialState === 'format1') device.format1App = createFormat1App(device.phone);
  else await device.launch();
  if (initialState === 'signedIn') await device.switchAccount('first');
}

/** In the first round each device sends, and in the second it receives what later devices sent. */
async function syncDevices({ devices }) {
  for (const { app } of [...devices, ...devices]) await app.dispatch(refresh());
  await flushPromises();
}

async function endFaults(world) {
  for (const device of world.devices) {
    Object.assign(device, { networkFault: 'none', remainingWrites: Infinity });
    device.phone.storage.capacity = Infinity;
    device.phone.online = false;
    await device.ensureRunning();
  }
  // A change that a restore rolled back must return if a signed-in device still has it.
  for (const change of world.changes) {
    const hasChange = ({ app, phone, getUid }) =>
      getUid() === change.uid && phone.signedInUid === change.uid && containsChange(listRecords(app), change);
    change.wasRolledBack &&= !world.devices.some(hasChange);
  }
  for (const { phone } of world.devices) phone.setOnline(true);
  for (const deliver of world.delayedDeliveries) await deliver();
  await syncDevices(world);
  updateChanges(world);
}

function listRecords(app) {
  const entries = listEntries(selectLearner(app.getState()));
  return Object.fromEntries(entries.map(({ kind, record }) => [`${kind} ${record.id}`, record]));
}

function checkRecords({ devices, changes }, uid) {
  const records = listRecords(devices[0].app);
  for (const { app, getUid } of devices) {
    const logIds = selectLogs(app.getState()).map(({ id }) => id);
    assert.equal(getUid(), uid);
    assert.deepEqual(selectUnsyncedRecords(app.getState()), [], 'a record is unsynced');
    assert.deepEqual(listRecords(app), records, 'the devices disagree');
    assert.equal(new Set(logIds).size, logIds.length, 'a log is duplicated');
  }
  for (const change of changes) {
    const isPresent = containsChange(records, change);
    if (change.uid !== uid) assert(!isPresent, `${change.marker} is in the wrong account`);
    else assert(isPresent || !change.isDurable || change.wasRolledBack, `${change.marker} is lost`);
  }
}

/** Whatever timestamps the history has left behind, a new choice on any device must reach the others. */
async function checkLaterChoicesWin(world) {
  const [{ app }] = world.devices;
  const programmeId = getGoal(app).programme?.id === 'splits' ? 'posture' : 'splits';
  app.dispatch(startGoal(programmeId));
  app.dispatch(setPreferences({ goEasyOn: [] }));
  await syncDevices(world);
  for (const device of world.devices) {
    assert.equal(getGoal(device.app).programme?.id, programmeId, 'the chosen goal is not the active one');
    assert.deepEqual(selectConcerns(device.app.getState()), [], 'an unticked concern is back');
  }
}
