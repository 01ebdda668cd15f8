import notifee, {
  AlarmType,
  AndroidImportance,
  AuthorizationStatus,
  EventType,
  TriggerType,
  type Event,
  type Notification,
} from '@notifee/react-native';
import type { NotificationPermission, PushService, ScheduledReminder } from '../../../src/services/PushService';
import { palettes } from '../../../src/theme/tokens';
import { createTapEmitter } from './tapEmitter';

const CHANNEL = { id: 'reminders', name: 'Aplomb', importance: AndroidImportance.HIGH, sound: 'default' };

async function getPermission(): Promise<NotificationPermission> {
  const { authorizationStatus } = await notifee.getNotificationSettings();
  const isAuthorized = authorizationStatus >= AuthorizationStatus.AUTHORIZED;
  return isAuthorized && !(await notifee.isChannelBlocked(CHANNEL.id)) ? 'granted' : 'denied';
}

async function scheduleReminder({ id, at, title, body }: ScheduledReminder): Promise<void> {
  await notifee.createChannel(CHANNEL);
  // Notifee throws for a timestamp that is not in the future.
  if (at <= Date.now()) return;
  await notifee.createTriggerNotification(
    {
      id,
      title,
      body,
      // A string in `data` reads back unchanged on both platforms.
      data: { at: String(at) },
      android: {
        channelId: CHANNEL.id,
        smallIcon: 'ic_notification',
        color: palettes.light.accent,
        // Without `pressAction`, a tap does not open the app.
        pressAction: { id: 'default' },
      },
      ios: { sound: 'default' },
    },
    // Android 14 silently drops exact alarms unless the user has granted a separate permission.
    { type: TriggerType.TIMESTAMP, timestamp: at, alarmManager: { type: AlarmType.SET_AND_ALLOW_WHILE_IDLE } },
  );
}

async function listScheduled(): Promise<ScheduledReminder[]> {
  const triggers = await notifee.getTriggerNotifications();
  return triggers.map(({ notification: { id = '', title = '', body = '', data } }) => ({
    id,
    at: Number(data?.at),
    title,
    body,
  }));
}

export function createNotifeePush(): PushService {
  const { emitTap, onTap } = createTapEmitter();
  let lastTappedId: string | undefined;

  // A tap that launches the app is reported twice: as an event, and as the initial notification.
  function handleTap(notification: Notification | undefined): void {
    if (!notification || notification.id === lastTappedId) return;
    lastTappedId = notification.id;
    emitTap();
  }

  function handleEvent({ type, detail }: Event): void {
    if (type === EventType.PRESS) handleTap(detail.notification);
  }

  notifee.onForegroundEvent(handleEvent);
  notifee.onBackgroundEvent((event) => Promise.resolve(handleEvent(event)));

  return {
    getPermission,
    requestPermission: () => notifee.requestPermission().then(getPermission),
    schedule: scheduleReminder,
    cancel: (id) => notifee.cancelTriggerNotification(id),
    listScheduled,
    registerToken: () => Promise.resolve(null),
    onTap(listener) {
      // Android may have started this process headless, before the tap, so this is read when the UI subscribes.
      void notifee.getInitialNotification().then((initial) => handleTap(initial?.notification));
      return onTap(listener);
    },
  };
}
