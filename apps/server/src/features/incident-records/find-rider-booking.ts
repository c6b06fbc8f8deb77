import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import type { SosEventRow } from '../../database/tables/sos.ts';
import { getBooking, listPayerIds } from '../booking-records/queries.ts';

/** Returns null unless the actor is currently a rider of the booking. A group member can withdraw after an SOS. */
export async function findRiderBooking(
  database: Database,
  { actorType, actorId, bookingId }: Pick<SosEventRow, 'actorType' | 'actorId' | 'bookingId'>,
): Promise<BookingRow | null> {
  if (actorType !== 'rider' || bookingId === null) return null;

  const payerIds = await listPayerIds(database, bookingId);
  return payerIds.includes(actorId) ? getBooking(database, bookingId) : null;
}
