import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import type { SosDetails, SosReport } from '@campus-ride/domain/sos/schemas';
import type { Database } from '../../database/schema.ts';
import type { UserRow } from '../../database/tables/auth.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getDriver } from '../drivers/queries.ts';
import { findBookingCar } from '../rides/find-booking-car.ts';
import { listDriverWaypoints } from '../rides/queries.ts';
import { findRiderBooking } from './find-rider-booking.ts';

interface RideDetails extends Pick<SosDetails, 'car' | 'trip'> {
  campusId: string;
  bookingId: string | null;
}

/** The booking of a rider in the car, or else of the next pickup. It identifies the passenger to the operator. */
async function findCurrentBookingId(database: Database, driverId: string): Promise<string | null> {
  const waypoints = await listDriverWaypoints(database, driverId);
  const waitingBookingIds = waypoints.filter(({ kind }) => kind === 'pickup').map(({ bookingId }) => bookingId);
  const waypoint = waypoints.find(({ bookingId }) => !waitingBookingIds.includes(bookingId)) ?? waypoints[0];
  return waypoint?.bookingId ?? null;
}

async function getDriverRideDetails(database: Database, actor: UserRow): Promise<RideDetails> {
  const { campusId, vehicleColor: color, vehicleModel: model, plate } = await getDriver(database, actor.id);
  const car = { driverName: actor.name ?? 'Driver', vehicle: formatVehicle({ color, model }), plate };
  return { campusId, bookingId: await findCurrentBookingId(database, actor.id), car, trip: null };
}

async function getBookingRideDetails(database: Database, booking: BookingRow): Promise<RideDetails> {
  const trip = { pickupName: booking.pickup.name, dropOffName: booking.dropOff.name };
  return { campusId: booking.campusId, bookingId: booking.id, car: await findBookingCar(database, booking), trip };
}

/** A `bookingId` that is not the actor's is ignored, so that a stale id on the device cannot block an alert. */
export async function getRideDetails(
  database: Database,
  actor: UserRow,
  { actorType, bookingId }: SosReport,
): Promise<RideDetails> {
  if (actorType === 'driver') return getDriverRideDetails(database, actor);
  const booking = await findRiderBooking(database, { actorType, actorId: actor.id, bookingId });
  if (booking) return getBookingRideDetails(database, booking);

  if (actor.campusId === null) throw new ApiError('PROFILE_INCOMPLETE', `user ${actor.id} has no campusId`);
  return { campusId: actor.campusId, bookingId: null, car: null, trip: null };
}
