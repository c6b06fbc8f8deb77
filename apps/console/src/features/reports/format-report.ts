import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { formatDuration } from '../../components/format-duration';

export function formatWait(waitSeconds: number | null): string {
  return waitSeconds === null ? '–' : formatDuration(waitSeconds);
}

/** Formats 15 as `3 pm`. */
export function formatHour(hour: number): string {
  return convertToCampusTime(hour * HOUR_MS).format('h a');
}
