import { formatPhoneNumber } from '@campus-ride/domain/phone/phone-number';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import type { AppContext, CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { lockCampusAndBooking } from '../booking-records/lock-booking.ts';
import { getNotificationDeadline } from '../booking-records/stale-pickups.ts';
import { updateBooking } from '../booking-records/update-booking.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';
import { buildTrackingUrl, upsertLink } from '../tracking/tracking-links.ts';
import { composeGuestSms } from './compose-guest-sms.ts';

function isPastNotificationDeadline(booking: BookingRow, now: Date): boolean {
  return getNotificationDeadline(getPickupTime(booking)) <= now;
}

async function saveGuestSmsOutcome(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  { hasFailed }: { hasFailed: boolean },
): Promise<void> {
  const { id, riderId, guestName, guestPhone } = lockedBooking;
  if (guestName === null || guestPhone === null || lockedBooking.hasGuestSmsFailed === hasFailed) return;

  await updateBooking(transaction, id, { hasGuestSmsFailed: hasFailed });
  if (!hasFailed || isPastNotificationDeadline(lockedBooking, transaction.now)) return;

  await notifyUser(transaction, riderId, {
    kind: 'guestSmsRefused',
    title: `We couldn’t text ${getFirstName(guestName)}`,
    body: `Our text didn’t reach ${formatPhoneNumber(guestPhone)}. Please pass on the ride’s details yourself.`,
    target: { type: 'booking', id },
  });
}

export function sendGuestSms(context: AppContext, { bookingId }: { bookingId: string }): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const booking = await lockCampusAndBooking(database, bookingId);
    const { riderId, guestPhone } = booking;
    if (guestPhone === null || isPastNotificationDeadline(booking, transaction.now)) return;

    const link = await upsertLink(database, 'guest', { bookingId, userId: riderId });
    const sms = await composeGuestSms(database, booking, {
      ...link,
      url: buildTrackingUrl(context.config, link.token),
    });
    if (!sms || (sms.key === link.lastSmsKey && sms.cashDuePesewas === link.lastSmsCashPesewas)) return;

    const smsId = await enqueueSms(transaction, {
      accountId: riderId,
      bookingId,
      to: guestPhone,
      text: sms.text,
      purpose: 'guest',
    });
    await database
      .updateTable('trackingLinks')
      .set({ lastSmsKey: sms.key, lastSmsId: smsId, lastSmsCashPesewas: sms.cashDuePesewas })
      .where('token', '=', link.token)
      .execute();
    await saveGuestSmsOutcome(transaction, booking, { hasFailed: smsId === null });
  });
}

/** Does nothing if a later SMS has superseded `messageId`. */
export function applyGuestSmsReport(context: CoreContext, { messageId }: { messageId: string }): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const messageQuery = transaction.database
      .selectFrom('trackingLinks')
      .innerJoin('smsMessages', 'smsMessages.id', 'trackingLinks.lastSmsId')
      .select(['trackingLinks.bookingId', 'smsMessages.status'])
      .where('smsMessages.id', '=', messageId);
    const bookingId = (await messageQuery.executeTakeFirst())?.bookingId;
    if (!bookingId) return;

    const booking = await lockCampusAndBooking(transaction.database, bookingId);
    // The booking's lock guards its guest link, so the first read may be stale.
    const message = await messageQuery.executeTakeFirst();
    if (message) await saveGuestSmsOutcome(transaction, booking, { hasFailed: message.status === 'failed' });
  });
}
