import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { OfferRow } from '../../database/tables/dispatch.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';

export function findOpenOffer(
  database: Database,
  column: 'bookingId' | 'driverId',
  id: string,
): Promise<OfferRow | undefined> {
  return database
    .selectFrom('offers')
    .selectAll()
    .where(column, '=', id)
    .where('status', '=', 'open')
    .executeTakeFirst();
}

/** Takes the campus and booking locks, which guard the offer. */
export async function lockOffer(
  { database }: TransactionContext,
  driverId: string,
  offerId: string,
): Promise<{ offer: OfferRow; booking: BookingRow }> {
  const offerQuery = database
    .selectFrom('offers')
    .selectAll()
    .where('id', '=', offerId)
    .where('driverId', '=', driverId);
  const unlockedOffer = await offerQuery.executeTakeFirst();
  if (!unlockedOffer) throw new ApiError('NOT_FOUND', `driver ${driverId} has no offer ${offerId}`);

  const booking = await lockCampusAndBooking(database, unlockedOffer.bookingId);
  return { offer: await offerQuery.executeTakeFirstOrThrow(), booking };
}

export async function closeOffer(
  transaction: TransactionContext,
  offer: OfferRow,
  status: Exclude<OfferRow['status'], 'open'>,
): Promise<void> {
  await transaction.database.updateTable('offers').set({ status }).where('id', '=', offer.id).execute();
  const isAnswered = status === 'accepted' || status === 'declined';
  await markDriverChanged(transaction, offer.driverId, isAnswered ? { missedOfferCount: 0 } : {});
}
