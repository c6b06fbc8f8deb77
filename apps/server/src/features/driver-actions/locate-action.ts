import { isNearWaypoint, MAX_ACTION_FIX_AGE_MS, type ActionReport } from '@campus-ride/domain/drivers/action-report';
import { isAccurateFix } from '@campus-ride/domain/drivers/is-accurate-fix';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { clampTime } from '@campus-ride/domain/time/clamp-time';
import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { appendRidePositions } from '../drivers/append-ride-positions.ts';
import { findDriverPosition } from '../drivers/position-queries.ts';
import { getCurrentRouter } from '../rides/get-current-router.ts';

export interface LocatedAction {
  performedAt: Date;
  /** Null without a usable fix. */
  position: Coordinates | null;
}

/** The device's clock can be wrong, so the time is kept between the booking's previous step and `now`. */
function getActionTime(booking: BookingRow, { isDeferred, performedAt }: ActionReport, now: Date): Date {
  if (!isDeferred || !performedAt) return now;

  const earliestTime = booking.pickedUpAt ?? booking.searchStartedAt ?? booking.createdAt;
  return clampTime(performedAt, { from: earliestTime, to: now });
}

/** The car's last reported position, if it is accurate and recent. */
export async function findCurrentPosition(
  { database, now }: TransactionContext,
  driverId: string,
): Promise<Coordinates | null> {
  const position = await findDriverPosition(database, driverId);
  return position?.isAccurate && position.recordedAt >= addMilliseconds(now, -MAX_ACTION_FIX_AGE_MS) ? position : null;
}

/** Establishes when and where an action happened. A position that the action carries joins the ride's history. */
export async function locateAction(
  transaction: TransactionContext,
  driverId: string,
  booking: BookingRow,
  report: ActionReport,
): Promise<LocatedAction> {
  const { position, isDeferred } = report;
  const performedAt = getActionTime(booking, report, transaction.now);

  if (position && isAccurateFix(position)) {
    await appendRidePositions(transaction.database, [{ ...position, driverId, recordedAt: performedAt }]);
    return { performedAt, position };
  }
  // The car has moved on since a deferred action.
  return { performedAt, position: isDeferred ? null : await findCurrentPosition(transaction, driverId) };
}

/** Measures from the waypoint's point on the road, since a stop or a pin can lie well away from it. */
export async function isAtWaypoint(
  transaction: TransactionContext,
  position: Coordinates,
  booking: BookingRow,
  kind: 'pickup' | 'dropOff',
): Promise<boolean> {
  const router = await getCurrentRouter(transaction, booking.campusId);
  return isNearWaypoint(position, router.snapToRoad(booking[kind]));
}
