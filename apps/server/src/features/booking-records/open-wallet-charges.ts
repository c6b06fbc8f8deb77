import type { NotNull } from 'kysely';
import type { Database } from '../../database/schema.ts';

/** The total, in pesewas, of the user's open charges whose discount the wallet earned. */
export async function sumReservedFares(database: Database, userId: string): Promise<number> {
  const reservedCharges = await database
    .selectFrom('bookingCharges')
    .innerJoin('bookings', 'bookings.id', 'bookingCharges.bookingId')
    .select('amountDuePesewas')
    .where('userId', '=', userId)
    .where('closedAt', 'is', null)
    .where('discountKind', '=', 'wallet')
    .execute();
  return reservedCharges.reduce((sum, charge) => sum + charge.amountDuePesewas, 0);
}

/** The drivers who are assigned to a booking that the user pays for by wallet. */
export async function listWalletRideDriverIds(database: Database, userId: string): Promise<string[]> {
  const assignments = await database
    .selectFrom('bookingCharges')
    .innerJoin('bookings', 'bookings.id', 'bookingCharges.bookingId')
    .select('driverId')
    .where('userId', '=', userId)
    .where('closedAt', 'is', null)
    .where('remainderMethod', '=', 'wallet')
    .where('bookings.status', 'in', ['matched', 'driverArriving', 'onTrip'])
    .$narrowType<{ driverId: NotNull }>()
    .execute();
  return assignments.map(({ driverId }) => driverId);
}
