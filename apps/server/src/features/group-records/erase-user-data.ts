import { sql } from 'kysely';
import type { TransactionContext } from '../../database/run-in-transaction.ts';

/** The notification of each invite that the user sent holds the user's name. */
export async function eraseInviteNotifications({ database }: TransactionContext, userId: string): Promise<void> {
  await database
    .deleteFrom('notifications')
    .using('groupInvites')
    .innerJoin('bookings', 'bookings.id', 'groupInvites.bookingId')
    .where('bookings.riderId', '=', userId)
    .whereRef('notifications.userId', '=', 'groupInvites.inviteeId')
    .where('notifications.kind', '=', 'groupInvite')
    .where(sql<boolean>`notifications.target ->> 'id' = group_invites.id::text`)
    .execute();
}
