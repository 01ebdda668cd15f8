import type { SignInSettings } from './signIn';

// esbuild inlines these variables at build time.
const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;

const authorizationEndpoint = 'https://accounts.google.com/o/oauth2/v2/auth';

/** The settings that the release entries of the console and the account page share. */
export const RELEASE_SETTINGS: { apiUrl: string; signIn: SignInSettings | null } = {
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  signIn: apiKey && clientId ? { firebase: { apiKey }, google: { clientId, authorizationEndpoint } } : null,
};
