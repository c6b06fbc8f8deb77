import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { hasEndedEarly } from './booking-phase';
import { formatChargeMethod, formatPhase } from './format-booking';

/** When the trip of an ended booking finished, or when its pickup was to be if nobody boarded. */
export function formatRideTime({ pickedUpAt, endedAt, scheduledFor, createdAt }: Booking, now: Date): string {
  const tripEndedAt = pickedUpAt === null ? null : endedAt;
  return formatDayAndTime(tripEndedAt ?? scheduledFor ?? createdAt, now);
}

/** How an ended booking ended, or for a completed one what became of its fare. */
export function formatOutcome(booking: Booking): string {
  if (hasEndedEarly(booking)) return 'Ended early · No charge';
  if (booking.status !== 'completed') return formatPhase(booking);

  const { status, amountDuePesewas, isRefunded } = booking.charge;
  const method = status === 'cashDue' ? 'Cash due' : formatChargeMethod(booking);
  const isEarly = booking.dropOffOutcome === 'early';
  return [isEarly && 'Ended early', formatCedis(amountDuePesewas), method, isRefunded && 'Refunded']
    .filter(Boolean)
    .join(' · ');
}
