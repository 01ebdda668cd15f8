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
  /** Never prompts. A permission that was never requested reads as `denied`, because Android cannot tell them apart. */
  getPermission(): Promise<NotificationPermission>;
  /** Schedules one notification, in place of any with the same id. Does nothing if `reminder.at` has passed. */
  schedule(reminder: ScheduledReminder): Promise<void>;
  cancel(id: string): Promise<void>;
  /** The notifications that have not been delivered yet, in any order. */
  listScheduled(): Promise<ScheduledReminder[]>;
  /** The device's push token, or null if notifications are scheduled on the device itself. */
  registerToken(): Promise<string | null>;
  /** A tap that had no listener, such as one that launched the app, goes to the next one. Returns the unsubscribe function. */
  onTap(listener: () => void): () => void;
}
