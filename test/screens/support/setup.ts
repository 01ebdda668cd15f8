import { jest } from '@jest/globals';
import { act, configure } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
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

setUpTests();

// The navigators' transitions, lists and react-query update state from timers that fire after a test's `act` has ended.
const setRealTimeout = globalThis.setTimeout;
globalThis.setTimeout = (callback, delayMs, ...args) =>
  setRealTimeout(() => act(() => void callback(...args)), delayMs);

configure({ asyncUtilTimeout: 15_000 });
