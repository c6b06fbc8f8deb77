import { randomUUID } from 'node:crypto';
import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import {
  sendPayoutNumberCodeEndpoint,
  setPayoutNumberEndpoint,
  getDriverBalanceEndpoint,
  listPayoutsEndpoint,
} from '@campus-ride/domain/payouts/endpoints';
import { runInTransaction } from '@campus-ride/server/database/run-in-transaction';
import type { PayoutRequest } from '@campus-ride/server/features/payouts/open-payout';
import { payDriver } from '@campus-ride/server/features/payouts/pay-driver';
import { createTestBooking, completeTestRide } from './bookings.ts';
import type { TestApp } from './create-test-app.ts';
import { createTestDriver, type TestDriver } from './drivers.ts';
import { createTestRider, type TestUser } from './users.ts';
import { getLastSmsCode } from './verification-codes.ts';
import { creditTestWallet } from './wallet.ts';

export { FAKE_RECIPIENT_PHONES, FAKE_TRANSFER_DELAY_MS } from '../../dev/server/fakes/fake-transfers.ts';

/** Applies to bookings that are made afterwards. */
export async function setTestCommission(
  app: Pick<TestApp, 'context'>,
  percent: number,
  shortPassSeatEarningsPesewas?: number,
) {
  await app.context.database
    .updateTable('campuses')
    .set({ commissionBasisPoints: percent * 100, shortPassSeatEarningsPesewas })
    .execute();
}

export async function setTestPayoutNumber(app: TestApp, driver: TestDriver, phone = '+233244018265') {
  await driver.api.request(sendPayoutNumberCodeEndpoint, { body: { phone } });
  return driver.api.request(setPayoutNumberEndpoint, {
    body: { network: 'mtn', phone, code: getLastSmsCode(app, phone) },
  });
}

/** Stores a number that is usable at once, without a code. */
export async function storeTestPayoutNumber(
  { context }: Pick<TestApp, 'context'>,
  driver: { id: string },
  phone: string,
) {
  await context.database
    .insertInto('payoutNumbers')
    .values({ driverId: driver.id, phone, network: 'mtn', usableAt: context.clock.now() })
    .onConflict((conflict) => conflict.column('driverId').doUpdateSet({ phone }))
    .execute();
}

/** A new rider pays `driver` an own-car fare of 1400 pesewas by wallet. */
export async function completeWalletRide(app: TestApp, driver: TestDriver) {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  const booking = await createTestBooking(app, rider, { paymentMethod: 'wallet', isShared: false });
  return { rider, booking: await completeTestRide(app, booking, driver) };
}

/** An off-duty driver who has earned one wallet fare, and is paid to their sign-in number. */
export async function createOwedDriver(app: TestApp, name: string) {
  const driver = await createTestDriver(app, { name });
  await storeTestPayoutNumber(app, driver, driver.phone);
  await completeWalletRide(app, driver);
  await driver.api.request(setDutyEndpoint, { body: { isOnDuty: false } });
  return driver;
}

export function payTestDriver(
  app: Pick<TestApp, 'context'>,
  driver: { id: string },
  options: Partial<PayoutRequest> = {},
) {
  const request = { id: randomUUID(), driverId: driver.id, ...options };
  return runInTransaction(app.context, (transaction) => payDriver(transaction, request));
}

export async function fetchDriverBalance(driver: TestUser) {
  return (await driver.api.request(getDriverBalanceEndpoint, {})).balancePesewas;
}

export async function fetchPayouts(driver: TestUser) {
  return (await driver.api.request(listPayoutsEndpoint, { querystring: {} })).items;
}
