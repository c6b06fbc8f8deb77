import type { Database } from '../../database/schema.ts';
import { getBooking, listPayerIds } from '../booking-records/queries.ts';
import { addIncidentDriver, addIncidentPerson, addIncidentRider } from './incident-people.ts';

/** Copies the booking's trip, people and car into the incident. A repeat adds what is new. */
export async function recordIncidentRide(database: Database, incidentId: string, bookingId: string): Promise<void> {
  const { pickup, dropOff, guestName, guestPhone, rideId, endedAt } = await getBooking(database, bookingId);
  const trip = JSON.stringify({ pickupName: pickup.name, dropOffName: dropOff.name });
  await database
    .updateTable('incidents')
    .set({ bookingId, trip, isRecordingRide: endedAt === null })
    .where('id', '=', incidentId)
    .execute();

  for (const userId of await listPayerIds(database, bookingId)) await addIncidentRider(database, incidentId, userId);
  if (guestPhone !== null) {
    await addIncidentPerson(database, incidentId, { role: 'guest', name: guestName, phone: guestPhone });
  }
  if (rideId === null) return;

  const ride = await database.selectFrom('rides').selectAll().where('id', '=', rideId).executeTakeFirstOrThrow();
  await addIncidentDriver(database, incidentId, ride.driverId, ride);
}
