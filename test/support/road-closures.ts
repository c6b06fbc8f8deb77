import { addMilliseconds, HOUR_MS } from '@campus-ride/domain/time/durations';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import type { NewRoadClosure } from '@campus-ride/server/features/road-closures/plan-road-closure';
import { createRoadClosure } from '@campus-ride/server/features/road-closures/road-closures';
import type { TestApp } from './create-test-app.ts';

type Ends = NewRoadClosure['ends'];

/** From Unity Hall, it lengthens the trip to Main Library to 2,340 m, and makes Lakeside Hostel a long trip. */
export const UNITY_HALL_STRETCH: Ends = [
  { lat: 7.414193, lng: -0.366093 },
  { lat: 7.414565, lng: -0.364973 },
];

/** On the only road to Livestock Farm. */
export const FARM_STRETCH: Ends = [
  { lat: 7.438941, lng: -0.345413 },
  { lat: 7.439314, lng: -0.345258 },
];

/** The closure lasts two hours. */
export function buildTestRoadClosure(app: TestApp, ends: Ends, startDelayMs = 0): NewRoadClosure {
  const startsAt = addMilliseconds(app.context.clock.now(), startDelayMs);
  const endsAt = addMilliseconds(startsAt, 2 * HOUR_MS);
  return { campusId: app.campusId, ends, startsAt, endsAt, message: 'A tree has fallen on the road.' };
}

export function closeTestRoad(app: TestApp, ends: Ends, startDelayMs = 0) {
  const closure = buildTestRoadClosure(app, ends, startDelayMs);
  return runInTransaction(app.context, (transaction) => createRoadClosure(transaction, closure));
}
