type Sentry = typeof import('./sentry');

let sentry: Promise<Sentry | undefined> | undefined;

/** Without a DSN, Sentry's code is never loaded. */
export async function startCrashReports(dsn: string | undefined): Promise<void> {
  if (!dsn) return;
  // The app must still run if the reporter cannot be loaded.
  sentry = import('./sentry').catch(() => undefined);
  (await sentry)?.startSentry(dsn);
}

/** For an error that only the error boundary stopped, which the global handlers never see. */
export async function reportCrash(error: unknown): Promise<void> {
  (await sentry)?.captureException(error);
}
