import { formatTime } from '@campus-ride/domain/time/campus-time';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { notifyPayers } from '../booking-records/notify-payers.ts';
import { notifyRequote } from '../group-records/notify-requote.ts';
import { sendBookingReminderJob } from './job-definitions.ts';

const REMINDER_LEAD_TIME_MS = 20 * MINUTE_MS;

export async function scheduleReminder(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  if (booking.scheduledFor === null) return;

  const startAfter = addMilliseconds(booking.scheduledFor, -REMINDER_LEAD_TIME_MS);
  await transaction.enqueueJob(sendBookingReminderJob, { bookingId: booking.id }, { startAfter });
}

export function sendBookingReminder(context: CoreContext, bookingId: string): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const booking = await transaction.database
      .updateTable('bookings')
      .set({ remindedAt: transaction.now })
      .where('id', '=', bookingId)
      .where('remindedAt', 'is', null)
      .where('endedAt', 'is', null)
      .where('scheduledFor', '>', transaction.now)
      .returningAll()
      .executeTakeFirst();
    if (!booking) return;

    const subject = booking.guestName === null ? 'Your ride' : `The ride for ${booking.guestName}`;
    await notifyPayers(transaction, bookingId, {
      kind: 'bookingReminder',
      title: `${subject} is at ${formatTime(getPickupTime(booking))}`,
      body: `Pickup is at ${booking.pickup.name}, going to ${booking.dropOff.name}.`,
    });
    if (booking.isAwaitingGroup) await notifyRequote(transaction, booking);
  });
}
