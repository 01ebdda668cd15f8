import type { PushService } from '../../../src/services/PushService';
import type { StandInClient } from '../standInClient';
import { createDevicePush } from './devicePush';

/** The device's notifications, with the permission overridden by the control page's `notificationsDenied`. */
export function createPushService(server: Pick<StandInClient, 'switches'>): PushService | undefined {
  const devicePush = createDevicePush();
  if (!devicePush) return undefined;

  // Reminders work offline, where the control page cannot be reached.
  const isDenialForced = () =>
    server.switches().then(
      ({ notificationsDenied }) => notificationsDenied,
      () => false,
    );

  return {
    ...devicePush,
    getPermission: async () => ((await isDenialForced()) ? 'denied' : devicePush.getPermission()),
    requestPermission: async () => ((await isDenialForced()) ? 'denied' : devicePush.requestPermission()),
  };
}
