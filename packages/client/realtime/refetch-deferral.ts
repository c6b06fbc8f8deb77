import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { userResourceSchema } from '@campus-ride/domain/user-socket/socket-messages';
import type { QueryClient } from '@tanstack/react-query';

const DEFERRAL_TIMEOUT_MS = 5 * SECOND_MS;

// The data of a ride or an SOS never waits for the socket.
const DEFERRED_RESOURCES = userResourceSchema.exclude(['bookings', 'messages', 'missedCalls', 'sos']).options;

interface RefetchDeferral {
  /** Skips the refetches on mount, focus and reconnect for up to `DEFERRAL_TIMEOUT_MS`. A query without data still loads. */
  startDeferral: () => void;
  /** Ends the deferral, if there is one, and refetches the deferred resources. */
  flushDeferral: () => void;
  /** Ends the deferral, and leaves the refetch to the caller. */
  cancelDeferral: () => void;
}

/** The `/user` socket refetches every resource once it has subscribed, so a refetch just before that is redundant. */
export function createRefetchDeferral(queryClient: QueryClient): RefetchDeferral {
  let timeoutId: ReturnType<typeof setTimeout> | undefined;
  const isDeferring = (): boolean => timeoutId !== undefined;

  for (const resource of DEFERRED_RESOURCES) {
    queryClient.setQueryDefaults([resource], {
      refetchOnMount: () => !isDeferring(),
      refetchOnWindowFocus: () => (isDeferring() ? false : 'always'),
      refetchOnReconnect: () => (isDeferring() ? false : 'always'),
    });
  }

  function cancelDeferral(): void {
    clearTimeout(timeoutId);
    timeoutId = undefined;
  }

  function flushDeferral(): void {
    if (!isDeferring()) return;
    cancelDeferral();
    for (const resource of DEFERRED_RESOURCES) {
      void queryClient.invalidateQueries({ queryKey: [resource] }, { cancelRefetch: false });
    }
  }

  function startDeferral(): void {
    timeoutId ??= setTimeout(flushDeferral, DEFERRAL_TIMEOUT_MS);
  }

  return { startDeferral, flushDeferral, cancelDeferral };
}
