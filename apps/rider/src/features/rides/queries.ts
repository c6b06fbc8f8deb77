import { getPollingInterval } from '@campus-ride/client/realtime/get-polling-interval';
import { useSocket } from '@campus-ride/client/realtime/use-socket';
import { useApi } from '@campus-ride/client/runtime/use-api';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import { applyPositionMessage } from '@campus-ride/domain/rides/apply-position-message';
import { getRideEndpoint } from '@campus-ride/domain/rides/endpoints';
import { rideServerMessageSchema, type RideServerMessage, type RideView } from '@campus-ride/domain/rides/schemas';
import { skipToken, useQuery, useQueryClient, type UseQueryOptions } from '@tanstack/react-query';

function useRideQueryOptions({
  id: bookingId,
  rideId,
}: Booking): Pick<UseQueryOptions<RideView>, 'queryKey' | 'queryFn' | 'meta'> {
  const api = useApi();
  return {
    queryKey: ['rides', rideId, bookingId],
    queryFn:
      rideId === null
        ? skipToken
        : (): Promise<RideView> => api.request(getRideEndpoint, { params: { id: rideId }, querystring: { bookingId } }),
    meta: { isPersisted: false },
  };
}

/** Re-renders the caller only when the result of `select` changes. Undefined until the booking has a ride. */
export function useRideSelector<Selection>(
  booking: Booking,
  select: (ride: RideView) => Selection,
): Selection | undefined {
  return useQuery({ ...useRideQueryOptions(booking), select }).data;
}

/** Returns a function, for event handlers, that reads the car's last known position. */
export function useGetCarPosition(booking: Booking): () => CarPosition | null {
  const queryClient = useQueryClient();
  const { queryKey } = useRideQueryOptions(booking);
  return () => queryClient.getQueryData<RideView>(queryKey)?.position ?? null;
}

/** Keeps the ride current through `/ride/{id}`, or by polling. A position update does not re-render the caller. */
export function useRideSubscription(booking: Booking): void {
  const queryClient = useQueryClient();
  const queryOptions = useRideQueryOptions(booking);
  const { queryKey } = queryOptions;

  function handleMessage(message: RideServerMessage): void {
    const cachedRide = queryClient.getQueryData<RideView>(queryKey);
    switch (message.type) {
      case 'snapshot':
        // A response still in flight could be older than this snapshot.
        void queryClient.cancelQueries({ queryKey });
        queryClient.setQueryData(queryKey, message.ride);
        break;
      case 'position':
        if (cachedRide) queryClient.setQueryData(queryKey, applyPositionMessage(cachedRide, message));
        break;
      case 'heartbeat':
        if (message.version !== cachedRide?.version) void queryClient.invalidateQueries({ queryKey });
    }
  }

  const { isLive } = useSocket({
    path: booking.rideId && `/ride/${booking.rideId}?bookingId=${booking.id}`,
    messageSchema: rideServerMessageSchema,
    onMessage: handleMessage,
  });
  useQuery({ ...queryOptions, refetchInterval: getPollingInterval(isLive), notifyOnChangeProps: [] });
}
