export type NotificationPermission = 'granted' | 'denied';

export interface ScheduledReminder {
  id: string;
  /** Milliseconds since 1970. */
  at: number;
  title: string;
  body: string;
}

export interface PushService {
  /** Shows the system's question if it has not been answered. */
  requestPermission(): Promise<NotificationPermission>;
  /** Schedules one notification, in place of any with the same id. */
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The device's push token, or null if notifications are scheduled on the device itself. */
  registerToken(): Promise<string | null>;
}
