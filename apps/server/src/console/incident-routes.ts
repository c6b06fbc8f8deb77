import {
  acknowledgeIncidentEndpoint,
  addIncidentNoteEndpoint,
  getIncidentRecordEndpoint,
  getIncidentStatusEndpoint,
  listIncidentQueueEndpoint,
  replyToIncidentEndpoint,
  resolveIncidentEndpoint,
} from '@campus-ride/domain/console/incidents';
import { getFirstName } from '@campus-ride/domain/text/get-first-name';
import type { AppContext } from '../context.ts';
import { selectSosPool } from '../database/select-sos-pool.ts';
import { recordAuditView } from '../features/audit-log/record-audit-entry.ts';
import { handleIncident, type IncidentAction } from '../features/incidents/handle-incident.ts';
import type { AuthenticatedStaff } from '../features/staff/staff-sessions.ts';
import { getIncidentRecord } from '../features/support/get-incident-record.ts';
import { getIncidentStatus } from '../features/support/get-incident-status.ts';
import { listIncidentQueue } from '../features/support/incident-summaries.ts';
import type { App } from '../http/fastify-app.ts';
import { runChange } from './run-change.ts';

// Staff must be able to see and answer an SOS while dispatch has used up the main pool.
const config = { access: 'dispatcher', usesSosPool: true } as const;

export function registerIncidentQueueRoutes(app: App, context: AppContext): void {
  function runAction(
    staff: AuthenticatedStaff,
    incidentId: string,
    action: IncidentAction,
  ): ReturnType<typeof runChange> {
    // The reporter sees this name, and needs no more than the first.
    const staffName = getFirstName(staff.name);
    return runChange(selectSosPool(context), (transaction) =>
      handleIncident(transaction, { ...action, incidentId, staffName }, staff),
    );
  }

  app.route({
    ...getIncidentStatusEndpoint,
    config,
    handler: ({ staff }) => getIncidentStatus(context.sosDatabase, staff),
  });
  app.route({
    ...listIncidentQueueEndpoint,
    handler: ({ params, query }) => listIncidentQueue(context.database, params.campusId, query),
  });
  app.route({
    ...getIncidentRecordEndpoint,
    config,
    handler: async ({ staff, params: { id } }) => {
      const record = await getIncidentRecord(context.sosDatabase, id, staff);
      await recordAuditView(selectSosPool(context), staff, { type: 'incident', id }, record.incident.campusId);
      return record;
    },
  });
  app.route({
    ...acknowledgeIncidentEndpoint,
    config,
    handler: ({ staff, params }) => runAction(staff, params.id, { type: 'acknowledge' }),
  });
  app.route({
    ...addIncidentNoteEndpoint,
    handler: ({ staff, params, body }) => runAction(staff, params.id, { type: 'note', ...body }),
  });
  app.route({
    ...replyToIncidentEndpoint,
    config,
    handler: ({ staff, params, body }) => runAction(staff, params.id, { type: 'reply', ...body }),
  });
  app.route({
    ...resolveIncidentEndpoint,
    handler: ({ staff, params, body }) => runAction(staff, params.id, { type: 'resolve', ...body }),
  });
}
