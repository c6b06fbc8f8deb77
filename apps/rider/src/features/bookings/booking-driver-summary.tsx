import type { Booking, BookingDriver } from '@campus-ride/domain/bookings/schemas';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { DriverSummary } from '@campus-ride/ui/components/trips/driver-summary';
import type { ReactElement } from 'react';
import { useDriverPhotoUrl } from './queries';

export function BookingDriverSummary({ booking, driver }: { booking: Booking; driver: BookingDriver }): ReactElement {
  const photoUrl = useDriverPhotoUrl(booking);

  return (
    <DriverSummary
      name={driver.name}
      rating={driver.averageRating}
      vehicle={formatVehicle(driver.vehicle)}
      plate={driver.vehicle.plate}
      colorName={driver.vehicle.color}
      photoUrl={photoUrl}
    />
  );
}
