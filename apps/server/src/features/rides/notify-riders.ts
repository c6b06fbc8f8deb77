import {
  DRIVER_STALL_ADVICE,
  formatDriverArrival,
  formatDriverStall,
} from '@campus-ride/domain/bookings/position-wording';
import { convertToSmsName } from '@campus-ride/domain/text/compose-sms';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { notifyPayers } from '../booking-records/notify-payers.ts';
import { findBookingCar } from './find-booking-car.ts';

/** The first name that GSM-7 can carry. The fallback is no phone number, because riders must not see a driver's. */
function formatSmsFirstName(fullName: string, fallbackName: string): string {
  const smsName = convertToSmsName(fullName);
  return smsName === null ? fallbackName : getFirstName(smsName);
}

async function getDriverWording(
  { database }: TransactionContext,
  booking: BookingRow,
): Promise<{ name: string; smsName: string; car: string }> {
  const car = await findBookingCar(database, booking);
  if (!car) throw new Error(`booking ${booking.id} has no rideId`);
  return {
    name: getFirstName(car.driverName),
    smsName: formatSmsFirstName(car.driverName, 'Your driver'),
    car: `${car.vehicle}, ${car.plate}`,
  };
}

export async function notifyDriverAssigned(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { name, car } = await getDriverWording(transaction, booking);
  const ride = booking.guestName ? `the ride for ${getFirstName(booking.guestName)}` : 'your ride';
  await notifyPayers(transaction, booking.id, {
    kind: 'driverAssigned',
    title: `${name} accepted ${ride}`,
    body: `${car}. Going to ${booking.dropOff.name}.`,
  });
}

export async function notifyDriverArriving(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { guestName, pickup, pickupCode } = booking;
  const { name, smsName, car } = await getDriverWording(transaction, booking);
  const action = guestName ? `Picking up ${getFirstName(guestName)}` : 'Meet';
  const smsAction = guestName ? `Picking up ${formatSmsFirstName(guestName, 'your guest')}` : 'Meet';
  await notifyPayers(transaction, booking.id, {
    kind: 'driverArriving',
    title: `${name} is on the way`,
    body: `${action} at ${pickup.name}. ${car}.`,
    smsText: `${smsName} is on the way. ${smsAction} at ${pickup.name}. ${car}. Pickup code: ${pickupCode}.`,
  });
}

export async function notifyDriverArrived(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { name, smsName, car } = await getDriverWording(transaction, booking);
  const body = `${booking.isArrivalVerified ? 'Waiting' : 'Look for the car'} at ${booking.pickup.name}. ${car}.`;
  await notifyPayers(transaction, booking.id, {
    kind: 'driverArrived',
    title: formatDriverArrival(name, booking),
    body,
    smsText: `${formatDriverArrival(smsName, booking)}. ${body} Pickup code: ${booking.pickupCode}.`,
  });
}

export async function notifyDriverStalled(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { name } = await getDriverWording(transaction, booking);
  await notifyPayers(transaction, booking.id, {
    kind: 'driverDelayed',
    title: formatDriverStall(name),
    body: DRIVER_STALL_ADVICE,
  });
}
