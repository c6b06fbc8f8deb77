import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { getUser } from '../auth/queries.ts';
import { revokeAllSessions } from '../auth/sessions.ts';
import { suspendDriver } from '../driver-management/driver-suspension.ts';
import { isActiveDriver } from '../drivers/queries.ts';
import { cancelFutureBookings } from '../profile/cancel-future-bookings.ts';
import { listRoutines } from '../routines/queries.ts';
import { pauseRoutine } from '../routines/routine-status.ts';

/** A trip with the user aboard continues to its drop-off. */
export async function suspendUser(transaction: TransactionContext, userId: string): Promise<void> {
  const { database, now } = transaction;
  await database.updateTable('users').set({ suspendedAt: now }).where('id', '=', userId).execute();
  await revokeAllSessions(transaction, userId);
  await cancelFutureBookings(transaction, userId, 'operator');
  for (const routine of await listRoutines(database, userId)) await pauseRoutine(transaction, routine, 'suspension');
  if (await isActiveDriver(database, userId)) await suspendDriver(transaction, userId);
}

export async function reinstateUser(transaction: TransactionContext, userId: string): Promise<void> {
  const { phone } = await getUser(transaction.database, userId);
  if (phone === null) throw new ApiError('PHONE_RELEASED', `user ${userId} has no phone, so reset it first`);
  await transaction.database.updateTable('users').set({ suspendedAt: null }).where('id', '=', userId).execute();
}
