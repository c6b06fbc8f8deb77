import { requestCode } from '@campus-ride/client/forms/request-code';
import { useIdempotentMutation } from '@campus-ride/client/idempotency/use-idempotent-mutation';
import { PROFILE_QUERY_KEY } from '@campus-ride/client/profile/queries';
import { useAppRuntime } from '@campus-ride/client/runtime/app-runtime-context';
import { useStoredValue } from '@campus-ride/client/runtime/use-stored-value';
import { changePhoneEndpoint, sendPhoneChangeCodeEndpoint } from '@campus-ride/domain/profile/endpoints';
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
