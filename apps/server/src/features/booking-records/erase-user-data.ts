import { ERASED_LOCATION } from '@campus-ride/domain/campuses/erased-location';
import { sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';

/** A group's trip between listed stops stays in the history of its other members. Amounts stay for the ledger. */
export async function eraseBookings({ database }: TransactionContext, userId: string): Promise<void> {
  await database.deleteFrom('problemReports').where('userId', '=', userId).execute();

  const hasOwnPin = sql<boolean>`(rider_id = ${userId} and 'pin' in (pickup ->> 'kind', drop_off ->> 'kind'))`;
  const hasNoOtherPayer = sql<boolean>`not exists (
    select from booking_charges join users on users.id = user_id
    where booking_id = bookings.id and user_id <> ${userId} and deleted_at is null
  )`;
  await database
    .updateTable('bookings')
    .set((builder) => ({
      pickup: JSON.stringify(ERASED_LOCATION),
      pickupLabel: null,
      dropOff: JSON.stringify(ERASED_LOCATION),
      dropOffLabel: null,
      routePolyline: '',
      endPosition: null,
      endLocationText: null,
      // Dispatch samples recent pickups by this column.
      searchStartedAt: null,
      guestName: null,
      guestPhone: null,
      version: builder('version', '+', 1),
    }))
    .where('id', 'in', (builder) =>
      builder.selectFrom('bookingCharges').select('bookingId').where('userId', '=', userId),
    )
    .where((builder) => builder.or([hasOwnPin, hasNoOtherPayer]))
    .execute();
}
