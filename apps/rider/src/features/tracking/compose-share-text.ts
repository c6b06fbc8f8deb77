import type { Booking } from '@campus-ride/domain/bookings/schemas';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';

/** Names no stop, because the booker's view of a saved pin holds its private label. */
export function composeShareText({ guest, driver }: Booking, trackingUrl: string | null): string {
  const sentences = [
    guest ? `${getFirstName(guest.name)} is taking a Campus Ride.` : 'I’m taking a Campus Ride.',
    driver && `Driver: ${getFirstName(driver.name)}, ${formatVehicle(driver.vehicle)}, ${driver.vehicle.plate}.`,
    trackingUrl && `Follow the ride: ${trackingUrl}`,
  ];
  return sentences.filter(Boolean).join(' ');
}
