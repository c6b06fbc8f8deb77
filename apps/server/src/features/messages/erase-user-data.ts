import type { TransactionContext } from '../../database/run-in-transaction.ts';

/** Also erases the messages that the user received as a booker or a driver, which can name or locate them. */
export async function eraseMessages({ database }: TransactionContext, userId: string): Promise<void> {
  const deletion = database.deleteFrom('bookingMessages');
  await deletion.where('senderId', '=', userId).execute();
  await deletion
    .where('bookingId', 'in', database.selectFrom('bookings').select('id').where('riderId', '=', userId))
    .execute();
  await deletion
    .where('rideId', 'in', database.selectFrom('rides').select('id').where('driverId', '=', userId))
    .execute();
}
