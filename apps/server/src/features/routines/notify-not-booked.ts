import { formatDayAndTime } from '@campus-ride/domain/time/campus-time';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { notifyUser } from '../notifications/notify-user.ts';

export async function notifyNotBooked(
  transaction: TransactionContext,
  riderId: string,
  rideAt: Date,
  explanation: string,
): Promise<void> {
  await notifyUser(transaction, riderId, {
    kind: 'routineSkipped',
    title: `Routine ride not booked: ${formatDayAndTime(rideAt, transaction.now)}`,
    body: explanation,
    target: { type: 'routines' },
  });
}
