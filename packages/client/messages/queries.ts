import { listMessagesEndpoint } from '@campus-ride/domain/messages/endpoints';
import type { Message } from '@campus-ride/domain/messages/schemas';
import { useQuery, type QueryClient, type QueryKey, type UseQueryResult } from '@tanstack/react-query';
import { updateQueries } from '../query/refresh-queries';
import { getPollingInterval } from '../realtime/get-polling-interval';
import { useUserSocket } from '../realtime/user-socket';
import { useApi } from '../runtime/use-api';

export interface ConversationId {
  bookingId: string;
  /** A rider has a new conversation with each driver of a booking. It is null for a driver. */
  rideId: string | null;
}

function getConversationKey({ bookingId, rideId }: ConversationId): QueryKey {
  return ['messages', bookingId, rideId];
}

/** Polls while the `/user` socket is down. */
export function useMessagesQuery({ bookingId, rideId }: ConversationId): UseQueryResult<Message[]> {
  const api = useApi();
  const { isLive } = useUserSocket();
  return useQuery({
    queryKey: getConversationKey({ bookingId, rideId }),
    queryFn: () => api.request(listMessagesEndpoint, { params: { id: bookingId } }),
    staleTime: 0,
    refetchInterval: getPollingInterval(isLive),
    meta: { isPersisted: false },
  });
}

/** The sender receives `message` both in the response and on the socket. */
function cacheMessage(queryClient: QueryClient, queryKey: QueryKey, message: Message): void {
  updateQueries<Message[]>(queryClient, queryKey, (messages = []) =>
    messages.some(({ id }) => id === message.id) ? messages : [...messages, message],
  );
}

/** The response to a replay can arrive after a rematch, so it updates only the conversation that it was sent to. */
export function cacheSentMessage(queryClient: QueryClient, conversationId: ConversationId, message: Message): void {
  cacheMessage(queryClient, getConversationKey(conversationId), message);
}

/** The socket carries only messages of the booking's current conversation. */
export function cacheSocketMessage(queryClient: QueryClient, bookingId: string, message: Message): void {
  cacheMessage(queryClient, ['messages', bookingId], message);
}
