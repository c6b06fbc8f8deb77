import type { Database } from '../../database/schema.ts';
import type { ExportQueries } from './export-query.ts';

export function buildSafetyQueries(database: Database, userId: string): ExportQueries {
  // Only the user's own incidents: exporting the others would tell a person who has reported them.
  const incidentIds = database.selectFrom('incidents').select('id').where('reporterId', '=', userId);

  return {
    sosEvents: database
      .selectFrom('sosEvents')
      .select(['incidentId', 'bookingId', 'position', 'contactName', 'contactPhone', 'triggeredAt', 'markedSafeAt'])
      .where('actorId', '=', userId),
    problemReports: database
      .selectFrom('problemReports')
      .select(['bookingId', 'category', 'description', 'createdAt'])
      .where('userId', '=', userId),
    incidents: database
      .selectFrom('incidents')
      .select(['id', 'kind', 'status', 'bookingId', 'createdAt', 'resolvedAt'])
      .where('reporterId', '=', userId),
    incidentPeople: database
      .selectFrom('incidentPeople')
      .select(['incidentId', 'role', 'name', 'phone', 'vehicle', 'plate'])
      .where('incidentId', 'in', incidentIds)
      .where('userId', '=', userId),
    incidentPositions: database
      .selectFrom('incidentPositions')
      .select(['incidentId', 'lat', 'lng', 'recordedAt'])
      .where('incidentId', 'in', incidentIds)
      .where('source', '=', 'reporter'),
    incidentMessages: database
      .selectFrom('incidentMessages')
      .select(['incidentId', 'text', 'writtenAt'])
      .where('incidentId', 'in', incidentIds)
      .where('senderId', '=', userId),
    incidentEvents: database
      .selectFrom('incidentEvents')
      .select(['incidentId', 'message', 'createdAt'])
      .where('incidentId', 'in', incidentIds)
      .where('type', '=', 'reply'),
  };
}
