import { recoverLostResponse } from '@campus-ride/client/idempotency/recover-lost-response';
import { refreshQueries } from '@campus-ride/client/query/refresh-queries';
import { getPollingInterval } from '@campus-ride/client/realtime/get-polling-interval';
import { useUserSocket } from '@campus-ride/client/realtime/user-socket';
import { useApi } from '@campus-ride/client/runtime/use-api';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { PaymentChoice } from '@campus-ride/domain/fares/schemas';
import {
  acceptGroupInviteEndpoint,
  confirmGroupRequoteEndpoint,
  declineGroupInviteEndpoint,
  dropAwaitedMembersEndpoint,
  getBookingInviteEndpoint,
  getGroupEndpoint,
  getGroupInviteEndpoint,
  listGroupInvitesEndpoint,
  lookUpInviteeEndpoint,
} from '@campus-ride/domain/groups/endpoints';
import type { Group, GroupInvite, Invitee } from '@campus-ride/domain/groups/schemas';
import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { getBookingKey } from '../bookings/booking-cache';

/** Each change to a group raises its booking's version, so the group is as current as the booking. */
export function getGroupKey({ id, version }: Booking): QueryKey {
  return ['groups', id, version];
}

export function useGroupQuery(booking: Booking): UseQueryResult<Group> {
  const api = useApi();
  return useQuery({
    queryKey: getGroupKey(booking),
    queryFn: () => api.request(getGroupEndpoint, { params: { id: booking.id } }),
    enabled: booking.isGroup,
    placeholderData: keepPreviousData,
  });
}

export function useGroupInvitesQuery(): UseQueryResult<GroupInvite[]> {
  const api = useApi();
  const { isLive } = useUserSocket();
  return useQuery({
    queryKey: ['groupInvites', 'list'],
    queryFn: () => api.request(listGroupInvitesEndpoint, {}),
    refetchInterval: getPollingInterval(isLive),
  });
}

export function useInviteQuery(inviteId: string): UseQueryResult<GroupInvite> {
  const api = useApi();
  const { isLive } = useUserSocket();
  return useQuery({
    queryKey: ['groupInvites', 'detail', inviteId],
    queryFn: () => api.request(getGroupInviteEndpoint, { params: { id: inviteId } }),
    refetchInterval: getPollingInterval(isLive),
  });
}

export function useBookingInviteQuery(bookingId: string): UseQueryResult<GroupInvite> {
  const api = useApi();
  return useQuery({
    queryKey: ['groupInvites', 'booking', bookingId],
    queryFn: () => api.request(getBookingInviteEndpoint, { params: { id: bookingId } }),
  });
}

export function useLookUpInviteeMutation(): UseMutationResult<Invitee, Error, string> {
  const api = useApi();
  return useMutation({
    mutationFn: (phone) => api.request(lookUpInviteeEndpoint, { body: { phone } }),
    meta: { isSave: false },
  });
}

function useGroupMutation<Variables>(
  bookingId: string,
  sendRequest: (variables: Variables) => Promise<Group>,
  isApplied: (group: Group) => boolean,
): UseMutationResult<Group, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) =>
      recoverLostResponse(sendRequest(variables), {
        fetchRecord: (options) => api.request(getGroupEndpoint, { params: { id: bookingId } }, options),
        isApplied,
      }),
    onSuccess: (group) => queryClient.setQueriesData({ queryKey: ['groups', bookingId] }, group),
    // While `/booking/{id}` is down, the screen would otherwise wait for the next poll.
    onSettled: () => void refreshQueries(queryClient, getBookingKey(bookingId)),
  });
}

export function useDropAwaitedMembersMutation(bookingId: string): UseMutationResult<Group, Error, void> {
  const api = useApi();
  return useGroupMutation(
    bookingId,
    () => api.request(dropAwaitedMembersEndpoint, { params: { id: bookingId } }),
    ({ requote }) => requote !== null,
  );
}

export function useConfirmRequoteMutation(bookingId: string): UseMutationResult<Group, Error, number> {
  const api = useApi();
  return useGroupMutation(
    bookingId,
    (expectedSharePesewas) =>
      api.request(confirmGroupRequoteEndpoint, { params: { id: bookingId }, body: { expectedSharePesewas } }),
    ({ requote }) => requote === null,
  );
}

interface InviteMutationOptions<Variables> {
  sendRequest: (variables: Variables) => Promise<GroupInvite>;
  appliedStatuses: GroupInvite['status'][];
  onAnswered?: () => void;
}

function useInviteMutation<Variables>(
  inviteId: string,
  { sendRequest, appliedStatuses, onAnswered }: InviteMutationOptions<Variables>,
): UseMutationResult<GroupInvite, Error, Variables> {
  const api = useApi();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (variables: Variables) =>
      recoverLostResponse(sendRequest(variables), {
        fetchRecord: (options) => api.request(getGroupInviteEndpoint, { params: { id: inviteId } }, options),
        isApplied: ({ status }) => appliedStatuses.includes(status),
      }),
    onSuccess: (invite) => {
      onAnswered?.();
      queryClient.setQueryData(['groupInvites', 'detail', invite.id], invite);
      void refreshQueries(queryClient, ['bookings']);
    },
    onSettled: () => void refreshQueries(queryClient, ['groupInvites']),
  });
}

export function useAcceptInviteMutation(inviteId: string): UseMutationResult<GroupInvite, Error, PaymentChoice> {
  const api = useApi();
  return useInviteMutation(inviteId, {
    sendRequest: (body) => api.request(acceptGroupInviteEndpoint, { params: { id: inviteId }, body }),
    appliedStatuses: ['accepted'],
  });
}

/** `onDeclined` runs even if the caller has unmounted, as it does when a withdrawal ends access to the booking. */
export function useDeclineInviteMutation(
  inviteId: string,
  onDeclined: () => void,
): UseMutationResult<GroupInvite, Error, void> {
  const api = useApi();
  return useInviteMutation(inviteId, {
    sendRequest: () => api.request(declineGroupInviteEndpoint, { params: { id: inviteId } }),
    appliedStatuses: ['declined', 'withdrawn'],
    onAnswered: onDeclined,
  });
}
