import { dropOffRiderEndpoint } from '@campus-ride/domain/bookings/driver-endpoints';
import { listEarningsTripsEndpoint } from '@campus-ride/domain/earnings/endpoints';
import { purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { createTestBooking, dropOffTestRider, fetchBooking } from '@campus-ride/test-support/bookings';
import {
  confirmTestCash,
  createDebitedCashTrip,
  createToppedUpTrip,
  fetchShownCash,
} from '@campus-ride/test-support/cash';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createPickedUpRide } from '@campus-ride/test-support/driver-action-fixtures';
import { createTestDriver, startTestTrip } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { listStoredIncidents } from '@campus-ride/test-support/incidents';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { fetchDriverBalance } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import {
  buildTestPassPurchase,
  creditTestWallet,
  fetchBalance,
  fetchWalletTransactions,
  grantTestPass,
} from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { auditLedger } from '../ledger/audit-ledger.ts';
import { listRefundsDue } from '../refunds/refunds-due.ts';

describe('a cash confirmation', () => {
  test('marks the charge as paid', async ({ app }) => {
    const { rider, driver, booking } = await createPickedUpRide(app);
    await dropOffTestRider(driver, booking);

    await confirmTestCash(driver, await fetchShownCash(driver));

    expect((await fetchBooking(rider, booking)).charge.status).toBe('paid');
  });

  test('is refused for a booking that the operator cancelled', async ({ app }) => {
    const { driver, booking } = await createPickedUpRide(app);
    const shownCash = await fetchShownCash(driver);
    await runOperatorCommand(app, ['booking', 'end', booking.id]);

    await expect(confirmTestCash(driver, shownCash)).rejects.toMatchObject({ code: 'BOOKING_STATUS_CONFLICT' });
  });

  test('ignores a charge of another booking', async ({ app }) => {
    const { rider, driver, shownCash } = await createDebitedCashTrip(app);
    const nextBooking = await createTestBooking(app, await createTestRider(app));
    await startTestTrip(app, driver, nextBooking);
    await dropOffTestRider(driver, nextBooking);

    await confirmTestCash(driver, { ...shownCash, bookingId: nextBooking.id });

    expect(await fetchBalance(rider)).toBe(600);
  });

  test('can come from the operator', async ({ app }) => {
    const { rider, driver, booking } = await createPickedUpRide(app);
    await dropOffTestRider(driver, booking);

    await runOperatorCommand(app, ['booking', 'confirm-cash', booking.id]);

    expect((await fetchBooking(rider, booking)).charge.status).toBe('paid');
  });
});

describe('cash confirmed before the drop-off is sent', () => {
  async function dropOffWithCash(app: TestApp) {
    const { rider, driver, params, shownCash } = await createToppedUpTrip(app);
    await driver.api.request(dropOffRiderEndpoint, {
      params,
      body: { isDeferred: true, cashChargeIds: shownCash.cashChargeIds },
    });
    await confirmTestCash(driver, shownCash);
    return rider;
  }

  test('does not debit a wallet that was topped up since', async ({ app }) => {
    const rider = await dropOffWithCash(app);

    expect(await fetchWalletTransactions(rider)).toMatchObject([{ type: 'topUp' }, { type: 'topUp' }]);
  });

  test('does not ask the rider for the cash again', async ({ app }) => {
    const rider = await dropOffWithCash(app);

    expect(await fetchNotifications(rider, 'cashFallback')).toEqual([]);
  });
});

describe('cash confirmed after the wallet was debited', () => {
  async function createReversedDebit(app: TestApp) {
    const trip = await createDebitedCashTrip(app);
    await confirmTestCash(trip.driver, trip.shownCash);
    return trip;
  }

  test('reverses the debit once when it is replayed', async ({ app }) => {
    const { rider, driver, booking, shownCash } = await createDebitedCashTrip(app);

    await Promise.all([confirmTestCash(driver, shownCash), confirmTestCash(driver, shownCash)]);
    await dropOffTestRider(driver, booking);
    await confirmTestCash(driver, shownCash);

    expect(await fetchBalance(rider)).toBe(2000);
  });

  test('lists the debit and its reversal in the wallet activity', async ({ app }) => {
    const { rider } = await createReversedDebit(app);

    expect((await fetchWalletTransactions(rider)).slice(0, 2)).toMatchObject([
      { description: 'Fare returned: paid in cash', amountPesewas: 1400 },
      { description: 'Main Library', amountPesewas: -1400 },
    ]);
  });

  test('changes the receipt to cash', async ({ app }) => {
    const { rider, booking } = await createReversedDebit(app);

    expect((await fetchBooking(rider, booking)).charge).toMatchObject({
      status: 'paid',
      paymentMethod: 'cash',
      walletBalanceAfterPesewas: null,
    });
  });

  test('notifies the rider', async ({ app }) => {
    const { rider } = await createReversedDebit(app);

    expect(await fetchNotifications(rider, 'walletUpdate')).toMatchObject([{ title: 'GH₵14 is back in your wallet' }]);
  });

  test("counts the fare as cash in the driver's earnings", async ({ app }) => {
    const { driver } = await createReversedDebit(app);

    const { items } = await driver.api.request(listEarningsTripsEndpoint, { querystring: { period: 'today' } });

    expect(items).toMatchObject([{ cashPesewas: 1400, walletPesewas: 0 }]);
  });

  test('passes the audit', async ({ app }) => {
    await createReversedDebit(app);

    expect(await auditLedger(app.context.database)).toEqual([]);
  });

  test('reverses only the remainder of a pass ride', async ({ app }) => {
    const rider = await createTestRider(app);
    const driver = await createTestDriver(app);
    await grantTestPass(app, rider, { rideCount: 3 });
    const booking = await createTestBooking(app, rider, {
      isShared: false,
      paymentMethod: 'pass',
      remainderMethod: 'wallet',
    });
    await startTestTrip(app, driver, booking);
    const shownCash = await fetchShownCash(driver);
    await creditTestWallet(app, rider, 1000);
    await dropOffTestRider(driver, booking);

    await confirmTestCash(driver, shownCash);

    expect(await fetchBalance(rider)).toBe(1000);
    expect((await fetchBooking(rider, booking)).charge).toMatchObject({
      paymentMethod: 'pass',
      remainderMethod: 'cash',
    });
  });

  // The rider topped up 2000 and paid 1400 in cash, so a free ride leaves a balance of 3400.
  test('is refunded once by a later refund', async ({ app }) => {
    const { rider, booking } = await createReversedDebit(app);

    await runOperatorCommand(app, ['booking', 'refund', booking.id]);

    expect(await fetchBalance(rider)).toBe(3400);
  });

  test('leaves a ride that was refunded earlier free', async ({ app }) => {
    const { rider, driver, booking, shownCash } = await createDebitedCashTrip(app);
    await runOperatorCommand(app, ['booking', 'refund', booking.id]);

    await confirmTestCash(driver, shownCash);

    expect(await fetchBalance(rider)).toBe(3400);
  });

  test('becomes a refund due if the rider has deleted their account', async ({ app }) => {
    const { rider, driver, shownCash } = await createDebitedCashTrip(app);
    await rider.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 600 } });

    await confirmTestCash(driver, shownCash);

    expect(await listRefundsDue(app.context.database)).toContainEqual(
      expect.objectContaining({ amountPesewas: 1400, payoutPhone: rider.phone }),
    );
  });
});

describe("a group's cash confirmation", () => {
  /** Each share is 400. The driver was told to collect the organiser's and Esi's, and then Esi topped up. */
  async function createGroupTrip(app: TestApp) {
    const driver = await createTestDriver(app);
    const { booking, esi, yaw } = await createTestGroup(app, await createTestRider(app));
    await creditTestWallet(app, yaw, 6500);
    await acceptTestInvite(esi, 'wallet');
    await acceptTestInvite(yaw, 'wallet');
    await startTestTrip(app, driver, booking);
    const shownCash = await fetchShownCash(driver);
    await creditTestWallet(app, esi, 2000);
    return { driver, booking, esi, yaw, shownCash };
  }

  test('reverses only the debit of the member who paid in cash', async ({ app }) => {
    const { driver, booking, esi, yaw, shownCash } = await createGroupTrip(app);
    await dropOffTestRider(driver, booking);

    await confirmTestCash(driver, shownCash);

    expect({ esi: await fetchBalance(esi), yaw: await fetchBalance(yaw) }).toEqual({ esi: 2000, yaw: 6100 });
  });

  test('leaves due the share of a member whose balance fell meanwhile', async ({ app }) => {
    const { driver, booking, yaw, shownCash } = await createGroupTrip(app);
    await yaw.api.request(purchasePassEndpoint, { body: await buildTestPassPurchase(app, 'bundle-10') });
    await dropOffTestRider(driver, booking);

    const driverState = await confirmTestCash(driver, shownCash);

    expect(driverState.cashCollections).toMatchObject([{ cashDuePesewas: 400, isGroup: true }]);
    expect((await fetchBooking(yaw, booking)).charge.status).toBe('cashDue');
  });
});

describe('a confirmation more than 24 hours after a wallet debit', () => {
  async function confirmLate(app: TestApp) {
    const trip = await createDebitedCashTrip(app);
    await advanceClock(app, DAY_MS + 1);
    await confirmTestCash(trip.driver, trip.shownCash);
    return trip;
  }

  test('opens an incident instead of reversing the debit', async ({ app }) => {
    const { rider, booking } = await confirmLate(app);

    expect(await fetchBalance(rider)).toBe(600);
    expect(await listStoredIncidents(app)).toMatchObject([{ kind: 'lateCashConfirmation', bookingId: booking.id }]);
  });

  test('has its incident resolved by the reversal', async ({ app }) => {
    const { booking } = await confirmLate(app);

    await runOperatorCommand(app, ['booking', 'reverse-debit', booking.id]);

    expect(await listStoredIncidents(app)).toMatchObject([{ status: 'resolved' }]);
  });

  test('is reversed by booking reverse-debit', async ({ app }) => {
    const { rider, driver, booking } = await confirmLate(app);

    await runOperatorCommand(app, ['booking', 'reverse-debit', booking.id]);

    expect(await fetchBalance(rider)).toBe(2000);
    expect(await fetchDriverBalance(driver)).toBe(0);
  });
});
