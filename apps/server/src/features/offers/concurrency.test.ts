import { acceptOfferEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { cancelTestBooking, createTestBooking, fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  createTestDriver,
  fetchTestDriverState,
  fetchTestOffer,
} from '@campus-ride/test-support/drivers';
import { createTwoDrivers } from '@campus-ride/test-support/offers';
import { matchTestRide, requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, signInTestUser, type TestUser } from '@campus-ride/test-support/users';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { lockCampus } from '../booking-records/lock-booking.ts';
import { continueSearch } from './driver-search.ts';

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

/** Holds the campus lock until every operation waits for it, so all have started before the first one proceeds. */
async function raceForCampusLock(app: TestApp, operations: (() => Promise<unknown>)[]) {
  const results: Promise<unknown>[] = [];
  await runInTransaction(app.context, async ({ database }) => {
    await lockCampus(database, app.campusId);
    const waitingLocksQuery = sql`select from pg_locks where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`;
    for (const startOperation of operations) {
      results.push(Promise.allSettled([startOperation()]));
      await expect.poll(async () => (await waitingLocksQuery.execute(database)).rows).toHaveLength(results.length);
    }
  });
  await Promise.all(results);
}

test.for([
  { order: ['accept', 'expire'], expected: { nearWaypointCount: 2, hasFarOffer: false } },
  { order: ['expire', 'accept'], expected: { nearWaypointCount: 0, hasFarOffer: true } },
] as const)('gives a booking to one driver when $order race for its offer', async ({ order, expected }, { app }) => {
  const { nearDriver, farDriver } = await createTwoDrivers(app);
  const { booking } = await requestTestRide(app);
  const offer = await fetchTestOffer(nearDriver);
  const operations = {
    accept: () => acceptOffer(nearDriver, offer),
    // The database's clock starts the expiry job, so it can run while the offer is valid by the server's clock.
    expire: () =>
      runInTransaction(app.context, (transaction) =>
        continueSearch(transaction, booking.id, new Date(offer.expiresAt)),
      ),
  };

  await raceForCampusLock(
    app,
    order.map((name) => operations[name]),
  );

  expect({
    nearWaypointCount: (await fetchTestDriverState(nearDriver)).waypoints.length,
    hasFarOffer: (await fetchTestDriverState(farDriver)).offer !== null,
  }).toEqual(expected);
});

test('completes a cancellation that races an acceptance', async ({ app, secondServer }) => {
  const driver = await createTestDriver(app);

  for (let raceIndex = 0; raceIndex < RACE_COUNT; raceIndex += 1) {
    const rider = await signInTestUser({ ...app, ...secondServer }, await createTestRider(app));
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
