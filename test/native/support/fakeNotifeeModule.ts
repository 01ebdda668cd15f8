import { Platform } from 'react-native';

const MAX_TRIGGER_COUNT = Platform.select({ android: 50, ios: 64 });

/** Notifee's native module in memory. The library's own JavaScript, with its validators, runs on top of it. */
export function createFakeNotifeeModule() {
  const native = {
    ANDROID_API_LEVEL: 34,
    addListener() {},
    removeListeners() {},

    resetState() {
      Object.assign(native, {
        authorizationStatus: 1,
        blockedChannelIds: [],
        channels: new Map(),
        triggers: new Map(),
        delivered: [],
        initialNotification: null,
      });
    },
    deliverDueTriggers() {
      for (const [id, { notification, trigger }] of native.triggers) {
        if (trigger.timestamp > Date.now()) continue;
        native.triggers.delete(id);
        native.delivered.push(notification);
      }
    },

    getNotificationSettings: async () => ({ authorizationStatus: native.authorizationStatus }),
    requestPermission: () => native.getNotificationSettings(),
    isChannelBlocked: async (channelId) => native.blockedChannelIds.includes(channelId),
    createChannel: async (channel) => void native.channels.set(channel.id, channel),
    getInitialNotification: async () => native.initialNotification,
    getTriggerNotifications: async () => [...native.triggers.values()],
    async createTriggerNotification(notification, trigger) {
      native.triggers.delete(notification.id);
      if (native.triggers.size < MAX_TRIGGER_COUNT) native.triggers.set(notification.id, { notification, trigger });
    },
    // iOS and Android cancel through different native methods.
    cancelTriggerNotification: async (id) => void native.triggers.delete(id),
    cancelAllNotificationsWithIds: async (ids) => ids.forEach((id) => native.triggers.delete(id)),
  };
  native.resetState();
  return native;
}
