import type { ApiError } from '@campus-ride/domain/api/api-error';
import type { ErrorCode } from '@campus-ride/domain/api/error-codes';
import { calculateFare } from '@campus-ride/domain/fares/calculate-fare';
import type { Tariff } from '@campus-ride/domain/fares/schemas';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { describePaymentWarning } from '@campus-ride/domain/routines/describe-payment-warning';
import { listOccurrences } from '@campus-ride/domain/routines/list-occurrences';
import { ROUTINE_LEAD_TIME_MS } from '@campus-ride/domain/routines/schemas';
import type { Closure } from '@campus-ride/domain/service-calendar/schemas';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { getNotificationDeadline } from '../booking-records/stale-pickups.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import type { QuotedTrip } from '../quotes/quote-trip.ts';
import type { OccurrencePrice } from './price-occurrence.ts';

const EXPLANATION_BY_ERROR_CODE: Partial<Record<ErrorCode, string>> = {
  PICKUP_TIME_CONFLICT: 'You have another pickup within 15 minutes of it.',
  DEBT_LIMIT_REACHED: 'Pay what you owe for earlier rides, then book this date from the routine.',
  SERVICE_CLOSED: 'Campus Ride is closed at that time. The routine carries on afterwards.',
  PICKUP_ROAD_CLOSED: 'The road to its pickup is closed at that time. The routine carries on afterwards.',
  DROP_OFF_ROAD_CLOSED: 'The road to its destination is closed at that time. The routine carries on afterwards.',
};
const DEFAULT_EXPLANATION = 'This trip can’t be booked any more. Check the routine’s pickup and destination.';

async function notifyNotBooked(
  transaction: TransactionContext,
  routine: RoutineRow,
  rideAt: Date,
  explanation: string,
): Promise<void> {
  await notifyUser(transaction, routine.riderId, {
    kind: 'routineSkipped',
    title: `Routine ride not booked: ${formatDateAndTime(rideAt)}`,
    body: explanation,
    target: { type: 'routines' },
    pushExpiresAt: getNotificationDeadline(rideAt),
  });
}

export function notifyOccurrenceRefused(
  transaction: TransactionContext,
  routine: RoutineRow,
  rideAt: Date,
  { code }: ApiError,
): Promise<void> {
  return notifyNotBooked(transaction, routine, rideAt, EXPLANATION_BY_ERROR_CODE[code] ?? DEFAULT_EXPLANATION);
}

export function notifyOccurrenceMissed(
  transaction: TransactionContext,
  routine: RoutineRow,
  rideAt: Date,
): Promise<void> {
  return notifyNotBooked(transaction, routine, rideAt, 'Sorry, Campus Ride was unavailable. The routine carries on.');
}

/** Notifies only of the first ride in `closure`, which can last for a whole vacation. */
export async function notifyOccurrenceInClosure(
  transaction: TransactionContext,
  routine: RoutineRow,
  rideAt: Date,
  { startsAt, endsAt, message }: Closure,
): Promise<void> {
  const from = new Date(Math.max(Date.parse(startsAt), routine.activatedAt.getTime()));
  if (listOccurrences(routine, { from, to: rideAt }).length > 1) return;

  const explanation = `Campus Ride is closed until ${formatDateAndTime(endsAt)}, when the routine carries on. ${message}`;
  await notifyNotBooked(transaction, routine, rideAt, explanation);
}

/** Returns null if the ride costs what the routine's screen shows. */
function describeLostDiscount(
  routine: RoutineRow,
  tariff: Tariff,
  { fare, paymentMethod }: OccurrencePrice,
): string | null {
  const shownFare = calculateFare(tariff, { ...routine, leadTimeMs: ROUTINE_LEAD_TIME_MS });
  if (paymentMethod === 'pass' || fare.farePesewas === shownFare.farePesewas) return null;
  return `It’s too soon for the book-ahead price, so this ride is ${formatCedis(fare.farePesewas)}.`;
}

export async function notifyOccurrenceBooked(
  transaction: TransactionContext,
  routine: RoutineRow,
  { bookingId, rideAt, trip, price }: { bookingId: string; rideAt: Date; trip: QuotedTrip; price: OccurrencePrice },
): Promise<void> {
  const isCashFallback = price.paymentMethod !== routine.paymentMethod;
  const fareNote = isCashFallback
    ? describePaymentWarning(price, { canTopUp: false })
    : describeLostDiscount(routine, trip.tariff, price);
  await notifyUser(transaction, routine.riderId, {
    kind: 'routineBooked',
    title: `Routine ride booked: ${formatDateAndTime(rideAt)}`,
    body: [`${trip.pickup.name} to ${trip.dropOff.name}.`, fareNote].filter(Boolean).join(' '),
    target: { type: 'booking', id: bookingId },
  });
}
