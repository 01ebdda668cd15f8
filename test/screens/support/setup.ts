import { afterAll, jest } from '@jest/globals';
import { act, configure } from '@testing-library/react-native';
import { NativeModules, ReactNativeVersion } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('expo-audio', () => require('./expoPlayers').expoAudio);
jest.mock('expo-camera', () => require('./expoPlayers').expoCamera);
jest.mock('expo-intent-launcher', () => ({
  ActivityAction: { APP_NOTIFICATION_SETTINGS: 'android.settings.APP_NOTIFICATION_SETTINGS' },
  startActivityAsync: jest.fn(async () => {}),
}));
jest.mock('expo-speech', () => require('./expoPlayers').expoSpeech);
jest.mock('expo-video', () => require('./expoPlayers').expoVideo);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

// On Android, importing the date picker requires all four of its native modules.
for (const name of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

// The preset reports version 1000, for which React Navigation uses the deprecated InteractionManager.
NativeModules.PlatformConstants.getConstants = () => ({ reactNativeVersion: ReactNativeVersion });

// React captures a stack for every element that it creates, and Jest raises this limit to 100.
Error.stackTraceLimit = 10;

setUpTests();

// The navigators' transitions, lists and react-query update state from timers that fire after a test's `act` has ended.
const setRealTimeout = globalThis.setTimeout;
const timers = [];
globalThis.setTimeout = (callback, delayMs, ...args) => {
  const timer = setRealTimeout(() => act(() => void callback(...args)), delayMs);
  timers.push(timer);
  return timer;
};

// A timer that fired after its test file had ended could not load a lazy import, and would fail the worker's next file.
afterAll(() => timers.forEach((timer) => clearTimeout(timer)));

configure({ asyncUtilTimeout: 15_000 });
