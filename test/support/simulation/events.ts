import fc from 'fast-check';
import { DAY_MS } from '../../../src/domain/days';
import { GAP_FIELDS } from '../../../src/domain/splits/gaps';
import { findRecordById } from '../../../src/domain/sync/replica';
import { pauseGoal, restartGoal, startGoal } from '../../../src/state/actions/goals';
import { removeRecord, saveRecords } from '../../../src/state/actions/records';
import { refresh } from '../../../src/state/actions/refresh';
import { selectLearner } from '../../../src/state/selectors/learner';
import { createLog, createMeasurement } from '../builders';
import { takeClass } from '../training';
import { restoreBackup, trackChange } from './changes';

const MEASUREMENT = createMeasurement();
/** By device. Only `knees` is ever unticked. */
const TRACKED_CONCERNS = ['hips', 'back', 'wrists'];
const NETWORK_FAULTS = ['none', 'lostRequest', 'lostResponse', 'lateRequest', 'lateResponse', 'repeatedRequest'];

function editRecord({ app, format1App }, kind, id, edit) {
  if (format1App) format1App.writeRecord(kind, { id, ...edit(format1App.getRecord(kind, id)) });
  else app.dispatch(saveRecords(kind, { id, ...edit(findRecordById(selectLearner(app.getState()), kind, id)) }));
}

/** Each device edits its own field of a shared record once, so that no edit replaces another. */
function editOwnField(device, world, marker, ...edit) {
  if (world.changes.some((change) => change.marker === marker)) return;
  trackChange(world, device, marker);
  editRecord(device, ...edit);
}

function addLog(device, _, world) {
  const log = device.format1App ? createLog() : takeClass(device.app);
  if (!log) return;
  trackChange(world, device, `"${log.id}"`);
  device.format1App?.writeRecord('logs', log);
}

function measureGap(device, _, world) {
  const field = GAP_FIELDS[device.index];
  const edit = (measurement = MEASUREMENT) => ({ ...measurement, [field]: 300 });
  editOwnField(device, world, `"${field}":300`, 'measurements', MEASUREMENT.id, edit);
}

const toggleConcern =
  (concern) =>
  ({ value } = { value: [] }) => ({
    value: value.includes(concern) ? value.filter((other) => other !== concern) : [...value, concern],
  });

function addConcern(device, _, world) {
  const concern = TRACKED_CONCERNS[device.index];
  editOwnField(device, world, `"${concern}"`, 'preferences', 'goEasyOn', toggleConcern(concern));
}

function advanceDay(_device, _value, { server, devices }) {
  server.now += DAY_MS;
  for (const { phone } of devices) phone.clock.set(phone.clock.now() + DAY_MS);
}

const dispatchAction = (createAction) => (device, value) => void device.app?.dispatch(createAction(value));
const anyGoal = fc.constantFrom('splits', 'posture');

/** What can happen to a device. `apply` receives the device, a `value` and the world. */
export const EVENTS = {
  addLog: { weight: 5, apply: addLog },
  measureGap: { weight: 2, apply: measureGap },
  addConcern: { weight: 2, apply: addConcern },
  toggleKnees: { weight: 2, apply: (device) => editRecord(device, 'preferences', 'goEasyOn', toggleConcern('knees')) },
  startGoal: { weight: 2, value: anyGoal, apply: dispatchAction(startGoal) },
  restartGoal: { value: anyGoal, apply: dispatchAction(restartGoal) },
  pauseGoal: { apply: dispatchAction(pauseGoal) },
  addFavourite: { apply: (device) => editRecord(device, 'favouriteExercises', 'step-1', () => ({})) },
  removeFavourite: { apply: dispatchAction(() => removeRecord('favouriteExercises', 'step-1')) },
  switchAccount: {
    weight: 4,
    value: fc.constantFrom('first', 'first', 'second', null),
    apply: (device, account) => device.app && device.switchAccount(account),
  },
  sync: { weight: 3, apply: ({ app, format1App }) => (format1App ? format1App.sync() : void app.dispatch(refresh())) },
  setOnline: { value: fc.boolean(), apply: ({ phone }, online) => phone.setOnline(online) },
  setNetworkFault: {
    weight: 3,
    value: fc.constantFrom(...NETWORK_FAULTS),
    apply: (device, fault) => (device.networkFault = fault),
  },
  deliverLate: {
    weight: 2,
    value: fc.nat(),
    apply: (_, index, { delayedDeliveries }) => delayedDeliveries.splice(index % delayedDeliveries.length, 1)[0]?.(),
  },
  killAfterWrites: { weight: 3, value: fc.nat(9), apply: (device, count) => (device.remainingWrites = count) },
  /** Also upgrades a device from format 1. */
  relaunch: { weight: 2, apply: (device) => device.launch() },
  setFreeSpace: {
    weight: 2,
    value: fc.constantFrom(0, 200, 1000, Infinity),
    apply: ({ phone: { storage } }, freeSize) => (storage.capacity = storage.getSize() + freeSize),
  },
  createBackup: { apply: (_device, _value, world) => (world.restoreBackup = world.server.createBackup()) },
  restoreBackup: { apply: (_device, _value, world) => restoreBackup(world) },
  setWrongClock: {
    value: fc.integer({ min: -400, max: 400 }),
    apply: ({ phone }, dayCount, { server }) => phone.clock.set(server.now + dayCount * DAY_MS),
  },
  changeTimeZone: {
    value: fc.constantFrom('Pacific/Auckland', 'America/New_York'),
    apply: ({ phone }, timeZone) => phone.clock.set(phone.clock.now(), timeZone),
  },
  advanceDay: { weight: 3, apply: advanceDay },
};
