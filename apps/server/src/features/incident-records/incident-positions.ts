import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { sql } from 'kysely';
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
  // One JSON parameter, because a statement takes at most 65,535 and a long ride has more values.
  await sql`
    insert into incident_positions (incident_id, source, recorded_at, lat, lng)
    select ${incidentId}, ${source}, "recordedAt", lat, lng
    from json_to_recordset(${JSON.stringify(positions)}) as fix("recordedAt" timestamptz, lat float8, lng float8)
    on conflict do nothing
  `.execute(database);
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
