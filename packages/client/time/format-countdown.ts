import { SECONDS_PER_MINUTE } from '@campus-ride/domain/time/durations';

/** Formats 84 as `1:24`. */
export function formatCountdown(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  return `${minutes}:${String(seconds).padStart(2, '0')}`;
}
