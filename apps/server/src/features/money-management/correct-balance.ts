import type { DebtResolution } from '@campus-ride/domain/console/riders';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { CorrectionRow, DebtRow } from '../../database/tables/corrections.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { resolveDebt } from '../debts/resolve-debt.ts';
import { getPassPurchase } from '../pass-records/pass-purchases.ts';
import { refundPass } from '../passes/refund-pass.ts';
import { creditGoodwill } from '../refunds/credit-goodwill.ts';
import { getAccountInScope } from '../support/account-summaries.ts';

interface CreditRequest extends Required<OperatorRequest> {
  /** A repeat with the same `id` moves no more money. */
  id: string;
}

export async function creditAccount(
  transaction: TransactionContext,
  { actor, ...request }: CreditRequest & { userId: string; amountPesewas: number },
): Promise<void> {
  const { campusId } = await getAccountInScope(transaction.database, request.userId, actor);
  const { amountPesewas } = await creditGoodwill(transaction, { ...request, campusIds: actor.campusIds });
  await recordAuditEntry(transaction, actor, {
    action: 'rider.credit',
    requestId: request.id,
    campusId,
    subject: { type: 'rider', id: request.userId },
    reason: request.reason,
    details: { amountPesewas },
  });
}

export async function refundPassPurchase(
  transaction: TransactionContext,
  { actor, ...request }: CreditRequest & { purchaseId: string; amountPesewas?: number },
): Promise<CorrectionRow> {
  const correction = await refundPass(transaction, { ...request, campusIds: actor.campusIds });
  await recordAuditEntry(transaction, actor, {
    action: 'pass.refund',
    requestId: request.id,
    campusId: (await getPassPurchase(transaction.database, request.purchaseId)).campusId,
    subject: { type: 'rider', id: correction.userId },
    reason: request.reason,
    details: { amountPesewas: correction.amountPesewas },
  });
  return correction;
}

export async function resolveRiderDebt(
  transaction: TransactionContext,
  { actor, ...request }: Required<OperatorRequest> & { debtId: string; resolution: DebtResolution },
): Promise<DebtRow> {
  const debt = await resolveDebt(transaction, { ...request, campusIds: actor.campusIds });
  await recordAuditEntry(transaction, actor, {
    action: 'debt.resolve',
    campusId: debt.campusId,
    subject: { type: 'rider', id: debt.userId },
    reason: request.reason,
    details: { amountPesewas: debt.amountPesewas, resolution: request.resolution },
  });
  return debt;
}
