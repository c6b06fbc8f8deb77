import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import type { Profile } from '@campus-ride/domain/profile/schemas';
import type { SosDetails, SosReport } from '@campus-ride/domain/sos/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { passengerNameSelection } from '../booking-records/queries.ts';
import { getDriver } from '../drivers/queries.ts';
import { findRiderBooking } from '../incident-records/find-rider-booking.ts';
import { findBookingCar } from '../rides/find-booking-car.ts';
import { listDriverWaypoints } from '../rides/queries.ts';

export interface RideDetails extends Omit<SosDetails, 'locationName'> {
  campusId: string;
  /** For a driver, the booking of a rider in the car, or else of the next pickup. */
  bookingId: string | null;
  /** The bookings whose riders are in a driver's car. Empty for a rider. */
  carriedBookings: BookingRow[];
}

const NO_RIDE = { bookingId: null, carriedBookings: [], riderNames: [], car: null, trip: null };

function listCarriedBookings(database: Database, rideId: string): Promise<(BookingRow & { passengerName: string })[]> {
  return database
    .selectFrom('bookings')
    .innerJoin('users', 'users.id', 'bookings.riderId')
    .selectAll('bookings')
    .select(passengerNameSelection)
    .where('rideId', '=', rideId)
    .where('status', '=', 'onTrip')
    .orderBy('pickedUpAt')
    .execute();
}

async function getDriverRideDetails(database: Database, actor: Profile): Promise<RideDetails> {
  const { campusId, vehicleColor: color, vehicleModel: model, plate } = await getDriver(database, actor.id);
  const car = { driverName: actor.name ?? 'Driver', vehicle: formatVehicle({ color, model }), plate };
  const [nextWaypoint] = await listDriverWaypoints(database, actor.id);
  if (!nextWaypoint) return { ...NO_RIDE, campusId, car };

  const carriedBookings = await listCarriedBookings(database, nextWaypoint.rideId);
  const bookingId = carriedBookings[0]?.id ?? nextWaypoint.bookingId;
  const riderNames = carriedBookings.map(({ passengerName }) => getFirstName(passengerName));
  return { campusId, bookingId, carriedBookings, riderNames, car, trip: null };
}

async function getBookingRideDetails(database: Database, booking: BookingRow): Promise<RideDetails> {
  const trip = { pickupName: booking.pickup.name, dropOffName: booking.dropOff.name };
  const car = await findBookingCar(database, booking);
  return { ...NO_RIDE, campusId: booking.campusId, bookingId: booking.id, car, trip };
}

/** A `bookingId` that is not the actor's is ignored, so that a stale id on the device cannot block an SOS. */
export async function getRideDetails(
  database: Database,
  actor: Profile,
  { actorType, bookingId }: SosReport,
): Promise<RideDetails> {
  if (actorType === 'driver') return getDriverRideDetails(database, actor);
  const booking = await findRiderBooking(database, { actorType, actorId: actor.id, bookingId });
  if (booking) return getBookingRideDetails(database, booking);

  if (actor.campusId === null) throw new ApiError('PROFILE_INCOMPLETE', `user ${actor.id} has no campusId`);
  return { ...NO_RIDE, campusId: actor.campusId };
}
