import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { BookingRow } from '../../database/tables/bookings.ts';
import { notifyUser } from '../notifications/notify-user.ts';
import { dropSeats } from './drop-seats.ts';
import { listInvites } from './queries.ts';

/** Drops the seat of each member in the booking's `lateRiderIds`. */
export async function dropLateMembers(transaction: TransactionContext, lockedBooking: BookingRow): Promise<void> {
  const invites = await listInvites(transaction.database, lockedBooking.id);
  const lateInvites = invites.filter(({ inviteeId }) => lockedBooking.lateRiderIds.includes(inviteeId));
  await dropSeats(transaction, lockedBooking, lateInvites, 'missed');

  for (const { id, inviteeId } of lateInvites) {
    await notifyUser(transaction, inviteeId, {
      kind: 'groupUpdate',
      title: `Your seat to ${lockedBooking.dropOff.name} was dropped`,
      body: 'Your group couldn’t wait any longer for your earlier ride to end. Nothing was charged.',
      target: { type: 'groupInvite', id },
    });
  }
}
