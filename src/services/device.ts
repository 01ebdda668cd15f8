import NetInfo from '@react-native-community/netinfo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { AppState } from 'react-native';
import { findSupportedLanguage, type Language } from '../domain/language';
import type { Region } from '../domain/region';
import { getRegion } from './region';

/** What the phone tells the app. Each `on…` method returns a function that stops listening. */
export interface Device {
  /** The first of the phone's preferred languages that the app speaks, or English. */
  language(): Language;
  getRegion(): Region;
  newId(): string;
  onConnectionChange(listener: (connected: boolean) => void): () => void;
  onForegroundChange(listener: (inForeground: boolean) => void): () => void;
}

export function createDevice(): Device {
  // NetInfo would otherwise poll a third party's server. The app's own requests show whether the internet works.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    language: () => findSupportedLanguage(getLocales().map((locale) => locale.languageTag)) ?? 'en',
    getRegion,
    newId: randomUUID,
    onConnectionChange: (listener) => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onForegroundChange(listener) {
      const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
      return () => subscription.remove();
    },
  };
}
