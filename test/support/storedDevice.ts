import { createFakeDevice } from './fakeDevice';
import { createFakeStorage } from './fakeStorage';

/** An offline device whose storage holds `values`, by key, on the morning on which the fixtures were captured. */
export function createStoredDevice(values) {
  const phone = createFakeDevice({ now: '2027-03-02T09:00:00Z' });
  const entries = Object.entries(values).map(([key, value]) => [key, JSON.stringify(value)]);
  return Object.assign(phone, { online: false, signedInUid: 'learner', storage: createFakeStorage(new Map(entries)) });
}
