import { signOutEndpoint } from '@campus-ride/domain/auth/endpoints';
import { readSessionId } from '@campus-ride/domain/credentials/session-token';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { AppRuntime } from '../runtime/app-runtime';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { flushOutboxes } from './flush-outboxes';
import { UNREVOKED_SESSION_IDS } from './unrevoked-sessions';
import { HAS_STALE_PUSH_TOKEN } from './use-push-unregistration';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

async function signOut({ api, session, localStore, outboxes }: AppRuntime): Promise<void> {
  await flushOutboxes(outboxes);

  const token = session.getToken();
  if (token === null) return;

  const id = readSessionId(token);
  const [revocation] = await Promise.allSettled([
    api.request(signOutEndpoint, { params: { id } }, { timeoutMs: SIGN_OUT_TIMEOUT_MS }),
  ]);
  session.end();
  if (revocation.status === 'fulfilled') return;

  localStore.write(UNREVOKED_SESSION_IDS, [...localStore.read(UNREVOKED_SESSION_IDS), id]);
  localStore.write(HAS_STALE_PUSH_TOKEN, true);
}

/** Fails only if an SOS event or a driver's action would be lost. Otherwise it also works offline. */
export function useSignOutMutation(): UseMutationResult<void, Error, void> {
  const runtime = useAppRuntime();
  return useMutation({ mutationFn: () => signOut(runtime) });
}
