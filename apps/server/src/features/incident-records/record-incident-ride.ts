import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getBooking, listPayerIds } from '../booking-records/queries.ts';
import { findDriverPosition } from '../drivers/position-queries.ts';
import { listRidePositions } from '../rides/position-history.ts';
import { addIncidentMessages } from './incident-messages.ts';
import { addIncidentDriver, addIncidentPerson, addIncidentUser } from './incident-people.ts';
import { addIncidentPositions, type TimedPosition } from './incident-positions.ts';

/** The car's positions up to the end of `booking`. They can repeat. */
export async function listCarPositions(
  database: Database,
  booking: Pick<BookingRow, 'rideId' | 'driverId' | 'endedAt' | 'endPosition'>,
): Promise<TimedPosition[]> {
  const { rideId, driverId, endedAt, endPosition } = booking;
  if (rideId === null || driverId === null) return [];

  const history = await listRidePositions(database, rideId);
  const lastPosition =
    endedAt === null
      ? await findDriverPosition(database, driverId)
      : endPosition && { ...endPosition, recordedAt: new Date(endPosition.reportedAt) };
  const positions: TimedPosition[] = history.filter(({ recordedAt }) => endedAt === null || recordedAt <= endedAt);
  return lastPosition ? [...positions, lastPosition] : positions;
}

/** Adds the booking's payers and its guest. */
export async function addBookingRiders(database: Database, incidentId: string, booking: BookingRow): Promise<void> {
  const { id, guestName, guestPhone } = booking;
  if (guestPhone !== null) {
    await addIncidentPerson(database, incidentId, { role: 'guest', name: guestName, phone: guestPhone });
  }
  for (const userId of await listPayerIds(database, id)) {
    await addIncidentUser(database, incidentId, { userId, role: guestPhone === null ? 'rider' : 'booker' });
  }
}

async function addBookingCar(database: Database, incidentId: string, booking: BookingRow): Promise<void> {
  if (booking.rideId === null) return;

  const ride = await database
    .selectFrom('rides')
    .selectAll()
    .where('id', '=', booking.rideId)
    .executeTakeFirstOrThrow();
  await addIncidentDriver(database, incidentId, ride.driverId, ride);
  await addIncidentPositions(database, incidentId, 'car', await listCarPositions(database, booking));
}

/** Copies the booking's people, car, positions and messages into the incident. A repeat adds what is new. */
export async function recordIncidentRide(database: Database, incidentId: string, bookingId: string): Promise<void> {
  const booking = await getBooking(database, bookingId);
  await addBookingRiders(database, incidentId, booking);
  await addBookingCar(database, incidentId, booking);
  await addIncidentMessages(database, incidentId, bookingId);
  await database
    .updateTable('incidents')
    .set({ isRecordingRide: booking.endedAt === null })
    .where('id', '=', incidentId)
    .where('bookingId', '=', bookingId)
    .execute();
}

/** Makes `bookingId` the incident's booking. The copies from an earlier one stay. */
export async function attachIncidentBooking(database: Database, incidentId: string, bookingId: string): Promise<void> {
  const { pickup, dropOff } = await getBooking(database, bookingId);
  const trip = JSON.stringify({ pickupName: pickup.name, dropOffName: dropOff.name });
  await database.updateTable('incidents').set({ bookingId, trip }).where('id', '=', incidentId).execute();
  await recordIncidentRide(database, incidentId, bookingId);
}
