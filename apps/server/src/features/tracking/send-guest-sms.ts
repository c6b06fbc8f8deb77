import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import type { AppContext } from '../../context.ts';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import type { Database } from '../../database/schema.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getUser } from '../auth/queries.ts';
import { listExpectedCashCharges, sumCashDue } from '../booking-records/cash-due.ts';
import { getBooking } from '../booking-records/queries.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { findBookingCar } from '../rides/find-booking-car.ts';
import { enqueueSms } from '../sms/enqueue-sms.ts';
import { buildTrackingUrl, upsertLink } from './tracking-links.ts';

interface GuestSms {
  /** Equal keys mean that the messages report the same change. */
  key: string;
  text: string;
}

function composeEndedSms({ status, pickup, dropOff }: BookingRow, bookerName: string): GuestSms {
  const outcome = status === 'noDriver' ? 'found no driver' : 'was cancelled';
  const text = `Campus Ride: the ride ${bookerName} booked for you from ${pickup.name} to ${dropOff.name} ${outcome}. Nothing to pay.`;
  return { key: 'ended', text };
}

/** Returns null if the booking lost its driver, or was completed, before the job ran. */
async function composeGuestSms(database: Database, booking: BookingRow, trackingUrl: string): Promise<GuestSms | null> {
  const bookerName = (await getUser(database, booking.riderId)).name ?? 'Someone';
  if (booking.status === 'cancelled' || booking.status === 'noDriver') return composeEndedSms(booking, bookerName);

  const car = await findBookingCar(database, booking);
  if (!car || booking.status === 'completed') return null;

  const { cashDuePesewas } = sumCashDue(await listExpectedCashCharges(database, [booking.id]), booking.id);
  const pickupTime = booking.scheduledFor ? ` at ${formatTime(booking.scheduledFor)}` : '';
  const driverLabel = booking.rematchCount > 0 ? 'New driver' : 'Driver';
  const lines = [
    `${bookerName} booked you a Campus Ride from ${booking.pickup.name}${pickupTime} to ${booking.dropOff.name}.`,
    `${driverLabel}: ${getFirstName(car.driverName)}, ${car.vehicle}, ${car.plate}.`,
    `Pickup code: ${booking.pickupCode}.`,
    cashDuePesewas > 0 ? `Pay the driver ${formatCedis(cashDuePesewas)} in cash.` : 'Nothing to pay.',
    `Track: ${trackingUrl}`,
  ];
  return { key: `match-${booking.rematchCount}`, text: lines.join('\n') };
}

export function sendGuestSms(context: AppContext, { bookingId }: { bookingId: string }): Promise<void> {
  return runInTransaction(context, async (transaction) => {
    const { database } = transaction;
    const { riderId, guestName, guestPhone } = await getBooking(database, bookingId);
    if (guestName === null || guestPhone === null) return;

    const link = await upsertLink(database, 'guest', { bookingId, userId: riderId });
    // Read under the link's lock, so that a job that waited for it does not report an outdated status.
    const booking = await getBooking(database, bookingId);
    const guestSms = await composeGuestSms(database, booking, buildTrackingUrl(context.config, link.token));
    if (!guestSms || guestSms.key === link.lastSmsKey) return;

    await database
      .updateTable('trackingLinks')
      .set({ lastSmsKey: guestSms.key })
      .where('token', '=', link.token)
      .execute();
    const messageId = await enqueueSms(transaction, {
      accountId: riderId,
      to: guestPhone,
      text: guestSms.text,
      purpose: 'guest',
    });
    if (messageId !== null) return;

    await notifyUser(transaction, riderId, {
      kind: 'guestSmsRefused',
      title: `We couldn’t text ${getFirstName(guestName)}`,
      body: 'Too many texts have been sent for now. Please pass on the ride’s details yourself.',
      target: { type: 'booking', id: bookingId },
    });
  });
}
