import { useIsOnline } from '@campus-ride/client/connection/use-is-online';
import { getPollingInterval } from '@campus-ride/client/realtime/get-polling-interval';
import { useUserSocket } from '@campus-ride/client/realtime/user-socket';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useEffect } from 'react';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { useDriverStateQuery } from './queries';

const FLUSH_INTERVAL_MS = 5 * SECOND_MS;

/** Polls the driver's state while the socket is down, and retries queued actions. Mount it once. */
export function useDriverStateSync(): void {
  const { actionQueue } = useDriverRuntime();
  const isOnline = useIsOnline();
  useDriverStateQuery(getPollingInterval(useUserSocket().isLive));

  useEffect(() => {
    void actionQueue.flushActions();
    if (!isOnline) return undefined;

    const intervalId = setInterval(() => void actionQueue.flushActions(), FLUSH_INTERVAL_MS);
    return (): void => clearInterval(intervalId);
  }, [actionQueue, isOnline]);
}
