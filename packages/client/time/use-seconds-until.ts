import type { Instant } from '@campus-ride/domain/time/campus-time';
import { calculateSecondsUntil } from '@campus-ride/domain/time/durations';
import { useSyncExternalStore } from 'react';
import type { Unsubscribe } from '../device-types/device-services';
import { useAppRuntime } from '../runtime/app-runtime-context';

const TICK_INTERVAL_MS = 250;

function watchTicks(listener: () => void): Unsubscribe {
  const intervalId = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

/** Counts down by the server's clock. Returns 0 when `deadline` has passed or is null. */
export function useSecondsUntil(deadline: Instant | null): number {
  const { serverClock } = useAppRuntime();
  return useSyncExternalStore(watchTicks, () =>
    deadline === null ? 0 : calculateSecondsUntil(new Date(deadline), serverClock.now()),
  );
}
