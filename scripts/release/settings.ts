import { existsSync } from 'node:fs';
import * as v from 'valibot';
import { MIN_SECRET_LENGTH } from '../../functions/src/mediaToken';

const HttpsUrlSchema = v.message(v.pipe(v.string(), v.url(), v.startsWith('https://')), 'must be an https URL');
const GoogleClientIdSchema = v.pipe(
  v.string(),
  v.endsWith('.apps.googleusercontent.com', 'must end with .apps.googleusercontent.com'),
);

/** Every environment variable that a release reads. docs/releasing.md describes each. */
export const SETTING_SCHEMAS: Record<string, v.GenericSchema<string>> = {
  EXPO_PUBLIC_API_URL: HttpsUrlSchema,
  EXPO_PUBLIC_FIREBASE_API_KEY: v.string(),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: v.pipe(
    v.string(),
    v.regex(/^(?!demo-)/, 'must not be an emulator-only demo- project'),
  ),
  EXPO_PUBLIC_GOOGLE_IOS_CLIENT_ID: GoogleClientIdSchema,
  EXPO_PUBLIC_GOOGLE_ANDROID_CLIENT_ID: GoogleClientIdSchema,
  EXPO_PUBLIC_GOOGLE_WEB_CLIENT_ID: GoogleClientIdSchema,
  EXPO_PUBLIC_SENTRY_DSN: HttpsUrlSchema,
  EXPO_PUBLIC_CONTACT_EMAIL: v.pipe(v.string(), v.email('must be an email address')),
  EXPO_PUBLIC_WEBSITE_URL: HttpsUrlSchema,
  EXPO_PUBLIC_TERMS_URL: HttpsUrlSchema,
  EXPO_PUBLIC_PRIVACY_URL: HttpsUrlSchema,
  CONSOLE_MEDIA_URL: v.pipe(
    HttpsUrlSchema,
    v.includes('{id}', 'must contain {id}'),
    v.includes('{token}', 'must contain {token}'),
  ),
  MEDIA_TOKEN_SECRET: v.pipe(
    v.string(),
    v.minLength(MIN_SECRET_LENGTH, `must have at least ${MIN_SECRET_LENGTH} characters`),
  ),
};

/** An unset variable reads as an empty string. The environment overrides `envFile`, which is optional. */
export function loadSettings(envFile: string): Record<string, string> {
  if (existsSync(envFile)) process.loadEnvFile(envFile);
  return Object.fromEntries(Object.keys(SETTING_SCHEMAS).map((name) => [name, process.env[name] ?? '']));
}

/** The messages never contain a value. */
export function findSettingErrors(settings: Record<string, string>): string[] {
  return Object.entries(SETTING_SCHEMAS).flatMap(([name, schema]) => {
    if (!settings[name]?.trim()) return `${name} is not set.`;
    const { issues } = v.safeParse(schema, settings[name]);
    return issues ? `${name} ${issues[0].message}.` : [];
  });
}
