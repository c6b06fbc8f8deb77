import {
  sendEmailCodeEndpoint,
  sendPhoneCodeEndpoint,
  verifyEmailCodeEndpoint,
  verifyPhoneCodeEndpoint,
} from '@campus-ride/domain/auth/endpoints';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { requestCode } from '../forms/request-code';
import { useIdempotentMutation } from '../idempotency/use-idempotent-mutation';
import { PROFILE_QUERY_KEY } from '../profile/queries';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { useStoredValue } from '../runtime/use-stored-value';
import { SIGN_IN_PROGRESS } from './sign-in-progress';
import { useRestartIfExpired } from './use-restart-if-expired';

export function useSendEmailCodeMutation(): UseMutationResult<unknown, Error, string> {
  const { api, serverClock } = useAppRuntime();
  const [, setProgress] = useStoredValue(SIGN_IN_PROGRESS);
  return useMutation({
    mutationFn: (email: string) =>
      requestCode(serverClock, () => api.request(sendEmailCodeEndpoint, { body: { email } })),
    onSuccess: (resendAt, email) => setProgress({ emailCode: { recipient: email, resendAt } }),
  });
}

export function useVerifyEmailCodeMutation(email: string): UseMutationResult<unknown, Error, string> {
  const { api, localStore } = useAppRuntime();
  return useIdempotentMutation({
    operation: `verifyEmailCode:${email}`,
    subject: null,
    sendRequest: (code: string, requestId) =>
      api.request(verifyEmailCodeEndpoint, { body: { email, code, requestId } }),
    onSuccess: (emailVerification) => {
      // The user may have backed out while the request was pending.
      const { emailCode } = localStore.read(SIGN_IN_PROGRESS);
      if (emailCode?.recipient === email) localStore.write(SIGN_IN_PROGRESS, { emailCode, emailVerification });
    },
  });
}

export function useSendPhoneCodeMutation(signInToken: string): UseMutationResult<unknown, Error, string> {
  const { api, localStore, serverClock } = useAppRuntime();
  const restartIfExpired = useRestartIfExpired();
  return useMutation({
    mutationFn: (phone: string) =>
      requestCode(serverClock, () => api.request(sendPhoneCodeEndpoint, { body: { signInToken, phone } })),
    onSuccess: (resendAt, phone) => {
      const progress = localStore.read(SIGN_IN_PROGRESS);
      if (progress.emailVerification?.signInToken !== signInToken) return;
      localStore.write(SIGN_IN_PROGRESS, { ...progress, phoneCode: { recipient: phone, resendAt } });
    },
    onError: restartIfExpired,
  });
}

export function useVerifyPhoneCodeMutation(
  signInToken: string,
  phone: string,
): UseMutationResult<unknown, Error, string> {
  const { api, session, queryClient } = useAppRuntime();
  const restartIfExpired = useRestartIfExpired();
  return useIdempotentMutation({
    operation: `verifyPhoneCode:${phone}`,
    subject: null,
    sendRequest: (code: string, requestId) =>
      api.request(verifyPhoneCodeEndpoint, { body: { signInToken, phone, code, requestId } }),
    onSuccess({ sessionToken, profile }) {
      session.start(sessionToken);
      queryClient.setQueryData(PROFILE_QUERY_KEY, profile);
    },
    onError: restartIfExpired,
  });
}
