import { startConsole } from './startConsole';

// esbuild inlines these variables at build time.
const apiKey = process.env.EXPO_PUBLIC_FIREBASE_API_KEY;
const clientId = process.env.EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID;
const mediaUrlTemplate = process.env.CONSOLE_MEDIA_URL;

const authorizationEndpoint = 'https://accounts.google.com/o/oauth2/v2/auth';

void startConsole({
  apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '',
  signIn: apiKey && clientId ? { firebase: { apiKey }, google: { clientId, authorizationEndpoint } } : null,
  getMediaUrl: mediaUrlTemplate ? (mediaId) => mediaUrlTemplate.replace('{id}', mediaId) : null,
});
