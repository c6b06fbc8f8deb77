import { formatCedis } from '@campus-ride/domain/money/format-cedis';
import { convertToCampusTime } from '@campus-ride/domain/time/campus-time';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { PaymentRow } from '../../database/tables/payments.ts';
import { getResponsibleCampusId } from '../campuses/get-responsible-campus-id.ts';
import { openIncident } from '../incident-records/open-incident.ts';
import { resolveMoneyIncident } from '../incident-records/resolve-money-incident.ts';
import type { ChargeReturns } from '../payments/payment-gateway.ts';

/** Opens an incident for each open dispute, and resolves that of each closed one. */
export async function syncDisputeIncidents(
  transaction: TransactionContext,
  payment: PaymentRow,
  { openDisputes, closedDisputeIds }: ChargeReturns,
): Promise<void> {
  for (const { id, amountPesewas, dueAt } of openDisputes) {
    const deadlineText = dueAt ? ` by ${convertToCampusTime(dueAt).format('D MMM YYYY, h:mm a')}` : '';
    await openIncident(transaction, {
      kind: 'paymentDispute',
      sourceId: id,
      campusId: await getResponsibleCampusId(transaction.database, payment),
      userIds: [payment.userId],
      summary: `${formatCedis(amountPesewas)} of payment ${payment.supportReference} is disputed. Respond in Paystack${deadlineText}, or the dispute is lost.`,
    });
  }

  for (const sourceId of closedDisputeIds) {
    const message = 'Paystack closed the dispute.';
    await resolveMoneyIncident(transaction, { kind: 'paymentDispute', sourceId, message });
  }
}
