import {
  EXPLANATION_BY_RIDE_CHECK_REASON,
  formatEscalationNotice,
  RIDE_CHECK_QUESTION,
} from '@campus-ride/domain/ride-checks/ride-check-wording';
import { EMERGENCY_NUMBER } from '@campus-ride/domain/sos/schemas';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { RideCheckRow } from '../../database/tables/rides.ts';
import { getBooking } from '../booking-records/queries.ts';
import { lockRideCheck, type RideCheckReference } from '../ride-checks/queries.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';
import { buildTrackingUrl, upsertLink } from './tracking-links.ts';

/** The values of the `tracking-ride-check` template. */
export interface RideCheckView {
  id: string;
  status: 'open' | 'answered' | 'helpRequested';
  title: string;
  message: string;
  emergencyNumber: string;
}

export function buildRideCheckView(check: RideCheckRow): RideCheckView {
  const view = { id: check.id, emergencyNumber: EMERGENCY_NUMBER };
  if (check.answeredAt) {
    return { ...view, status: 'answered', title: 'Glad you’re OK', message: 'If that changes, ask for help here.' };
  }
  if (check.isHelpRequested) {
    const message = `They’ll get your number and the car’s location. In an emergency, call ${EMERGENCY_NUMBER}.`;
    return { ...view, status: 'helpRequested', title: 'We’re alerting the campus operator', message };
  }

  const notice = formatEscalationNotice({ isEscalated: check.incidentId !== null });
  const message = `${EXPLANATION_BY_RIDE_CHECK_REASON[check.reason]} ${notice}`;
  return { ...view, status: 'open', title: RIDE_CHECK_QUESTION, message };
}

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
