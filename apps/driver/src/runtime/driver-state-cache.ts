import { reportUnexpectedError } from '@campus-ride/client/errors/report-unexpected-error';
import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import type { DriverState } from '@campus-ride/domain/dispatch/driver-state';
import { getDriverStateEndpoint } from '@campus-ride/domain/dispatch/endpoints';

export const DRIVER_STATE_QUERY_KEY = ['driverState'];

export function getCachedDriverState({ queryClient }: AppRuntime): DriverState | undefined {
  return queryClient.getQueryData<DriverState>(DRIVER_STATE_QUERY_KEY);
}

/** A response can arrive after sign-out. */
function replaceDriverState({ session, queryClient }: AppRuntime, state: DriverState): void {
  if (session.getToken() !== null) queryClient.setQueryData(DRIVER_STATE_QUERY_KEY, state);
}

/** Responses and socket messages arrive in any order. */
export function cacheDriverState(runtime: AppRuntime, state: DriverState): void {
  const isOutdated = state.version < (getCachedDriverState(runtime)?.version ?? 0);
  if (!isOutdated) replaceDriverState(runtime, state);
}

/** The server's state wins, even with a lower version after a database restore, unless a newer one arrived meanwhile. */
export async function fetchDriverState(runtime: AppRuntime): Promise<DriverState> {
  const initialState = getCachedDriverState(runtime);
  const fetchedState = await runtime.api.request(getDriverStateEndpoint, {});
  const cachedState = getCachedDriverState(runtime);
  return cachedState && cachedState !== initialState && cachedState.version > fetchedState.version
    ? cachedState
    : fetchedState;
}

export function refetchDriverState({ queryClient }: AppRuntime): void {
  void queryClient.invalidateQueries({ queryKey: DRIVER_STATE_QUERY_KEY }, { cancelRefetch: false });
}

/** Bypasses the query, which does not refetch without a mounted screen and pauses its retries in the background. */
export async function reconcileStateVersion(runtime: AppRuntime, serverVersion: number): Promise<void> {
  if (serverVersion === getCachedDriverState(runtime)?.version) return;
  try {
    replaceDriverState(runtime, await fetchDriverState(runtime));
  } catch (error) {
    reportUnexpectedError(runtime.services.errorReporter, error);
  }
}
