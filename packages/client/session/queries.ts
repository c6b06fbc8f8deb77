import { signOutEndpoint } from '@campus-ride/domain/auth/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { NetworkError } from '../api/network-error';
import type { AppRuntime } from '../runtime/app-runtime';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { HAS_STALE_PUSH_TOKEN } from './use-push-unregistration';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

async function signOut({ api, session, localStore, outboxes }: AppRuntime): Promise<void> {
  for (const flushOutbox of outboxes) {
    if (!(await flushOutbox())) throw new NetworkError('stored updates could not be sent before sign-out');
  }

  const [revocation] = await Promise.allSettled([api.request(signOutEndpoint, {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS })]);
  session.end();
  if (revocation.status === 'rejected') localStore.write(HAS_STALE_PUSH_TOKEN, true);
}

/** Fails only if an SOS alert or a driver's action would be lost. Otherwise it also works offline. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const runtime = useAppRuntime();
  return useMutation({ mutationFn: () => signOut(runtime) });
}
