import { isAccurateFix } from '@campus-ride/domain/drivers/is-accurate-fix';
import type { GpsFix } from '@campus-ride/domain/drivers/schemas';
import { clampTime } from '@campus-ride/domain/time/clamp-time';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/schema.ts';
import type { DriverPositionRow } from '../../database/tables/drivers.ts';
import { appendRidePositions } from './append-ride-positions.ts';

// About 1 m. Further digits are GPS noise that every rider would download.
const COORDINATE_DECIMAL_COUNT = 5;

export interface PositionReport {
  driverId: string;
  fixes: GpsFix[];
}

type NewPosition = Omit<DriverPositionRow, 'markerId'>;

function createPosition(driverId: string, fix: GpsFix, now: Date): NewPosition {
  return {
    driverId,
    lat: Number(fix.lat.toFixed(COORDINATE_DECIMAL_COUNT)),
    lng: Number(fix.lng.toFixed(COORDINATE_DECIMAL_COUNT)),
    headingDegrees: fix.headingDegrees === null ? null : Math.round(fix.headingDegrees) % 360,
    isAccurate: isAccurateFix(fix),
    // A fix dated in the future would make every later fix look outdated.
    recordedAt: clampTime(fix.recordedAt, { from: new Date(0), to: now }),
    reportedAt: now,
  };
}

function selectPreferredPosition(first: NewPosition, second: NewPosition): NewPosition {
  if (first.isAccurate !== second.isAccurate) return first.isAccurate ? first : second;
  return first.recordedAt > second.recordedAt ? first : second;
}

/**
 * Keeps the stored value if the new fix is older or less accurate. A less accurate fix is used once the stored one is a
 * minute old, since the position would otherwise not change for as long as the signal is poor.
 */
function mergeColumn<Value>(column: keyof NewPosition): RawBuilder<Value> {
  const newValue = sql.ref(`excluded.${column}`);
  const storedValue = sql.ref(`driverPositions.${column}`);
  return sql`
    case
      when excluded.recorded_at >= driver_positions.recorded_at and (
        excluded.is_accurate >= driver_positions.is_accurate
        or excluded.recorded_at >= driver_positions.recorded_at + interval '1 minute'
      )
      then coalesce(${newValue}, ${storedValue})
      else ${storedValue}
    end`;
}

/** Stores each driver's current position and the history of their ride. Returns the current positions. */
export async function savePositions(
  database: Database,
  reports: readonly PositionReport[],
  now: Date,
): Promise<DriverPositionRow[]> {
  if (reports.length === 0) return [];

  const history = reports.flatMap(({ driverId, fixes }) =>
    fixes.map((fix) => ({ ...createPosition(driverId, fix, now), accuracyMeters: fix.accuracyMeters })),
  );
  await appendRidePositions(database, history);

  const candidates = reports.flatMap(({ driverId, fixes }) => fixes.map((fix) => createPosition(driverId, fix, now)));
  const positions = [...Map.groupBy(candidates, (position) => position.driverId).values()]
    .map((driverPositions) => driverPositions.reduce(selectPreferredPosition))
    // Every process locks the rows in the same order, so concurrent batches cannot deadlock.
    .sort((first, second) => (first.driverId < second.driverId ? -1 : 1));

  return database
    .insertInto('driverPositions')
    .values(positions)
    .onConflict((conflict) =>
      conflict.column('driverId').doUpdateSet({
        lat: mergeColumn('lat'),
        lng: mergeColumn('lng'),
        headingDegrees: mergeColumn('headingDegrees'),
        isAccurate: mergeColumn('isAccurate'),
        recordedAt: mergeColumn('recordedAt'),
        reportedAt: now,
      }),
    )
    .returningAll()
    .execute();
}
