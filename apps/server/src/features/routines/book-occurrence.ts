import { randomUUID } from 'node:crypto';
import { ApiError } from '@campus-ride/domain/api/api-error';
import { findPickupTimeRefusal } from '@campus-ride/domain/service-calendar/alternative-times';
import { findClosure } from '@campus-ride/domain/service-calendar/opening-times';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { RoutineRow } from '../../database/tables/routines.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { listOpenBookings } from '../booking-records/queries.ts';
import { findPickupTimeConflict } from '../bookings/booking-limits.ts';
import { openBooking } from '../bookings/open-booking.ts';
import { getServiceCalendar } from '../calendar-records/get-service-calendar.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { assertBelowDebtLimit } from '../debt-records/queries.ts';
import { quoteTrip, type QuotedTrip } from '../quotes/quote-trip.ts';
import { notifyOccurrenceBooked, notifyOccurrenceInClosure, notifyOccurrenceRefused } from './notifications.ts';
import { recordOccurrence, type Occurrence } from './occurrences.ts';
import { priceOccurrence } from './price-occurrence.ts';

/**
 * Returns the trip, or the error that rules the occurrence out. A router outage is thrown instead, so that the run is
 * retried. The booking with `replacedBookingId` does not count as a conflict.
 */
export async function quoteOccurrence(
  transaction: TransactionContext,
  routine: RoutineRow,
  { rideAt, requestedAt }: Occurrence,
  replacedBookingId?: string,
): Promise<QuotedTrip | ApiError> {
  const { database, now } = transaction;
  // An active routine has reserved its capacity, so no slot is full for it.
  const availability = { ...(await getServiceCalendar(database, routine.campusId, now)), fullSlots: [] };
  const otherBookings = (await listOpenBookings(database, routine.riderId)).filter(
    ({ id }) => id !== replacedBookingId,
  );
  const refusal =
    findPickupTimeRefusal(availability, rideAt, requestedAt) ?? findPickupTimeConflict(otherBookings, rideAt);
  if (refusal) return refusal;

  try {
    await assertBelowDebtLimit(database, routine.riderId);
    const campus = await getCampus(database, routine.campusId);
    return await quoteTrip(transaction, { campus, userId: routine.riderId }, { ...routine, pickupAt: rideAt });
  } catch (error) {
    if (error instanceof ApiError && error.code !== 'ROUTER_UNAVAILABLE') return error;
    throw error;
  }
}

async function recordRefusal(
  transaction: TransactionContext,
  routine: RoutineRow,
  rideAt: Date,
  error: ApiError,
): Promise<void> {
  const { database, now } = transaction;
  await recordOccurrence(database, rideAt, { routineId: routine.id, outcome: 'failed' });

  const closure = findClosure((await getServiceCalendar(database, routine.campusId, now)).closures, rideAt);
  if (closure) await notifyOccurrenceInClosure(transaction, routine, rideAt, closure);
  else await notifyOccurrenceRefused(transaction, routine, rideAt, error);
}

/** Records the outcome of a date that has none, and notifies the rider. */
export async function bookOccurrence(
  transaction: TransactionContext,
  routine: RoutineRow,
  occurrence: Occurrence,
): Promise<void> {
  const { database } = transaction;
  const { rideAt, requestedAt } = occurrence;
  await lockCampus(database, routine.campusId);
  const trip = await quoteOccurrence(transaction, routine, occurrence);
  if (trip instanceof ApiError) return recordRefusal(transaction, routine, rideAt, trip);

  const price = await priceOccurrence(database, routine, occurrence, trip.tariff);
  const bookingId = randomUUID();
  await openBooking(transaction, {
    ...routine,
    id: bookingId,
    routineId: routine.id,
    scheduledFor: rideAt,
    paymentMethod: price.paymentMethod,
    guest: null,
    inviteeIds: [],
    trip,
    fare: price.fare,
  });
  await recordOccurrence(database, rideAt, { routineId: routine.id, outcome: 'booked', bookingId, requestedAt });
  await notifyOccurrenceBooked(transaction, routine, { bookingId, rideAt, trip, price });
}
