import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import type { Database } from '../../database/schema.ts';
import type { IncidentPositionRow } from '../../database/tables/incidents.ts';

export interface TimedPosition extends Coordinates {
  recordedAt: Date;
}

/** Keeps the first position for each `source` and `recordedAt`. */
export async function addIncidentPositions(
  database: Database,
  incidentId: string,
  source: IncidentPositionRow['source'],
  positions: TimedPosition[],
): Promise<void> {
  if (positions.length === 0) return;
  await database
    .insertInto('incidentPositions')
    .values(positions.map(({ lat, lng, recordedAt }) => ({ incidentId, source, lat, lng, recordedAt })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Oldest first. */
export function listIncidentPositions(
  database: Database,
  incidentId: string,
  source: IncidentPositionRow['source'],
): Promise<TimedPosition[]> {
  return database
    .selectFrom('incidentPositions')
    .select(['lat', 'lng', 'recordedAt'])
    .where('incidentId', '=', incidentId)
    .where('source', '=', source)
    .orderBy('recordedAt')
    .execute();
}
