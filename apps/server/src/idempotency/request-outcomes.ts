import { ApiError } from '@campus-ride/domain/api/api-error';
import type { TransactionContext } from '../database/run-in-transaction.ts';
import type { Database, Tables } from '../database/schema.ts';

/** Returns the stored `isApplied`, since the first outcome wins. It waits for an open transaction that wrote one. */
async function recordOutcome(database: Database, outcome: Tables['requestOutcomes']): Promise<boolean> {
  const { isApplied } = await database
    .insertInto('requestOutcomes')
    .values(outcome)
    .onConflict((conflict) => conflict.column('requestId').doUpdateSet({ requestId: outcome.requestId }))
    .returning('isApplied')
    .executeTakeFirstOrThrow();
  return isApplied;
}

/** Records `requestId` as applied if `transaction` commits. Throws if the app has been told that it was not applied. */
export async function claimRequestId({ database, now }: TransactionContext, requestId: string): Promise<void> {
  const isApplied = await recordOutcome(database, { requestId, isApplied: true, createdAt: now });
  if (!isApplied) throw new ApiError('ID_CONFLICT', `request ${requestId} was already resolved as not applied`);
}

/** Returns whether `requestId` was applied. If it was not, it can no longer be claimed. */
export function resolveRequest(database: Database, requestId: string, now: Date): Promise<boolean> {
  return recordOutcome(database, { requestId, isApplied: false, createdAt: now });
}
