import type { RecordKind } from '../../domain/records/kinds';
import { getDeviceKey, getLearnerKey, LEARNERS_KEY_PREFIX } from '../../services/storage';

export const DEVICE_KEYS = {
  format: getDeviceKey('format'),
  session: getDeviceKey('session'),
  settings: getDeviceKey('settings'),
  downloads: getDeviceKey('downloads'),
};

export const getAttemptKey = (owner: string) => getLearnerKey(owner, 'attempt');
export const getCheckpointKey = (owner: string) => getLearnerKey(owner, 'cursor');
export const getEntitlementKey = (owner: string) => getLearnerKey(owner, 'entitlement');
export const getBackupKey = (owner: string, id: string) => getLearnerKey(owner, `damaged/${id}`);
export const getPartitionKey = (owner: string, kind: RecordKind, name: string) =>
  getLearnerKey(owner, `${kind}/${name}`);

export const isLearnerKey = (key: string) => key.startsWith(LEARNERS_KEY_PREFIX);

export function getKeyOwner(learnerKey: string): string {
  return learnerKey.slice(LEARNERS_KEY_PREFIX.length, learnerKey.indexOf('/', LEARNERS_KEY_PREFIX.length));
}
