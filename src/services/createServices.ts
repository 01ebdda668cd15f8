import AsyncStorage from '@react-native-async-storage/async-storage';
import { createApi } from './api';
import { NO_SIGN_IN } from './auth/AuthService';
import { createFirebaseAuth, type SignInSettings } from './auth/firebaseAuth';
import { systemClock } from './clock';
import { createDevice } from './device';
import { createServerData } from './serverData';
import type { Adapters, Links, Services } from './Services';

export interface Configuration {
  apiUrl: string;
  signIn?: SignInSettings;
  links: Links;
}

export function createServices({ apiUrl, signIn, links }: Configuration, adapters: Adapters = {}): Services {
  const auth = signIn ? createFirebaseAuth(signIn) : NO_SIGN_IN;
  const api = createApi(apiUrl, auth);
  return {
    ...adapters,
    api,
    auth,
    clock: systemClock,
    device: createDevice(),
    links,
    serverData: createServerData(api, AsyncStorage),
    storage: AsyncStorage,
  };
}
