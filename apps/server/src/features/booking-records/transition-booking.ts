import { ApiError } from '@campus-ride/domain/api/api-error';
import { getNextStatus, type BookingEventType } from '@campus-ride/domain/bookings/booking-machine';
import type { CancellationReason, MatchKind } from '@campus-ride/domain/bookings/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { endBookingCalls } from '../call-records/end-calls.ts';
import { buildCarPosition, findDriverPosition } from '../drivers/position-queries.ts';
import { voidCharges } from './charges.ts';
import { sendGuestSmsJob } from './job-definitions.ts';
import { updateBooking, type BookingChanges } from './update-booking.ts';

/** When and where the driver let the rider out, which can be long before the server hears of it. */
export type DropOffDetails = Pick<BookingChanges, 'endedAt' | 'endPosition' | 'dropOffOutcome' | 'endLocationText'>;

type BookingEvent =
  | { type: 'match'; driverId: string; rideId: string; matchKind: MatchKind }
  | { type: 'cancel' | 'abort'; reason: CancellationReason }
  | { type: 'complete'; dropOff?: DropOffDetails }
  | { type: 'approach' | 'defer' | 'rematch' | 'pickUp' | 'expireSearch' };

const UNASSIGNED_COLUMNS: BookingChanges = {
  driverId: null,
  rideId: null,
  matchKind: null,
  stallStatus: null,
  arrivedAt: null,
  isArrivalVerified: false,
  noShowAllowedAt: null,
};

function buildChanges(booking: BookingRow, event: BookingEvent, now: Date): BookingChanges {
  switch (event.type) {
    case 'match':
      return { driverId: event.driverId, rideId: event.rideId, matchKind: event.matchKind };
    case 'rematch':
      return { ...UNASSIGNED_COLUMNS, rematchCount: booking.rematchCount + 1 };
    case 'pickUp':
      return { pickedUpAt: now, stallStatus: null };
    case 'cancel':
    case 'abort':
      return { endedAt: now, cancellationReason: event.reason, isAwaitingGroup: false, lateRiderIds: [] };
    case 'complete':
      return { endedAt: now, ...event.dropOff };
    case 'expireSearch':
      return { endedAt: now };
    case 'approach':
    case 'defer':
      return {};
  }
}

async function findEndPosition(database: Database, { status, driverId }: BookingRow): Promise<string | null> {
  // Every event in `onTrip` ends the trip.
  if (status !== 'onTrip' || driverId === null) return null;

  const position = await findDriverPosition(database, driverId);
  return position ? JSON.stringify(buildCarPosition(position)) : null;
}

/** `booking` is the row after the event. */
export async function appendBookingEvent(
  transaction: TransactionContext,
  booking: BookingRow,
  type: BookingEventType | 'create',
): Promise<void> {
  await transaction.database
    .insertInto('bookingEvents')
    .values({
      bookingId: booking.id,
      type,
      status: booking.status,
      driverId: booking.driverId,
      createdAt: transaction.now,
    })
    .execute();
}

/** `lockedBooking` must be the current row, read under `lockCampusAndBooking`. */
export async function transitionBooking(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  event: BookingEvent,
): Promise<BookingRow> {
  const bookingId = lockedBooking.id;
  const status = getNextStatus(lockedBooking.status, event.type);
  if (status === null) {
    throw new ApiError(
      'BOOKING_STATUS_CONFLICT',
      `booking ${bookingId} cannot ${event.type} in status ${lockedBooking.status}`,
    );
  }

  const changes = buildChanges(lockedBooking, event, transaction.now);
  const endPosition = await findEndPosition(transaction.database, lockedBooking);
  const booking = await updateBooking(transaction, bookingId, { endPosition, ...changes, status });
  await appendBookingEvent(transaction, booking, event.type);

  const hasEndedWithoutRide = status === 'cancelled' || status === 'noDriver';
  if (hasEndedWithoutRide) await voidCharges(transaction, bookingId);
  if (booking.guestPhone !== null && (event.type === 'match' || hasEndedWithoutRide)) {
    await transaction.enqueueJob(sendGuestSmsJob, { bookingId });
  }
  if (lockedBooking.driverId !== null && (event.type === 'rematch' || booking.endedAt !== null)) {
    await endBookingCalls(transaction, bookingId);
  }
  if (booking.endedAt !== null && booking.routineId !== null) {
    publishResourceChange(transaction, booking.riderId, 'routines');
  }
  return booking;
}
