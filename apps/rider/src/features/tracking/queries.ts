import type { ShareResult } from '@campus-ride/client/device-types/device-services';
import { isTransientError } from '@campus-ride/client/errors/classify-error';
import type { AppRuntime } from '@campus-ride/client/runtime/app-runtime';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useApi } from '@campus-ride/client/runtime/use-api';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import {
  createShareLinkEndpoint,
  getShareLinkEndpoint,
  revokeShareLinkEndpoint,
} from '@campus-ride/domain/tracking/endpoints';
import {
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { composeShareText } from './compose-share-text';

const LINK_TIMEOUT_MS = 5 * SECOND_MS;

interface ShareLink {
  url: string | null;
}

function getShareLinkKey(bookingId: string): QueryKey {
  return ['shareLinks', bookingId];
}

export function useShareLinkQuery(bookingId: string): UseQueryResult<ShareLink> {
  const api = useApi();
  return useQuery({
    queryKey: getShareLinkKey(bookingId),
    queryFn: () => api.request(getShareLinkEndpoint, { params: { id: bookingId } }),
    meta: { isPersisted: false },
  });
}

/** Without a connection, resolves to the link that was created earlier, or to null. */
async function createShareLink({ api, queryClient }: AppRuntime, bookingId: string): Promise<string | null> {
  const queryKey = getShareLinkKey(bookingId);
  try {
    const link = await api.request(
      createShareLinkEndpoint,
      { params: { id: bookingId } },
      { timeoutMs: LINK_TIMEOUT_MS },
    );
    await queryClient.cancelQueries({ queryKey });
    queryClient.setQueryData(queryKey, link);
  } catch (error) {
    if (!isTransientError(error)) throw error;
  }
  return queryClient.getQueryData<ShareLink>(queryKey)?.url ?? null;
}

export function useShareRideMutation(
  booking: Booking,
): UseMutationResult<ShareLink & { result: ShareResult }, Error, void> {
  const runtime = useAppRuntime();
  return useMutation({
    async mutationFn() {
      const url = await createShareLink(runtime, booking.id);
      return { url, result: await runtime.services.shareSheet.shareText(composeShareText(booking, url)) };
    },
  });
}

export function useStopSharingMutation(bookingId: string): UseMutationResult<unknown, Error, void> {
  const { api, queryClient } = useAppRuntime();
  return useMutation({
    mutationFn: () => api.request(revokeShareLinkEndpoint, { params: { id: bookingId } }),
    onSuccess: () => queryClient.setQueryData(getShareLinkKey(bookingId), { url: null }),
  });
}
