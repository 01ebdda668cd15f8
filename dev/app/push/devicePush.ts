import { NativeModules } from 'react-native';
import type { PushService } from '../../../src/services/PushService';
import type * as NotifeePush from './notifeePush';

/** Undefined in Expo Go, which lacks Notifee's native module. */
export function createDevicePush(): PushService | undefined {
  if (!NativeModules.NotifeeApiModule) return undefined;
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- Notifee throws on import without its native module.
  const { createNotifeePush } = require('./notifeePush') as typeof NotifeePush;
  return createNotifeePush();
}
