import { sql } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { RidePosition } from '../../database/tables/rides.ts';

/** Adds each position to the history of its driver's active ride, if they have one. */
export async function appendRidePositions(
  database: Database,
  positions: readonly (RidePosition & { driverId: string })[],
): Promise<void> {
  await sql`
    insert into ride_positions (ride_id, recorded_at, lat, lng, accuracy_meters)
    select rides.id, fix."recordedAt", fix.lat, fix.lng, fix."accuracyMeters"
    from json_to_recordset(${JSON.stringify(positions)})
      as fix("driverId" uuid, "recordedAt" timestamptz, lat float8, lng float8, "accuracyMeters" float8)
    join rides on rides.driver_id = fix."driverId" and rides.ended_at is null and rides.started_at <= fix."recordedAt"
    order by 1, 2
    on conflict do nothing
  `.execute(database);
}
