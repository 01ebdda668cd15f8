import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { NotificationPermission } from '../../services/PushService';

interface Notifications {
  /** Null until it has been read from the system. */
  permission: NotificationPermission | null;
}

const initialState: Notifications = { permission: null };

export const notificationsSlice = createSlice({
  name: 'notifications',
  initialState,
  reducers: {
    permissionRead(notifications, { payload }: PayloadAction<NotificationPermission>) {
      notifications.permission = payload;
    },
  },
});

export const { permissionRead } = notificationsSlice.actions;
