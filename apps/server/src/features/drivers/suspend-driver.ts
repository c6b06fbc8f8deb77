import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { revokeAllSessions } from '../auth/sessions.ts';
import { reassignDriverBookingsJob } from './job-definitions.ts';
import { markDriverChanged } from './mark-driver-changed.ts';

/** The account can still sign in as a rider. Registering the driver again lifts the suspension. */
export async function suspendDriver(transaction: TransactionContext, driverId: string): Promise<void> {
  await markDriverChanged(transaction, driverId, {
    suspendedAt: transaction.now,
    onDutySince: null,
    suggestedStopId: null,
  });
  await revokeAllSessions(transaction, driverId);
  await transaction.enqueueJob(reassignDriverBookingsJob, { driverId });
}
