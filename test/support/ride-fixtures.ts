import { cancelAssignmentEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from './advance-clock.ts';
import { fetchBooking, getTestStop, type TestBookingOptions } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { acceptTestOffer, createTestDriver, reportTestPosition, startTestTrip, type TestDriver } from './drivers.ts';
import { requestTestRide } from './pooling.ts';

/** A new rider's booking that no driver has accepted, with the rider app's path to it. */
export async function createRequestedRide(app: TestApp, options?: TestBookingOptions) {
  const { rider, booking } = await requestTestRide(app, options);
  return { rider, booking, path: `/bookings/${booking.id}` };
}

/** Kwame has accepted, and is at Great Hall, 1 km from the pickup. */
export async function createMatchedRide(app: TestApp, options?: TestBookingOptions) {
  const driver = await createTestDriver(app);
  const { rider, booking, path } = await createRequestedRide(app, options);
  await acceptTestOffer(app, driver);
  return { rider, driver, booking: await fetchBooking(rider, booking), path };
}

/** The ride's driver cancels, and the returned driver accepts. */
export async function replaceTestDriver(
  app: TestApp,
  { driver, booking }: Awaited<ReturnType<typeof createMatchedRide>>,
  { name = 'Yaw Boateng' } = {},
) {
  const nextDriver = await createTestDriver(app, { name });
  await driver.api.request(cancelAssignmentEndpoint, { params: { id: booking.id } });
  await acceptTestOffer(app, nextDriver);
  return nextDriver;
}

/** Kwame has accepted while carrying another rider, who gets out first at Great Hall. */
export async function createPooledRide(app: TestApp) {
  const driver = await createTestDriver(app, { position: await getTestStop(app, 'Nkabom Hostel') });
  const otherRide = await createRequestedRide(app, { pickup: 'Nkabom Hostel', dropOff: 'Great Hall' });
  await startTestTrip(app, driver, otherRide.booking);

  const ride = await createRequestedRide(app);
  await acceptTestOffer(app, driver);
  return { ...ride, driver };
}

/** Moves a matched ride's car from Great Hall to within a minute of the pickup, at a plausible speed. */
export async function approachTestPickup(app: TestApp, driver: TestDriver) {
  await advanceClock(app, 50 * SECOND_MS);
  await reportTestPosition(app, driver, await getTestStop(app, 'Nkabom Hostel'));
}
