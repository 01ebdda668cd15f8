import { Platform } from 'react-native';
import * as v from 'valibot';
import { GOOGLE_ENDPOINTS } from './auth/openIdProvider';
import type { Configuration } from './createServices';
import { STORE_SUBSCRIPTION_URLS } from './storeUrls';

const parseSetting = (value: unknown) => v.parse(v.optional(v.string()), value) || undefined;

/** Expo writes each EXPO_PUBLIC_ variable into the bundle where it is spelled out in full. */
export function readConfiguration(): Configuration {
  const apiKey = parseSetting(process.env.EXPO_PUBLIC_FIREBASE_API_KEY);
  const projectId = parseSetting(process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID);
  const clientId = Platform.select({
    ios: parseSetting(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    android: parseSetting(process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID),
    web: parseSetting(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
  });
  return {
    apiUrl: parseSetting(process.env.EXPO_PUBLIC_API_URL),
    signIn:
      apiKey && clientId ? { firebase: { apiKey, projectId }, google: { clientId, ...GOOGLE_ENDPOINTS } } : undefined,
    sentryDsn: parseSetting(process.env.EXPO_PUBLIC_SENTRY_DSN),
    links: {
      contactEmail: parseSetting(process.env.EXPO_PUBLIC_CONTACT_EMAIL),
      website: parseSetting(process.env.EXPO_PUBLIC_WEBSITE_URL),
      terms: parseSetting(process.env.EXPO_PUBLIC_TERMS_URL),
      privacy: parseSetting(process.env.EXPO_PUBLIC_PRIVACY_URL),
      manageSubscription: Platform.select(STORE_SUBSCRIPTION_URLS),
    },
  };
}
