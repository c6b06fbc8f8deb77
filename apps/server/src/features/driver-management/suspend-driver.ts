import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { revokeAllSessions } from '../auth/sessions.ts';
import { endDriverDuty } from '../driver-actions/driver-duty.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';

/** The account can still sign in as a rider. Only `reinstateDriver` lifts the suspension. */
export async function suspendDriver(transaction: TransactionContext, driverId: string): Promise<void> {
  await endDriverDuty(transaction, driverId);
  await markDriverChanged(transaction, driverId, { suspendedAt: transaction.now });
  await revokeAllSessions(transaction, driverId);
}
