import { randomUUID } from 'node:crypto';
import {
  restoreRoutineRideEndpoint,
  saveRoutineEndpoint,
  setRoutineStatusEndpoint,
  skipRoutineRideEndpoint,
} from '@campus-ride/domain/routines/endpoints';
import type { BookedRideAction, Routine, RoutineRequest, RoutineStatus } from '@campus-ride/domain/routines/schemas';
import { buildTestTrip, type TestTripOptions } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import type { TestUser } from './users.ts';

interface TestRoutineOptions extends TestTripOptions, Partial<Omit<RoutineRequest, keyof TestTripOptions>> {
  /** The id of an existing routine edits it. */
  id?: string;
}

/** Defaults to 7:30 from Monday to Friday, paid in cash. At the test start time, that books Tuesday's ride at once. */
export async function saveTestRoutine(app: TestApp, rider: TestUser, options: TestRoutineOptions = {}) {
  const { id = randomUUID(), ...overrides } = options;
  const trip = await buildTestTrip(app, options);
  return rider.api.request(saveRoutineEndpoint, {
    params: { id },
    body: { time: '07:30', weekdays: [1, 2, 3, 4, 5], endDate: null, paymentMethod: 'cash', ...overrides, ...trip },
  });
}

export function setTestRoutineStatus(
  rider: TestUser,
  { id }: Pick<Routine, 'id'>,
  status: RoutineStatus,
  bookedRideAction: BookedRideAction = 'cancel',
) {
  return rider.api.request(setRoutineStatusEndpoint, { params: { id }, body: { status, bookedRideAction } });
}

export function skipTestRide(rider: TestUser, { id }: Pick<Routine, 'id'>, rideAt: string) {
  return rider.api.request(skipRoutineRideEndpoint, { params: { id }, body: { rideAt } });
}

export function restoreTestRide(rider: TestUser, { id }: Pick<Routine, 'id'>, rideAt: string) {
  return rider.api.request(restoreRoutineRideEndpoint, { params: { id }, body: { rideAt } });
}
