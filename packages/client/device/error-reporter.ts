import type { ErrorReporter } from '../device-types/device-services';

/** Reports to Sentry when `sentryDsn` is set, and to the console otherwise. */
export function createErrorReporter(sentryDsn: string | undefined): ErrorReporter {
  if (!sentryDsn) return { reportError: console.error };

  // The dynamic import keeps Sentry out of the web app's initial JavaScript.
  const reporterPromise = import('./sentry-reporter').then(({ createSentryReporter }) =>
    createSentryReporter(sentryDsn),
  );
  return {
    reportError(error): void {
      reporterPromise.then((reporter) => reporter.reportError(error)).catch(() => console.error(error));
    },
  };
}
