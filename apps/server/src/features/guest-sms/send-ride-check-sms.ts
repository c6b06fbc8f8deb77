import {
  EXPLANATION_BY_RIDE_CHECK_REASON,
  RIDE_CHECK_QUESTION,
} from '@campus-ride/domain/ride-checks/ride-check-wording';
import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { getBooking } from '../booking-records/queries.ts';
import { lockRideCheck, type RideCheckReference } from '../ride-checks/queries.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';
import { buildTrackingUrl, upsertLink } from '../tracking/tracking-links.ts';

export function sendRideCheckSms(context: AppContext, reference: RideCheckReference): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { id, bookingId, reason, answeredAt, isGuestSmsQueued } = await lockRideCheck(database, reference);
    const { riderId, guestPhone } = await getBooking(database, bookingId);
    if (guestPhone === null || answeredAt !== null || isGuestSmsQueued) return;

    const link = await upsertLink(database, 'guest', { bookingId, userId: riderId });
    const lines = [
      `Campus Ride: ${RIDE_CHECK_QUESTION} Answer here: ${buildTrackingUrl(context.config, link.token)}`,
      EXPLANATION_BY_RIDE_CHECK_REASON[reason],
      `In an emergency, call ${EMERGENCY_NUMBER}.`,
    ];
    await database.updateTable('rideChecks').set({ isGuestSmsQueued: true }).where('id', '=', id).execute();
    await enqueueSms(transaction, {
      accountId: riderId,
      bookingId,
      to: guestPhone,
      text: lines.join('\n'),
      purpose: 'guest',
    });
  });
}
