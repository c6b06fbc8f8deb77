import { useIsConnected } from '@campus-ride/client/connection/use-connection-status';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { useRideSelector } from './queries';
import { useStalePositionLabel } from './use-stale-position-label';

/** False while the rider has no connection, or the car's position is stale. */
export function useIsEtaCurrent(booking: Booking): boolean {
  const isConnected = useIsConnected();
  const staleLabel = useStalePositionLabel(useRideSelector(booking, (ride) => ride.position.reportedAt));
  return isConnected && staleLabel === null;
}
