import type { Database } from '../../database/schema.ts';
import { recordIncidentRide } from '../incident-records/record-incident-ride.ts';

/** Updates each incident whose booking was open at its last copy. With `userId`, only that user's bookings count. */
export async function recordOpenRides(database: Database, userId?: string): Promise<void> {
  let query = database
    .selectFrom('incidents')
    .innerJoin('bookings', 'bookings.id', 'incidents.bookingId')
    .select(['incidents.id as incidentId', 'bookings.id as bookingId'])
    .where('isRecordingRide', '=', true)
    .orderBy('incidents.id');
  if (userId !== undefined) {
    const paidBookingIds = database.selectFrom('bookingCharges').select('bookingId').where('userId', '=', userId);
    query = query.where((builder) => builder('bookings.driverId', '=', userId).or('bookings.id', 'in', paidBookingIds));
  }

  for (const { incidentId, bookingId } of await query.execute()) {
    await recordIncidentRide(database, incidentId, bookingId);
  }
}
