import { useApi } from '@campus-ride/client/api/use-api';
import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { usePagedQuery } from '@campus-ride/client/query/use-paged-query';
import { getPollingInterval } from '@campus-ride/client/realtime/get-polling-interval';
import { useSocket } from '@campus-ride/client/realtime/use-socket';
import { ApiError } from '@campus-ride/domain/api/api-error';
import {
  cancelBookingEndpoint,
  createBookingEndpoint,
  getBookingEndpoint,
  listPastBookingsEndpoint,
  listUpcomingBookingsEndpoint,
  quoteTripEndpoint,
  rateBookingEndpoint,
  reportProblemEndpoint,
} from '@campus-ride/domain/bookings/endpoints';
import type { Booking, bookingRequestSchema, ProblemReport } from '@campus-ride/domain/bookings/schemas';
import { bookingSocketMessageSchema } from '@campus-ride/domain/bookings/socket-messages';
import type { Quote, QuoteRequest } from '@campus-ride/domain/bookings/trip-schemas';
import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryClient,
  type UseInfiniteQueryResult,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useRef } from 'react';
import type { z } from 'zod';
import {
  BOOKING_LISTS_KEY,
  cacheBooking,
  findCachedBooking,
  findListedBooking,
  getBookingKey,
  selectNewestBooking,
} from './booking-cache';

const LIST_ENDPOINTS = { upcoming: listUpcomingBookingsEndpoint, past: listPastBookingsEndpoint };

export type NewBooking = Omit<z.input<typeof bookingRequestSchema>, 'id'>;

export function useQuoteQuery(request: QuoteRequest): UseQueryResult<Quote> {
  const api = useApi();
  return useQuery({
    queryKey: ['quotes', request],
    queryFn: () => api.request(quoteTripEndpoint, { body: request }),
    meta: { isPersisted: false },
  });
}

export function useBookingsQuery(list: keyof typeof LIST_ENDPOINTS): UseInfiniteQueryResult<Booking[]> {
  const api = useApi();
  const queryClient = useQueryClient();
  return usePagedQuery([...BOOKING_LISTS_KEY, list], async (cursor) => {
    const page = await api.request(LIST_ENDPOINTS[list], { querystring: { cursor } });
    // A booking that was opened earlier must not reopen in an older status than its row shows.
    for (const booking of page.items) {
      const cachedBooking = findCachedBooking(queryClient, booking.id);
      if (cachedBooking && cachedBooking.version < booking.version) cacheBooking(queryClient, booking);
    }
    return page;
  });
}

/** Stays current through `/booking/{id}`, and by polling while that socket is down. */
export function useLiveBookingQuery(bookingId: string): UseQueryResult<Booking> {
  const api = useApi();
  const queryClient = useQueryClient();
  const queryKey = getBookingKey(bookingId);

  const { isLive } = useSocket({
    path: `/booking/${bookingId}`,
    messageSchema: bookingSocketMessageSchema,
    onMessage: (message) => {
      if (message.type === 'snapshot') cacheBooking(queryClient, message.booking);
      else if (message.version !== findCachedBooking(queryClient, bookingId)?.version)
        void refreshQueries(queryClient, queryKey);
    },
  });

  return useQuery({
    queryKey,
    queryFn: async () =>
      selectNewestBooking(queryClient, await api.request(getBookingEndpoint, { params: { id: bookingId } })),
    initialData: () => findListedBooking(queryClient, bookingId),
    staleTime: 0,
    refetchInterval: getPollingInterval(isLive),
  });
}

function applyBookingChange(queryClient: QueryClient, booking: Booking): void {
  cacheBooking(queryClient, booking);
  void refreshQueries(queryClient, BOOKING_LISTS_KEY);
}

/** Reuses one id until the rider has seen its booking, so a retry after a lost response creates no second booking. */
export function useCreateBookingMutation(): UseMutationResult<Booking, Error, NewBooking> {
  const api = useApi();
  const queryClient = useQueryClient();
  const bookingIdRef = useRef<string>(null);

  return useMutation({
    mutationFn: (newBooking) => {
      if (bookingIdRef.current === null || findCachedBooking(queryClient, bookingIdRef.current)) {
        bookingIdRef.current = randomUUID();
      }
      return api.request(createBookingEndpoint, { body: { ...newBooking, id: bookingIdRef.current } });
    },
    onSuccess: (booking) => applyBookingChange(queryClient, booking),
    // A refusal can mean that the tariff, balance or passes used for local pricing are stale.
    onError: async (error) => {
      if (!(error instanceof ApiError)) return;
      await Promise.all(['quotes', 'wallet', 'passes'].map((resource) => refreshQueries(queryClient, [resource])));
    },
  });
}

export function useCancelBookingMutation(bookingId: string): UseMutationResult<Booking, Error, void> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => api.request(cancelBookingEndpoint, { params: { id: bookingId } }),
    onSuccess: (booking) => applyBookingChange(queryClient, booking),
  });
}

export function useRateBookingMutation(bookingId: string): UseMutationResult<Booking, Error, number> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    // Mutations in one scope run in order, so the last rating selected is the one stored.
    scope: { id: `rating-${bookingId}` },
    mutationFn: (starCount) => api.request(rateBookingEndpoint, { params: { id: bookingId }, body: { starCount } }),
    onSuccess: (booking) => cacheBooking(queryClient, booking),
  });
}

export function useReportProblemMutation(bookingId: string): UseMutationResult<unknown, Error, ProblemReport> {
  const api = useApi();
  return useMutation({
    mutationFn: (report) => api.request(reportProblemEndpoint, { params: { id: bookingId }, body: report }),
  });
}
