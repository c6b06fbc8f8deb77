import type { Unsubscribe } from '@campus-ride/client/device-types/device-services';
import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import type { UserServerMessage } from '@campus-ride/domain/user-socket/socket-messages';
import { cacheDriverState, getCachedDriverState, reconcileStateVersion } from './driver-state-cache';
import { isDutyDevice } from './is-duty-device';
import type { PositionReporter } from './position-reporter';

function applyMessage(runtime: AppRuntime, message: UserServerMessage): void {
  if (message.type === 'driverState') cacheDriverState(runtime, message.state);
  if (message.type === 'heartbeat' && message.version !== undefined)
    void reconcileStateVersion(runtime, message.version);
}

/** Receives the driver's state. On duty it keeps the socket open, also after Android has destroyed the activity. */
export function startDriverSocket(runtime: AppRuntime, positionReporter: PositionReporter): Unsubscribe {
  const { userSocket, queryClient } = runtime;
  let releaseConnection: Unsubscribe | undefined;

  function updateConnection(): void {
    const state = getCachedDriverState(runtime);
    if (state && isDutyDevice(state)) {
      releaseConnection ??= userSocket.retainConnection();
    } else {
      releaseConnection?.();
      releaseConnection = undefined;
    }
  }

  const subscriptions = [
    userSocket.watchMessages((message) => applyMessage(runtime, message)),
    queryClient.getQueryCache().subscribe(updateConnection),
    // Android suspends the reconnection timer in the background. A confirmed report shows that the server is reachable.
    positionReporter.store.subscribe(({ reportedAt }, previousState) => {
      if (reportedAt !== null && reportedAt !== previousState.reportedAt) userSocket.restoreConnection();
    }),
  ];
  updateConnection();

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    releaseConnection?.();
  };
}
