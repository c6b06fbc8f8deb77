import { addMilliseconds } from '@campus-ride/domain/time/durations';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { monitorRideJob } from './job-definitions.ts';

export function scheduleRideMonitoring(
  transaction: TransactionContext,
  rideId: string,
  delayMs: number,
): Promise<void> {
  const dueAt = addMilliseconds(transaction.now, delayMs);
  return transaction.enqueueJob(monitorRideJob, { rideId, dueAt }, { startAfter: dueAt });
}
