import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { describePaymentWarning } from '@campus-ride/domain/routines/describe-payment-warning';
import { listOccurrences } from '@campus-ride/domain/routines/list-occurrences';
import type { Routine, RoutineDate, RoutinePayment } from '@campus-ride/domain/routines/schemas';
import { formatDay, formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import { addMilliseconds, WEEK_MS } from '@campus-ride/domain/time/durations';
import type { Tone } from '@campus-ride/ui/theme/tones';

interface DateStatusDescription {
  label: string;
  tone: Exclude<Tone, 'danger'>;
  action: 'Skip' | 'Undo' | 'Book' | null;
}

export const DATE_STATUS_DESCRIPTIONS: Record<RoutineDate['status'], DateStatusDescription> = {
  planned: { label: 'We’ll book it a day ahead', tone: 'neutral', action: 'Skip' },
  booked: { label: 'Booked', tone: 'primary', action: 'Skip' },
  dispatched: { label: 'We’re getting your car', tone: 'primary', action: 'Skip' },
  skipped: { label: 'Skipped', tone: 'neutral', action: 'Undo' },
  closed: { label: 'No ride: Campus Ride is closed', tone: 'warning', action: null },
  roadClosed: { label: 'No ride: the road is closed', tone: 'warning', action: null },
  tooSoon: { label: 'Too soon to book ahead. Book a ride now instead.', tone: 'warning', action: null },
  conflict: { label: 'Clashes with another of your pickups', tone: 'warning', action: 'Skip' },
  notBooked: { label: 'Not booked', tone: 'warning', action: 'Book' },
  unavailable: { label: 'This trip can’t be booked. Check its stops.', tone: 'warning', action: null },
  unknown: { label: 'Update the app to see this ride', tone: 'neutral', action: null },
};

export function describeNextRide(routine: Routine, now: Date): string {
  if (routine.status === 'paused') return 'Paused';
  if (routine.nextRideAt === null) {
    const hasEnded = listOccurrences(routine, { from: now, to: addMilliseconds(now, WEEK_MS) }).length === 0;
    return hasEnded ? 'Ended' : 'No ride for two weeks';
  }
  const day = formatDay(routine.nextRideAt, now);
  return `Next ride ${day === 'Today' || day === 'Tomorrow' ? day.toLowerCase() : day}`;
}

export function formatRoutinePrice(payment: RoutinePayment | null): string {
  if (!payment) return 'Unavailable';
  const amountDue = formatCedis(payment.amountDuePesewas);
  if (payment.paymentMethod !== 'pass') return amountDue;
  return payment.amountDuePesewas === 0 ? 'Pass' : `Pass + ${amountDue}`;
}

interface RoutineNotice {
  subject: 'dates' | 'payment';
  tone: Tone;
  title: string;
  message: string;
}

/** What the rider would not expect from the routine's settings: a ride that is missing, still booked or due in cash. */
export function listRoutineNotices(
  { status, dates, nextRideAt, payment }: Routine,
  now: Date,
  canTopUp: boolean,
): RoutineNotice[] {
  const notices: RoutineNotice[] = [];

  const missingRide = dates.find((date) => DATE_STATUS_DESCRIPTIONS[date.status].tone === 'warning');
  if (missingRide) {
    const { tone, label } = DATE_STATUS_DESCRIPTIONS[missingRide.status];
    notices.push({ subject: 'dates', tone, title: formatDayAndTime(missingRide.rideAt, now), message: label });
  }
  if (nextRideAt === null) return notices;

  const title = formatDayAndTime(nextRideAt, now);
  if (status === 'paused')
    notices.push({ subject: 'dates', tone: 'primary', title, message: 'This ride is still booked' });

  // A dispatched ride's own screen shows how it is paid.
  const isDispatched = dates.some((date) => date.status === 'dispatched');
  const message = payment && !isDispatched && describePaymentWarning(payment, { canTopUp });
  if (message) notices.push({ subject: 'payment', tone: 'warning', title, message });
  return notices;
}

export function describeSavedRoutine({ dates }: Routine, now: Date): string {
  const dispatchedRide = dates.find((date) => date.status === 'dispatched');
  if (!dispatchedRide) return 'Routine saved';
  return `Routine saved. ${formatDayAndTime(dispatchedRide.rideAt, now)} stays as it was booked.`;
}
