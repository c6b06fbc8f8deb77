import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { revokeAllSessions } from '../auth/sessions.ts';
import { endDriverDuty } from '../driver-actions/driver-duty.ts';
import { markDriverChanged } from '../drivers/mark-driver-changed.ts';
import { lockDriverInScope } from './lock-driver.ts';

/** The account can still sign in as a rider. Only `reinstateDriver` lifts the suspension. */
export async function suspendDriver(transaction: TransactionContext, driverId: string): Promise<void> {
  await endDriverDuty(transaction, driverId);
  await markDriverChanged(transaction, driverId, { suspendedAt: transaction.now });
  await revokeAllSessions(transaction, driverId);
}

/** An operator's audited `suspendDriver`. Does nothing if the driver is already suspended. */
export async function startDriverSuspension(
  transaction: TransactionContext,
  id: string,
  { actor, reason }: OperatorRequest,
): Promise<void> {
  const { campusId, suspendedAt } = await lockDriverInScope(transaction.database, id, actor);
  if (suspendedAt) return;

  await suspendDriver(transaction, id);
  await recordAuditEntry(transaction, actor, {
    action: 'driver.suspend',
    campusId,
    subject: { type: 'driver', id },
    reason,
  });
}

/** The only operation that lifts a driver's suspension. Does nothing if there is none. */
export async function reinstateDriver(
  transaction: TransactionContext,
  id: string,
  { actor, reason }: OperatorRequest,
): Promise<void> {
  const { campusId, suspendedAt, accountSuspendedAt } = await lockDriverInScope(transaction.database, id, actor);
  if (accountSuspendedAt) {
    throw new ApiError('ACCOUNT_SUSPENDED', `the account of driver ${id} is suspended; reinstate it first`);
  }
  if (!suspendedAt) return;

  await markDriverChanged(transaction, id, { suspendedAt: null });
  publishResourceChange(transaction, id, 'profile');
  await recordAuditEntry(transaction, actor, {
    action: 'driver.reinstate',
    campusId,
    subject: { type: 'driver', id },
    reason,
  });
}
