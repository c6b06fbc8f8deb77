import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { isAbortedTrip } from './booking-phase';
import { formatChargeMethod, formatPhase } from './format-booking';

const UNSETTLED_CHARGE_TEXTS: Partial<Record<Booking['charge']['status'], string>> = {
  cashDue: 'Cash due',
  unpaid: 'Not paid',
  waived: 'Waived',
};

/** When the trip of an ended booking finished, or when its pickup was to be if nobody boarded. */
export function formatRideTime({ pickedUpAt, endedAt, scheduledFor, createdAt }: Booking, now: Date): string {
  const tripEndedAt = pickedUpAt === null ? null : endedAt;
  return formatDayAndTime(tripEndedAt ?? scheduledFor ?? createdAt, now);
}

function formatRefundLabel({ isRefunded, refundedPesewas, isBundleRideRestored }: Booking['charge']): string | null {
  if (refundedPesewas === 0) return isBundleRideRestored ? 'Ride returned' : null;
  return isRefunded ? 'Refunded' : `${formatCedis(refundedPesewas)} refunded`;
}

/** How an ended booking ended, or for a completed one what became of its fare. */
export function formatOutcome(booking: Booking): string {
  const { status, charge, dropOffOutcome } = booking;
  if (isAbortedTrip(booking)) return 'Ended early · No charge';
  if (status !== 'completed') return formatPhase(booking);

  const parts = [
    dropOffOutcome === 'early' && 'Ended early',
    formatCedis(charge.amountDuePesewas),
    UNSETTLED_CHARGE_TEXTS[charge.status] ?? formatChargeMethod(booking),
    formatRefundLabel(charge),
  ];
  return parts.filter(Boolean).join(' · ');
}
