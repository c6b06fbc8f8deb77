import { isServiceOpen } from '@campus-ride/domain/service-calendar/opening-times';
import type { ServicePeriod } from '@campus-ride/domain/service-calendar/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { broadcastResourceChange } from '../../realtime/user-messages.ts';
import { selectBookingsAwaitingPickup } from '../booking-records/awaiting-pickup.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';

export async function listBookingsOutsideHours(
  database: Database,
  campusId: string,
  serviceHours: ServicePeriod[],
): Promise<BookingRow[]> {
  const bookings = await selectBookingsAwaitingPickup(database).where('campusId', '=', campusId).execute();
  return bookings.filter((booking) => !isServiceOpen({ serviceHours, closures: [] }, getPickupTime(booking)));
}

/** Cancels nothing. Returns the bookings that are outside the new hours, for which the operator must find a car. */
export async function setServiceHours(
  transaction: TransactionContext,
  campusId: string,
  serviceHours: ServicePeriod[],
): Promise<BookingRow[]> {
  const { database } = transaction;
  await lockCampus(database, campusId);
  await database
    .updateTable('campuses')
    .set({ serviceHours: JSON.stringify(serviceHours) })
    .where('id', '=', campusId)
    .execute();
  broadcastResourceChange(transaction, 'serviceCalendar');
  return listBookingsOutsideHours(database, campusId, serviceHours);
}

/** A null `pickupCapacity` selects the default. Existing bookings and routines are kept, even above the capacity. */
export async function setPickupCapacity(
  database: Database,
  campusId: string,
  pickupCapacity: number | null,
): Promise<void> {
  await database.updateTable('campuses').set({ pickupCapacity }).where('id', '=', campusId).execute();
}
