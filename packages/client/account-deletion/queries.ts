import { deleteAccountEndpoint, getDeletionPreviewEndpoint } from '@campus-ride/domain/profile/endpoints';
import type { AccountDeletionRequest, DeletionPreview } from '@campus-ride/domain/profile/schemas';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { useQuery, type UseMutationResult, type UseQueryResult } from '@tanstack/react-query';
import { useIdempotentMutation } from '../idempotency/use-idempotent-mutation';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { flushOutboxes } from '../session/flush-outboxes';

export function useDeletionPreviewQuery(): UseQueryResult<DeletionPreview> {
  const { api } = useAppRuntime();
  return useQuery({
    queryKey: ['wallet', 'deletionPreview'],
    queryFn: () => api.request(getDeletionPreviewEndpoint, {}),
    // The screen promises these amounts, so it never shows those of an earlier visit.
    gcTime: 0,
    meta: { isPersisted: false },
  });
}

export function useDeleteAccountMutation(): UseMutationResult<unknown, Error, AccountDeletionRequest> {
  const { api, session, queryClient, outboxes } = useAppRuntime();
  const showToast = useToast();
  return useIdempotentMutation({
    operation: 'deleteAccount',
    subject: 'Your account deletion',
    endsSession: true,
    async sendRequest(request, requestId) {
      // Ending the session erases stored SOS events and driver actions.
      await flushOutboxes(outboxes);
      return api.request(deleteAccountEndpoint, { body: { ...request, requestId } });
    },
    // A deleted account has no session to replay the request with.
    replayRequest: () => Promise.resolve({}),
    onSuccess() {
      session.end();
      showToast('Your account has been deleted');
    },
    // The server refuses if the balance differs from the one on screen.
    onError: () => void queryClient.invalidateQueries({ queryKey: ['wallet'] }),
  });
}
