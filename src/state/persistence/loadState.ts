import * as v from 'valibot';
import { DownloadIndexSchema } from '../../domain/downloads/downloadIndex';
import { EntitlementSchema, NO_ENTITLEMENT } from '../../domain/entitlement';
import { groupBy } from '../../domain/groupBy';
import type { Services } from '../../services/Services';
import { downloadsSlice } from '../slices/downloads';
import { SessionSchema, sessionSlice } from '../slices/session';
import { SettingsSchema, settingsSlice } from '../slices/settings';
import { DEVICE_KEYS, getEntitlementKey, getKeyOwner, isLearnerKey } from './keys';
import { parseLearner } from './parseLearner';
import { readSnapshot } from './snapshot';
import { listStorageEntries, planWrites, type PersistedState } from './writePlan';

export interface LoadedState {
  state: PersistedState;
  /** For each stored key, the part of `state` that it holds, or undefined if it must be rewritten or removed. */
  savedValues: Map<string, unknown>;
  isDamaged: boolean;
}

export async function loadState({ storage, device }: Pick<Services, 'storage' | 'device'>): Promise<LoadedState> {
  const { snapshot, storedVersion } = await readSnapshot(storage);
  const damagedKeys: string[] = [];

  function parseDeviceValue<Value>(key: string, schema: v.GenericSchema<unknown, Value>, initialValue: Value): Value {
    const result = v.safeParse(schema, snapshot.get(key)?.json);
    if (result.success) return result.output;
    if (snapshot.has(key)) damagedKeys.push(key);
    return initialValue;
  }

  const session = parseDeviceValue(DEVICE_KEYS.session, SessionSchema, sessionSlice.getInitialState());
  const entitlementJson = session.account && snapshot.get(getEntitlementKey(session.account.uid))?.json;
  const state: PersistedState = {
    session,
    settings: parseDeviceValue(DEVICE_KEYS.settings, SettingsSchema, settingsSlice.getInitialState()),
    downloads: parseDeviceValue(DEVICE_KEYS.downloads, DownloadIndexSchema, downloadsSlice.getInitialState()),
    entitlement: v.parse(v.fallback(EntitlementSchema, NO_ENTITLEMENT), entitlementJson),
    learners: {},
  };

  const learnerValues = [...snapshot].filter(([key]) => isLearnerKey(key));
  for (const [owner, values] of groupBy(learnerValues, ([key]) => getKeyOwner(key))) {
    const parsed = parseLearner(owner, values, () => device.createId());
    state.learners[owner] = parsed.learner;
    damagedKeys.push(...parsed.damagedKeys);
  }

  const currentValues = new Map(listStorageEntries(planWrites(state))).set(DEVICE_KEYS.format, storedVersion);
  const savedValues = new Map<string, unknown>();
  for (const [key, { isMigrated }] of snapshot) {
    savedValues.set(key, isMigrated || damagedKeys.includes(key) ? undefined : currentValues.get(key));
  }

  // From cursor 0 the server sends everything again, including the records that were damaged here.
  for (const key of damagedKeys.filter(isLearnerKey)) {
    const learner = state.learners[getKeyOwner(key)];
    if (learner) learner.checkpoint = { ...learner.checkpoint, cursor: 0 };
  }
  return { state, savedValues, isDamaged: damagedKeys.length > 0 };
}
