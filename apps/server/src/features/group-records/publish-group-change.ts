import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { listInvites } from './queries.ts';

/** Reaches every invitee. The organiser receives the booking's own change. */
export async function publishGroupChange(transaction: TransactionContext, bookingId: string): Promise<void> {
  for (const { inviteeId } of await listInvites(transaction.database, bookingId)) {
    publishResourceChange(transaction, inviteeId, 'groupInvites');
  }
}
