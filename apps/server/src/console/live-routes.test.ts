import {
  cancelAnyBookingEndpoint,
  completeTripEndpoint,
  listCandidateDriversEndpoint,
  offerBookingEndpoint,
  rematchBookingEndpoint,
  startTripEndpoint,
} from '@campus-ride/domain/console/bookings';
import { getLiveStateEndpoint } from '@campus-ride/domain/console/live';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import {
  acceptTestOffer,
  arriveAtTestPickup,
  createTestDriver,
  fetchTestDriverState,
} from '@campus-ride/test-support/drivers';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { createMatchedRide, createRequestedRide } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaff, sendStaffAction } from '@campus-ride/test-support/staff';
import { describe, expect } from 'vitest';

async function fetchLiveState(app) {
  const { api } = await createTestStaff(app);
  return api.request(getLiveStateEndpoint, { params: { campusId: app.campusId } });
}

async function createFarDriver(app) {
  return createTestDriver(app, {
    name: 'Yaw Ofori',
    plate: 'GR 1200-23',
    position: await getTestStop(app, 'Main Library'),
  });
}

describe('the live state', () => {
  test("lists a matched booking with its car's ETA", async ({ app }) => {
    await createMatchedRide(app);

    expect((await fetchLiveState(app)).activeBookings).toMatchObject([
      { passengerName: 'Ama Owusu', driver: { name: 'Kwame Mensah' }, pickupEtaSeconds: expect.any(Number) },
    ]);
  });

  test('counts the seats that are occupied in a car', async ({ app }) => {
    await createRideOnTrip(app, { seatCount: 2 });

    expect((await fetchLiveState(app)).cars).toMatchObject([{ isOnline: true, isIdle: false, occupiedSeatCount: 2 }]);
  });

  test('lists a car as offline once its position is over a minute old', async ({ app }) => {
    await createTestDriver(app);

    await advanceClock(app, 61 * SECOND_MS);

    expect((await fetchLiveState(app)).cars).toMatchObject([{ isOnline: false }]);
  });

  test("lists only the next hour's scheduled bookings", async ({ app }) => {
    const { booking } = await createRequestedRide(app, { leadTimeMs: 60 * MINUTE_MS });
    await createRequestedRide(app, { leadTimeMs: 61 * MINUTE_MS });

    expect(await fetchLiveState(app)).toMatchObject({ activeBookings: [], upcomingBookings: [{ id: booking.id }] });
  });

  test("counts today's completed rides", async ({ app }) => {
    await completeTestRide(app, (await createRequestedRide(app)).booking);
    await createRequestedRide(app);

    expect((await fetchLiveState(app)).completedTodayCount).toBe(1);
  });

  test("measures the wait up to the car's arrival", async ({ app }) => {
    const { driver, booking } = await createMatchedRide(app);
    await advanceClock(app, 40 * SECOND_MS);

    await arriveAtTestPickup(driver, booking);

    expect((await fetchLiveState(app)).medianWaitSeconds).toBe(40);
  });
});

describe('offering a booking', () => {
  test('lists the candidate drivers by pickup time', async ({ app }) => {
    await createFarDriver(app);
    await createTestDriver(app);
    const { booking } = await createRequestedRide(app);
    const { api } = await createTestStaff(app);

    const drivers = await api.request(listCandidateDriversEndpoint, { params: { id: booking.id } });

    expect(drivers).toMatchObject([{ name: 'Kwame Mensah' }, { name: 'Yaw Ofori' }]);
  });

  test('gives the offer to the chosen driver', async ({ app }) => {
    await createTestDriver(app);
    const farDriver = await createFarDriver(app);
    const { booking } = await createRequestedRide(app);

    await sendStaffAction(app, offerBookingEndpoint, booking, { driverId: farDriver.id });

    expect((await fetchTestDriverState(farDriver)).offer).not.toBeNull();
  });
});

describe('the CLI', () => {
  test('"booking offer" gives the offer to the named driver', async ({ app }) => {
    await createTestDriver(app);
    const farDriver = await createFarDriver(app);
    const { booking } = await createRequestedRide(app);

    await runOperatorCommand(app, ['booking', 'offer', booking.id, '--driver', farDriver.phone]);

    expect((await fetchTestDriverState(farDriver)).offer).not.toBeNull();
  });

  test('"booking start" starts the trip', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    await arriveAtTestPickup(driver, booking);

    await runOperatorCommand(app, ['booking', 'start', booking.supportReference]);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'onTrip', isStartedByStaff: true });
  });
});

describe('a rematch', () => {
  test('tells the driver why the pickup is gone', async ({ app }) => {
    const { driver, booking } = await createMatchedRide(app);

    await sendStaffAction(app, rematchBookingEndpoint, booking, { driverId: driver.id });

    expect(await fetchTestDriverState(driver)).toMatchObject({
      waypoints: [],
      offer: null,
      bookingRemovals: [{ cause: 'operatorRematch' }],
    });
  });

  test('leaves the booking with its next driver when repeated', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    await sendStaffAction(app, rematchBookingEndpoint, booking, { driverId: driver.id });
    await acceptTestOffer(app, await createFarDriver(app));

    await sendStaffAction(app, rematchBookingEndpoint, booking, { driverId: driver.id });

    expect((await fetchBooking(rider, booking)).driver).toMatchObject({ name: 'Yaw Ofori' });
  });

  test('is refused with the rider aboard', async ({ app }) => {
    const { driver, booking } = await createRideOnTrip(app);

    const result = sendStaffAction(app, rematchBookingEndpoint, booking, { driverId: driver.id });

    await expect(result).rejects.toMatchObject({ code: 'BOOKING_STATUS_CONFLICT' });
  });
});

describe('starting a trip', () => {
  async function startTripAtPickup(app) {
    const ride = await createMatchedRide(app);
    await arriveAtTestPickup(ride.driver, ride.booking);
    await sendStaffAction(app, startTripEndpoint, ride.booking);
    return ride;
  }

  test("marks the rider's booking as started by staff", async ({ app }) => {
    const { rider, booking } = await startTripAtPickup(app);

    expect(await fetchBooking(rider, booking)).toMatchObject({ status: 'onTrip', isStartedByStaff: true });
  });

  test('sends the driver on to the drop-off', async ({ app }) => {
    const { driver } = await startTripAtPickup(app);

    expect((await fetchTestDriverState(driver)).waypoints).toMatchObject([{ kind: 'dropOff' }]);
  });

  test('is refused before the driver has arrived', async ({ app }) => {
    const { booking } = await createMatchedRide(app);

    await expect(sendStaffAction(app, startTripEndpoint, booking)).rejects.toMatchObject({
      code: 'DRIVER_NOT_ARRIVED',
    });
  });

  test('does not mark a trip that the pickup code has already started', async ({ app }) => {
    const { rider, booking } = await createRideOnTrip(app);

    await sendStaffAction(app, startTripEndpoint, booking);

    expect((await fetchBooking(rider, booking)).isStartedByStaff).toBe(false);
  });
});

test.for([
  { endpoint: completeTripEndpoint, status: 'completed' },
  { endpoint: cancelAnyBookingEndpoint, status: 'cancelled' },
])('a repeated request to end a trip as $status succeeds', async ({ endpoint, status }, { app }) => {
  const { rider, booking } = await createRideOnTrip(app);

  await sendStaffAction(app, endpoint, booking);
  await sendStaffAction(app, endpoint, booking);

  expect((await fetchBooking(rider, booking)).status).toBe(status);
});
