import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { Stop } from '@campus-ride/domain/campuses/schemas';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import { formatPublicPinName } from '@campus-ride/domain/pins/pin-location';
import type { ReactElement } from 'react';
import { useCampus } from '../campuses/use-campus';
import type { SosSubject } from './raise-sos';
import { SosButton } from './sos-button';

interface RiderSosButtonProps {
  booking: Booking;
  /** A function, so that a position update does not re-render the button. */
  getCarPosition?: () => CarPosition | null;
}

export function RiderSosButton({ booking, getCarPosition }: RiderSosButtonProps): ReactElement {
  const { stops } = useCampus();
  const { driver, pickup, dropOff } = booking;

  function getSubject(): SosSubject {
    return {
      actorType: 'rider',
      bookingId: booking.id,
      position: booking.status === 'onTrip' && getCarPosition ? getCarPosition() : null,
      car: driver && { driverName: driver.name, vehicle: formatVehicle(driver.vehicle), plate: driver.vehicle.plate },
      trip: { pickupName: getPublicName(stops, pickup), dropOffName: getPublicName(stops, dropOff) },
    };
  }

  return <SosButton getSubject={getSubject} />;
}

/** The booker's view names a saved pin by its private label. */
function getPublicName(stops: readonly Stop[], location: TripLocation): string {
  return location.kind === 'pin' ? formatPublicPinName(stops, location) : location.name;
}
