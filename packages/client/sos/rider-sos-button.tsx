import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import { formatPublicPinName } from '@campus-ride/domain/pins/pin-location';
import type { ReactElement } from 'react';
import { useCampus } from '../campuses/use-campus';
import type { SosSubject } from './alert-actions';
import { SosButton } from './sos-button';

interface RiderSosButtonProps {
  booking: Booking;
  carPosition?: CarPosition;
}

export function RiderSosButton({ booking, carPosition }: RiderSosButtonProps): ReactElement {
  const { stops } = useCampus();
  const { driver, pickup, dropOff } = booking;
  const subject: SosSubject = {
    actorType: 'rider',
    bookingId: booking.id,
    position: booking.status === 'onTrip' && carPosition ? carPosition : null,
    car: driver && { driverName: driver.name, vehicle: formatVehicle(driver.vehicle), plate: driver.vehicle.plate },
    trip: { pickupName: getPublicName(stops, pickup), dropOffName: getPublicName(stops, dropOff) },
  };
  return <SosButton subject={subject} />;
}

/** The booker's view names a saved pin by its private label. */
function getPublicName(stops: readonly Stop[], location: TripLocation): string {
  return location.kind === 'pin' ? formatPublicPinName(stops, location) : location.name;
}
