import type { PayoutMethod } from '@campus-ride/domain/payouts/schemas';
import type { MobileMoneyNetwork } from '@campus-ride/domain/wallet/mobile-money-network';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { CorrectionRow } from '../../database/tables/corrections.ts';
import type { PayoutRow } from '../../database/tables/payouts.ts';
import { recordAuditEntry, type OperatorRequest } from '../audit-log/record-audit-entry.ts';
import { getDriver } from '../drivers/queries.ts';
import { markDeletedDriverPaid } from '../earnings/deleted-drivers.ts';
import { creditMismatchedPayment } from '../payments/credit-mismatched-payment.ts';
import { payDriver, recordManualPayout } from '../payouts/pay-driver.ts';
import { markRefundPaid, payRefundDue } from '../payouts/pay-refund-due.ts';

/** A repeat with the same `id` moves no more money, and adds no audit entry. */
interface AmountRequest {
  id: string;
  amountPesewas?: number;
}

export async function settleDriverBalance(
  transaction: TransactionContext,
  { method, ...settlement }: AmountRequest & { driverId: string; method: PayoutMethod },
  { actor, reason }: OperatorRequest,
): Promise<PayoutRow> {
  const request = { ...settlement, campusIds: actor.campusIds };
  const payout = await (method === 'transfer'
    ? payDriver(transaction, request)
    : recordManualPayout(transaction, { ...request, method, note: reason }));

  const { campusId, userId, amountPesewas } = payout;
  await recordAuditEntry(transaction, actor, {
    action: method === 'transfer' ? 'payout.send' : 'payout.record',
    requestId: payout.id,
    campusId,
    subject: { type: 'driver', id: userId },
    reason,
    details: method === 'manualReceipt' ? { receivedPesewas: amountPesewas } : { amountPesewas },
  });
  return payout;
}

export async function closeDeletedDriverStatement(
  transaction: TransactionContext,
  id: string,
  { actor, reason }: OperatorRequest,
): Promise<void> {
  await markDeletedDriverPaid(transaction.database, id);
  const { campusId } = await getDriver(transaction.database, id);
  await recordAuditEntry(transaction, actor, {
    action: 'driver.markPaid',
    campusId,
    subject: { type: 'driver', id },
    reason,
  });
}

export async function resolveMismatchedPayment(
  transaction: TransactionContext,
  credit: AmountRequest & { paymentId: string },
  { actor, reason }: Required<OperatorRequest>,
): Promise<CorrectionRow> {
  const { database } = transaction;
  const correction = await creditMismatchedPayment(transaction, { ...credit, campusIds: actor.campusIds, reason });

  const { campusId, supportReference } = await database
    .selectFrom('payments')
    .select(['campusId', 'supportReference'])
    .where('id', '=', credit.paymentId)
    .executeTakeFirstOrThrow();
  await recordAuditEntry(transaction, actor, {
    action: 'payment.credit',
    requestId: credit.id,
    campusId,
    subject: { type: 'rider', id: correction.userId },
    reason,
    details: { payment: supportReference, amountPesewas: correction.amountPesewas },
  });
  return correction;
}

export async function sendRefundDue(
  transaction: TransactionContext,
  transfer: { id: string; refundId: string; network: MobileMoneyNetwork },
  { actor, reason }: OperatorRequest,
): Promise<PayoutRow> {
  const payout = await payRefundDue(transaction, { ...transfer, campusIds: actor.campusIds });

  const { campusId, userId, amountPesewas } = payout;
  await recordAuditEntry(transaction, actor, {
    action: 'refundDue.send',
    requestId: payout.id,
    campusId,
    subject: { type: 'rider', id: userId },
    reason,
    details: { amountPesewas },
  });
  return payout;
}

/** Returns the amount in pesewas. */
export async function recordManualRefund(
  transaction: TransactionContext,
  refundId: string,
  { actor, reason }: OperatorRequest,
): Promise<number> {
  const amountPesewas = await markRefundPaid(transaction, { refundId, campusIds: actor.campusIds });
  const { campusId, userId } = await transaction.database
    .selectFrom('ledgerTransactions')
    .select(['campusId', 'userId'])
    .where('id', '=', refundId)
    .executeTakeFirstOrThrow();
  await recordAuditEntry(transaction, actor, {
    action: 'refundDue.markPaid',
    campusId,
    subject: { type: 'rider', id: userId },
    reason,
    details: { amountPesewas },
  });
  return amountPesewas;
}
