import { convertToCampusTime, type Instant } from './campus-time.ts';
import { SECONDS_PER_MINUTE } from './durations.ts';

/** For example `3 min`. Never below one minute, because only the driver reports an arrival. */
export function formatEta(etaSeconds: number): string {
  return `${Math.max(1, Math.round(etaSeconds / SECONDS_PER_MINUTE))} min`;
}

/** For example `9:54`. An arrival is minutes away, so it needs no am or pm. */
export function formatArrivalTime(instant: Instant): string {
  return convertToCampusTime(instant).format('h:mm');
}
