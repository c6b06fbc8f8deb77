import { reportNoShowEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { arriveAtPickupEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { MINUTE_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createRideAtPickup } from '@campus-ride/test-support/driver-action-fixtures';
import { fetchWaypointPosition, reportTestPosition } from '@campus-ride/test-support/drivers';
import { driveTestCar } from '@campus-ride/test-support/driving';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { createMatchedRide } from '@campus-ride/test-support/ride-fixtures';
import { fetchPageHtml, shareTestRide } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { describe, expect } from 'vitest';

const METERS_PER_DEGREE = 111_195;

type Ride = Awaited<ReturnType<typeof createMatchedRide>>;

function reportArrival({ driver, booking }: Ride, body = {}) {
  return driver.api.request(arriveAtPickupEndpoint, { params: { id: booking.id }, body });
}

function reportNoShow({ driver, booking }: Pick<Ride, 'driver' | 'booking'>) {
  return driver.api.request(reportNoShowEndpoint, { params: { id: booking.id } });
}

async function getPositionNorthOfPickup({ driver, booking }: Ride, distanceMeters: number) {
  const roadPoint = await fetchWaypointPosition(driver, booking, 'pickup');
  if (!roadPoint) throw new Error(`booking ${booking.id} has no pickup waypoint`);
  return { ...roadPoint, lat: roadPoint.lat + distanceMeters / METERS_PER_DEGREE };
}

describe('an arrival', () => {
  test('is refused when the car last reported from far away', async ({ app }) => {
    const ride = await createMatchedRide(app);

    await expect(reportArrival(ride)).rejects.toMatchObject({ code: 'PICKUP_TOO_FAR' });
  });

  test('is verified 245 m from the road point of the pickup', async ({ app }) => {
    const ride = await createMatchedRide(app);

    await reportArrival(ride, { position: await getPositionNorthOfPickup(ride, 245) });

    expect(await fetchNotifications(ride.rider, 'driverArrived')).toMatchObject([{ title: 'Kwame has arrived' }]);
  });

  test('is refused 255 m from the road point of the pickup', async ({ app }) => {
    const ride = await createMatchedRide(app);
    const position = await getPositionNorthOfPickup(ride, 255);

    await expect(reportArrival(ride, { position })).rejects.toMatchObject({ code: 'PICKUP_TOO_FAR' });
  });

  test('is notified as the claim of the driver when the last fix is over 30 s old', async ({ app }) => {
    const ride = await createMatchedRide(app);
    await advanceClock(app, 31 * SECOND_MS);

    await reportArrival(ride);

    expect(await fetchNotifications(ride.rider, 'driverArrived')).toMatchObject([
      { title: 'Kwame says they’ve arrived' },
    ]);
  });

  test('is unverified when its own fix is inaccurate', async ({ app }) => {
    const ride = await createMatchedRide(app);

    await reportArrival(ride, { isDeferred: true, position: { ...ride.booking.pickup, accuracyMeters: 900 } });

    expect(await fetchBooking(ride.rider, ride.booking)).toMatchObject({
      arrivedAt: '2027-01-11T09:41:00.000Z',
      isArrivalVerified: false,
    });
  });

  test('is worded as a claim on the tracking page when it is unverified', async ({ app }) => {
    const ride = await createMatchedRide(app);

    await reportArrival(ride, { isDeferred: true });

    expect(await fetchPageHtml(await shareTestRide(ride.rider, ride.booking))).toContain(
      '<h1>Kwame says they’ve arrived</h1>',
    );
  });
});

describe('a deferred arrival', () => {
  async function syncArrival(app: TestApp, performedAt: string) {
    const ride = await createMatchedRide(app);
    await advanceClock(app, 50 * SECOND_MS);
    await reportArrival(ride, { isDeferred: true, performedAt, position: await getPositionNorthOfPickup(ride, 0) });
    return fetchBooking(ride.rider, ride.booking);
  }

  test('keeps its own time', async ({ app }) => {
    expect(await syncArrival(app, '2027-01-11T09:41:10.000Z')).toMatchObject({ arrivedAt: '2027-01-11T09:41:10.000Z' });
  });

  test('starts the no-show timer when it reaches the server', async ({ app }) => {
    expect(await syncArrival(app, '2027-01-11T09:41:10.000Z')).toMatchObject({
      noShowAllowedAt: '2027-01-11T09:44:50.000Z',
    });
  });

  test.for([
    { performedAt: '2020-01-01T00:00:00.000Z', expected: '2027-01-11T09:41:00.000Z' },
    { performedAt: '2030-01-01T00:00:00.000Z', expected: '2027-01-11T09:41:50.000Z' },
  ])('is dated $expected when it claims $performedAt', async ({ performedAt, expected }, { app }) => {
    expect(await syncArrival(app, performedAt)).toMatchObject({ arrivedAt: expected });
  });
});

describe('a no-show', () => {
  test('is verified while the car is at the pickup', async ({ app }) => {
    const ride = await createRideAtPickup(app);
    await advanceClock(app, 3 * MINUTE_MS);
    await reportTestPosition(app, ride.driver, ride.booking.pickup);

    await reportNoShow(ride);

    expect(await fetchBooking(ride.rider, ride.booking)).toMatchObject({
      cancellationReason: 'noShow',
      isArrivalVerified: true,
    });
  });

  test('is refused after the car has left the pickup', async ({ app }) => {
    const ride = await createRideAtPickup(app);
    await advanceClock(app, 3 * MINUTE_MS);
    await reportTestPosition(app, ride.driver, ride.booking.dropOff);

    await expect(reportNoShow(ride)).rejects.toMatchObject({ code: 'PICKUP_TOO_FAR' });
  });

  test('is refused when the car left the pickup before its last fix', async ({ app }) => {
    const ride = await createRideAtPickup(app);
    await driveTestCar(app, ride.driver, ['Main Library']);
    await advanceClock(app, 3 * MINUTE_MS);

    await expect(reportNoShow(ride)).rejects.toMatchObject({ code: 'PICKUP_TOO_FAR' });
  });

  test('is unverified when the fixes stopped at the pickup', async ({ app }) => {
    const ride = await createRideAtPickup(app);
    await advanceClock(app, 3 * MINUTE_MS);

    await reportNoShow(ride);

    expect(await fetchBooking(ride.rider, ride.booking)).toMatchObject({
      cancellationReason: 'noShow',
      isArrivalVerified: false,
    });
  });

  test('is refused when no fix ever showed the car at the pickup', async ({ app }) => {
    const ride = await createMatchedRide(app);
    await reportArrival(ride, { isDeferred: true });
    await advanceClock(app, 3 * MINUTE_MS);

    await expect(reportNoShow(ride)).rejects.toMatchObject({ code: 'POSITION_UNKNOWN' });
  });
});
