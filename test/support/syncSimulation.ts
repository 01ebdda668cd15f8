import assert from 'node:assert/strict';
import fc from 'fast-check';
import { DAY_MS } from '../../src/domain/days';
import { RECORD_KINDS } from '../../src/domain/records/kinds';
import { liveRecords } from '../../src/domain/sync/replica';
import { signIn, signOut } from '../../src/state/actions/account';
import { pauseGoal, restartGoal, startGoal } from '../../src/state/actions/goals';
import { removeRecord, saveRecords, setPreferences } from '../../src/state/actions/records';
import { refresh } from '../../src/state/actions/refresh';
import { selectEnrollments } from '../../src/state/selectors/goals';
import { selectLearner, selectLogs, selectQueue, selectUid } from '../../src/state/selectors/learner';
import { createFakeDevice, createFakeStorage, flushPromises } from './fakeDevice';
import { createFakeServer } from './fakeServer';
import { takeClass } from './training';

const ACCOUNTS = ['first', 'second'];
const DEVICES = 3;
const never = () => new Promise(() => {});

/** One phone running the real store, which can be killed just before any write. */
function aDevice(world) {
  const phone = createFakeDevice({ server: world.server });
  const device = { phone, app: null, alive: false, writesLeft: Infinity, fault: 'none', guestLogIds: [] };

  phone.network = async (send) => {
    const { app } = device;
    if (!device.alive || device.fault === 'lostRequest') return undefined;
    if (device.fault === 'lateRequest') return void world.delayed.push(send);
    if (device.fault === 'repeatedRequest') world.delayed.push(send);
    const reply = await send();
    if (device.fault === 'lostReply') return undefined;
    if (device.fault === 'lateReply') await new Promise((deliver) => world.delayed.push(deliver));
    return app === null || device.app === app ? reply : never();
  };

  device.launch = async () => {
    device.app?.close();
    phone.storage.beforeWrite = never;
    phone.storage = createFakeStorage(phone.storage.values);
    phone.storage.beforeWrite = () => {
      device.alive &&= device.writesLeft-- > 0;
      return device.alive ? undefined : never();
    };
    Object.assign(device, { app: null, alive: true });
    device.app = await Promise.race([phone.launch(), flushPromises().then(() => null)]);
    await flushPromises();
  };

  device.revive = async () => {
    if (device.alive) return;
    device.writesLeft = Infinity;
    await device.launch();
  };
  return device;
}

async function switchAccount(device, account, world) {
  if (selectUid(device.app.getState())) void device.app.dispatch(signOut());
  await flushPromises();
  if (!account || !device.alive) return;
  device.phone.googleAccount = account;
  void device.app.dispatch(signIn());
  await flushPromises();
  // A sign-in counts from the moment that it would survive a kill.
  const session = JSON.parse(device.phone.storage.values.get('aplomb/1/device/session'));
  if (session.account) for (const id of device.guestLogIds.splice(0)) world.ownerOfLog.set(id, session.account.uid);
}

async function takeClassOnDevice(device, _, world) {
  const uid = selectUid(device.app.getState());
  const log = takeClass(device.app);
  if (uid) world.ownerOfLog.set(log.id, uid);
  else device.guestLogIds.push(log.id);
  await flushPromises();
  const saved = [...device.phone.storage.values].some(
    ([key, text]) => key.includes('/logs/') && text.includes(`"${log.id}"`),
  );
  assert(saved || !device.alive, 'a log was not saved');
  if (saved) world.savedLogIds.add(log.id);
}

const dispatching = (thunk) => (device, value) => void device.app.dispatch(thunk(value));
const goals = fc.constantFrom('splits', 'posture');
const nothing = fc.constant(undefined);
const faults = fc.constantFrom('none', 'lostRequest', 'lostReply', 'lateRequest', 'lateReply', 'repeatedRequest');

/** What can happen to a device: how often, with which values, and how. */
const EVENTS = {
  takeClass: [5, nothing, takeClassOnDevice],
  switchAccount: [4, fc.constantFrom(...ACCOUNTS, ACCOUNTS[0], null), switchAccount],
  startGoal: [2, goals, dispatching(startGoal)],
  restartGoal: [1, goals, dispatching(restartGoal)],
  pauseGoal: [1, nothing, dispatching(pauseGoal)],
  chooseRest: [1, fc.constantFrom(0, 5, 10), dispatching((restSec) => setPreferences({ restSec }))],
  heart: [1, nothing, dispatching(() => saveRecords('favouriteExercises', { id: 'step-1' }))],
  unheart: [1, nothing, dispatching(() => removeRecord('favouriteExercises', 'step-1'))],
  refresh: [2, nothing, dispatching(refresh)],
  connection: [1, fc.boolean(), (device, online) => device.phone.setOnline(online)],
  networkFault: [3, faults, (device, fault) => (device.fault = fault)],
  deliverLate: [2, fc.nat(), (_, pick, { delayed }) => delayed.splice(pick % delayed.length, 1)[0]?.()],
  killAfterWrites: [3, fc.nat(9), (device, writes) => (device.writesLeft = writes)],
  relaunch: [1, nothing, (device) => device.launch()],
  wrongClock: [
    1,
    fc.integer({ min: -400, max: 400 }),
    (device, days, { server }) => device.phone.clock.set(server.now + days * DAY_MS),
  ],
  travel: [
    1,
    fc.constantFrom('Pacific/Auckland', 'America/New_York'),
    ({ phone }, zone) => phone.clock.set(phone.clock.now(), zone),
  ],
  nextDay: [
    3,
    nothing,
    (_device, _value, { server, devices }) => {
      server.now += DAY_MS;
      for (const { phone } of devices) phone.clock.set(phone.clock.now() + DAY_MS);
    },
  ],
};

export const histories = fc.array(
  fc.oneof(
    ...Object.entries(EVENTS).map(([event, [weight, value]]) => ({
      weight,
      arbitrary: fc.record({ event: fc.constant(event), device: fc.nat(DEVICES - 1), value }),
    })),
  ),
  { minLength: 1, maxLength: 80, size: 'max' },
);

/** Lives through a history, lets every fault pass, and checks each account on every device. */
export async function checkHistory(history) {
  const world = { server: createFakeServer(), devices: [], delayed: [], ownerOfLog: new Map(), savedLogIds: new Set() };
  world.devices = Array.from({ length: DEVICES }, () => aDevice(world));

  for (const { event, device, value } of history) {
    await world.devices[device].revive();
    await EVENTS[event][2](world.devices[device], value, world);
    await flushPromises();
  }

  for (const device of world.devices) {
    Object.assign(device, { fault: 'none', writesLeft: Infinity });
    await device.revive();
    device.phone.setOnline(true);
  }
  for (const deliver of world.delayed) await deliver();
  for (const account of ACCOUNTS) await checkAccount(account, world);
}

async function checkAccount(account, world) {
  for (const device of world.devices) await switchAccount(device, account, world);
  for (const { app } of world.devices) await app.dispatch(refresh());
  const states = world.devices.map(({ app }) => app.getState());

  const recordsIn = (state) =>
    RECORD_KINDS.map((kind) => liveRecords(selectLearner(state).shelves[kind]).sort((a, b) => (a.id < b.id ? -1 : 1)));
  for (const state of states) {
    assert.equal(selectUid(state), account);
    assert.deepEqual(selectQueue(state), [], 'the queue did not drain');
    assert.deepEqual(recordsIn(state), recordsIn(states[0]), 'the devices disagree');
  }

  const logIds = selectLogs(states[0]).map(({ id }) => id);
  const belongs = (id) => world.ownerOfLog.get(id) === account;
  assert.equal(new Set(logIds).size, logIds.length, 'a log is doubled');
  assert(logIds.every(belongs), 'a log is in the wrong account');
  assert(
    [...world.savedLogIds].filter(belongs).every((id) => logIds.includes(id)),
    'a log is lost',
  );

  const enrollments = selectEnrollments(states[0], world.devices[0].app.services.serverData.catalogue());
  assert(enrollments.filter(({ state }) => state === 'active').length <= 1, 'two goals are active');
}
