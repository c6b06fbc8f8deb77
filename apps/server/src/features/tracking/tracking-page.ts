import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import type { RideView } from '@campus-ride/domain/rides/schemas';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { getInitials } from '@campus-ride/domain/text/get-initials';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getUser } from '../auth/queries.ts';
import { getCampus } from '../campuses/get-campus.ts';
import { findBookingCar, type CarDetails } from '../rides/find-booking-car.ts';
import { buildRideView, findRideViewSource } from '../rides/ride-view.ts';
import { describeProgress, type RideProgress } from './describe-progress.ts';
import { findCarAppearance } from './find-car-appearance.ts';
import type { TrackedBooking } from './find-tracked-booking.ts';
import { buildMapView, type MapMarker, type MapView } from './map-view.ts';
import { buildRideCheckView, type RideCheckView } from './ride-check-view.ts';

const STALE_POSITION_AGE_MS = 30 * SECOND_MS;

/** The values of the `tracking-details` template. */
export interface RideDetailsView {
  car: (CarDetails & { initials: string; photoPath?: string }) | null;
  trip: { pickupName: string; dropOffName: string } | null;
}

interface TrackingPage extends RideProgress, RideDetailsView {
  passengerName: string;
  /** Null once the booking has ended. */
  map: MapView | null;
  /** Set when the car's position is stale. */
  lastSeenTime: string | null;
  rideCheck: RideCheckView | undefined;
}

async function getMapView(
  context: CoreContext,
  booking: BookingRow,
  ride: RideView | null,
  carShapes: MapMarker['carShapes'],
): Promise<MapView> {
  const campus = await getCampus(context.database, booking.campusId);
  const pickup: MapMarker = { ...booking.pickup, kind: 'pickup' };
  const dropOff: MapMarker = { ...booking.dropOff, kind: 'dropOff' };
  if (!ride) return buildMapView(campus, [pickup, dropOff], decodePolyline(booking.routePolyline));

  const target = booking.status === 'onTrip' ? dropOff : pickup;
  return buildMapView(
    campus,
    [target, { ...ride.position, kind: 'car', carShapes }],
    decodePolyline(ride.routePolyline),
  );
}

export async function getTrackingPage(
  context: CoreContext,
  { link, booking, rideCheck }: TrackedBooking,
): Promise<TrackingPage> {
  const now = context.clock.now();
  const user = await getUser(context.database, link.userId);
  const car = await findBookingCar(context.database, booking);
  const appearance = await findCarAppearance(context.database, { link, booking });
  const rideSource = booking.rideId === null ? null : await findRideViewSource(context, booking.rideId, booking.id);
  const ride = rideSource && buildRideView(rideSource, now);
  const isStale = ride !== null && now.getTime() - Date.parse(ride.position.reportedAt) >= STALE_POSITION_AGE_MS;

  return {
    ...describeProgress({ booking, car, etaSeconds: ride && !isStale ? ride.etaSeconds : null, now }),
    passengerName: getFirstName(booking.guestName ?? user.name ?? 'Someone'),
    car: car && {
      ...car,
      driverName: getFirstName(car.driverName),
      initials: getInitials(car.driverName),
      photoPath: appearance?.photoPath,
    },
    trip: { pickupName: booking.pickup.name, dropOffName: booking.dropOff.name },
    map: booking.endedAt ? null : await getMapView(context, booking, ride, appearance?.carShapes),
    lastSeenTime: isStale ? formatTime(ride.position.reportedAt) : null,
    rideCheck: rideCheck && buildRideCheckView(rideCheck),
  };
}
