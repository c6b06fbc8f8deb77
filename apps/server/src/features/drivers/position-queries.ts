import type { CarPosition } from '@campus-ride/domain/drivers/schemas';
import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { addMilliseconds, MINUTE_MS } from '@campus-ride/domain/time/durations';
import type { Database } from '../../database/schema.ts';
import type { DriverPositionRow } from '../../database/tables/drivers.ts';

// A stationary driver reports every 15 s, so this allows three lost reports.
const MAX_REPORT_AGE_MS = MINUTE_MS;

export interface OnlineDriver extends Coordinates {
  driverId: string;
  seatCapacity: number;
  markerId: string;
  headingDegrees: number | null;
}

export function buildCarPosition({
  lat,
  lng,
  headingDegrees,
  reportedAt,
}: Pick<DriverPositionRow, keyof CarPosition>): CarPosition {
  return { lat, lng, headingDegrees: headingDegrees ?? 0, reportedAt: reportedAt.toISOString() };
}

export function findDriverPosition(database: Database, driverId: string): Promise<DriverPositionRow | undefined> {
  return database.selectFrom('driverPositions').selectAll().where('driverId', '=', driverId).executeTakeFirst();
}

/** A driver is online when they are on duty and have reported a position recently. */
export function listOnlineDrivers(database: Database, campusId: string, now: Date): Promise<OnlineDriver[]> {
  return database
    .selectFrom('drivers')
    .innerJoin('driverPositions', 'driverPositions.driverId', 'drivers.userId')
    .select(['driverId', 'seatCapacity', 'markerId', 'lat', 'lng', 'headingDegrees'])
    .where('campusId', '=', campusId)
    .where('onDutySince', 'is not', null)
    .where('reportedAt', '>=', addMilliseconds(now, -MAX_REPORT_AGE_MS))
    .orderBy('markerId')
    .execute();
}
