import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { completeTestRide, createTestBooking, fetchBooking } from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { completePaymentPage, createTestTopUp, getLastChargeReference } from '@campus-ride/test-support/payments';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, fetchBalance, fetchPasses, grantTestPass } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';
import { listRefundsDue } from './refunds-due.ts';

function runRefundCommand(app: TestApp, booking: { id: string }) {
  return runOperatorCommand(app, ['booking', 'refund', booking.id]);
}

function runConfirmCashCommand(app: TestApp, booking: { id: string }) {
  return runOperatorCommand(app, ['booking', 'confirm-cash', booking.id]);
}

test('returns a wallet fare to the wallet', async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  const booking = await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));

  await runRefundCommand(app, booking);

  expect(await fetchBalance(rider)).toBe(2000);
});

test('shows the refund on the booking', async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  const booking = await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));

  await runRefundCommand(app, booking);

  expect((await fetchBooking(rider, booking)).charge).toMatchObject({ refundedPesewas: 700, isRefunded: true });
});

test('refunds a booking once', async ({ app }) => {
  const rider = await createTestRider(app);
  const booking = await completeTestRide(app, await createTestBooking(app, rider));
  await runConfirmCashCommand(app, booking);
  await runRefundCommand(app, booking);

  await expect(runRefundCommand(app, booking)).rejects.toThrow('is already refunded');
  expect(await fetchBalance(rider)).toBe(800);
});

test('returns a bundle ride instead of money', async ({ app }) => {
  const rider = await createTestRider(app);
  await grantTestPass(app, rider, { rideCount: 1 });
  const booking = await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'pass' }));

  await runRefundCommand(app, booking);

  expect(await fetchPasses(rider)).toMatchObject([{ ridesLeft: 1 }]);
  expect(await fetchBalance(rider)).toBe(0);
});

test('refunds each member of a group their own share', async ({ app }) => {
  const organiser = await createTestRider(app);
  const { booking, esi, yaw } = await createTestGroup(app, organiser);
  await acceptTestInvite(esi);
  await acceptTestInvite(yaw);
  await completeTestRide(app, booking);
  await runConfirmCashCommand(app, booking);

  await runRefundCommand(app, booking);

  expect(await Promise.all([organiser, esi, yaw].map(fetchBalance))).toEqual([400, 400, 400]);
});

test('does not refund cash that is unconfirmed', async ({ app }) => {
  const rider = await createTestRider(app);
  const booking = await completeTestRide(app, await createTestBooking(app, rider));

  await runRefundCommand(app, booking);

  expect(await fetchBalance(rider)).toBe(0);
});

test('refunds only the skipped members when it is repeated after their cash is confirmed', async ({ app }) => {
  const organiser = await createTestRider(app);
  await creditTestWallet(app, organiser, 1000);
  const { booking, esi, yaw } = await createTestGroup(app, organiser, { paymentMethod: 'wallet' });
  await acceptTestInvite(esi);
  await acceptTestInvite(yaw);
  await completeTestRide(app, booking);
  await runRefundCommand(app, booking);
  await runConfirmCashCommand(app, booking);

  await runRefundCommand(app, booking);

  expect(await Promise.all([organiser, esi, yaw].map(fetchBalance))).toEqual([1000, 400, 400]);
});

test("names a deleted account's largest top-up as the charge to refund", async ({ app }) => {
  const rider = await createTestRider(app);
  await completePaymentPage(app, (await createTestTopUp(rider, 2000)).pageUrl);
  const gatewayReference = getLastChargeReference(app);
  await completePaymentPage(app, (await createTestTopUp(rider, 1000)).pageUrl);
  const booking = await createTestBooking(app, rider, { isShared: false, paymentMethod: 'wallet' });
  await completeTestRide(app, booking);
  await rider.api.request(deleteAccountEndpoint, { body: { expectedBalancePesewas: 1600 } });

  await runRefundCommand(app, booking);

  expect(await listRefundsDue(app.context.database)).toContainEqual(
    expect.objectContaining({ amountPesewas: 1400, gatewayReference }),
  );
});

test('refuses a booking that was not charged', async ({ app }) => {
  const booking = await createTestBooking(app, await createTestRider(app));

  await expect(runRefundCommand(app, booking)).rejects.toThrow('nothing was charged');
});
