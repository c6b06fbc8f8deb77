import { ApiError } from '@campus-ride/domain/api/api-error';
import type { DebtResolution } from '@campus-ride/domain/console/riders';
import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { DebtRow } from '../../database/tables/corrections.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { type CampusScope, assertInScope } from '../campuses/campus-scope.ts';
import { resolveMoneyIncident } from '../incident-records/resolve-money-incident.ts';
import { notifyOfBalance } from '../ledger/notify-of-balance.ts';
import { waiveLockedDebt, payLockedDebt } from './close-debt.ts';
import { lockDebt } from './lock-debt.ts';

interface DebtResolutionRequest extends CampusScope {
  debtId: string;
  resolution: DebtResolution;
  /** For staff only. */
  reason: string;
}

async function upholdDebt(transaction: TransactionContext, debt: DebtRow): Promise<void> {
  if (debt.status !== 'disputed') throw new ApiError('NOTHING_TO_CORRECT', `debt ${debt.id} is not disputed`);

  await transaction.database.updateTable('debts').set({ status: 'open' }).where('id', '=', debt.id).execute();
  const message = 'We looked into your dispute, and the amount is still due.';
  await resolveMoneyIncident(transaction, { kind: 'debtDispute', sourceId: debt.id, message });
  publishResourceChange(transaction, debt.userId, 'wallet');
  await notifyOfBalance(transaction, debt.userId, {
    title: `You still owe ${formatCedis(debt.amountPesewas)}`,
    body: message,
    target: { type: 'debts' },
  });
}

async function closeDebt(transaction: TransactionContext, debt: DebtRow, resolution: DebtResolution): Promise<void> {
  if (resolution === 'waived') await waiveLockedDebt(transaction, debt);
  else await payLockedDebt(transaction, debt, resolution === 'paidToDriver' ? 'driverCash' : 'manualReceipts');

  await notifyOfBalance(transaction, debt.userId, {
    title: `You no longer owe ${formatCedis(debt.amountPesewas)}`,
    body: resolution === 'waived' ? 'We cancelled this amount.' : 'We recorded it as paid.',
    target: debt.bookingId ? { type: 'booking', id: debt.bookingId } : { type: 'wallet' },
  });
}

/** The operator's decision on a debt. A debt closes once, so a repeat throws DEBT_CLOSED and moves no money. */
export async function resolveDebt(transaction: TransactionContext, request: DebtResolutionRequest): Promise<DebtRow> {
  const { debtId, resolution, reason } = request;
  const debt = await lockDebt(transaction.database, debtId);
  assertInScope(request, debt.campusId, `debt ${debtId}`);
  if (debt.closedAt) throw new ApiError('DEBT_CLOSED', `debt ${debtId} is already ${debt.status}`);

  if (resolution === 'upheld') await upholdDebt(transaction, debt);
  else await closeDebt(transaction, debt, resolution);

  return transaction.database
    .updateTable('debts')
    .set({ resolutionReason: reason })
    .where('id', '=', debtId)
    .returningAll()
    .executeTakeFirstOrThrow();
}
