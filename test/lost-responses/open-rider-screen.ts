import { completeTestRide } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { renderRiderApp } from '@campus-ride/test-support/native/render-rider-app';
import { startTestApp } from '@campus-ride/test-support/native/start-test-app';
import { createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';

/** Opens the `path` of a fixture as its `rider`. */
export async function openFixture(createFixture: (app: TestApp) => Promise<{ rider: TestUser; path: string }>) {
  const app = await startTestApp();
  const fixture = await createFixture(app);
  return { ...fixture, app, device: await renderRiderApp(app, { user: fixture.rider, path: fixture.path }) };
}

/** Opens `path` as a new rider, after `seedData` has run. */
export function openRiderScreen(path: string, seedData?: (app: TestApp, rider: TestUser) => Promise<unknown>) {
  return openFixture(async (app) => {
    const rider = await createTestRider(app);
    await seedData?.(app, rider);
    return { rider, path };
  });
}

export function openReceipt() {
  return openFixture(async (app) => {
    const ride = await createRequestedRide(app);
    await completeTestRide(app, ride.booking);
    return ride;
  });
}
