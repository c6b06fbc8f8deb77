import { OFFER_TIMEOUT_MS } from '@campus-ride/domain/dispatch/driver-state';
import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { listPayerIds } from '../booking-records/queries.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { createRideRequest, getPlanningContext, listVehicles } from '../ranking/fleet.ts';
import { selectDriver } from '../ranking/select-driver.ts';
import { continueSearchJob } from './job-definitions.ts';
import { enqueueOfferPush } from './notifications.ts';

// Cars move, so a booking with no feasible car is ranked again at this interval.
const RETRY_INTERVAL_MS = 5 * SECOND_MS;
// Bounds the time for which one driver action holds the campus lock. Later bookings wait for their own retry.
const MAX_WAITING_BOOKING_COUNT = 10;

/** Returns the time of the attempt, which is never after the search deadline. */
async function scheduleNextAttempt(
  transaction: TransactionContext,
  booking: BookingRow,
  delayMs: number,
): Promise<Date> {
  const delayEndsAt = addMilliseconds(transaction.now, delayMs);
  const { id: bookingId, campusId, searchDeadlineAt } = booking;
  const nextAttemptAt = searchDeadlineAt && searchDeadlineAt < delayEndsAt ? searchDeadlineAt : delayEndsAt;

  await transaction.database
    .insertInto('driverSearches')
    .values({ bookingId, campusId, nextAttemptAt })
    .onConflict((conflict) => conflict.column('bookingId').doUpdateSet({ nextAttemptAt }))
    .execute();
  await transaction.enqueueJob(
    continueSearchJob,
    { bookingId, attemptAt: nextAttemptAt },
    { startAfter: nextAttemptAt },
  );
  return nextAttemptAt;
}

async function createOffer(transaction: TransactionContext, booking: BookingRow, driverId: string): Promise<void> {
  const expiresAt = await scheduleNextAttempt(transaction, booking, OFFER_TIMEOUT_MS);
  await transaction.database.insertInto('offers').values({ bookingId: booking.id, driverId, expiresAt }).execute();
  await markDriverChanged(transaction, driverId);
  await enqueueOfferPush(transaction, booking, { driverId, expiresAt });
}

/** Offers each booking in turn to its best driver who has no open offer. Returns the number of offers made. */
async function createOffers(
  transaction: TransactionContext,
  campusId: string,
  bookings: BookingRow[],
): Promise<number> {
  const { database } = transaction;
  const planning = await getPlanningContext(transaction, campusId);
  const vehicles = await listVehicles(database, planning);
  const bookingIds = bookings.map((booking) => booking.id);
  const offers = await database
    .selectFrom('offers')
    .selectAll()
    .where((builder) => builder('status', '=', 'open').or('bookingId', 'in', bookingIds))
    .execute();
  const offeredDriverIds = new Set(offers.filter(({ status }) => status === 'open').map(({ driverId }) => driverId));

  let offerCount = 0;
  for (const booking of bookings) {
    // A driver's account can also book rides.
    const payerIds = booking.isGroup ? await listPayerIds(database, booking.id) : [booking.riderId];
    const availableVehicles = vehicles.filter(
      ({ driverId }) => !offeredDriverIds.has(driverId) && !payerIds.includes(driverId),
    );
    const previousOffers = offers.filter((offer) => offer.bookingId === booking.id);
    const driverId = selectDriver(planning, createRideRequest(planning, booking), availableVehicles, previousOffers);
    if (!driverId) continue;

    await createOffer(transaction, booking, driverId);
    offeredDriverIds.add(driverId);
    offerCount += 1;
  }
  return offerCount;
}

/** Offers a booking that has no open offer, or schedules another attempt. The caller holds the campus lock. */
export async function offerBooking(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const offerCount = await createOffers(transaction, booking.campusId, [booking]);
  if (offerCount === 0) await scheduleNextAttempt(transaction, booking, RETRY_INTERVAL_MS);
}

/** Called when a car becomes available, so that the longest-waiting bookings get it. The caller holds the campus lock. */
export async function offerWaitingBookings(transaction: TransactionContext, campusId: string): Promise<void> {
  const bookings = await transaction.database
    .selectFrom('driverSearches')
    .innerJoin('bookings', 'bookings.id', 'driverSearches.bookingId')
    .leftJoin('offers', (join) => join.onRef('offers.bookingId', '=', 'bookings.id').on('offers.status', '=', 'open'))
    .selectAll('bookings')
    .where('driverSearches.campusId', '=', campusId)
    .where('offers.id', 'is', null)
    .where('searchDeadlineAt', '>', transaction.now)
    .orderBy('searchStartedAt')
    .limit(MAX_WAITING_BOOKING_COUNT)
    .execute();
  if (bookings.length > 0) await createOffers(transaction, campusId, bookings);
}
