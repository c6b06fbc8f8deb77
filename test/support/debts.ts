import {
  listDebtsEndpoint,
  reportUnpaidCashEndpoint,
  settleDebtEndpoint,
  disputeDebtEndpoint,
} from '@campus-ride/domain/debts/endpoints';
import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { getDebt } from '@campus-ride/server/features/debt-records/queries';
import { type TestBookingOptions, completeTestRide, createTestBooking } from './bookings.ts';
import { type ShownCash, fetchShownCash } from './cash.ts';
import type { TestApp } from './create-test-app.ts';
import { type TestDriver, createTestDriver } from './drivers.ts';
import type { TestUser } from './users.ts';

export function fetchDebtList(rider: TestUser) {
  return rider.api.request(listDebtsEndpoint, {});
}

export function reportTestUnpaidCash(driver: TestDriver, { bookingId, cashChargeIds }: ShownCash) {
  return driver.api.request(reportUnpaidCashEndpoint, { params: { id: bookingId }, body: { cashChargeIds } });
}

/** A new driver completes a cash ride, reports it as unpaid and goes off duty. The default fare is 800 pesewas. */
export async function createUnpaidRide(app: TestApp, rider: TestUser, options: TestBookingOptions = {}) {
  const driver = await createTestDriver(app);
  const booking = await completeTestRide(app, await createTestBooking(app, rider, options), driver);
  const shownCash = await fetchShownCash(driver);
  await reportTestUnpaidCash(driver, shownCash);
  await driver.api.request(setDutyEndpoint, { body: { isOnDuty: false } });

  const debt = await getDebt(app.context.database, { bookingId: booking.id, userId: rider.id });
  return { driver, booking, shownCash, debt };
}

export function settleTestDebt(rider: TestUser, { id }: { id: string }) {
  return rider.api.request(settleDebtEndpoint, { params: { id } });
}

export function disputeTestDebt(rider: TestUser, { id }: { id: string }) {
  return rider.api.request(disputeDebtEndpoint, { params: { id }, body: { reason: 'I paid with a GH₵10 note' } });
}
