import { getTestStop } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { createTestDriver, fetchTestDriverState, type TestDriver } from './drivers.ts';

export async function createTwoDrivers(app: TestApp) {
  const farDriver = await createTestDriver(app);
  const nearDriver = await createTestDriver(app, { position: await getTestStop(app, 'Unity Hall') });
  return { nearDriver, farDriver };
}

export async function listOfferedBookingIds(...drivers: TestDriver[]) {
  const states = await Promise.all(drivers.map(fetchTestDriverState));
  return states.map((state) => state.offer?.bookingId ?? null);
}
