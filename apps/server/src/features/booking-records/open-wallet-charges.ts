import { allocateBalance } from '@campus-ride/domain/wallet/allocate-balance';
import type { OpenWalletCharge } from '@campus-ride/domain/wallet/schemas';
import type { Database } from '../../database/schema.ts';
import { getWalletBalance } from '../wallet-records/queries.ts';
import { getPickupTime } from './booking-times.ts';

/** Oldest booking first. */
export async function listOpenWalletCharges(database: Database, userId: string): Promise<OpenWalletCharge[]> {
  const rows = await database
    .selectFrom('bookingCharges')
    .innerJoin('bookings', 'bookings.id', 'bookingCharges.bookingId')
    .select(['bookingId', 'amountDuePesewas', 'isCashExpected'])
    .select(['discountKind', 'scheduledFor', 'bookings.createdAt', 'dropOff', 'guestName'])
    .where('userId', '=', userId)
    .where('closedAt', 'is', null)
    .where('remainderMethod', '=', 'wallet')
    .where('amountDuePesewas', '>', 0)
    .orderBy('bookings.createdAt')
    .orderBy('bookingId')
    .execute();

  return rows.map((row) => ({
    bookingId: row.bookingId,
    amountDuePesewas: row.amountDuePesewas,
    pickupAt: getPickupTime(row).toISOString(),
    isReserved: row.discountKind === 'wallet',
    isCashExpected: row.isCashExpected,
    destinationName: row.dropOff.name,
    guestName: row.guestName,
  }));
}

/** The user's open wallet bookings that the balance does not cover. Settlement and every forecast of it use this. */
export async function listUnfundedBookingIds(database: Database, userId: string): Promise<string[]> {
  const charges = await listOpenWalletCharges(database, userId);
  const { unfundedCharges } = allocateBalance(await getWalletBalance(database, userId), charges);
  return unfundedCharges.map((charge) => charge.bookingId);
}
