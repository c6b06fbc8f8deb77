import { MINUTES_PER_HOUR, SECOND_MS, SECONDS_PER_MINUTE } from '@campus-ride/domain/time/durations';

const MAX_MINUTES_WITH_SECONDS = 10;

/** For example `24 s`, `2 min 40 s`, `35 min` or `3 h`. */
export function formatDuration(totalSeconds: number): string {
  const minutes = Math.floor(totalSeconds / SECONDS_PER_MINUTE);
  const seconds = totalSeconds % SECONDS_PER_MINUTE;
  if (minutes === 0) return `${seconds} s`;
  if (minutes >= 2 * MINUTES_PER_HOUR) return `${Math.floor(minutes / MINUTES_PER_HOUR)} h`;
  return minutes >= MAX_MINUTES_WITH_SECONDS || seconds === 0 ? `${minutes} min` : `${minutes} min ${seconds} s`;
}

export function formatAge(timestamp: string, now: Date): string {
  return formatDuration(Math.max(0, Math.floor((now.getTime() - Date.parse(timestamp)) / SECOND_MS)));
}
