import { sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';

export async function eraseRidePlates(transaction: TransactionContext, userId: string): Promise<void> {
  await transaction.database.updateTable('rides').set({ plate: '' }).where('driverId', '=', userId).execute();
}

/** Erases the history of each ride that the user drove, and the part of a ride's history that shows a trip they booked. */
export async function eraseRidePositions({ database }: TransactionContext, userId: string): Promise<void> {
  await database
    .deleteFrom('ridePositions')
    .where('rideId', 'in', database.selectFrom('rides').select('id').where('driverId', '=', userId))
    .execute();

  // The car stands at each end of the trip for a moment before and after it.
  const tripStart = sql<Date>`coalesce(arrived_at, picked_up_at) - interval '1 minute'`;
  const tripEnd = sql<Date>`ended_at + interval '1 minute'`;
  await database
    .deleteFrom('ridePositions')
    .using('bookings')
    .whereRef('bookings.rideId', '=', 'ridePositions.rideId')
    .where('riderId', '=', userId)
    .where((builder) => builder.between('recordedAt', tripStart, tripEnd))
    .execute();
}
