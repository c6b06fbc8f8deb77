import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { lockWallet } from '../wallet-records/queries.ts';
import { findUsablePass, type PassTrip } from './queries.ts';

export async function reservePass(transaction: TransactionContext, bookingId: string, trip: PassTrip): Promise<void> {
  const { database } = transaction;
  const { userId, campusId, pickupAt } = trip;
  await lockWallet(database, userId);
  const pass = await findUsablePass(database, trip);
  if (!pass) {
    throw new ApiError(
      'PASS_UNAVAILABLE',
      `user ${userId} has no pass for campus ${campusId} at ${pickupAt.toISOString()}`,
    );
  }

  await database.insertInto('passReservations').values({ bookingId, userId, passId: pass.id }).execute();
  publishResourceChange(transaction, userId, 'passes');
}

/** Releases the reservation of `userId`, or of every payer if `userId` is omitted. */
export async function releasePasses(
  transaction: TransactionContext,
  { bookingId, userId }: { bookingId: string; userId?: string },
): Promise<void> {
  const reservations = await transaction.database
    .deleteFrom('passReservations')
    .where((builder) => builder.and({ bookingId, userId }))
    .where('consumedAt', 'is', null)
    .returning('userId')
    .execute();

  for (const reservation of reservations) publishResourceChange(transaction, reservation.userId, 'passes');
}

/** Returns false if the pass is not a bundle. */
async function addBundleRides(transaction: TransactionContext, passId: string, rideCount: number): Promise<boolean> {
  const bundle = await transaction.database
    .updateTable('passes')
    .set((builder) => ({ ridesLeft: builder('ridesLeft', '+', rideCount) }))
    .where('id', '=', passId)
    .where('kind', '=', 'bundle')
    .returning('userId')
    .executeTakeFirst();
  if (!bundle) return false;

  publishResourceChange(transaction, bundle.userId, 'passes');
  return true;
}

/** Decrements each bundle that the booking reserved. A replay does nothing. */
export async function consumePasses(transaction: TransactionContext, bookingId: string): Promise<void> {
  const reservations = await transaction.database
    .updateTable('passReservations')
    .set({ consumedAt: transaction.now })
    .where('bookingId', '=', bookingId)
    .where('consumedAt', 'is', null)
    .returning('passId')
    .execute();

  for (const { passId } of reservations) await addBundleRides(transaction, passId, -1);
}

/** Reverses `consumePasses` for one payer. Returns false if the payer used no bundle. */
export async function restoreBundleRide(
  transaction: TransactionContext,
  { bookingId, userId }: { bookingId: string; userId: string },
): Promise<boolean> {
  const reservation = await transaction.database
    .deleteFrom('passReservations')
    .where((builder) => builder.and({ bookingId, userId }))
    .where('consumedAt', 'is not', null)
    .returning('passId')
    .executeTakeFirst();
  return reservation ? addBundleRides(transaction, reservation.passId, 1) : false;
}
