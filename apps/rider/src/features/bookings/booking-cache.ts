import { refreshQueries, updateQueries } from '@campus-ride/client/query/refresh-queries';
import { updatePages } from '@campus-ride/client/query/use-paged-query';
import type { Page } from '@campus-ride/domain/api/pagination';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { InfiniteData, QueryClient, QueryKey } from '@tanstack/react-query';

export const BOOKING_LISTS_KEY = ['bookings', 'list'];
export const RECENT_BOOKINGS_KEY = ['bookings', 'recent'];
const UPCOMING_BOOKINGS_KEY = [...BOOKING_LISTS_KEY, 'upcoming'];
const PAST_BOOKINGS_KEY = [...BOOKING_LISTS_KEY, 'past'];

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

function isListedAsUpcoming(queryClient: QueryClient, bookingId: string): boolean {
  const list = queryClient.getQueryData<InfiniteData<Page<Booking>>>(UPCOMING_BOOKINGS_KEY);
  return list?.pages.some(({ items }) => items.some(({ id }) => id === bookingId)) ?? false;
}

/** Updates the booking in its lists. They are refetched only if it has just opened or ended. */
export function applyBookingChange(queryClient: QueryClient, changedBooking: Booking): void {
  const booking = selectNewestBooking(queryClient, changedBooking);
  const isUpcoming = isListedAsUpcoming(queryClient, booking.id);
  const cachedBooking = findCachedBooking(queryClient, booking.id);
  const wasOpen = isUpcoming || cachedBooking?.endedAt === null;
  const isOpen = booking.endedAt === null;
  cacheBooking(queryClient, booking);

  function replaceBooking(bookings: Booking[]): Booking[] {
    return bookings.map((listed) => (listed.id === booking.id && listed.version <= booking.version ? booking : listed));
  }

  if (isOpen && isUpcoming) {
    updatePages(queryClient, UPCOMING_BOOKINGS_KEY, replaceBooking);
  } else if (isOpen) {
    // The socket's first snapshot repeats the response, which has already started this refetch.
    if (booking.version !== cachedBooking?.version) void refreshQueries(queryClient, UPCOMING_BOOKINGS_KEY);
  } else if (!wasOpen) {
    updatePages(queryClient, PAST_BOOKINGS_KEY, replaceBooking);
    updateQueries<Booking[]>(queryClient, RECENT_BOOKINGS_KEY, (bookings) => bookings && replaceBooking(bookings));
  } else {
    void refreshQueries(queryClient, ['bookings']);
  }
}
