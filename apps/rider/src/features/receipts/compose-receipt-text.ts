import { formatEarlyDropOff } from '@campus-ride/domain/bookings/position-wording';
import type { Booking } from '@campus-ride/domain/bookings/schemas';
import type { TripLocation } from '@campus-ride/domain/campuses/trip-location';
import { formatVehicle } from '@campus-ride/domain/drivers/format-vehicle';
import { convertToCampusTime, formatTime } from '@campus-ride/domain/time/campus-time';
import { formatDriverName } from '../bookings/format-booking';
import { formatRefund } from './format-refund';
import { listFareRows } from './list-fare-rows';

function formatPaymentStatus({ status, amountDuePesewas, remainderMethod }: Booking['charge']): string | null {
  if (status === 'cashDue') return 'Cash, not yet confirmed by the driver';
  if (status === 'unpaid') return 'Not paid';
  if (status === 'waived') return 'Waived by the operator';
  if (status !== 'paid' || amountDuePesewas === 0) return null;
  return remainderMethod === 'cash' ? 'Paid in cash' : 'Paid from wallet';
}

function removePinLabel(location: TripLocation): TripLocation {
  return location.kind === 'pin' ? { ...location, name: 'a pinned location' } : location;
}

/** The text leaves the app, so it omits the wallet's balance and the private labels of pins. */
export function composeReceiptText(booking: Booking): string {
  const { charge, driver, dropOffOutcome } = booking;
  const dropOff = removePinLabel(booking.dropOff);
  const endTime = booking.endedAt ?? booking.createdAt;

  const lines = [
    'Campus Ride receipt',
    `${convertToCampusTime(endTime).format('ddd D MMM YYYY')}, ${formatTime(endTime)}`,
    `From: ${removePinLabel(booking.pickup).name}`,
    dropOffOutcome === 'early' ? formatEarlyDropOff({ ...booking, dropOff }) : `To: ${dropOff.name}`,
    driver && `Driver: ${formatDriverName(booking)}, ${formatVehicle(driver.vehicle)} ${driver.vehicle.plate}`.trim(),
    ...listFareRows(booking).map(({ label, value }) => `${label}: ${value}`),
    formatPaymentStatus(charge),
    formatRefund(charge),
  ];
  return lines.filter(Boolean).join('\n');
}
