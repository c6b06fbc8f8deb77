import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { setTestPickupNote } from '@campus-ride/test-support/messages';
import { createMatchedRide, createRequestedRide, replaceTestDriver } from '@campus-ride/test-support/ride-fixtures';
import { createRideOnTrip } from '@campus-ride/test-support/safety';
import { test } from '@campus-ride/test-support/server-test';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { describe, expect } from 'vitest';

describe('pickup note', () => {
  test('is not part of an offer', async ({ app }) => {
    const driver = await createTestDriver(app);
    const { rider, booking } = await createRequestedRide(app);

    await setTestPickupNote(rider, booking, 'Back gate');

    expect(JSON.stringify(await fetchTestDriverState(driver))).not.toContain('Back gate');
  });

  test('is sent to the assigned driver’s socket', async ({ app }) => {
    const { rider, driver, booking } = await createMatchedRide(app);
    const socket = await openUserSocket(app, driver);

    await setTestPickupNote(rider, booking, 'Back gate');

    const { state } = await socket.waitForMessage(
      'driverState',
      (message) => message.state.waypoints[0].pickupNote !== null,
    );
    expect(state.waypoints).toMatchObject([{ pickupNote: 'Back gate' }, { pickupNote: null }]);
  });

  test('reaches a replacement driver', async ({ app }) => {
    const ride = await createMatchedRide(app);
    await setTestPickupNote(ride.rider, ride.booking, 'Back gate');

    const nextDriver = await replaceTestDriver(app, ride);

    expect((await fetchTestDriverState(nextDriver)).waypoints[0].pickupNote).toBe('Back gate');
  });

  test('can be removed', async ({ app }) => {
    const { rider, booking } = await createMatchedRide(app);
    await setTestPickupNote(rider, booking, 'Back gate');

    expect(await setTestPickupNote(rider, booking, null)).toMatchObject({ pickupNote: null });
  });

  async function createRideAtRateLimit(app: TestApp) {
    const ride = await createRequestedRide(app);
    for (let number = 1; number <= 10; number += 1) await setTestPickupNote(ride.rider, ride.booking, `Gate ${number}`);
    return ride;
  }

  test('refuses the 11th change in 10 minutes', async ({ app }) => {
    const { rider, booking } = await createRideAtRateLimit(app);

    await expect(setTestPickupNote(rider, booking, 'Back gate')).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  test('accepts a replay of the 10th change', async ({ app }) => {
    const { rider, booking } = await createRideAtRateLimit(app);

    expect(await setTestPickupNote(rider, booking, 'Gate 10')).toMatchObject({ pickupNote: 'Gate 10' });
  });

  test('cannot change after the pickup', async ({ app }) => {
    const { rider, booking } = await createRideOnTrip(app);

    await expect(setTestPickupNote(rider, booking, 'Back gate')).rejects.toMatchObject({
      code: 'BOOKING_STATUS_CONFLICT',
    });
  });
});
