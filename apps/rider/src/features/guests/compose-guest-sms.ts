import { getPublicTripNames } from '@campus-ride/client/campuses/get-public-trip-names';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { Campus } from '@campus-ride/domain/campuses/schemas';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';

export function composeGuestSms(campus: Campus, booking: Booking): string {
  const { endedAt, driver, pickupCode, charge } = booking;
  const { pickupName, dropOffName } = getPublicTripNames(campus, booking);
  const subject = `Your Campus Ride from ${pickupName} to ${dropOffName}`;
  if (endedAt !== null) return `${subject} is off. Nothing to pay.`;

  const isCash = charge.remainderMethod === 'cash' || charge.isCashExpected;
  const sentences = [
    `${subject}.`,
    driver && `Driver: ${getFirstName(driver.name)}, ${formatVehicle(driver.vehicle)}, ${driver.vehicle.plate}.`,
    `Pickup code: ${pickupCode}.`,
    isCash ? `Pay the driver ${formatCedis(charge.amountDuePesewas)} in cash.` : 'Nothing to pay.',
  ];
  return sentences.filter(Boolean).join(' ');
}
