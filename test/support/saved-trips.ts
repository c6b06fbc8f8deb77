import { randomUUID } from 'node:crypto';
import { saveTripEndpoint } from '@campus-ride/domain/saved-trips/endpoints';
import { buildTestTrip, type TestTripOptions } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import type { TestUser } from './users.ts';

export async function saveTestTrip(app: TestApp, rider: TestUser, options: TestTripOptions & { id?: string } = {}) {
  const { id = randomUUID() } = options;
  return rider.api.request(saveTripEndpoint, { body: { id, ...(await buildTestTrip(app, options)) } });
}
