import { DAY_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import { dropOffTestRider, fetchBooking } from '@campus-ride/test-support/bookings';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import { createRideAtPickup, createPickedUpRide } from '@campus-ride/test-support/driver-action-fixtures';
import { fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { test } from '@campus-ride/test-support/server-test';
import { openUserSocket } from '@campus-ride/test-support/sockets';
import { creditTestWallet, fetchBalance } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';

const OWN_CAR_BY_WALLET = { isShared: false, paymentMethod: 'wallet' } as const;

describe('drop-off', () => {
  test('is refused before pickup', async ({ app }) => {
    const { driver, booking } = await createRideAtPickup(app);

    await expect(dropOffTestRider(driver, booking)).rejects.toMatchObject({ code: 'BOOKING_STATUS_CONFLICT' });
  });

  test('debits once when it is replayed', async ({ app }) => {
    const { rider, driver, booking } = await createPickedUpRide(app, { paymentMethod: 'wallet' });
    await creditTestWallet(app, rider, 2000);

    await Promise.all([dropOffTestRider(driver, booking), dropOffTestRider(driver, booking)]);
    await dropOffTestRider(driver, booking);

    expect(await fetchBalance(rider)).toBe(2300);
  });

  test("publishes the change to the driver's earnings", async ({ app }) => {
    const { driver, booking } = await createPickedUpRide(app);
    const socket = await openUserSocket(app, driver);

    await dropOffTestRider(driver, booking);

    expect(await socket.waitForMessage('changed')).toEqual({ type: 'changed', resource: 'earnings' });
  });

  test('charges the stored fare after the fare table changed', async ({ app }) => {
    const { driver, booking } = await createPickedUpRide(app);
    await importTestCampus(app, { shortSharedSoloPesewas: 900 });

    const driverState = await dropOffTestRider(driver, booking);

    expect(driverState.cashCollections).toMatchObject([{ cashDuePesewas: 800 }]);
  });

  test('debits the wallet for the part that a pass does not cover', async ({ app }) => {
    const { rider, driver, booking } = await createPickedUpRide(app, {
      seatCount: 2,
      paymentMethod: 'pass',
      remainderMethod: 'wallet',
    });

    await dropOffTestRider(driver, booking);

    expect((await fetchBooking(rider, booking)).charge).toMatchObject({
      status: 'paid',
      passCoverPesewas: 800,
      amountDuePesewas: 400,
      walletBalanceAfterPesewas: 600,
    });
  });

  test('honours a pass that expired after the booked pickup time', async ({ app }) => {
    const { rider, driver, booking } = await createPickedUpRide(app, {
      paymentMethod: 'pass',
      leadTimeMs: DAY_MS - MINUTE_MS,
    });
    await advanceClock(app, 20 * MINUTE_MS);

    await dropOffTestRider(driver, booking);

    expect((await fetchBooking(rider, booking)).charge).toMatchObject({ status: 'paid', amountDuePesewas: 0 });
  });
});

describe('wallet balance below the fare', () => {
  test('sends the driver the expected cash at pickup', async ({ app }) => {
    const { driver } = await createPickedUpRide(app, OWN_CAR_BY_WALLET);

    expect((await fetchTestDriverState(driver)).waypoints).toMatchObject([{ cashDuePesewas: 1400 }]);
  });

  test("raises the version of the driver's state after a top-up", async ({ app }) => {
    const { rider, driver } = await createPickedUpRide(app, OWN_CAR_BY_WALLET);
    const { version } = await fetchTestDriverState(driver);

    await creditTestWallet(app, rider, 1000);
    await runDueJobs(app);

    expect(await fetchTestDriverState(driver)).toMatchObject({
      version: version + 1,
      waypoints: [{ cashDuePesewas: 0 }],
    });
  });

  test('has the driver collect the whole fare', async ({ app }) => {
    const { driver, booking } = await createPickedUpRide(app, OWN_CAR_BY_WALLET);

    const driverState = await dropOffTestRider(driver, booking);

    expect(driverState.cashCollections).toMatchObject([{ cashDuePesewas: 1400, isCashFallback: true }]);
  });

  test("changes the rider's charge to cash", async ({ app }) => {
    const { rider, driver, booking } = await createPickedUpRide(app, OWN_CAR_BY_WALLET);

    await dropOffTestRider(driver, booking);

    expect((await fetchBooking(rider, booking)).charge).toMatchObject({
      status: 'cashDue',
      paymentMethod: 'cash',
      isCashFallback: true,
    });
  });

  test('leaves the balance unchanged', async ({ app }) => {
    const { rider, driver, booking } = await createPickedUpRide(app, OWN_CAR_BY_WALLET);

    await dropOffTestRider(driver, booking);

    expect(await fetchBalance(rider)).toBe(1000);
  });

  test('notifies the rider', async ({ app }) => {
    const { rider, driver, booking } = await createPickedUpRide(app, OWN_CAR_BY_WALLET);

    await dropOffTestRider(driver, booking);

    expect(await fetchNotifications(rider, 'cashFallback')).toMatchObject([{ title: 'Pay the driver GH₵14 in cash' }]);
  });
});
