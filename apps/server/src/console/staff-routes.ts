import { listAuditEntriesEndpoint } from '@campus-ride/domain/console/audit-log';
import {
  addStaffEndpoint,
  editStaffEndpoint,
  listStaffEndpoint,
  removeStaffEndpoint,
} from '@campus-ride/domain/console/staff';
import type { AppContext } from '../context.ts';
import { listAuditEntries } from '../features/audit-log/list-audit-entries.ts';
import { addStaff, editStaff, removeStaff } from '../features/staff/manage-staff.ts';
import { listStaff } from '../features/staff/queries.ts';
import type { App } from '../http/fastify-app.ts';
import { runChange } from './run-change.ts';

export function registerStaffRoutes(app: App, context: AppContext): void {
  const { database } = context;

  app.route({ ...listStaffEndpoint, handler: ({ params }) => listStaff(database, { campusIds: [params.campusId] }) });
  app.route({
    ...addStaffEndpoint,
    handler: ({ staff: actor, body: { reason, ...details } }) =>
      runChange(context, (transaction) => addStaff(transaction, details, { actor, reason })),
  });
  app.route({
    ...editStaffEndpoint,
    handler: ({ staff: actor, params: { id }, body: { reason, ...details } }) =>
      runChange(context, (transaction) => editStaff(transaction, { id, ...details }, { actor, reason })),
  });
  app.route({
    ...removeStaffEndpoint,
    handler: ({ staff: actor, params, body: { reason } }) =>
      runChange(context, (transaction) => removeStaff(transaction, params.id, { actor, reason })),
  });
  app.route({
    ...listAuditEntriesEndpoint,
    handler: ({ params, query }) => listAuditEntries(database, { ...query, campusIds: [params.campusId] }),
  });
}
