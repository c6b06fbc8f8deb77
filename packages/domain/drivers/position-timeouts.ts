import { MINUTE_MS } from '../time/durations.ts';

export const APPROACHING_TIMEOUT_MS = 2 * MINUTE_MS;
export const ARRIVED_TIMEOUT_MS = 15 * MINUTE_MS;

/** The gap in position reports after which a driver loses `pickup`. It is longer once the server knows of the arrival. */
export function getRematchTimeoutMs(pickup: { noShowAllowedAt: Date | string | null }): number {
  return pickup.noShowAllowedAt ? ARRIVED_TIMEOUT_MS : APPROACHING_TIMEOUT_MS;
}
