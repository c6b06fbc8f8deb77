import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { markBookingChanged } from '../booking-records/update-booking.ts';
import { addIncidentEvent } from '../incident-records/add-incident-event.ts';
import { lockRideCheck, type RideCheckReference } from './queries.ts';

/** Records "I'm OK" for the check and the booking's earlier ones. An incident that they opened stays open for staff. */
export async function answerRideCheck(transaction: TransactionContext, reference: RideCheckReference): Promise<void> {
  const { bookingId, sequenceNumber } = await lockRideCheck(transaction.database, reference);
  const answeredChecks = await transaction.database
    .updateTable('rideChecks')
    .set({ answeredAt: transaction.now })
    .where('bookingId', '=', bookingId)
    .where('sequenceNumber', '<=', sequenceNumber)
    .where('answeredAt', 'is', null)
    .returning('incidentId')
    .execute();
  if (answeredChecks.length === 0) return;

  await markBookingChanged(transaction, bookingId);
  for (const incidentId of answeredChecks.flatMap((check) => check.incidentId ?? [])) {
    await addIncidentEvent(transaction, incidentId, { type: 'updated', message: 'The passenger answered "I’m OK".' });
  }
}
