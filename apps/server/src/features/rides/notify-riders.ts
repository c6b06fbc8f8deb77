import {
  DRIVER_STALL_ADVICE,
  formatDriverArrival,
  formatDriverStall,
} from '@campus-ride/domain/bookings/position-wording';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { notifyPayers } from '../booking-records/notify-payers.ts';
import { findBookingCar } from './find-booking-car.ts';

async function describeDriver(
  { database }: TransactionContext,
  booking: BookingRow,
): Promise<{ name: string; car: string }> {
  const car = await findBookingCar(database, booking);
  if (!car) throw new Error(`booking ${booking.id} has no rideId`);
  return { name: getFirstName(car.driverName), car: `${car.vehicle}, ${car.plate}` };
}

export async function notifyDriverAssigned(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { name, car } = await describeDriver(transaction, booking);
  const ride = booking.guestName ? `the ride for ${getFirstName(booking.guestName)}` : 'your ride';
  await notifyPayers(transaction, booking.id, {
    kind: 'driverAssigned',
    title: `${name} accepted ${ride}`,
    body: `${car}. Going to ${booking.dropOff.name}.`,
  });
}

export async function notifyDriverArriving(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { name, car } = await describeDriver(transaction, booking);
  const action = booking.guestName ? `Picking up ${getFirstName(booking.guestName)}` : 'Meet';
  await notifyPayers(transaction, booking.id, {
    kind: 'driverArriving',
    title: `${name} is on the way`,
    body: `${action} at ${booking.pickup.name}. ${car}.`,
    smsDetail: `Pickup code: ${booking.pickupCode}.`,
  });
}

export async function notifyDriverArrived(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { name, car } = await describeDriver(transaction, booking);
  await notifyPayers(transaction, booking.id, {
    kind: 'driverArrived',
    title: formatDriverArrival(name, booking),
    body: `${booking.isArrivalVerified ? 'Waiting' : 'Look for the car'} at ${booking.pickup.name}. ${car}.`,
    smsDetail: `Pickup code: ${booking.pickupCode}.`,
  });
}

export async function notifyDriverStalled(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { name } = await describeDriver(transaction, booking);
  await notifyPayers(transaction, booking.id, {
    kind: 'driverDelayed',
    title: formatDriverStall(name),
    body: DRIVER_STALL_ADVICE,
  });
}
