import { ApiError } from '@campus-ride/domain/api/api-error';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { DriverRow } from '../../database/tables/drivers.ts';
import { getRoutingTime } from '../booking-records/booking-times.ts';
import { transitionBooking } from '../booking-records/transition-booking.ts';
import type { DriverSession } from '../drivers/duty-session.ts';
import { findDriverPosition } from '../drivers/position-queries.ts';
import { getDriver } from '../drivers/queries.ts';
import { resumeSearch, stopSearch } from '../offers/driver-search.ts';
import { offerWaitingBookings } from '../offers/offer-bookings.ts';
import { closeOffer, lockOffer } from '../offers/offers.ts';
import { applyAssignment } from '../ranking/assignment.ts';
import { createRideRequest, createVehicle } from '../ranking/fleet.ts';
import { getPlanningContext } from '../ranking/planning-context.ts';
import { rankAssignments } from '../ranking/rank-assignments.ts';
import { deleteOutdatedRemovals } from '../rides/booking-removals.ts';
import { notifyDriverAssigned } from '../rides/notify-riders.ts';
import { findActiveRide, listDriverWaypoints } from '../rides/queries.ts';
import { isSharingCar, type PlannedWaypoint } from '../rides/ride-plan.ts';
import { saveWaypoints } from '../rides/save-waypoints.ts';
import { startRide } from '../rides/start-ride.ts';
import { assertDutySession } from './assert-duty-session.ts';

/** The car has moved since the offer, so its plan is calculated again. Returns null if the booking no longer fits. */
async function planAssignment(
  transaction: TransactionContext,
  driver: DriverRow,
  booking: BookingRow,
): Promise<PlannedWaypoint[] | null> {
  const position = await findDriverPosition(transaction.database, driver.userId);
  if (!position || !driver.onDutySince) return null;

  const planning = await getPlanningContext(transaction, booking.campusId, getRoutingTime(booking, transaction.now));
  const waypoints = await listDriverWaypoints(transaction.database, driver.userId);
  const vehicle = createVehicle(planning, { ...position, seatCapacity: driver.seatCapacity }, waypoints);
  const request = createRideRequest(planning, booking);

  const [assignment] = rankAssignments(request, [vehicle], planning);
  return assignment ? applyAssignment(assignment, request, planning.router) : null;
}

async function assignBooking(
  transaction: TransactionContext,
  driver: DriverRow,
  booking: BookingRow,
  waypoints: PlannedWaypoint[],
): Promise<void> {
  const ride = (await findActiveRide(transaction.database, driver.userId)) ?? (await startRide(transaction, driver));
  const matchKind = isSharingCar(waypoints, booking.id) ? 'pooled' : 'ownCar';

  await stopSearch(transaction, booking.id);
  const matchedBooking = await transitionBooking(transaction, booking, {
    type: 'match',
    driverId: driver.userId,
    rideId: ride.id,
    matchKind,
  });
  await deleteOutdatedRemovals(transaction, driver.userId, booking.id);
  await notifyDriverAssigned(transaction, matchedBooking);
  await saveWaypoints(transaction, ride.id, waypoints);
}

export async function acceptOffer(
  context: CoreContext,
  { id: driverId, sessionId }: DriverSession,
  offerId: string,
): Promise<void> {
  const isAccepted = await runInTransaction(context, async (transaction) => {
    const { offer, booking } = await lockOffer(transaction, driverId, offerId);
    if (offer.status !== 'open' || offer.expiresAt <= transaction.now) return offer.status === 'accepted';

    const driver = await getDriver(transaction.database, driverId);
    assertDutySession(driver, sessionId);
    const waypoints = await planAssignment(transaction, driver, booking);
    await closeOffer(transaction, offer, waypoints ? 'accepted' : 'withdrawn');
    if (waypoints) await assignBooking(transaction, driver, booking, waypoints);
    else await resumeSearch(transaction, booking);

    await offerWaitingBookings(transaction, booking.campusId);
    return waypoints !== null;
  });

  // Thrown after the commit, so that an infeasible offer stays withdrawn.
  if (!isAccepted) throw new ApiError('OFFER_UNAVAILABLE', `offer ${offerId} is closed, expired or no longer feasible`);
}
