import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { formatPassName } from '@campus-ride/domain/passes/format-pass-name';
import type { CorrectionRow } from '../database/tables/corrections.ts';
import type { DebtDetails } from '../features/debt-records/queries.ts';
import type { PaymentListing } from '../features/support/list-payments.ts';
import { formatContact } from './format-contact.ts';
import { formatTable, formatTimestamp } from './format-table.ts';

export function formatCorrectionTable(corrections: CorrectionRow[]): string {
  const rows = corrections.map((correction) => [
    formatTimestamp(correction.createdAt),
    correction.kind,
    formatCedis(correction.amountPesewas),
    correction.driverId ? 'driver' : 'operator',
    correction.reason,
  ]);
  return formatTable(['Corrected', 'Kind', 'Amount', 'Borne by', 'Reason'], rows);
}

export function formatDebtTable(debts: DebtDetails[]): string {
  const rows = debts.map((debt) => [
    debt.id,
    formatTimestamp(debt.createdAt),
    formatContact(debt.riderName, debt.riderPhone),
    `${debt.bookingId ? 'unpaid cash' : 'chargeback'} ${debt.supportReference}`,
    formatCedis(debt.amountPesewas),
    debt.status,
    debt.disputeReason,
  ]);
  return formatTable(['Debt', 'Since', 'Rider', 'For', 'Amount', 'Status', 'Dispute'], rows);
}

export function formatPaymentTable(payments: PaymentListing[]): string {
  const rows = payments.map((payment) => [
    payment.supportReference,
    formatTimestamp(payment.createdAt),
    payment.payerName,
    payment.passProduct ? formatPassName(payment.passProduct) : 'top-up',
    formatCedis(payment.amountPesewas),
    payment.paidPesewas === null ? null : formatCedis(payment.paidPesewas),
    formatCedis(payment.returnedPesewas),
    payment.isDisputed ? 'disputed' : payment.status,
    payment.reference,
  ]);
  return formatTable(
    ['Payment', 'Started', 'Payer', 'For', 'Amount', 'Paid', 'Returned', 'Status', 'Gateway reference'],
    rows,
  );
}
