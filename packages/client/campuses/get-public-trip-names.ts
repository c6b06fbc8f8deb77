import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { formatPublicPinName } from '@campus-ride/domain/pins/pin-location';

/** For text that another person reads. The booker's view of `booking` names a saved pin by its private label. */
export function getPublicTripNames(campus: Campus, booking: Booking): { pickupName: string; dropOffName: string } {
  // The rider may have changed campus since booking.
  const stops = campus.id === booking.campusId ? campus.stops : [];

  function getPublicName(location: TripLocation): string {
    return location.kind === 'pin' ? formatPublicPinName(stops, location) : location.name;
  }

  return { pickupName: getPublicName(booking.pickup), dropOffName: getPublicName(booking.dropOff) };
}
