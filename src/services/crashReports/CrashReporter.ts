import type * as SentryModule from './sentry';

export interface CrashReporter {
  /** Begins reporting uncaught errors and native crashes. Safe to call more than once. */
  start(): void;
  /** Reports an error that the app caught. Starts the reporter if needed. */
  reportError(error: unknown): void;
}

/** Imports the SDK on first use, so that evaluating it is no part of the launch. */
export function createCrashReporter(dsn: string): CrashReporter {
  let sentry: Promise<typeof SentryModule> | undefined;

  function loadSentry() {
    sentry ??= import('./sentry').then((module) => {
      module.initSentry(dsn);
      return module;
    });
    return sentry;
  }

  return {
    start: () => void loadSentry(),
    reportError: (error) => void loadSentry().then((module) => module.captureException(error)),
  };
}
