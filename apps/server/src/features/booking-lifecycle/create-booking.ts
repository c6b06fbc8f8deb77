import { ApiError } from '@campus-ride/domain/api/api-error';
import { calculateLeadTimeMs, findBookingWindowError } from '@campus-ride/domain/bookings/booking-window';
import type { Booking, BookingRequest } from '@campus-ride/domain/bookings/schemas';
import { calculateFare, type Fare } from '@campus-ride/domain/fares/calculate-fare';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { lockUser } from '../auth/queries.ts';
import { getBookingView } from '../bookings/booking-view.ts';
import { findBooking } from '../bookings/queries.ts';
import { quoteTrip } from '../bookings/quote-trip.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { getWalletBalance } from '../wallet/queries.ts';
import { assertBelowGuestLimit, assertHasName, assertNoOverlap } from './booking-limits.ts';
import { openBooking } from './open-booking.ts';

function assertInBookingWindow(scheduledFor: Date, now: Date): void {
  const errorCode = findBookingWindowError(scheduledFor, now);
  if (errorCode)
    throw new ApiError(errorCode, `scheduledFor ${scheduledFor.toISOString()} is outside the booking window`);
}

function assertExpectedFare({ farePesewas }: Fare, expectedFarePesewas: number): void {
  if (farePesewas === expectedFarePesewas) return;
  throw new ApiError('FARE_CHANGED', `farePesewas is ${farePesewas}, expected ${expectedFarePesewas}`, { farePesewas });
}

// Without this check, an empty wallet would earn the discount and then fall back to cash.
async function assertDiscountFunded(database: Database, riderId: string, fare: Fare): Promise<void> {
  if (fare.discountKind !== 'wallet') return;

  const balancePesewas = await getWalletBalance(database, riderId);
  if (balancePesewas >= fare.farePesewas) return;
  throw new ApiError(
    'INSUFFICIENT_BALANCE',
    `balancePesewas ${balancePesewas} is below farePesewas ${fare.farePesewas}`,
    { balancePesewas },
  );
}

async function checkAndOpenBooking(
  transaction: TransactionContext,
  riderId: string,
  request: BookingRequest,
): Promise<void> {
  const { database, now } = transaction;
  const scheduledFor = request.scheduledFor === null ? null : new Date(request.scheduledFor);
  if (scheduledFor) assertInBookingWindow(scheduledFor, now);

  if (request.guest) await assertBelowGuestLimit(transaction, riderId);
  else await assertNoOverlap(transaction, riderId, scheduledFor);

  const campus = await getCampus(database, request.campusId);
  const trip = await quoteTrip(transaction, { campus, userId: riderId }, request);
  const fare = calculateFare(trip.tariff, { ...request, leadTimeMs: calculateLeadTimeMs(scheduledFor, now) });
  assertExpectedFare(fare, request.expectedFarePesewas);
  await assertDiscountFunded(database, riderId, fare);

  await openBooking(transaction, { ...request, riderId, routineId: null, scheduledFor, trip, fare });
}

export async function createBooking(context: CoreContext, riderId: string, request: BookingRequest): Promise<Booking> {
  await runInTransaction(context, async (transaction) => {
    assertHasName(await lockUser(transaction, riderId));

    const storedBooking = await findBooking(transaction.database, request.id);
    const isReplay = storedBooking?.riderId === riderId;
    if (!isReplay) await checkAndOpenBooking(transaction, riderId, request);
  });
  return getBookingView(context.database, { bookingId: request.id, userId: riderId });
}
