import { DISPATCH_LEAD_TIME_MS } from '@campus-ride/domain/bookings/booking-window';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { BookingGroupRow } from '../../database/tables/groups.ts';

const IMMEDIATE_INVITE_TIMEOUT_MS = 3 * MINUTE_MS;
const REQUOTE_TIMEOUT_MS = 5 * MINUTE_MS;

export function calculateInviteDeadline({ scheduledFor, createdAt }: BookingRow): Date {
  if (scheduledFor === null) return addMilliseconds(createdAt, IMMEDIATE_INVITE_TIMEOUT_MS);
  return addMilliseconds(scheduledFor, -DISPATCH_LEAD_TIME_MS);
}

/** A seat that is dropped after the invite deadline still gives the organiser the full timeout. */
export function calculateRequoteDeadline({ inviteDeadlineAt }: BookingGroupRow, now: Date): Date {
  return addMilliseconds(inviteDeadlineAt > now ? inviteDeadlineAt : now, REQUOTE_TIMEOUT_MS);
}
