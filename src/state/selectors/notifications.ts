import type { RootState } from '../rootReducer';

export const selectNotificationPermission = (state: RootState) => state.notifications.permission;
