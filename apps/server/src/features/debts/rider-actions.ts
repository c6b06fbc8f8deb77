import { ApiError } from '@campus-ride/domain/api/api-error';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { DatabaseTransaction } from '../../database/schema.ts';
import type { DebtRow } from '../../database/tables/corrections.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { getResponsibleCampusId } from '../campuses/get-responsible-campus-id.ts';
import { openIncident } from '../incident-records/open-incident.ts';
import { assertAvailableBalance } from '../wallet/available-balance.ts';
import { payLockedDebt } from './close-debt.ts';
import { lockDebt } from './lock-debt.ts';

interface DebtAccess {
  debtId: string;
  userId: string;
}

async function lockOwnDebt(database: DatabaseTransaction, { debtId, userId }: DebtAccess): Promise<DebtRow> {
  const debt = await lockDebt(database, debtId);
  if (debt.userId !== userId) throw new ApiError('NOT_FOUND', `user ${userId} has no debt ${debtId}`);
  return debt;
}

/** Pays the debt from the available balance. Does nothing if the debt is closed. */
export async function settleDebt(transaction: TransactionContext, access: DebtAccess): Promise<void> {
  const debt = await lockOwnDebt(transaction.database, access);
  if (debt.closedAt) return;

  await assertAvailableBalance(transaction.database, debt.userId, debt.amountPesewas);
  await payLockedDebt(transaction, debt, 'wallet');
}

/** A debt can be disputed once. It does not block booking until the operator upholds it. */
export async function disputeDebt(transaction: TransactionContext, access: DebtAccess, reason: string): Promise<void> {
  const { database, now } = transaction;
  const debt = await lockOwnDebt(database, access);
  if (debt.closedAt || debt.disputedAt) return;

  await database
    .updateTable('debts')
    .set({ status: 'disputed', disputedAt: now, disputeReason: reason })
    .where('id', '=', debt.id)
    .execute();
  const debtName = debt.bookingId ? 'unpaid cash' : 'a reversed payment';
  await openIncident(transaction, {
    kind: 'debtDispute',
    sourceId: debt.id,
    campusId: await getResponsibleCampusId(database, debt),
    bookingId: debt.bookingId,
    reporterId: debt.userId,
    userIds: [debt.userId],
    summary: `A rider disputes a debt of ${formatCedis(debt.amountPesewas)} for ${debtName}: ${reason}`,
  });
  publishResourceChange(transaction, debt.userId, 'wallet');
}
