import type { Booking, CancellationReason } from '@campus-ride/domain/bookings/schemas';
import type { CoreContext } from '../../context.ts';
import { runInTransaction, type TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { lockOwnBooking } from '../booking-records/lock-booking.ts';
import { listPayerIds, type BookingAccess } from '../booking-records/queries.ts';
import { transitionBooking } from '../booking-records/transition-booking.ts';
import { publishGroupChange } from '../group-records/publish-group-change.ts';
import { listPendingInvites, updateInvites } from '../group-records/queries.ts';
import { notifyUser, type NotificationContent } from '../notifications/notify-user.ts';
import { releaseBooking } from '../offers/release-booking.ts';
import { getBookingView } from './booking-view.ts';
import { recordRiderCancellation } from './cancellation-limit.ts';
import { buildCancellationNotification, type Cancellation } from './cancellation-notification.ts';

const REASONS_CAUSED_BY_BOOKER: CancellationReason[] = ['rider', 'accountDeleted', 'routineChanged'];

async function cancelPendingInvites(
  transaction: TransactionContext,
  bookingId: string,
  notification: NotificationContent,
): Promise<void> {
  const invites = await listPendingInvites(transaction.database, bookingId);
  await updateInvites(transaction.database, invites, { status: 'cancelled' });
  await publishGroupChange(transaction, bookingId);

  for (const { id, inviteeId } of invites) {
    await notifyUser(transaction, inviteeId, { ...notification, target: { type: 'groupInvite', id } });
  }
}

/** Ends the booking at no charge, frees its car, and notifies everyone on it who did not cause the cancellation. */
export async function cancelLockedBooking(
  transaction: TransactionContext,
  lockedBooking: BookingRow,
  event: Cancellation & { type: 'cancel' | 'abort' },
): Promise<void> {
  const booking = await transitionBooking(transaction, lockedBooking, event);
  await releaseBooking(transaction, booking);

  const notification = buildCancellationNotification(booking, event);
  if (booking.isGroup) await cancelPendingInvites(transaction, booking.id, notification);
  for (const payerId of await listPayerIds(transaction.database, booking.id)) {
    const isCause = payerId === booking.riderId && REASONS_CAUSED_BY_BOOKER.includes(event.reason);
    if (!isCause) await notifyUser(transaction, payerId, notification);
  }
}

export async function cancelBooking(context: CoreContext, access: BookingAccess): Promise<Booking> {
  await runInTransaction(context, async (transaction) => {
    const booking = await lockOwnBooking(transaction.database, access);
    if (booking.status === 'cancelled' || booking.status === 'noDriver') return;
    await recordRiderCancellation(transaction, booking);
    await cancelLockedBooking(transaction, booking, { type: 'cancel', reason: 'rider' });
  });
  return getBookingView(context.database, access);
}
