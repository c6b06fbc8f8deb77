import type { SosDetails } from '@campus-ride/domain/sos/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { findEventCar } from './find-event-car.ts';

const ERASED_DETAILS: SosDetails = { locationName: null, car: null, trip: null };

/** A driver must not be able to remove their car from a rider's alert by deleting their account. */
async function saveCarSnapshots(database: Database, driverId: string): Promise<void> {
  const events = await database
    .selectFrom('sosEvents')
    .innerJoin('bookings', 'bookings.id', 'sosEvents.bookingId')
    .selectAll('sosEvents')
    .where('bookings.driverId', '=', driverId)
    .where('linkToken', 'is not', null)
    .execute();

  for (const event of events) {
    const details = JSON.stringify({ ...event.details, car: await findEventCar(database, event) });
    await database.updateTable('sosEvents').set({ details }).where('id', '=', event.id).execute();
  }
}

/** The time of each alert stays in the operator's log. */
export async function eraseSosDetails({ database }: TransactionContext, userId: string): Promise<void> {
  await saveCarSnapshots(database, userId);
  await database
    .updateTable('sosEvents')
    .set({
      position: null,
      details: JSON.stringify(ERASED_DETAILS),
      contactName: null,
      contactPhone: null,
      linkToken: null,
    })
    .where('actorId', '=', userId)
    .execute();
}
