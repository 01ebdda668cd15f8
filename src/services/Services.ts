import type { Api } from './api';
import type { AuthService } from './auth/AuthService';
import type { BillingService } from './BillingService';
import type { Clock } from './clock';
import type { CrashReporter } from './crashReports/CrashReporter';
import type { Device } from './device';
import type { MediaStore } from './MediaStore';
import type { PushService } from './PushService';
import type { ServerData } from './serverData';
import type { KeyValueStorage } from './storage';

/** The services that have no vendor. Without one, the app says that its feature is unavailable. */
export interface Adapters {
  billing?: BillingService;
  media?: MediaStore;
  push?: PushService;
}

/** A link with no address is left out. */
export interface Links {
  contactEmail?: string;
  website?: string;
  terms?: string;
  privacy?: string;
  manageSubscription?: string;
}

/** Everything outside the app, handed in by an entry point. */
export interface Services extends Adapters {
  api: Api;
  /** When it changes, the app fetches its records and the catalogue again. */
  appVersion: string;
  auth: AuthService;
  clock: Clock;
  /** Absent when no Sentry DSN is set. */
  crashReporter?: CrashReporter;
  device: Device;
  links: Links;
  serverData: ServerData;
  storage: KeyValueStorage;
}
