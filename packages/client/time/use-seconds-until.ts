import type { Instant } from '@campus-ride/domain/time/campus-time';
import { calculateSecondsUntil } from '@campus-ride/domain/time/durations';
import { useServerTimeSelector } from './use-server-time-selector';

/** Counts down by the server's clock. Returns 0 when `deadline` has passed or is null. */
export function useSecondsUntil(deadline: Instant | null): number {
  return useServerTimeSelector((now) => (deadline === null ? 0 : calculateSecondsUntil(new Date(deadline), now)));
}
