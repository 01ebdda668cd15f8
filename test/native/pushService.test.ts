import { existsSync } from 'node:fs';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native';
import { createPushService } from '../../dev/app/push/pushService';
import { NO_FAULTS } from '../../dev/sandbox';
import { PUSH_SERVICE_CONTRACT } from '../contracts/pushService';
import { createFakeNotifeeModule } from './support/fakeNotifeeModule';

const NOTIFEE_EVENT = 'app.notifee.notification-event';
const PRESS_EVENT_TYPE = 1;

const native = createFakeNotifeeModule();
const createPush = (getSwitches = async () => NO_FAULTS) => createPushService({ switches: getSwitches });
const emitPress = (notification) =>
  DeviceEventEmitter.emit(NOTIFEE_EVENT, { type: PRESS_EVENT_TYPE, detail: { notification } });

function createRig() {
  const push = createPush();
  return {
    push,
    startTime: Date.now(),
    async advanceTime(ms) {
      jest.advanceTimersByTime(ms);
      native.deliverDueTriggers();
    },
    denyPermission: async () => void (native.authorizationStatus = 0),
    getDelivered: async () => native.delivered,
    tapLastDelivered: async () => emitPress(native.delivered.at(-1)),
    async subscribeToTaps() {
      const listener = jest.fn();
      push.onTap(listener);
      await jest.advanceTimersByTimeAsync(0);
      return async () => listener.mock.calls.length;
    },
  };
}

async function scheduleTrigger() {
  await createPush().schedule({ id: 'daily', at: Date.now() + 1000, title: 'Splits', body: 'Day 1' });
  return native.triggers.get('daily');
}

beforeEach(() => {
  jest.useFakeTimers();
  native.resetState();
  NativeModules.NotifeeApiModule = native;
});
afterEach(() => jest.useRealTimers());

for (const [name, check] of Object.entries(PUSH_SERVICE_CONTRACT)) test(name, () => check(createRig(), expect));

test('there is no PushService in Expo Go', () => {
  NativeModules.NotifeeApiModule = undefined;
  expect(createPush()).toBeUndefined();
});

test('the tap that launched the app is reported once, although Notifee repeats it as an event', async () => {
  native.initialNotification = { notification: { id: 'daily' } };
  const getTapCount = await createRig().subscribeToTaps();
  expect(await getTapCount()).toBe(1);
  emitPress({ id: 'daily' });
  expect(await getTapCount()).toBe(1);
});

test('the control page’s switch denies the permission', async () => {
  const push = createPush(async () => ({ ...NO_FAULTS, notificationsDenied: true }));
  expect([await push.requestPermission(), await push.getPermission()]).toEqual(['denied', 'denied']);
});

test('the system’s permission applies when the control page is unreachable', async () => {
  expect(await createPush(() => Promise.reject(new Error('Network Error'))).getPermission()).toBe('granted');
});

if (Platform.OS === 'android') {
  test('the alarm is inexact and allowed while idle', async () => {
    const { trigger } = await scheduleTrigger();
    expect(trigger.alarmManager.type).toBe(require('@notifee/react-native').AlarmType.SET_AND_ALLOW_WHILE_IDLE);
  });

  test('the notification uses an existing channel with a sound', async () => {
    const { notification } = await scheduleTrigger();
    expect(native.channels.get(notification.android.channelId).sound).toBe('default');
  });

  test('the notification uses the small icon that the config plugin installs', async () => {
    const { notification } = await scheduleTrigger();
    expect(existsSync(`plugins/android/res/drawable/${notification.android.smallIcon}.xml`)).toBe(true);
  });

  test('a tap launches the main activity', async () => {
    const { notification } = await scheduleTrigger();
    expect(notification.android.pressAction.launchActivity).toBe('default');
  });

  test('a blocked channel counts as a denied permission', async () => {
    const { notification } = await scheduleTrigger();
    native.blockedChannelIds.push(notification.android.channelId);
    expect(await createPush().getPermission()).toBe('denied');
  });
} else {
  test('the notification has a sound', async () => {
    expect((await scheduleTrigger()).notification.ios.sound).toBe('default');
  });
}
