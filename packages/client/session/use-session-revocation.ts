import { signOutEndpoint } from '@campus-ride/domain/auth/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { useRetryWhileOnline } from '../connection/use-retry-while-online';
import { reportUnexpectedError } from '../errors/report-unexpected-error';
import type { AppRuntime } from '../runtime/app-runtime';
import { useAppRuntime } from '../runtime/app-runtime-context';
import { useStoredValue } from '../runtime/use-stored-value';
import { UNREVOKED_SESSION_IDS } from './unrevoked-sessions';

const RETRY_INTERVAL_MS = 15 * SECOND_MS;

async function revokeSession({ api, localStore }: AppRuntime, id: string): Promise<void> {
  await api.request(signOutEndpoint, { params: { id } });
  const remainingIds = localStore.read(UNREVOKED_SESSION_IDS).filter((sessionId) => sessionId !== id);
  localStore.write(UNREVOKED_SESSION_IDS, remainingIds);
}

/** Completes offline sign-outs on the server. Mount it once. */
export function useSessionRevocation(): void {
  const runtime = useAppRuntime();
  const [[nextSessionId]] = useStoredValue(UNREVOKED_SESSION_IDS);

  useRetryWhileOnline(nextSessionId, RETRY_INTERVAL_MS, (sessionId) => {
    revokeSession(runtime, sessionId).catch((error: unknown) =>
      reportUnexpectedError(runtime.services.errorReporter, error),
    );
  });
}
