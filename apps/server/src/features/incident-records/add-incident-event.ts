import type { TransactionContext } from '../../database/run-in-transaction.ts';
import type { IncidentEventRow } from '../../database/tables/incidents.ts';

type NewIncidentEvent = Pick<IncidentEventRow, 'type'> &
  Partial<Pick<IncidentEventRow, 'staffName' | 'recipientName' | 'message' | 'smsId'>>;

export async function addIncidentEvent(
  { database, now }: TransactionContext,
  incidentId: string,
  event: NewIncidentEvent,
): Promise<void> {
  await database
    .insertInto('incidentEvents')
    .values({ ...event, incidentId, createdAt: now })
    .execute();
}
