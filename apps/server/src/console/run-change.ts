import type { CoreContext } from '../context.ts';
import { runInTransaction, type TransactionContext } from '../database/run-in-transaction.ts';

/** Runs `operation` in a transaction, for a route whose response is empty. */
export async function runChange(
  context: CoreContext,
  operation: (transaction: TransactionContext) => Promise<unknown>,
): Promise<Record<string, never>> {
  await runInTransaction(context, operation);
  return {};
}
