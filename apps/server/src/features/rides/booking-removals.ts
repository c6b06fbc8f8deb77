import {
  formatRemovalInstruction,
  type BookingRemoval,
  type RemovalCause,
} from '@campus-ride/domain/dispatch/booking-removal';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatDateAndTime } from '@campus-ride/domain/time/campus-time';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { passengerNameSelection } from '../booking-records/queries.ts';
import { findExpiryPushDeadline } from '../booking-records/stale-pickups.ts';
import { notifyUser } from '../notifications/notify-user.ts';

const MIN_DISPLAY_MS = 3 * MINUTE_MS;
const RETENTION_MS = 12 * HOUR_MS;

// A stored notification names no passenger, because it would outlive their account.
const TITLE_BY_CAUSE: Record<RemovalCause, string> = {
  pickupCancelled: 'Ride cancelled',
  tripCancelled: 'The operator ended a trip',
  tripCompleted: 'The operator completed a trip',
  positionTimeout: 'A pickup was taken off your route',
  driverStalled: 'A pickup was taken off your route',
  operatorRematch: 'A pickup was taken off your route',
};

function formatTitle(booking: BookingRow, cause: RemovalCause): string {
  const title = TITLE_BY_CAUSE[cause];
  return booking.cancellationReason === 'expired' ? `${title}: ${formatDateAndTime(getPickupTime(booking))}` : title;
}

/** Adds the removal to the driver's state. It is also pushed, since a navigation app may be in front. */
export async function notifyDriverOfRemoval(
  transaction: TransactionContext,
  driverId: string,
  booking: BookingRow,
  cause: RemovalCause,
): Promise<void> {
  await transaction.database
    .insertInto('bookingRemovals')
    .values({ driverId, bookingId: booking.id, cause, createdAt: transaction.now })
    .execute();
  await notifyUser(transaction, driverId, {
    kind: 'bookingCancelled',
    title: formatTitle(booking, cause),
    body: formatRemovalInstruction({ cause, pickupName: booking.pickup.name }),
    target: { type: 'drive' },
    pushExpiresAt: findExpiryPushDeadline(booking),
  });
}

/** Newest first. A removal stays listed until the driver accepts an offer, so that one without data cannot miss it. */
export async function listBookingRemovals(database: Database, driverId: string): Promise<BookingRemoval[]> {
  const rows = await database
    .selectFrom('bookingRemovals as removals')
    .innerJoin('bookings', 'bookings.id', 'removals.bookingId')
    .innerJoin('users', 'users.id', 'bookings.riderId')
    .select(['removals.id', 'cause', 'pickup', passengerNameSelection])
    .where('removals.driverId', '=', driverId)
    .orderBy('removals.createdAt', 'desc')
    .execute();

  return rows.map(({ id, cause, passengerName, pickup }) => ({
    id,
    cause,
    passengerName: getFirstName(passengerName),
    pickupName: pickup.name,
  }));
}

/** Deletes the removals that the driver has had time to read, and any removal of `acceptedBookingId`. */
export async function deleteOutdatedRemovals(
  { database, now }: TransactionContext,
  driverId: string,
  acceptedBookingId: string,
): Promise<void> {
  const cutoff = addMilliseconds(now, -MIN_DISPLAY_MS);
  await database
    .deleteFrom('bookingRemovals')
    .where('driverId', '=', driverId)
    .where((builder) => builder('createdAt', '<=', cutoff).or('bookingId', '=', acceptedBookingId))
    .execute();
}

export async function deleteExpiredRemovals({ database, clock }: CoreContext): Promise<void> {
  const cutoff = addMilliseconds(clock.now(), -RETENTION_MS);
  await database.deleteFrom('bookingRemovals').where('createdAt', '<=', cutoff).execute();
}
