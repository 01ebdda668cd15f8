import { init, type ErrorEvent } from '@sentry/react-native';
import { redactSecrets } from './redactSecrets';

export { captureException } from '@sentry/react-native';

export function initSentry(dsn: string): void {
  init({
    dsn,
    sendDefaultPii: false,
    // Breadcrumbs record URLs and console output, and a native crash report bypasses `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: sanitizeEvent,
  });
}

/**
 * `request` holds the page's URL, which carries an ID token after a web sign-in. `extra` holds every field of a thrown
 * value that is not an Error. `sdkProcessingMetadata` is never sent, and may not be serializable.
 */
function sanitizeEvent({ user, request, extra, breadcrumbs, sdkProcessingMetadata, ...event }: ErrorEvent): ErrorEvent {
  const json = JSON.stringify(event, (_, value: unknown) => (typeof value === 'string' ? redactSecrets(value) : value));
  return { ...(JSON.parse(json) as ErrorEvent), sdkProcessingMetadata };
}
