import { requestCode } from '@campus-ride/client/forms/request-code';
import { useIdempotentMutation } from '@campus-ride/client/idempotency/use-idempotent-mutation';
import { PROFILE_QUERY_KEY } from '@campus-ride/client/profile/queries';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import {
  changePhoneEndpoint,
  deleteAccountEndpoint,
  sendPhoneChangeCodeEndpoint,
} from '@campus-ride/domain/profile/endpoints';
import type { AccountDeletionRequest } from '@campus-ride/domain/profile/schemas';
import { useToast } from '@campus-ride/ui/components/states/toast';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { PENDING_PHONE_CHANGE } from './pending-phone-change';

export function useSendPhoneChangeCodeMutation(): UseMutationResult<unknown, Error, string> {
  const { api, serverClock } = useAppRuntime();
  const [, setPendingChange] = useStoredValue(PENDING_PHONE_CHANGE);
  return useMutation({
    mutationFn: (phone: string) =>
      requestCode(serverClock, () => api.request(sendPhoneChangeCodeEndpoint, { body: { phone } })),
    onSuccess: (resendAt, phone) => setPendingChange({ recipient: phone, resendAt }),
  });
}

export function useChangePhoneMutation(phone: string): UseMutationResult<unknown, Error, string> {
  const { api, queryClient } = useAppRuntime();
  return useIdempotentMutation({
    operation: `changePhone:${phone}`,
    subject: 'Your change of number',
    sendRequest: (code: string, requestId) => api.request(changePhoneEndpoint, { body: { phone, code, requestId } }),
    onSuccess: (profile) => queryClient.setQueryData(PROFILE_QUERY_KEY, profile),
  });
}

export function useDeleteAccountMutation(): UseMutationResult<unknown, Error, AccountDeletionRequest> {
  const { api, session, queryClient } = useAppRuntime();
  const showToast = useToast();
  return useIdempotentMutation({
    operation: 'deleteAccount',
    subject: 'Your account deletion',
    endsSession: true,
    sendRequest: (request, requestId) => api.request(deleteAccountEndpoint, { body: { ...request, requestId } }),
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
