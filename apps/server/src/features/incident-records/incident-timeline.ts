import type { Database } from '../../database/schema.ts';
import type { IncidentEventRow } from '../../database/tables/incidents.ts';
import type { SmsStatus } from '../../database/tables/sms.ts';

export interface TimelineEntry extends IncidentEventRow {
  smsStatus: SmsStatus | null;
}

/** Oldest first. */
export function listTimelineEntries(database: Database, incidentId: string): Promise<TimelineEntry[]> {
  return database
    .selectFrom('incidentEvents')
    .leftJoin('smsMessages', 'smsMessages.id', 'incidentEvents.smsId')
    .selectAll('incidentEvents')
    .select('smsMessages.status as smsStatus')
    .where('incidentId', '=', incidentId)
    .orderBy('incidentEvents.id')
    .execute();
}
