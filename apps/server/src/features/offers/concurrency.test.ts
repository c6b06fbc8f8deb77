import { acceptOfferEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { cancelTestBooking, createTestBooking, fetchBooking } from '@campus-ride/test-support/bookings';
import {
  acceptTestOffer,
  createTestDriver,
  fetchTestDriverState,
  fetchTestOffer,
} from '@campus-ride/test-support/drivers';
import { matchTestRide, requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, signInTestUser, type TestUser } from '@campus-ride/test-support/users';
import { expect } from 'vitest';

const RACE_COUNT = 10;

function acceptOffer(driver: TestUser, { id }: { id: string }) {
  return driver.api.request(acceptOfferEndpoint, { params: { id } });
}

test('assigns a booking once when one offer is accepted on two servers', async ({ app, secondServer }) => {
  const driver = await createTestDriver(app);
  const secondSession = await signInTestUser({ ...app, ...secondServer }, driver);
  await requestTestRide(app);
  const offer = await fetchTestOffer(driver);

  await Promise.all([acceptOffer(driver, offer), acceptOffer(secondSession, offer)]);

  expect((await fetchTestDriverState(driver)).waypoints).toMatchObject([{ kind: 'pickup' }, { kind: 'dropOff' }]);
});

test('gives a booking one driver when two drivers accept it at once', async ({ app, secondServer }) => {
  const firstDriver = await createTestDriver(app);
  await requestTestRide(app);
  const firstOffer = await fetchTestOffer(firstDriver);
  const secondDriver = await signInTestUser({ ...app, ...secondServer }, await createTestDriver(app));
  await advanceClock(app, 15 * SECOND_MS);
  const secondOffer = await fetchTestOffer(secondDriver);

  await Promise.allSettled([acceptOffer(firstDriver, firstOffer), acceptOffer(secondDriver, secondOffer)]);

  const states = await Promise.all([firstDriver, secondDriver].map(fetchTestDriverState));
  expect(states.map((state) => state.waypoints.length)).toEqual([0, 2]);
});

test('completes a cancellation that races an acceptance', async ({ app, secondServer }) => {
  const driver = await createTestDriver(app);
  const rider = await signInTestUser({ ...app, ...secondServer }, await createTestRider(app));

  for (let raceIndex = 0; raceIndex < RACE_COUNT; raceIndex += 1) {
    const booking = await createTestBooking(app, rider, { isShared: false });
    const offer = await fetchTestOffer(driver);

    await Promise.allSettled([acceptOffer(driver, offer), cancelTestBooking(rider, booking)]);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'cancelled' });
    expect(await fetchTestDriverState(driver)).toMatchObject({ offer: null, waypoints: [] });
  }
});

test('gives the last seat to one of two riders who book it at once', async ({ app, secondServer }) => {
  const longTrip = { dropOff: 'Livestock Farm' };
  const driver = await createTestDriver(app);
  await matchTestRide(app, driver, { ...longTrip, seatCount: 3 });

  const requests = await Promise.all([
    requestTestRide(app, longTrip),
    requestTestRide({ ...app, ...secondServer }, longTrip),
  ]);
  const { offer } = await acceptTestOffer(app, driver);

  const bookings = await Promise.all(requests.map(({ rider, booking }) => fetchBooking(rider, booking)));
  expect({ offer, statuses: bookings.map((booking) => booking.status).sort() }).toEqual({
    offer: null,
    statuses: ['matched', 'requested'],
  });
});
