import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { focusManager } from '@tanstack/react-query';
import { useRetryWhileOnline } from '../connection/use-retry-while-online';
import { reportUnexpectedError } from '../errors/report-unexpected-error';
import { refreshQueries } from '../query/refresh-queries';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { useStoredValue } from '../runtime/use-stored-value';
import { formatRequestOutcome } from './format-request-outcome';
import { UNRESOLVED_REQUESTS } from './unresolved-requests';

const RESOLUTION_INTERVAL_MS = 3 * SECOND_MS;

/** Asks for the outcome of unresolved requests until the server answers, and tells the user. Mount it once. */
export function useRequestResolution(): void {
  const { requestTracker, queryClient, services } = useAppRuntime();
  const showToast = useToast();
  const [[oldestRequest]] = useStoredValue(UNRESOLVED_REQUESTS);

  function announceOutcome(subject: string, isApplied: boolean): void {
    showToast(formatRequestOutcome(subject, isApplied));
    if (isApplied) void refreshQueries(queryClient, []);
  }

  useRetryWhileOnline(oldestRequest?.id, RESOLUTION_INTERVAL_MS, () => {
    // A toast is not visible while the app is in the background.
    if (!focusManager.isFocused()) return;
    requestTracker
      .resolveRequests(announceOutcome)
      .catch((error: unknown) => reportUnexpectedError(services.errorReporter, error));
  });
}
