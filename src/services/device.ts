import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { findSupportedLanguage, type Language } from '../domain/language';
import type { Region } from '../domain/region';
import { getRegion } from './region';

/** The device's settings and events. Each `on…` method returns the unsubscribe function. */
export interface Device {
  /** The first of the device's preferred languages that the app supports, or English. */
  getLanguage(): Language;
  getRegion(): Region;
  createId(): string;
  onConnectionChange(listener: (connected: boolean) => void): () => void;
  onForegroundChange(listener: (inForeground: boolean) => void): () => void;
}

export function createDevice(): Device {
  // NetInfo would otherwise poll a third party's server. The app's own requests show whether the internet works.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    getLanguage: () => findSupportedLanguage(getLocales().map((locale) => locale.languageTag)) ?? 'en',
    getRegion,
    createId: randomUUID,
    onConnectionChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}
