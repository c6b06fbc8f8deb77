import type { SosEvent, SosStaffStatus } from '@campus-ride/domain/sos/schemas';
import type { Database } from '../../database/schema.ts';
import type { IncidentRow } from '../../database/tables/incidents.ts';
import { listTimelineEntries } from '../incident-records/incident-timeline.ts';
import { getIncident } from '../incident-records/queries.ts';
import { hasSmsFailed } from '../sms/queries.ts';

/** An SMS that left the queue before `escalationStartAt` is about an earlier press, and does not count. */
async function getEscalationStatus(
  database: Database,
  { id, escalationStartAt }: IncidentRow,
): Promise<SosStaffStatus> {
  // An SOS from before incidents existed has no escalation. Its one SMS went to the operator.
  if (escalationStartAt === null) return 'sent';

  const messages = await database
    .selectFrom('incidentRecipients')
    .innerJoin('smsMessages', 'smsMessages.id', 'incidentRecipients.lastSmsId')
    .selectAll('smsMessages')
    .where('incidentId', '=', id)
    .where((builder) => builder('status', '=', 'queued').or('updatedAt', '>=', escalationStartAt))
    .execute();
  if (messages.some(({ status }) => status === 'sent' || status === 'delivered')) return 'sent';
  return messages.some(hasSmsFailed) ? 'retrying' : 'queued';
}

/** What the sender of an SOS may see of its incident. */
export async function getStaffResponse(database: Database, incidentId: string): Promise<SosEvent['staff']> {
  const incident = await getIncident(database, incidentId);
  const timeline = await listTimelineEntries(database, incidentId);
  return {
    status: incident.status === 'open' ? await getEscalationStatus(database, incident) : incident.status,
    name: timeline.findLast(({ type }) => type === incident.status)?.staffName ?? null,
    message: timeline.findLast(({ type }) => type === 'reply' || type === 'resolved')?.message ?? null,
  };
}
