import { OFFER_TIMEOUT_MS } from '@campus-ride/domain/dispatch/driver-state';
import { declineOfferEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { findOpenOffer } from '@campus-ride/server/features/offers/offers';
import { advanceClock } from './advance-clock.ts';
import { cancelTestBooking, createTestBooking, getTestStop } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { acceptTestOffer, createTestDriver, fetchTestDriverState, fetchTestOffer, type TestDriver } from './drivers.ts';
import { requestTestRide } from './pooling.ts';
import type { TestUser } from './users.ts';

export async function createTwoDrivers(app: TestApp) {
  const farDriver = await createTestDriver(app);
  const nearDriver = await createTestDriver(app, { position: await getTestStop(app, 'Unity Hall') });
  return { nearDriver, farDriver };
}

export async function listOfferedBookingIds(...drivers: TestDriver[]) {
  const states = await Promise.all(drivers.map(fetchTestDriverState));
  return states.map((state) => state.offer?.bookingId ?? null);
}

export async function declineTestOffer(driver: TestDriver) {
  return driver.api.request(declineOfferEndpoint, { params: { id: (await fetchTestOffer(driver)).id } });
}

/** Lets `offerCount` offers to the only driver on duty expire in turn. */
export async function missTestOffers(app: TestApp, offerCount: number) {
  for (let offerIndex = 0; offerIndex < offerCount; offerIndex += 1) {
    const { rider, booking } = await requestTestRide(app);
    const offer = await findOpenOffer(app.context.database, 'bookingId', booking.id);
    if (!offer) throw new Error(`booking ${booking.id} has no open offer`);
    await advanceClock(app, OFFER_TIMEOUT_MS);
    await cancelTestBooking(rider, booking);
  }
}

export async function cancelAcceptedTestRides(app: TestApp, rider: TestUser, driver: TestDriver, rideCount: number) {
  for (let rideIndex = 0; rideIndex < rideCount; rideIndex += 1) {
    const booking = await createTestBooking(app, rider);
    await acceptTestOffer(app, driver);
    await cancelTestBooking(rider, booking);
  }
}
