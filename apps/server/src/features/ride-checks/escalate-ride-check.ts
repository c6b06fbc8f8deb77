import type { RideCheckReason } from '@campus-ride/domain/ride-checks/schemas';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { getBooking } from '../booking-records/queries.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { openIncident } from '../incident-records/open-incident.ts';
import { lockRideCheck, type RideCheckReference } from './queries.ts';

export const SUMMARY_BY_REASON: Record<RideCheckReason, string> = {
  stationary: 'The car stood for 5 minutes away from any stop on its route',
  delay: 'The time to the car’s next stop grew by 5 minutes',
  deviation: 'The car went 500 m beyond the campus and its route',
  earlyDropOff: 'The driver ended the trip away from its destination',
  unverifiedDropOff: 'The driver ended the trip with no GPS position',
};

/** Opens an incident unless the check has been answered. Only a deviation is urgent: the others are often caused by traffic. */
export async function escalateRideCheck(transaction: TransactionContext, reference: RideCheckReference): Promise<void> {
  const { database } = transaction;
  const check = await lockRideCheck(database, reference);
  if (check.answeredAt !== null || check.incidentId !== null) return;

  const { id: bookingId, campusId } = await getBooking(database, check.bookingId);
  const incidentId = await openIncident(transaction, {
    kind: check.reason === 'deviation' ? 'routeDeviation' : 'rideCheck',
    sourceId: check.id,
    campusId,
    bookingId,
    summary: `${SUMMARY_BY_REASON[check.reason]}, and the passenger has not answered.`,
  });
  await database.updateTable('rideChecks').set({ incidentId }).where('id', '=', check.id).execute();
  await markBookingChanged(transaction, bookingId);
}
