import { purchasePassEndpoint } from '@campus-ride/domain/passes/endpoints';
import { HOUR_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import {
  cancelTestBooking,
  completeTestRide,
  createTestBooking,
  fetchBooking,
} from '@campus-ride/test-support/bookings';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { acceptTestOffer, createTestDriver } from '@campus-ride/test-support/drivers';
import { fetchNotifications } from '@campus-ride/test-support/notifications';
import { test } from '@campus-ride/test-support/server-test';
import { listSmsTexts } from '@campus-ride/test-support/sms';
import { createTestRider } from '@campus-ride/test-support/users';
import { buildTestPassPurchase, creditTestWallet, fetchBalance } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { listExpectedCashCharges } from './cash-due.ts';

const guest = { name: 'Kofi Boateng', phone: '+233201112222' };
const GUEST_OWN_CAR = { guest, isShared: false, paymentMethod: 'wallet' } as const;
const RESERVED_RIDE = { paymentMethod: 'wallet', leadTimeMs: HOUR_MS } as const;

async function createFundedRider(app: TestApp, balancePesewas: number) {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, balancePesewas);
  return rider;
}

test('expects cash for the later booking when one balance covers one of two', async ({ app }) => {
  const rider = await createFundedRider(app, 2000);
  const ownBooking = await createTestBooking(app, rider, { seatCount: 2, paymentMethod: 'wallet' });
  await advanceClock(app, SECOND_MS);
  const guestBooking = await createTestBooking(app, rider, GUEST_OWN_CAR);

  const charges = await listExpectedCashCharges(app.context.database, [guestBooking.id, ownBooking.id]);

  expect(charges).toMatchObject([{ bookingId: guestBooking.id, amountDuePesewas: 1400 }]);
});

test("a drop-off does not take another booking's reserved fare", async ({ app }) => {
  const rider = await createFundedRider(app, 2000);
  await createTestBooking(app, rider, RESERVED_RIDE);

  const receipt = await completeTestRide(app, await createTestBooking(app, rider, GUEST_OWN_CAR));

  expect(receipt.charge).toMatchObject({ status: 'cashDue', amountDuePesewas: 1400 });
  expect(await fetchBalance(rider)).toBe(2000);
});

test('an earlier drop-off does not take the fare of a guest who was told that there is nothing to pay', async ({
  app,
}) => {
  const rider = await createFundedRider(app, 2000);
  const guestBooking = await createTestBooking(app, rider, GUEST_OWN_CAR);
  await acceptTestOffer(app, await createTestDriver(app, { plate: 'GT 1000-25' }));
  await advanceClock(app, SECOND_MS);

  await completeTestRide(app, await createTestBooking(app, rider, { isShared: false, paymentMethod: 'wallet' }));

  expect((await fetchBooking(rider, guestBooking)).charge.isCashExpected).toBe(false);
});

test('cancelling a booking returns its fare to a ride that was going to be cash', async ({ app }) => {
  const rider = await createFundedRider(app, 2000);
  const reservedBooking = await createTestBooking(app, rider, RESERVED_RIDE);
  const guestBooking = await createTestBooking(app, rider, GUEST_OWN_CAR);

  await cancelTestBooking(rider, reservedBooking);

  expect(guestBooking.charge.isCashExpected).toBe(true);
  expect((await fetchBooking(rider, guestBooking)).charge.isCashExpected).toBe(false);
});

describe("a guest's wallet ride whose fare is spent on a pass", () => {
  async function spendGuestFare(app: TestApp) {
    const rider = await createFundedRider(app, 7000);
    const { id } = await createTestBooking(app, rider, GUEST_OWN_CAR);
    await acceptTestOffer(app, await createTestDriver(app));
    await runDueJobs(app);
    const booking = await fetchBooking(rider, { id });

    await rider.api.request(purchasePassEndpoint, { body: await buildTestPassPurchase(app, 'bundle-10') });
    await runDueJobs(app);
    return { rider, booking };
  }

  test('is shown as cash in a new version of the booking', async ({ app }) => {
    const { rider, booking } = await spendGuestFare(app);

    expect(await fetchBooking(rider, booking)).toMatchObject({
      version: booking.version + 1,
      charge: { isCashExpected: true },
    });
  });

  test('is announced to the booker once', async ({ app }) => {
    const { rider } = await spendGuestFare(app);

    expect(await fetchNotifications(rider, 'cashExpected')).toMatchObject([
      { title: 'Kofi’s ride to Main Library will be GH₵14 in cash' },
    ]);
  });

  test('is announced to the guest by SMS', async ({ app }) => {
    await spendGuestFare(app);

    expect(await listSmsTexts(app, guest.phone)).toEqual([
      expect.stringContaining('Nothing to pay.'),
      expect.stringMatching(/payment has changed .+ Pay the driver GHS 14 in cash\.$/),
    ]);
  });

  test('tells the guest when a top-up covers it again', async ({ app }) => {
    const { rider } = await spendGuestFare(app);

    await creditTestWallet(app, rider, 1000);

    expect((await listSmsTexts(app, guest.phone))[2]).toMatch(/payment has changed .+ Nothing to pay\.$/);
  });
});
