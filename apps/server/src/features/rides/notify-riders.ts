import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { listPayerIds } from '../bookings/queries.ts';
import { notifyUser, type NotificationContent } from '../notifications/notify-user.ts';

export async function notifyPayers(
  transaction: TransactionContext,
  bookingId: string,
  content: Omit<NotificationContent, 'target'>,
): Promise<void> {
  for (const payerId of await listPayerIds(transaction.database, bookingId)) {
    await notifyUser(transaction, payerId, { ...content, target: { type: 'booking', id: bookingId } });
  }
}

async function describeDriver(
  { database }: TransactionContext,
  booking: BookingRow,
): Promise<{ name: string; car: string }> {
  const { name, vehicleColor, vehicleModel, plate } = await database
    .selectFrom('rides')
    .innerJoin('users', 'users.id', 'rides.driverId')
    .select(['name', 'vehicleColor', 'vehicleModel', 'plate'])
    .where('rides.id', '=', booking.rideId)
    .executeTakeFirstOrThrow();
  return { name: name ? getFirstName(name) : 'Your driver', car: `${vehicleColor} ${vehicleModel}, ${plate}` };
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
  await notifyPayers(transaction, booking.id, {
    kind: 'driverArriving',
    title: `${name} is on the way`,
    body: `Meet at ${booking.pickup.name}. ${car}.`,
  });
}

export async function notifyDriverArrived(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { name, car } = await describeDriver(transaction, booking);
  await notifyPayers(transaction, booking.id, {
    kind: 'driverArrived',
    title: `${name} has arrived`,
    body: `Waiting at ${booking.pickup.name}. ${car}.`,
  });
}
