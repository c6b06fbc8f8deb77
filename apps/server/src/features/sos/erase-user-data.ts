import type { SosDetails } from '@campus-ride/domain/sos/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import { findEventCar } from './find-event-car.ts';
import { lockSosActor } from './lock-sos-actor.ts';

const ERASED_DETAILS: SosDetails = { locationName: null, car: null, trip: null, riderNames: [] };

/** A driver must not be able to remove their car from a rider's SOS by deleting their account. */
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

/** Ends the user's links. The incidents keep their own copies for the operator. */
export async function eraseSosDetails({ database }: TransactionContext, userId: string): Promise<void> {
  await lockSosActor(database, userId);
  await saveCarSnapshots(database, userId);
  await database
    .updateTable('sosEvents')
    .set({
      position: null,
      details: JSON.stringify(ERASED_DETAILS),
      contactName: null,
      contactPhone: null,
      isContactSmsDeferred: false,
      linkToken: null,
    })
    .where('actorId', '=', userId)
    .execute();
}
