import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from './advance-clock.ts';
import { createTestBooking, type TestBookingOptions } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { acceptTestOffer, arriveAtTestPickup, createTestDriver, pickUpTestRider } from './drivers.ts';
import { createTestRider } from './users.ts';
import { creditTestWallet, grantTestPass } from './wallet.ts';

const BALANCE_PESEWAS = 1000;

/** The rider has `BALANCE_PESEWAS` and a one-day pass, and the driver has arrived at the pickup. */
export async function createRideAtPickup(app: TestApp, options: TestBookingOptions = {}) {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, BALANCE_PESEWAS);
  await grantTestPass(app, rider, { dayCount: 1 });
  const booking = await createTestBooking(app, rider, options);
  if (options.leadTimeMs) await advanceClock(app, options.leadTimeMs - 10 * MINUTE_MS);

  const driver = await createTestDriver(app);
  await acceptTestOffer(app, driver);
  await arriveAtTestPickup(driver, booking);
  return { rider, driver, booking, params: { id: booking.id } };
}

export async function createPickedUpRide(app: TestApp, options?: TestBookingOptions) {
  const fixture = await createRideAtPickup(app, options);
  await pickUpTestRider(fixture.driver, fixture.booking);
  return fixture;
}
