import { addMilliseconds, MINUTE_MS } from '../time/durations.ts';

const NO_SHOW_WAIT_MS = 3 * MINUTE_MS;

/** The earliest time at which the driver may report a no-show. `reportedAt` is when the arrival reached the server. */
export function calculateNoShowAllowedAt(reportedAt: Date, scheduledFor: Date | null): Date {
  const waitEndsAt = addMilliseconds(reportedAt, NO_SHOW_WAIT_MS);
  return scheduledFor && scheduledFor > waitEndsAt ? scheduledFor : waitEndsAt;
}
