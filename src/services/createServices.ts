import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { NO_API } from './api';
import { NO_SIGN_IN } from './auth/AuthService';
import { createFirebaseAuth, type SignInSettings } from './auth/firebaseAuth';
import { systemClock } from './clock';
import { createCrashReporter } from './crashReports/CrashReporter';
import { createDevice } from './device';
import { cacheStorage } from './editionCache/cacheStorage';
import { createEditionCache } from './editionCache/editionCache';
import { createHttpApi } from './httpApi';
import { createServerData } from './serverData';
import type { Adapters, Links, Services } from './Services';

export interface Configuration {
  apiUrl?: string;
  signIn?: SignInSettings;
  sentryDsn?: string;
  links: Links;
}

export function createServices({ apiUrl, signIn, sentryDsn, links }: Configuration, adapters: Adapters = {}): Services {
  const auth = signIn ? createFirebaseAuth(signIn) : NO_SIGN_IN;
  const api = apiUrl ? createHttpApi(apiUrl, auth) : NO_API;
  const appVersion = Constants.expoConfig?.version ?? '';
  return {
    ...adapters,
    api,
    appVersion,
    auth,
    clock: systemClock,
    crashReporter: sentryDsn ? createCrashReporter(sentryDsn) : undefined,
    device: createDevice(),
    links,
    serverData: createServerData(api, createEditionCache(cacheStorage, appVersion)),
    storage: AsyncStorage,
  };
}
