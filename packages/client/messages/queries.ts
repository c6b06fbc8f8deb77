import { listMessagesEndpoint } from '@campus-ride/domain/messages/endpoints';
import type { Message } from '@campus-ride/domain/messages/schemas';
import { useQuery, type QueryClient, type UseQueryResult } from '@tanstack/react-query';
import { updateQueries } from '../query/refresh-queries';
import { getPollingInterval } from '../realtime/get-polling-interval';
import { useUserSocket } from '../realtime/user-socket';
import { useApi } from '../runtime/use-api';

export interface ConversationId {
  bookingId: string;
  /** A rider has a new conversation with each driver of a booking. It is null for a driver. */
  rideId: string | null;
}

/** Polls while the `/user` socket is down. */
export function useMessagesQuery({ bookingId, rideId }: ConversationId): UseQueryResult<Message[]> {
  const api = useApi();
  const { isLive } = useUserSocket();
  return useQuery({
    queryKey: ['messages', bookingId, rideId],
    queryFn: () => api.request(listMessagesEndpoint, { params: { id: bookingId } }),
    staleTime: 0,
    refetchInterval: getPollingInterval(isLive),
    meta: { isPersisted: false },
  });
}

/** The sender receives `message` both in the response and on the socket. */
export function cacheMessage(queryClient: QueryClient, bookingId: string, message: Message): void {
  updateQueries<Message[]>(queryClient, ['messages', bookingId], (messages = []) =>
    messages.some(({ id }) => id === message.id) ? messages : [...messages, message],
  );
}
