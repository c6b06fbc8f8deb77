import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useConnectionStatus } from '../connection/use-connection-status';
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
  const connectionStatus = useConnectionStatus();
  const [requests] = useStoredValue(UNRESOLVED_REQUESTS);
  const hasRequests = requests.length > 0;

  useEffect(() => {
    if (!hasRequests || connectionStatus === 'offline') return undefined;

    function announceOutcome(subject: string, isApplied: boolean): void {
      showToast(formatRequestOutcome(subject, isApplied));
      if (isApplied) void refreshQueries(queryClient, []);
    }

    function resolveRequests(): void {
      // Nobody would see a toast in the background.
      if (!focusManager.isFocused()) return;
      requestTracker
        .resolveRequests(announceOutcome)
        .catch((error: unknown) => reportUnexpectedError(services.errorReporter, error));
    }

    resolveRequests();
    const intervalId = setInterval(resolveRequests, RESOLUTION_INTERVAL_MS);
    return (): void => clearInterval(intervalId);
  }, [hasRequests, connectionStatus, requestTracker, queryClient, services, showToast]);
}
