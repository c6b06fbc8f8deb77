import { OFFER_TIMEOUT_MS } from '@campus-ride/domain/dispatch/driver-state';
import { addMilliseconds, SECOND_MS } from '@campus-ride/domain/time/durations';
import type { SelectQueryBuilder } from 'kysely';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { Tables } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import type { PlanningSource } from '../ranking/planning-context.ts';
import { continueSearchJob, rankWaitingBookingsJob } from './job-definitions.ts';
import { matchBookings, type Match } from './match-bookings.ts';
import { enqueueOfferPush } from './notifications.ts';

// Cars move, so the bookings that have no feasible car are ranked again at this interval.
const RANKING_PASS_INTERVAL_MS = 5 * SECOND_MS;
// Without a pause, each query of a concurrent request would wait for one of the pass's hundreds of rankings.
const RANKING_PASS_PAUSE_MS = 2;
// Bounds the time for which one driver action holds the campus lock. Later bookings wait for the ranking pass.
const MAX_BOOKINGS_PER_DRIVER_ACTION = 10;

/** Runs `continueSearch` at `nextAttemptAt`, and supersedes the booking's earlier attempts. */
async function scheduleNextAttempt(
  transaction: TransactionContext,
  { id: bookingId, campusId }: BookingRow,
  nextAttemptAt: Date,
): Promise<void> {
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
}

/** Does nothing if the campus already has a pass scheduled. */
function scheduleRankingPass(transaction: TransactionContext, campusId: string): Promise<void> {
  const startAfter = addMilliseconds(transaction.now, RANKING_PASS_INTERVAL_MS);
  return transaction.enqueueJob(rankWaitingBookingsJob, { campusId }, { startAfter, singletonKey: campusId });
}

/** The offer ends at the search deadline if that is sooner than its timeout. The caller holds the campus lock. */
export async function createOffer(transaction: TransactionContext, { booking, assignment }: Match): Promise<void> {
  const { database, now } = transaction;
  const { id: bookingId, searchDeadlineAt } = booking;
  const { driverId } = assignment.vehicle;
  const timeoutAt = addMilliseconds(now, OFFER_TIMEOUT_MS);
  const expiresAt = searchDeadlineAt && searchDeadlineAt < timeoutAt ? searchDeadlineAt : timeoutAt;
  const expectedPickupAt = addMilliseconds(now, assignment.pickupSeconds * SECOND_MS);

  await scheduleNextAttempt(transaction, booking, expiresAt);
  await database
    .insertInto('offers')
    .values({ bookingId, driverId, createdAt: now, expiresAt, expectedPickupAt })
    .execute();
  await markDriverChanged(transaction, driverId);
  await enqueueOfferPush(transaction, booking, { driverId, expiresAt });
}

/** Schedules a ranking pass if any of `bookings` gets no offer. Returns the number of offers made. */
async function createOffers(
  transaction: TransactionContext,
  campusId: string,
  bookings: BookingRow[],
): Promise<number> {
  const matches = await matchBookings(transaction, bookings);
  for (const match of matches) await createOffer(transaction, match);
  if (matches.length < bookings.length) await scheduleRankingPass(transaction, campusId);
  return matches.length;
}

/** Offers a booking that has no open offer, or leaves it waiting until its deadline. The caller holds the campus lock. */
export async function offerBooking(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const offerCount = await createOffers(transaction, booking.campusId, [booking]);
  if (offerCount === 0) await scheduleNextAttempt(transaction, booking, booking.searchDeadlineAt ?? transaction.now);
}

/** Selects the bookings that are searching and have no open offer, longest-waiting first. */
function selectWaitingBookings(
  { database, now }: PlanningSource,
  campusId: string,
): SelectQueryBuilder<Tables, 'bookings', BookingRow> {
  return database
    .selectFrom('bookings')
    .selectAll()
    .where('id', 'in', database.selectFrom('driverSearches').select('bookingId').where('campusId', '=', campusId))
    .where('id', 'not in', database.selectFrom('offers').select('bookingId').where('status', '=', 'open'))
    .where('searchDeadlineAt', '>', now)
    .orderBy('searchStartedAt');
}

/** Called when a car becomes available, so that the longest-waiting bookings get it. The caller holds the campus lock. */
export async function offerWaitingBookings(transaction: TransactionContext, campusId: string): Promise<void> {
  const bookings = await selectWaitingBookings(transaction, campusId).limit(MAX_BOOKINGS_PER_DRIVER_ACTION).execute();
  await createOffers(transaction, campusId, bookings);
}

/**
 * The ranking pass, which repeats while any booking waits. It ranks all of them without the campus lock, and then only
 * those that found a car again under it.
 */
export async function rankWaitingBookings(context: CoreContext, campusId: string): Promise<void> {
  const source = { ...context, now: context.clock.now() };
  const waitingBookings = await selectWaitingBookings(source, campusId).execute();
  const matches = await matchBookings(source, waitingBookings, RANKING_PASS_PAUSE_MS);
  const matchedIds = matches.map(({ booking }) => booking.id);

  await runInTransaction(context, async (transaction) => {
    await lockCampus(transaction.database, campusId);
    const waitingQuery = selectWaitingBookings(transaction, campusId);
    if (matchedIds.length > 0) {
      await createOffers(transaction, campusId, await waitingQuery.where('id', 'in', matchedIds).execute());
    }
    if (await waitingQuery.limit(1).executeTakeFirst()) await scheduleRankingPass(transaction, campusId);
  });
}
