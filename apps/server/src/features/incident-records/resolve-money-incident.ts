import type { IncidentKind } from '@campus-ride/domain/incidents/incident-kinds';
import type { TransactionContext } from '../../database/run-in-transaction.ts';
import { publishResourceChange } from '../../realtime/user-messages.ts';
import { addIncidentEvent } from './add-incident-event.ts';

interface MoneyIncidentResolution {
  /** These kinds are not urgent, so they have no escalation to stop. */
  kind: Extract<IncidentKind, 'paymentDispute' | 'debtDispute' | 'lateCashConfirmation'>;
  sourceId: string;
  /** Staff see it, and so does the incident's reporter. */
  message: string;
}

/** Resolves the incident of a dispute or debit that has been settled. Does nothing if none is unresolved. */
export async function resolveMoneyIncident(
  transaction: TransactionContext,
  { kind, sourceId, message }: MoneyIncidentResolution,
): Promise<void> {
  const incident = await transaction.database
    .updateTable('incidents')
    .set({ status: 'resolved', resolvedAt: transaction.now })
    .where((builder) => builder.and({ kind, sourceId }))
    .where('status', '!=', 'resolved')
    .returning(['id', 'reporterId'])
    .executeTakeFirst();
  if (!incident) return;

  await addIncidentEvent(transaction, incident.id, { type: 'resolved', message });
  if (incident.reporterId !== null) publishResourceChange(transaction, incident.reporterId, 'reports');
}
