import { ApiError } from '@campus-ride/domain/api/api-error';
import type { DropOffReport } from '@campus-ride/domain/bookings/driver-endpoints';
import type { DropOffOutcome } from '@campus-ride/domain/bookings/schemas';
import { MAX_WAYPOINT_DISTANCE_METERS } from '@campus-ride/domain/drivers/action-report';
import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import { describeRelativePosition } from '@campus-ride/domain/rides/describe-relative-position';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { DropOffDetails } from '../booking-records/transition-booking.ts';
import { completeLockedBooking } from '../bookings/complete-booking.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { buildCarPosition } from '../drivers/position-queries.ts';
import { openRideCheck } from '../ride-checks/open-ride-check.ts';
import { findRidePosition } from '../rides/position-history.ts';
import { isAtWaypoint, locateAction, type LocatedAction } from './locate-action.ts';
import { lockAssignedBooking } from './lock-assigned-booking.ts';

async function getDropOffOutcome(
  transaction: TransactionContext,
  booking: BookingRow,
  { position }: LocatedAction,
  { isRequestedByRider }: DropOffReport,
): Promise<DropOffOutcome> {
  if (!position) return isRequestedByRider ? 'early' : 'unverified';
  return (await isAtWaypoint(transaction, position, booking, 'dropOff')) ? 'atDestination' : 'early';
}

/** The car's last known position with the rider in it. */
async function findEndPosition(
  { database }: TransactionContext,
  { rideId }: BookingRow,
  { position, performedAt }: LocatedAction,
): Promise<CarPosition | null> {
  if (position) return buildCarPosition({ headingDegrees: null, ...position, reportedAt: performedAt });

  const lastPosition = rideId === null ? undefined : await findRidePosition(database, rideId, performedAt);
  if (!lastPosition) return null;
  return buildCarPosition({ ...lastPosition, headingDegrees: null, reportedAt: lastPosition.recordedAt });
}

async function getDropOffDetails(
  transaction: TransactionContext,
  booking: BookingRow,
  action: LocatedAction,
  dropOffOutcome: DropOffOutcome,
): Promise<DropOffDetails> {
  const endPosition = await findEndPosition(transaction, booking, action);
  const details = {
    dropOffOutcome,
    endedAt: action.performedAt,
    endPosition: endPosition && JSON.stringify(endPosition),
  };
  if (dropOffOutcome !== 'early' || !action.position) return details;

  const { stops } = await getCampus(transaction.database, booking.campusId);
  return { ...details, endLocationText: describeRelativePosition(stops, action.position) };
}

export async function dropOffRider(
  transaction: TransactionContext,
  driverId: string,
  bookingId: string,
  report: DropOffReport,
): Promise<void> {
  const booking = await lockAssignedBooking(transaction, driverId, bookingId);
  if (booking.endedAt !== null) return;

  const action = await locateAction(transaction, driverId, booking, report);
  const outcome = await getDropOffOutcome(transaction, booking, action, report);
  // A deferred drop-off has already happened. Refusing it would lose its fare and leave the rider aboard.
  const needsConfirmation = outcome === 'early' && !report.isRequestedByRider && !report.isDeferred;
  if (needsConfirmation && booking.status === 'onTrip') {
    throw new ApiError(
      'DROP_OFF_TOO_FAR',
      `isRequestedByRider must be true over ${MAX_WAYPOINT_DISTANCE_METERS} m from the drop-off of booking ${bookingId}`,
    );
  }

  const details = await getDropOffDetails(transaction, booking, action, outcome);
  await completeLockedBooking(transaction, booking, report.cashChargeIds, details);

  // A drop-off that was queued before an upgrade never has a time or a position, so it opens no ride check.
  const isUndated = report.isDeferred && !report.performedAt;
  if (outcome === 'early') await openRideCheck(transaction, booking, 'earlyDropOff');
  if (outcome === 'unverified' && !isUndated) await openRideCheck(transaction, booking, 'unverifiedDropOff');
}
