import { formatOfferNotification } from '@campus-ride/domain/notifications/format-offer-notification';
import { formatTime } from '@campus-ride/domain/time/campus-time';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { getPickupTime } from '../booking-records/booking-times.ts';
import { DRIVER_CANCELLATION_REASONS } from '../booking-records/cancellation-reasons.ts';
import { getNetEarnings } from '../booking-records/get-net-earnings.ts';
import { notifyPayers } from '../booking-records/notify-payers.ts';
import { listPayerIds } from '../booking-records/queries.ts';
import { getDriver } from '../drivers/queries.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { enqueuePush } from '../notifications/send-push.ts';
import { notifyDriverOfRemoval } from '../rides/booking-removals.ts';

export async function enqueueOfferPush(
  transaction: TransactionContext,
  booking: BookingRow,
  offer: { driverId: string; expiresAt: Date },
): Promise<void> {
  const { dutySessionId } = await getDriver(transaction.database, offer.driverId);
  const earningsPesewas = await getNetEarnings(transaction.database, booking.id);
  await enqueuePush(transaction, offer.driverId, {
    sessionId: dutySessionId,
    ...formatOfferNotification({ ...booking, earningsPesewas }),
    target: { type: 'drive' },
    channel: 'offers',
    expiresAt: offer.expiresAt,
  });
}

export async function notifyDriverOfCancellation(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  const { driverId, cancellationReason, pickedUpAt } = booking;
  if (!driverId || !cancellationReason || DRIVER_CANCELLATION_REASONS.includes(cancellationReason)) return;

  await notifyDriverOfRemoval(transaction, driverId, booking, pickedUpAt ? 'tripCancelled' : 'pickupCancelled');
}

export async function notifyRematching(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  await notifyPayers(transaction, booking.id, {
    kind: 'rematching',
    title: 'Finding another driver',
    body: 'Your driver can no longer make it. Your fare stays the same.',
  });
}

export async function notifyDispatchPostponed(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  for (const payerId of await listPayerIds(transaction.database, booking.id)) {
    const subject = booking.lateRiderIds.includes(payerId) ? 'You’re' : 'A friend is';
    await notifyUser(transaction, payerId, {
      kind: 'noDriverWarning',
      title: `Your ${formatTime(getPickupTime(booking))} ride is on hold`,
      body: `${subject} still on an earlier ride. We’ll look for a driver as soon as it ends.`,
      target: { type: 'booking', id: booking.id },
    });
  }
}

export async function notifyStillSearching(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  await notifyPayers(transaction, booking.id, {
    kind: 'noDriverWarning',
    title: 'No driver yet',
    body: `Your pickup at ${booking.pickup.name} is at ${formatTime(getPickupTime(booking))}. We’ll keep looking until then.`,
  });
}

export async function notifyNoDriver(transaction: TransactionContext, booking: BookingRow): Promise<void> {
  await notifyPayers(transaction, booking.id, {
    kind: 'noDriver',
    title: 'No drivers nearby',
    body: `We couldn’t find a driver to ${booking.dropOff.name}, and nothing was charged. Try again or book ahead.`,
  });
}
