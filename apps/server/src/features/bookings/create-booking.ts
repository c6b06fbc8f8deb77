import { ApiError } from '@campus-ride/domain/api/api-error';
import { calculateLeadTimeMs } from '@campus-ride/domain/bookings/booking-window';
import type { Booking, BookingRequest } from '@campus-ride/domain/bookings/schemas';
import { calculateFare, type Fare } from '@campus-ride/domain/fares/calculate-fare';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { claimRequestId } from '../../idempotency/request-outcomes.ts';
import { enforceRateLimit, type RateLimit } from '../../rate-limits/consume-rate-limit.ts';
import { lockUser } from '../auth/queries.ts';
import { findBooking } from '../booking-records/queries.ts';
import { assertPickupTime } from '../calendar-records/assert-pickup-time.ts';
import { assertCampusJoinable } from '../campuses/email-domains.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { assertBelowDebtLimit } from '../debt-records/queries.ts';
import { assertPinDistance } from '../quotes/assert-pin-distance.ts';
import { quoteTrip } from '../quotes/quote-trip.ts';
import { assertBelowGuestLimit, assertCanBook, assertNoOverlap } from './booking-limits.ts';
import { getBookingView } from './booking-view.ts';
import { assertBelowCancellationLimit } from './cancellation-limit.ts';
import { openBooking } from './open-booking.ts';

// Cancellation is free, so nothing else stops a loop that books and cancels before a driver accepts.
const BOOKING_RATE_LIMIT: RateLimit = { name: 'bookings', maxCount: 300, windowMs: DAY_MS };

export function assertExpectedFare({ farePesewas }: Pick<Fare, 'farePesewas'>, expectedFarePesewas: number): void {
  if (farePesewas === expectedFarePesewas) return;
  throw new ApiError('FARE_CHANGED', `farePesewas is ${farePesewas}, expected ${expectedFarePesewas}`, { farePesewas });
}

export async function createBooking(context: CoreContext, riderId: string, request: BookingRequest): Promise<Booking> {
  await runInTransaction(context, async (transaction) => {
    const { database, now } = transaction;
    await claimRequestId(transaction, request.id);
    const rider = await lockUser(transaction, riderId);
    assertCanBook(rider);
    await assertCampusJoinable(database, rider, request.campusId);
    const isReplay = (await findBooking(database, request.id))?.riderId === riderId;
    if (isReplay) return;

    const scheduledFor = request.scheduledFor === null ? null : new Date(request.scheduledFor);
    await assertBelowDebtLimit(database, riderId);
    if (!scheduledFor) await assertBelowCancellationLimit(transaction, riderId);
    if (request.guest) await assertBelowGuestLimit(transaction, riderId);
    else await assertNoOverlap(transaction, riderId, scheduledFor);

    // This locks the campus, so no road closure can be added between the quote and the booking.
    await assertPickupTime(transaction, request.campusId, scheduledFor);
    const campus = await getCampus(database, request.campusId);
    const trip = await quoteTrip(
      transaction,
      { campus, userId: riderId },
      { ...request, pickupAt: scheduledFor ?? now },
    );
    assertPinDistance(trip);
    const fare = calculateFare(trip.tariff, { ...request, leadTimeMs: calculateLeadTimeMs(scheduledFor, now) });
    await enforceRateLimit(database, BOOKING_RATE_LIMIT, riderId, now);
    assertExpectedFare(fare, request.expectedFarePesewas);
    await openBooking(transaction, { ...request, riderId, routineId: null, scheduledFor, trip, fare });
  });
  return getBookingView(context.database, { bookingId: request.id, userId: riderId });
}
