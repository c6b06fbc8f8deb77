import type { Coordinates } from '@campus-ride/domain/geometry/coordinates';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { savePositions } from '@campus-ride/server/features/drivers/save-positions';
import { advanceClock } from './advance-clock.ts';
import { getTestStop } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { createTestFix, type TestDriver } from './drivers.ts';

const REPORT_INTERVAL_MS = 30 * SECOND_MS;

/** A string is the name of a stop. */
type TestLocation = string | Coordinates;

/** Reports each location in turn, after advancing the clock by 30 s. */
export async function driveTestCar(app: TestApp, driver: TestDriver, locations: TestLocation[]) {
  for (const location of locations) {
    await advanceClock(app, REPORT_INTERVAL_MS);
    driver.position = typeof location === 'string' ? await getTestStop(app, location) : location;
    // The endpoint would add its batch window, in real time, to every step.
    const report = { driverId: driver.id, fixes: [createTestFix(app, driver.position)] };
    await savePositions(app.context.database, [report], app.context.clock.now());
  }
}

export function parkTestCar(app: TestApp, driver: TestDriver, location: TestLocation, durationMs: number) {
  return driveTestCar(
    app,
    driver,
    Array.from({ length: durationMs / REPORT_INTERVAL_MS }, () => location),
  );
}
