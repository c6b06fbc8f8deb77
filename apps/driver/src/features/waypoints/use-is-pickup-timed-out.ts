import { useIsConnected } from '@campus-ride/client/connection/use-connection-status';
import { useSecondsUntil } from '@campus-ride/client/time/use-seconds-until';
import type { DriverWaypoint } from '@campus-ride/domain/dispatch/driver-state';
import { getRematchTimeoutMs } from '@campus-ride/domain/drivers/position-timeouts';
import { useStore } from 'zustand';
import { useDriverRuntime } from '../../runtime/driver-runtime';
import { useDriverState } from '../driver-state/use-driver-state';

/** True once the app has been disconnected for so long that a running server has given the pickup to another driver. */
export function useIsPickupTimedOut(waypoint: DriverWaypoint): boolean {
  const isConnected = useIsConnected();
  const { position } = useDriverState();
  const confirmedAt = useStore(useDriverRuntime().positionReporter.store, (state) => state.reportedAt);

  const reportedAt = confirmedAt ?? position?.reportedAt;
  const isAtRisk = !isConnected && waypoint.kind === 'pickup' && reportedAt !== undefined;
  const remainingSeconds = useSecondsUntil(isAtRisk ? Date.parse(reportedAt) + getRematchTimeoutMs(waypoint) : null);
  return isAtRisk && remainingSeconds === 0;
}
