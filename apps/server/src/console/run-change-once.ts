import { createHash } from 'node:crypto';
import type { CoreContext } from '../context.ts';
import { acquireAdvisoryLock } from '../database/advisory-lock.ts';
import type { TransactionContext } from '../database/run-in-transaction.ts';
import type { OperatorRequest } from '../features/audit-log/record-audit-entry.ts';
import type { AuthenticatedStaff } from '../features/staff/staff-sessions.ts';
import { runChange } from './run-change.ts';

const UUID_HEX_DIGIT_COUNT = 32;

interface IdempotentRequest {
  staff: AuthenticatedStaff;
  url: string;
  body: { id: string; reason: string };
}

/** Covers every value except `reason`, so that a retry with other values is not reported as applied. */
function hashRequest({ staff, url, body }: IdempotentRequest): string {
  const content = JSON.stringify([staff.id, url, { ...body, reason: null }]);
  return createHash('sha256').update(content).digest('hex').slice(0, UUID_HEX_DIGIT_COUNT);
}

/**
 * Like `runChange`, but a replay of `request` succeeds without running `operation`. A replay is recognized by the audit
 * entry that `operation` must record for `operatorRequest.actor`.
 */
export function runChangeOnce(
  context: CoreContext,
  request: IdempotentRequest,
  operation: (transaction: TransactionContext, operatorRequest: Required<OperatorRequest>) => Promise<unknown>,
): ReturnType<typeof runChange> {
  const requestId = hashRequest(request);

  return runChange(context, async (transaction) => {
    const { database } = transaction;
    await acquireAdvisoryLock(database, 'change', requestId);
    const storedEntry = await database
      .selectFrom('auditEntries')
      .select('id')
      .where('requestId', '=', requestId)
      .executeTakeFirst();
    if (storedEntry) return;

    await operation(transaction, { actor: { ...request.staff, requestId }, reason: request.body.reason });
  });
}
