import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence, type ReactNativeAsyncStorage } from 'firebase/auth';
import { createEncryptedStorage } from './encryptedStorage';

// Firebase's React Native build exports this function, but the package's types describe only its web build.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

export const persistence: Persistence = getReactNativePersistence(createEncryptedStorage(AsyncStorage));
