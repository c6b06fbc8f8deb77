import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Database } from '../../database/schema.ts';
import type { IncidentPositionRow } from '../../database/tables/incidents.ts';

/** Ignores the positions that the incident already has. */
export async function addIncidentPositions(
  database: Database,
  incidentId: string,
  source: IncidentPositionRow['source'],
  positions: (Coordinates & { recordedAt: Date })[],
): Promise<void> {
  if (positions.length === 0) return;
  await database
    .insertInto('incidentPositions')
    .values(positions.map(({ lat, lng, recordedAt }) => ({ incidentId, source, lat, lng, recordedAt })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Oldest first. */
export function listIncidentPositions(database: Database, incidentId: string): Promise<IncidentPositionRow[]> {
  return database
    .selectFrom('incidentPositions')
    .selectAll()
    .where('incidentId', '=', incidentId)
    .orderBy('recordedAt')
    .orderBy('source')
    .execute();
}
