import { recoverLostResponse } from '@campus-ride/client/idempotency/recover-lost-response';
import { useIdempotentMutation } from '@campus-ride/client/idempotency/use-idempotent-mutation';
import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { usePagedQuery } from '@campus-ride/client/query/use-paged-query';
import { getPollingInterval } from '@campus-ride/client/realtime/get-polling-interval';
import { useSocket } from '@campus-ride/client/realtime/use-socket';
import { useUserSocket } from '@campus-ride/client/realtime/user-socket';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useApi } from '@campus-ride/client/runtime/use-api';
import type { Page } from '@campus-ride/domain/api/pagination';
import {
  cancelBookingEndpoint,
  getBookingDriverPhotoEndpoint,
  getBookingEndpoint,
  listPastBookingsEndpoint,
  listRecentBookingsEndpoint,
  listUpcomingBookingsEndpoint,
  quoteTripEndpoint,
  rateBookingEndpoint,
} from '@campus-ride/domain/bookings/endpoints';
import type { Rating } from '@campus-ride/domain/bookings/rating';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { bookingServerMessageSchema } from '@campus-ride/domain/bookings/socket-messages';
import type { QuoteRequest, QuoteResponse } from '@campus-ride/domain/bookings/trip-schemas';
import { reportProblemEndpoint } from '@campus-ride/domain/incidents/endpoints';
import type { ProblemReport } from '@campus-ride/domain/incidents/schemas';
import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  applyBookingChange,
  BOOKING_LISTS_KEY,
  cacheBooking,
  findCachedBooking,
  findListedBooking,
  getBookingKey,
  RECENT_BOOKINGS_KEY,
  selectNewestBooking,
} from './booking-cache';

const LIST_ENDPOINTS = { upcoming: listUpcomingBookingsEndpoint, past: listPastBookingsEndpoint };

/** The previous quote is the placeholder, so that a change of pickup time does not empty the screen. */
export function useQuoteQuery(request: QuoteRequest): UseQueryResult<QuoteResponse> {
  const api = useApi();
  return useQuery({
    queryKey: ['quotes', request],
    queryFn: () => api.request(quoteTripEndpoint, { body: request }),
    placeholderData: keepPreviousData,
    meta: { isPersisted: false },
  });
}

/** The upcoming list polls while the `/user` socket is down. */
export function useBookingsQuery(list: keyof typeof LIST_ENDPOINTS): UseInfiniteQueryResult<Booking[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { isLive } = useUserSocket();

  async function fetchPage(cursor: string | undefined): Promise<Page<Booking>> {
    const page = await api.request(LIST_ENDPOINTS[list], { querystring: { cursor } });
    // A booking that was opened earlier must not reopen in an older status than its row shows.
    for (const booking of page.items) {
      const cachedBooking = findCachedBooking(queryClient, booking.id);
      if (cachedBooking && cachedBooking.version < booking.version) cacheBooking(queryClient, booking);
    }
    return page;
  }

  return usePagedQuery([...BOOKING_LISTS_KEY, list], fetchPage, list === 'upcoming' && getPollingInterval(isLive));
}

/** Polls while the `/user` socket is down. */
export function useRecentBookingsQuery(): UseQueryResult<Booking[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  const { isLive } = useUserSocket();

  return useQuery({
    queryKey: RECENT_BOOKINGS_KEY,
    queryFn: async () => {
      const bookings = await api.request(listRecentBookingsEndpoint, {});
      for (const booking of bookings) cacheBooking(queryClient, booking);
      return bookings;
    },
    refetchInterval: getPollingInterval(isLive),
    meta: { isPersisted: false },
  });
}

/** Stays current through `/booking/{id}`, and by polling while that socket is down. */
export function useLiveBookingQuery(bookingId: string): UseQueryResult<Booking> {
  const { api, queryClient, userSocket } = useAppRuntime();
  const queryKey = getBookingKey(bookingId);

  const { isLive } = useSocket({
    path: `/booking/${bookingId}`,
    messageSchema: bookingServerMessageSchema,
    onMessage: (message) => {
      if (message.type === 'snapshot') applyBookingChange(queryClient, message.booking);
      else if (message.version !== findCachedBooking(queryClient, bookingId)?.version)
        void refreshQueries(queryClient, queryKey);
    },
  });

  useEffect(() => {
    if (!isLive) return undefined;
    return userSocket.registerStream(bookingId, () => findCachedBooking(queryClient, bookingId)?.version ?? 0);
  }, [isLive, bookingId, queryClient, userSocket]);

  return useQuery({
    queryKey,
    queryFn: async () => {
      const booking = await api.request(getBookingEndpoint, { params: { id: bookingId } });
      // The lists have missed this change if no socket delivered it.
      const listedVersion = findListedBooking(queryClient, bookingId)?.version ?? booking.version;
      if (listedVersion < booking.version) void refreshQueries(queryClient, ['bookings']);
      return selectNewestBooking(queryClient, booking);
    },
    initialData: () => findListedBooking(queryClient, bookingId),
    staleTime: 0,
    refetchInterval: getPollingInterval(isLive),
  });
}

export function useCancelBookingMutation(bookingId: string): UseMutationResult<Booking, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () =>
      recoverLostResponse(api.request(cancelBookingEndpoint, { params: { id: bookingId } }), {
        fetchRecord: (options) => api.request(getBookingEndpoint, { params: { id: bookingId } }, options),
        isApplied: ({ status }) => status === 'cancelled',
      }),
    onSuccess: (booking) => applyBookingChange(queryClient, booking),
  });
}

export function useRateBookingMutation(bookingId: string): UseMutationResult<Booking, Error, Rating> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations in one scope run in order, so the last rating selected is the one stored.
    scope: { id: `rating-${bookingId}` },
    mutationFn: (rating) =>
      recoverLostResponse(api.request(rateBookingEndpoint, { params: { id: bookingId }, body: rating }), {
        fetchRecord: (options) => api.request(getBookingEndpoint, { params: { id: bookingId } }, options),
        isApplied: ({ starCount, ratingReason }) => starCount === rating.starCount && ratingReason === rating.reason,
      }),
    onSuccess: (booking) => cacheBooking(queryClient, booking),
  });
}

export function useReportProblemMutation(
  bookingId: string,
): UseMutationResult<unknown, Error, Omit<ProblemReport, 'id'>> {
  const api = useApi();
  return useIdempotentMutation({
    operation: `reportProblem:${bookingId}`,
    subject: 'Your report',
    sendRequest: (report, id) =>
      api.request(reportProblemEndpoint, { params: { id: bookingId }, body: { ...report, id } }),
  });
}

/** Returns a data URL. A photo is downloaded once, and then stored for every ride with that driver. */
export function useDriverPhotoUrl({ id, driver }: Booking): string | null {
  const api = useApi();
  const photoId = driver?.photoId ?? null;
  const { data } = useQuery({
    queryKey: ['driverPhotos', photoId],
    queryFn:
      photoId === null
        ? skipToken
        : (): Promise<{ dataUrl: string | null }> =>
            api.request(getBookingDriverPhotoEndpoint, { params: { id }, querystring: { photoId } }),
    staleTime: ({ state }) => (state.data?.dataUrl ? 'static' : 0),
  });
  return data?.dataUrl ?? null;
}
