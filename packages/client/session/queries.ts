import { signOutEndpoint } from '@campus-ride/domain/auth/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useAppRuntime } from '../runtime/app-runtime-context';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

/** The device is signed out even when the server cannot be reached. */
export function useSignOutMutation(): UseMutationResult<unknown, Error, void> {
  const { api, session, services } = useAppRuntime();
  return useMutation({
    mutationFn: () => api.request(signOutEndpoint, {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS }),
    // The server still holds the push token, and would send this user's notifications to the signed-out device.
    onError: () => void services.notifications.unregisterPush().catch(services.errorReporter.reportError),
    onSettled: () => session.end(),
  });
}
