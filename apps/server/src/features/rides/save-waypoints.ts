import { z } from 'zod';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { defineTopic } from '../../realtime/topic.ts';
import { transitionBooking } from '../booking-records/transition-booking.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { notifyDriverArriving } from './notify-riders.ts';
import { listDriverWaypoints, type StoredWaypoint } from './queries.ts';
import type { PlannedWaypoint } from './ride-plan.ts';

/** The event id is a ride id. */
export const rideChangedTopic = defineTopic('rideChanged', z.null());

type NewWaypoint = Pick<PlannedWaypoint, 'bookingId' | 'kind' | 'addedDelaySeconds'>;

/** A waiting booking is `driverArriving` exactly when its pickup is the next waypoint. */
async function updatePickupStatuses(
  transaction: TransactionContext,
  rideId: string,
  nextWaypoint: NewWaypoint,
): Promise<void> {
  const waitingBookings = await transaction.database
    .selectFrom('bookings')
    .selectAll()
    .where('rideId', '=', rideId)
    .where('status', 'in', ['matched', 'driverArriving'])
    .forNoKeyUpdate()
    .execute();

  for (const lockedBooking of waitingBookings) {
    const isNext = lockedBooking.id === nextWaypoint.bookingId;
    if (isNext === (lockedBooking.status === 'driverArriving')) continue;

    const booking = await transitionBooking(transaction, lockedBooking, { type: isNext ? 'approach' : 'defer' });
    if (isNext) await notifyDriverArriving(transaction, booking);
  }
}

/** Replaces the ride's remaining waypoints, and ends the ride if there are none. The caller holds the campus lock. */
export async function saveWaypoints(
  transaction: TransactionContext,
  rideId: string,
  waypoints: readonly NewWaypoint[],
): Promise<void> {
  const { database, now } = transaction;
  const [nextWaypoint] = waypoints;

  const oldWaypoints = await database.deleteFrom('waypoints').where('rideId', '=', rideId).returningAll().execute();
  const isSameLeg = oldWaypoints.some(
    ({ sequenceNumber, bookingId, kind }) =>
      sequenceNumber === 0 && bookingId === nextWaypoint?.bookingId && kind === nextWaypoint.kind,
  );
  if (nextWaypoint) {
    const rows = waypoints.map(({ bookingId, kind, addedDelaySeconds }, sequenceNumber) => ({
      rideId,
      sequenceNumber,
      bookingId,
      kind,
      addedDelaySeconds,
    }));
    await database.insertInto('waypoints').values(rows).execute();
    await updatePickupStatuses(transaction, rideId, nextWaypoint);
  }

  const { driverId } = await database
    .updateTable('rides')
    .set((builder) => ({
      version: builder('version', '+', 1),
      legStartedAt: isSameLeg ? undefined : now,
      endedAt: nextWaypoint ? null : now,
    }))
    .where('id', '=', rideId)
    .returning('driverId')
    .executeTakeFirstOrThrow();
  transaction.publishAfterCommit(rideChangedTopic, rideId, null);
  await markDriverChanged(transaction, driverId, { suggestedStopId: null });
}

/** Removes the driver's waypoints that match `isRemoved`, if there are any. The caller holds the campus lock. */
export async function removeWaypoints(
  transaction: TransactionContext,
  driverId: string,
  isRemoved: (waypoint: StoredWaypoint) => boolean,
): Promise<void> {
  const waypoints = await listDriverWaypoints(transaction.database, driverId);
  const removedWaypoint = waypoints.find(isRemoved);
  if (!removedWaypoint) return;

  const remainingWaypoints = waypoints.filter((waypoint) => !isRemoved(waypoint));
  await saveWaypoints(transaction, removedWaypoint.rideId, remainingWaypoints);
}
