import type { NotificationPermission, PushService, ScheduledReminder } from '../../../src/services/PushService';
import { createTapEmitter } from './tapEmitter';

function getPermission(): Promise<NotificationPermission> {
  return Promise.resolve(Notification.permission === 'granted' ? 'granted' : 'denied');
}

/** Schedules with timers, so a reminder arrives only while the page is open. Undefined without the Notification API. */
export function createDevicePush(): PushService | undefined {
  if (!('Notification' in window)) return undefined;
  const { emitTap, onTap } = createTapEmitter();
  const scheduled = new Map<string, { reminder: ScheduledReminder; timerId: number }>();

  function cancelReminder(id: string): void {
    window.clearTimeout(scheduled.get(id)?.timerId);
    scheduled.delete(id);
  }

  function showNotification({ id, title, body }: ScheduledReminder): void {
    scheduled.delete(id);
    // With the same `tag`, several open tabs show one notification.
    const notification = new Notification(title, { body, tag: id });
    notification.addEventListener('click', () => {
      window.focus();
      notification.close();
      emitTap();
    });
  }

  function scheduleReminder(reminder: ScheduledReminder): void {
    const delayMs = reminder.at - Date.now();
    if (delayMs <= 0) return;
    cancelReminder(reminder.id);
    scheduled.set(reminder.id, { reminder, timerId: window.setTimeout(() => showNotification(reminder), delayMs) });
  }

  return {
    getPermission,
    requestPermission: () => Notification.requestPermission().then(getPermission),
    schedule: (reminder) => Promise.resolve(scheduleReminder(reminder)),
    cancel: (id) => Promise.resolve(cancelReminder(id)),
    listScheduled: () => Promise.resolve([...scheduled.values()].map(({ reminder }) => reminder)),
    registerToken: () => Promise.resolve(null),
    onTap,
  };
}
