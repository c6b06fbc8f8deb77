import { useEffect, useEffectEvent } from 'react';
import { useConnectionStatus } from './use-connection-status';

/**
 * Calls `runAttempt` at once and then every `intervalMs`, unless the device is offline or `pendingId` is undefined.
 * A change of `pendingId` or of the connection status restarts the schedule.
 */
export function useRetryWhileOnline(
  pendingId: string | undefined,
  intervalMs: number,
  runAttempt: (pendingId: string) => void,
): void {
  const connectionStatus = useConnectionStatus();
  const runLatestAttempt = useEffectEvent(runAttempt);

  useEffect(() => {
    if (pendingId === undefined || connectionStatus === 'offline') return undefined;
    runLatestAttempt(pendingId);
    const intervalId = setInterval(() => runLatestAttempt(pendingId), intervalMs);
    return (): void => clearInterval(intervalId);
  }, [pendingId, intervalMs, connectionStatus]);
}
