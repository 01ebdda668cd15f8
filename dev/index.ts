import AsyncStorage from '@react-native-async-storage/async-storage';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { registerApp } from '../App';
import { createServices } from '../src/services/createServices';
import { addressesAt, LOOPBACK } from './addresses';
import { createBilling } from './app/billing';
import { ignoreInterruptedPlay } from './app/ignoreInterruptedPlay';
import { openDownloadStorage } from './app/media/deviceStorage';
import { createMediaStore } from './app/media/mediaStore';
import { createPushService } from './app/push/pushService';
import { createStandInClient } from './app/standInClient';

const EXAMPLE_LINKS = {
  contactEmail: 'hello@example.com',
  website: 'https://example.com',
  terms: 'https://example.com/terms',
  privacy: 'https://example.com/privacy',
};

// `npm run dev -- --lan` sets this to the computer's address in the network.
const addresses = addressesAt(v.parse(v.optional(v.string(), LOOPBACK), process.env.EXPO_PUBLIC_DEV_HOST));
const standIns = createStandInClient(addresses.standIns, AsyncStorage);

const services = createServices(
  {
    apiUrl: addresses.api,
    signIn: addresses.signIn,
    links: { ...EXAMPLE_LINKS, manageSubscription: addresses.standIns },
  },
  {
    billing: createBilling(standIns, getLocales()[0].languageCode),
    media: createMediaStore(standIns, openDownloadStorage()),
    push: createPushService(standIns),
  },
);

if (Platform.OS === 'web') ignoreInterruptedPlay();

registerApp(services);
