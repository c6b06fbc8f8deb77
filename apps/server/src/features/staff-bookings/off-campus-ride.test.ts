import { arriveAtPickupEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { decodePolyline } from '@campus-ride/domain/geometry/polyline';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  fetchTestDriverState,
  pickUpTestRider,
} from '@campus-ride/test-support/drivers';
import { driveTestCar, parkTestCar } from '@campus-ride/test-support/driving';
import { listOfferedBookingIds } from '@campus-ride/test-support/offers';
import { listRideCheckReasons } from '@campus-ride/test-support/ride-checks';
import { fetchPageHtml } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { getSmsLink, listSmsTexts } from '@campus-ride/test-support/sms';
import { createTestStaffBooking, OFF_CAMPUS_PICKUP, TEST_PASSENGER } from '@campus-ride/test-support/staff-bookings';
import { expect } from 'vitest';
import { getBooking } from '../booking-records/queries.ts';
import { auditLedger } from '../ledger/audit-ledger.ts';

async function createAcceptedRide(app: TestApp) {
  const [booking] = await createTestStaffBooking(app);
  const driver = await createTestDriver(app);
  const { waypoints } = await acceptTestOffer(app, driver);
  return { booking, driver, pickupPath: decodePolyline(waypoints[0].leg.polyline) };
}

async function createTrip(app: TestApp) {
  const { booking, driver } = await createAcceptedRide(app);
  await driveTestCar(app, driver, [OFF_CAMPUS_PICKUP]);
  await arriveAtTestPickup(driver, booking);
  await pickUpTestRider(driver, booking);
  return { booking, driver };
}

function reportArrival({ driver, booking }, { lat, lng }) {
  return driver.api.request(arriveAtPickupEndpoint, {
    params: { id: booking.id },
    body: { position: { lat, lng, accuracyMeters: 5 } },
  });
}

test('offers each car of a group to a different driver', async ({ app }) => {
  const drivers = [await createTestDriver(app), await createTestDriver(app)];

  const bookings = await createTestStaffBooking(app, { seatCount: 6 });

  expect(new Set(await listOfferedBookingIds(...drivers))).toEqual(new Set(bookings.map(({ id }) => id)));
});

test('an SMS names the car of a group that found no driver', async ({ app }) => {
  const driver = await createTestDriver(app);
  await createTestStaffBooking(app, { seatCount: 5 });
  await acceptTestOffer(app, driver);

  await parkTestCar(app, driver, 'Great Hall', 2 * MINUTE_MS);

  expect(await listSmsTexts(app, TEST_PASSENGER.phone)).toEqual([
    expect.stringMatching(
      /^Your Campus Ride, car 1 of 2 \(3 seats\), from Hilltop Hostel.*Pay the driver \D+54 in cash/s,
    ),
    expect.stringMatching(/^Campus Ride: car 2 of 2 \(2 seats\) from Hilltop Hostel .* found no driver/),
  ]);
});

test('starts the search for a scheduled pickup early by the time beyond the map', async ({ app }) => {
  const [{ id }] = await createTestStaffBooking(app, { scheduledFor: '2027-01-11T10:11:00.000Z' });

  await advanceClock(app, 17 * MINUTE_MS);

  expect((await getBooking(app.context.database, id)).searchStartedAt).not.toBeNull();
});

test("the driver's route ends at the entered point", async ({ app }) => {
  const { pickupPath } = await createAcceptedRide(app);

  expect(pickupPath.at(-1)).toEqual({ lat: 7.4191, lng: -0.383 });
});

test("marks the driver's legs that leave the map", async ({ app }) => {
  const { driver } = await createAcceptedRide(app);

  const { waypoints } = await fetchTestDriverState(driver);

  expect(waypoints.map(({ leg }) => leg.hasUnmappedPart)).toEqual([true, true]);
});

test('refuses an arrival where the mapped roads end', async ({ app }) => {
  const ride = await createAcceptedRide(app);

  await expect(reportArrival(ride, ride.pickupPath.at(-2))).rejects.toMatchObject({ code: 'PICKUP_TOO_FAR' });
});

test('verifies an arrival at the entered point', async ({ app }) => {
  const ride = await createAcceptedRide(app);

  await reportArrival(ride, OFF_CAMPUS_PICKUP);

  expect(await getBooking(app.context.database, ride.booking.id)).toMatchObject({ isArrivalVerified: true });
});

test('prompts a driver who parks beyond the map', async ({ app }) => {
  const { booking, driver } = await createAcceptedRide(app);

  await parkTestCar(app, driver, { lat: 7.4191, lng: -0.378 }, 4.5 * MINUTE_MS);

  expect(await getBooking(app.context.database, booking.id)).toMatchObject({ stallStatus: 'driverPrompted' });
});

test('does not prompt a driver whose unmapped road leads away from the pickup', async ({ app }) => {
  const { booking, driver } = await createAcceptedRide(app);
  const northboundTrack = Array.from({ length: 10 }, (_, index) => ({ lat: 7.42 + index * 0.001, lng: -0.378 }));

  await driveTestCar(app, driver, northboundTrack);

  expect(await getBooking(app.context.database, booking.id)).toMatchObject({ stallStatus: null });
});

test('the tracking page gives no ETA to a pickup beyond the map', async ({ app }) => {
  await createAcceptedRide(app);

  expect(await fetchPageHtml(await getSmsLink(app, TEST_PASSENGER.phone))).toContain('Kwame is on the way');
});

test('the tracking page gives an ETA once the trip is on mapped roads', async ({ app }) => {
  const { driver } = await createTrip(app);

  await driveTestCar(app, driver, ['Unity Hall']);

  expect(await fetchPageHtml(await getSmsLink(app, TEST_PASSENGER.phone))).toContain('Arriving in');
});

test('opens no ride check before the car enters the campus', async ({ app }) => {
  const { booking, driver } = await createTrip(app);

  await parkTestCar(app, driver, { lat: 7.43, lng: -0.385 }, 7 * MINUTE_MS);

  expect(await listRideCheckReasons(app, booking)).toEqual([]);
});

test('opens a ride check when the car leaves the campus again', async ({ app }) => {
  const { booking, driver } = await createTrip(app);
  await driveTestCar(app, driver, ['Unity Hall']);

  await parkTestCar(app, driver, { lat: 7.43, lng: -0.385 }, 2 * MINUTE_MS);

  expect(await listRideCheckReasons(app, booking)).toEqual(['deviation']);
});

test("posts the seat fare to the ledger as the driver's cash", async ({ app }) => {
  const [booking] = await createTestStaffBooking(app);

  await completeTestRide(app, booking, await createTestDriver(app));

  const charges = await app.context.database.selectFrom('settledCharges').selectAll().execute();
  expect(charges).toMatchObject([{ bookingId: booking.id, cashPesewas: 5400, grossPesewas: 5400 }]);
  expect(await auditLedger(app.context.database)).toEqual([]);
});
