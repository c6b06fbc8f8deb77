import * as Sentry from '@sentry/react-native';
import type { ErrorReporter } from '../device-types/device-services';
import { scrubErrorEvent } from '../errors/scrub-error-event';

export function createSentryReporter(dsn: string): ErrorReporter {
  Sentry.init({
    dsn,
    // Breadcrumbs hold URLs and console output, and native crash reports do not pass through `beforeSend`.
    maxBreadcrumbs: 0,
    beforeSend: scrubErrorEvent,
  });
  return { reportError: (error) => Sentry.captureException(error) };
}
