import { Platform } from 'react-native';
import * as v from 'valibot';
import { GOOGLE_ENDPOINTS } from './auth/openIdProvider';
import type { Configuration } from './createServices';

const setting = (value: unknown) => v.parse(v.optional(v.string()), value) || undefined;

/** Expo writes each EXPO_PUBLIC_ variable into the bundle where it is spelled out in full. */
export function configurationFromEnvironment(): Configuration {
  const apiKey = setting(process.env.EXPO_PUBLIC_FIREBASE_API_KEY);
  const projectId = setting(process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID);
  const clientId = Platform.select({
    ios: setting(process.env.EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID),
    android: setting(process.env.EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID),
    web: setting(process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID),
  });
  return {
    apiUrl: setting(process.env.EXPO_PUBLIC_API_URL) ?? '',
    signIn:
      apiKey && clientId ? { firebase: { apiKey, projectId }, google: { clientId, ...GOOGLE_ENDPOINTS } } : undefined,
    links: {
      contactEmail: setting(process.env.EXPO_PUBLIC_CONTACT_EMAIL),
      website: setting(process.env.EXPO_PUBLIC_WEBSITE_URL),
      terms: setting(process.env.EXPO_PUBLIC_TERMS_URL),
      privacy: setting(process.env.EXPO_PUBLIC_PRIVACY_URL),
      manageSubscription: Platform.select({
        ios: 'https://apps.apple.com/account/subscriptions',
        android: 'https://play.google.com/store/account/subscriptions',
      }),
    },
  };
}
