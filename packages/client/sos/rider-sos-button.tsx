import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import type { ReactElement } from 'react';
import { getPublicTripNames } from '../campuses/get-public-trip-names';
import { useCampus } from '../campuses/use-campus';
import type { SosSubject } from './raise-sos';
import { SosButton } from './sos-button';

interface RiderSosButtonProps {
  booking: Booking;
  /** A function, so that a position update does not re-render the button. */
  getCarPosition?: () => CarPosition | null;
}

export function RiderSosButton({ booking, getCarPosition }: RiderSosButtonProps): ReactElement {
  const campus = useCampus();
  const { driver } = booking;

  function getSubject(): SosSubject {
    return {
      actorType: 'rider',
      bookingId: booking.id,
      position: booking.status === 'onTrip' && getCarPosition ? getCarPosition() : null,
      car: driver && { driverName: driver.name, vehicle: formatVehicle(driver.vehicle), plate: driver.vehicle.plate },
      trip: getPublicTripNames(campus, booking),
    };
  }

  return <SosButton getSubject={getSubject} />;
}
