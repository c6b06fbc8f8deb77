import { useIsOnline } from '@campus-ride/client/query/use-is-online';
import { getPollingInterval } from '@campus-ride/client/realtime/get-polling-interval';
import { useUserMessages, useUserSocket } from '@campus-ride/client/realtime/user-socket';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useEffect } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { cacheDriverState, reconcileStateVersion } from '../../runtime/driver-state-cache';
import { useDriverStateQuery } from './queries';

const FLUSH_INTERVAL_MS = 5 * SECOND_MS;

/** Receives the driver's state by socket or by polling, and retries queued actions. Mount it once. */
export function useDriverStateSync(): void {
  const runtime = useAppRuntime();
  const { actionQueue } = useDriverRuntime();
  const isOnline = useIsOnline();
  useDriverStateQuery(getPollingInterval(useUserSocket().isLive));

  useUserMessages((message) => {
    if (message.type === 'driverState') cacheDriverState(runtime, message.state);
    if (message.type === 'heartbeat' && message.version !== null) {
      void reconcileStateVersion(runtime, message.version);
    }
  });

  useEffect(() => {
    void actionQueue.flushActions();
    if (!isOnline) return undefined;

    const intervalId = setInterval(() => void actionQueue.flushActions(), FLUSH_INTERVAL_MS);
    return (): void => clearInterval(intervalId);
  }, [actionQueue, isOnline]);
}
