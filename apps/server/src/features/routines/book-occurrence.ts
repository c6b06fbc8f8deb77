import { randomUUID } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { calculateLeadTimeMs } from '@campus-ride/domain/bookings/booking-window';
import { calculateFare, type Fare } from '@campus-ride/domain/fares/calculate-fare';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { ROUTINE_LEAD_TIME_MS } from '@campus-ride/domain/routines/schemas';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { assertNoOverlap } from '../bookings/booking-limits.ts';
import { openBooking } from '../bookings/open-booking.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { findUsablePass } from '../pass-records/queries.ts';
import { quoteTrip, type QuotedTrip } from '../quotes/quote-trip.ts';
import { getAvailableBalance } from '../wallet/available-balance.ts';
import { recordOccurrence } from './queries.ts';

/** Returns the error that rules the occurrence out. A router outage is thrown instead, so that the run is retried. */
async function quoteOccurrence(
  transaction: TransactionContext,
  routine: RoutineRow,
  rideAt: Date,
): Promise<QuotedTrip | ApiError> {
  try {
    await assertNoOverlap(transaction, routine.riderId, rideAt);
    const campus = await getCampus(transaction.database, routine.campusId);
    return await quoteTrip(transaction, { campus, userId: routine.riderId }, { ...routine, pickupAt: rideAt });
  } catch (error) {
    if (error instanceof ApiError && error.code !== 'ROUTER_UNAVAILABLE') return error;
    throw error;
  }
}

export async function notifyNotBooked(
  transaction: TransactionContext,
  riderId: string,
  rideAt: Date,
  explanation: string,
): Promise<void> {
  await notifyUser(transaction, riderId, {
    kind: 'routineSkipped',
    title: `Routine ride not booked: ${formatDateAndTime(rideAt)}`,
    body: explanation,
    target: { type: 'routines' },
  });
}

async function recordFailure(
  transaction: TransactionContext,
  routine: RoutineRow,
  rideAt: Date,
  error: ApiError,
): Promise<void> {
  await recordOccurrence(transaction.database, rideAt, { routineId: routine.id, outcome: 'failed', bookingId: null });
  const explanation =
    error.code === 'PICKUP_TIME_CONFLICT'
      ? 'You have another pickup within 15 minutes of it.'
      : 'This trip can’t be booked any more. Check the routine’s pickup and destination.';
  await notifyNotBooked(transaction, routine.riderId, rideAt, explanation);
}

/** Returns the text that tells the rider why the routine's payment method cannot be used, or null if it can. */
async function findCashFallbackReason(
  database: Database,
  routine: RoutineRow,
  rideAt: Date,
  fare: Fare,
): Promise<string | null> {
  const { riderId: userId, campusId } = routine;
  if (routine.paymentMethod === 'pass' && !(await findUsablePass(database, { userId, campusId, pickupAt: rideAt }))) {
    return 'Your pass has run out';
  }
  if (fare.discountKind === 'wallet' && (await getAvailableBalance(database, userId)) < fare.farePesewas) {
    return 'Your wallet balance is too low';
  }
  return null;
}

/** Returns null if the occurrence is paid as the routine's screen shows. */
function describeFareChange(
  routine: RoutineRow,
  { tariff }: QuotedTrip,
  { farePesewas }: Fare,
  fallbackReason: string | null,
): string | null {
  if (fallbackReason) return `${fallbackReason}, so pay ${formatCedis(farePesewas)} in cash.`;

  const shownFare = calculateFare(tariff, { ...routine, leadTimeMs: ROUTINE_LEAD_TIME_MS });
  if (routine.paymentMethod === 'pass' || farePesewas === shownFare.farePesewas) return null;
  return `It’s too soon for the book-ahead price, so this ride is ${formatCedis(farePesewas)}.`;
}

export async function bookOccurrence(
  transaction: TransactionContext,
  routine: RoutineRow,
  rideAt: Date,
): Promise<void> {
  const { database, now } = transaction;
  const trip = await quoteOccurrence(transaction, routine, rideAt);
  if (trip instanceof ApiError) return recordFailure(transaction, routine, rideAt, trip);

  const fareOptions = { ...routine, leadTimeMs: calculateLeadTimeMs(rideAt, now) };
  const fallbackReason = await findCashFallbackReason(
    database,
    routine,
    rideAt,
    calculateFare(trip.tariff, fareOptions),
  );
  const paymentMethod = fallbackReason ? 'cash' : routine.paymentMethod;
  const fare = calculateFare(trip.tariff, { ...fareOptions, paymentMethod });

  const bookingId = randomUUID();
  await openBooking(transaction, {
    ...routine,
    id: bookingId,
    routineId: routine.id,
    scheduledFor: rideAt,
    paymentMethod,
    guest: null,
    inviteeIds: [],
    trip,
    fare,
  });
  await recordOccurrence(database, rideAt, { routineId: routine.id, outcome: 'booked', bookingId });

  const fareNote = describeFareChange(routine, trip, fare, fallbackReason);
  await notifyUser(transaction, routine.riderId, {
    kind: 'routineBooked',
    title: `Routine ride booked: ${formatDateAndTime(rideAt)}`,
    body: [`${trip.pickup.name} to ${trip.dropOff.name}.`, fareNote].filter(Boolean).join(' '),
    target: { type: 'booking', id: bookingId },
  });
}
