import { HOUR_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { fetchShownCash, confirmTestCash } from '@campus-ride/test-support/cash';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import {
  createUnpaidRide,
  reportTestUnpaidCash,
  fetchDebtList,
  settleTestDebt,
  disputeTestDebt,
} from '@campus-ride/test-support/debts';
import { createTestDriver } from '@campus-ride/test-support/drivers';
import { createTestGroup, acceptTestInvite, attachInviteId } from '@campus-ride/test-support/groups';
import { listStoredIncidents, resolveLatestIncident } from '@campus-ride/test-support/incidents';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { setTestCommission, fetchDriverBalance } from '@campus-ride/test-support/payouts';
import { test as serverTest } from '@campus-ride/test-support/server-test';
import { type TestUser, createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass, fetchBalance } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { auditLedger } from '../ledger/audit-ledger.ts';

/** `rider` has 2000 pesewas. `unpaidRide` is their cash fare of 800, at a commission of 15%. */
const test = serverTest.extend<{ rider: TestUser; unpaidRide: Awaited<ReturnType<typeof createUnpaidRide>> }>({
  rider: async ({ app }, provideFixture) => {
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, 2000);
    await provideFixture(rider);
  },
  unpaidRide: async ({ app, rider }, provideFixture) => {
    await setTestCommission(app, 15);
    await provideFixture(await createUnpaidRide(app, rider));
  },
});

function runDebtCommand(app: TestApp, debt: { id: string }, command: string, ...options: string[]) {
  return runOperatorCommand(app, ['debt', command, debt.id, '--reason=Called both', ...options]);
}

describe('unpaid cash', () => {
  test('is one debt, however often it is reported', async ({ rider, unpaidRide: { driver, booking, shownCash } }) => {
    await reportTestUnpaidCash(driver, shownCash);

    expect(await fetchDebtList(rider)).toMatchObject({
      debts: [{ amountPesewas: 800, bookingId: booking.id }],
      isBookingBlocked: false,
    });
  });

  test('costs the driver no commission', async ({ unpaidRide }) => {
    expect(await fetchDriverBalance(unpaidRide.driver)).toBe(0);
  });

  test('leaves the driver the pass seat of the same charge', async ({ app, rider }) => {
    await setTestCommission(app, 15, 600);
    await grantTestPass(app, rider, { rideCount: 1 });

    const { driver } = await createUnpaidRide(app, rider, { paymentMethod: 'pass', isShared: false });

    expect(await fetchDriverBalance(driver)).toBe(510);
  });

  test('cannot be reported on a later day', async ({ app, rider }) => {
    const driver = await createTestDriver(app);
    await completeTestRide(app, await createTestBooking(app, rider), driver);
    await advanceClock(app, 15 * HOUR_MS);

    await expect(reportTestUnpaidCash(driver, await fetchShownCash(driver))).rejects.toMatchObject({
      code: 'UNPAID_CASH_TOO_LATE',
    });
  });

  test('cannot be reported once it is confirmed', async ({ app, rider }) => {
    const driver = await createTestDriver(app);
    await completeTestRide(app, await createTestBooking(app, rider), driver);
    const shownCash = await fetchShownCash(driver);
    await confirmTestCash(driver, shownCash);

    await reportTestUnpaidCash(driver, shownCash);

    expect((await fetchDebtList(rider)).debts).toEqual([]);
  });

  test('is no longer owed once the driver confirms it', async ({ rider, unpaidRide: { driver, shownCash } }) => {
    await confirmTestCash(driver, shownCash);

    expect((await fetchDebtList(rider)).debts).toEqual([]);
    expect(await fetchDriverBalance(driver)).toBe(-120);
  });
});

describe('settling from the wallet', () => {
  test('debits the rider once', async ({ rider, unpaidRide: { debt } }) => {
    await Promise.all([settleTestDebt(rider, debt), settleTestDebt(rider, debt)]);

    expect(await fetchBalance(rider)).toBe(1200);
  });

  test('credits the driver, less commission', async ({ rider, unpaidRide: { debt, driver } }) => {
    await settleTestDebt(rider, debt);

    expect(await fetchDriverBalance(driver)).toBe(680);
  });

  test('is refused when the balance is too low', async ({ app }) => {
    const rider = await createTestRider(app);
    const { debt } = await createUnpaidRide(app, rider);

    await expect(settleTestDebt(rider, debt)).rejects.toMatchObject({ code: 'INSUFFICIENT_BALANCE' });
  });
});

test('a dispute opens an incident', async ({ app, rider, unpaidRide: { debt, booking } }) => {
  await disputeTestDebt(rider, debt);

  expect(await listStoredIncidents(app)).toMatchObject([
    { kind: 'debtDispute', bookingId: booking.id, reporterId: rider.id },
  ]);
});

describe("a dispute's incident", () => {
  test.for(['waive', 'uphold'])('is resolved by debt %s', async (command, { app, rider, unpaidRide }) => {
    await disputeTestDebt(rider, unpaidRide.debt);

    await runDebtCommand(app, unpaidRide.debt, command);

    expect(await listStoredIncidents(app)).toMatchObject([{ status: 'resolved' }]);
  });

  test('cannot be resolved while the debt is disputed', async ({ app, rider, unpaidRide }) => {
    await disputeTestDebt(rider, unpaidRide.debt);

    await expect(resolveLatestIncident(app)).rejects.toMatchObject({ code: 'DEBT_UNRESOLVED' });
  });

  test('is resolved when the rider settles the debt', async ({ app, rider, unpaidRide }) => {
    await disputeTestDebt(rider, unpaidRide.debt);

    await settleTestDebt(rider, unpaidRide.debt);

    expect(await listStoredIncidents(app)).toMatchObject([{ status: 'resolved' }]);
  });
});

test.for([
  { command: 'mark-paid', options: ['--to=driver'], expectedBalancePesewas: -120 },
  { command: 'mark-paid', options: ['--to=operator'], expectedBalancePesewas: 680 },
  { command: 'waive', options: [], expectedBalancePesewas: 0 },
])(
  'debt $command $options leaves the driver $expectedBalancePesewas',
  async ({ command, options, expectedBalancePesewas }, { app, rider, unpaidRide }) => {
    await runDebtCommand(app, unpaidRide.debt, command, ...options);

    expect((await fetchDebtList(rider)).debts).toEqual([]);
    expect(await fetchDriverBalance(unpaidRide.driver)).toBe(expectedBalancePesewas);
    expect(await auditLedger(app.context.database)).toEqual([]);
  },
);

test("debt list shows the rider's reason for a dispute", async ({ app, rider, unpaidRide }) => {
  await disputeTestDebt(rider, unpaidRide.debt);

  expect(await runOperatorCommand(app, ['debt', 'list', '--campus=sample'])).toMatch(/GH₵8.*disputed.*I paid with/);
});

describe('a second debt', () => {
  async function createTwoDebts(app: TestApp, rider: TestUser) {
    await createUnpaidRide(app, rider);
    return (await createUnpaidRide(app, rider)).debt;
  }

  test('blocks booking', async ({ app, rider }) => {
    await createTwoDebts(app, rider);

    await expect(createTestBooking(app, rider)).rejects.toMatchObject({ code: 'DEBT_LIMIT_REACHED' });
  });

  test('blocks joining a group', async ({ app, rider }) => {
    await createTwoDebts(app, rider);
    await createTestGroup(app, await createTestRider(app), { inviteeIds: [rider.id] });

    await expect(acceptTestInvite(await attachInviteId(app, rider))).rejects.toMatchObject({
      code: 'DEBT_LIMIT_REACHED',
    });
  });

  test('does not block booking while it is disputed', async ({ app, rider }) => {
    await disputeTestDebt(rider, await createTwoDebts(app, rider));

    expect(await createTestBooking(app, rider)).toMatchObject({ status: 'requested' });
  });

  test('cannot be disputed again once it is upheld', async ({ app, rider }) => {
    const debt = await createTwoDebts(app, rider);
    await disputeTestDebt(rider, debt);
    await runDebtCommand(app, debt, 'uphold');

    expect(await disputeTestDebt(rider, debt)).toMatchObject({ isBookingBlocked: true });
  });
});
