import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import type { Page } from '@campus-ride/domain/api/pagination';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

export const BOOKING_LISTS_KEY = ['bookings', 'list'];

/** Not under `bookings`: a `changed` message would refetch the snapshot that `/booking/{id}` has just delivered. */
export function getBookingKey(bookingId: string): QueryKey {
  return ['bookingSnapshots', bookingId];
}

export function findCachedBooking(queryClient: QueryClient, bookingId: string): Booking | undefined {
  return queryClient.getQueryData<Booking>(getBookingKey(bookingId));
}

export function findListedBooking(queryClient: QueryClient, bookingId: string): Booking | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Booking>>>({ queryKey: BOOKING_LISTS_KEY })
    .flatMap(([, list]) => list?.pages.flatMap((page) => page.items) ?? [])
    .filter((booking) => booking.id === bookingId)
    .sort((first, second) => second.version - first.version)[0];
}

/** Responses and socket messages can arrive out of order, so the higher version wins. */
export function selectNewestBooking(queryClient: QueryClient, booking: Booking): Booking {
  const cachedBooking = findCachedBooking(queryClient, booking.id);
  return cachedBooking && cachedBooking.version > booking.version ? cachedBooking : booking;
}

export function cacheBooking(queryClient: QueryClient, booking: Booking): void {
  queryClient.setQueryData(getBookingKey(booking.id), selectNewestBooking(queryClient, booking));
}

export function applyBookingChange(queryClient: QueryClient, booking: Booking): void {
  cacheBooking(queryClient, booking);
  void refreshQueries(queryClient, BOOKING_LISTS_KEY);
}
