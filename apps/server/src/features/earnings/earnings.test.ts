import { getEarningsEndpoint, listEarningsTripsEndpoint } from '@campus-ride/domain/earnings/endpoints';
import { deleteAccountEndpoint } from '@campus-ride/domain/profile/endpoints';
import { DAY_MS, SECOND_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking, type TestBookingOptions } from '@campus-ride/test-support/bookings';
import { confirmTestCash, createDebitedCashTrip, fetchShownCash } from '@campus-ride/test-support/cash';
import { createTestDriver, type TestDriver } from '@campus-ride/test-support/drivers';
import { acceptTestInvite, createTestGroup } from '@campus-ride/test-support/groups';
import { runOperatorCommand } from '@campus-ride/test-support/operator';
import { setTestCommission, completeWalletRide } from '@campus-ride/test-support/payouts';
import { test as serverTest } from '@campus-ride/test-support/server-test';
import { createTestRider, type TestUser } from '@campus-ride/test-support/users';
import { creditTestWallet, grantTestPass } from '@campus-ride/test-support/wallet';
import { parse } from 'csv-parse/sync';
import { describe, expect } from 'vitest';
import { getDriver } from '../drivers/queries.ts';

interface Fixtures {
  /** Has a wallet balance and an unlimited pass. */
  rider: TestUser;
  driver: TestDriver;
  completeRide: (options?: TestBookingOptions) => Promise<unknown>;
  exportStatement: (from: string, to: string) => Promise<unknown>;
}

const test = serverTest.extend<Fixtures>({
  rider: async ({ app }, provideFixture) => {
    const rider = await createTestRider(app);
    await creditTestWallet(app, rider, 5000);
    await grantTestPass(app, rider, { dayCount: 7 });
    await provideFixture(rider);
  },
  driver: async ({ app }, provideFixture) => provideFixture(await createTestDriver(app)),
  completeRide: ({ app, rider, driver }, provideFixture) =>
    provideFixture(async (options) => completeTestRide(app, await createTestBooking(app, rider, options), driver)),
  exportStatement: ({ app }, provideFixture) =>
    provideFixture(async (from, to) => {
      const csv = await runOperatorCommand(app, ['driver', 'export-statement', '--from', from, '--to', to]);
      return parse(csv, { bom: true, columns: true });
    }),
});

function deleteDriverAccount(driver: TestDriver) {
  return driver.api.request(deleteAccountEndpoint, {
    body: { expectedBalancePesewas: 0, payoutPhone: '+233270001112' },
  });
}

describe('earnings', () => {
  test('separate cash from cashless fares', async ({ driver, completeRide }) => {
    await completeRide({ paymentMethod: 'wallet' });
    await completeRide({ paymentMethod: 'pass', isShared: false });
    await confirmTestCash(driver, await fetchShownCash(driver));

    const { days } = await driver.api.request(getEarningsEndpoint, { querystring: {} });

    expect(days[0]).toMatchObject({
      date: '2027-01-11',
      tripCount: 2,
      cashPesewas: 600,
      walletPesewas: 700,
      passPesewas: 800,
    });
  });

  test('do not count unconfirmed cash as collected', async ({ app, driver, completeRide }) => {
    await setTestCommission(app, 15);
    await completeRide();

    const { days } = await driver.api.request(getEarningsEndpoint, { querystring: {} });

    expect(days[0]).toMatchObject({ cashPesewas: 0, commissionPesewas: 0, unconfirmedCashPesewas: 800 });
  });

  test("break a trip down into its fare, commission and the driver's refund", async ({ app, driver }) => {
    await setTestCommission(app, 15);
    const { booking } = await completeWalletRide(app, driver);
    await runOperatorCommand(app, [
      'booking',
      'refund',
      booking.id,
      '--amount=2',
      '--borne-by=driver',
      '--reason=Late',
    ]);

    const { items } = await driver.api.request(listEarningsTripsEndpoint, { querystring: { period: 'today' } });

    expect(items).toMatchObject([{ walletPesewas: 1400, commissionPesewas: 210, refundedPesewas: 200 }]);
  });

  test('list only the trips of an earlier week', async ({ app, driver, completeRide }) => {
    await completeRide({ paymentMethod: 'wallet' });
    await advanceClock(app, 7 * DAY_MS);
    await completeRide();

    const { items } = await driver.api.request(listEarningsTripsEndpoint, {
      querystring: { period: 'week', weeksAgo: 1 },
    });

    expect(items).toMatchObject([{ walletPesewas: 700 }]);
  });

  test('cover the week from Monday to Sunday', async ({ app, driver, completeRide }) => {
    await completeRide();
    await advanceClock(app, 6 * DAY_MS);
    await completeRide();

    const { days } = await driver.api.request(getEarningsEndpoint, { querystring: {} });

    expect(days.map((day) => day.tripCount)).toEqual([1, 0, 0, 0, 0, 0, 1]);
  });

  test("omit other drivers' trips", async ({ app, completeRide }) => {
    await completeRide();
    const otherDriver = await createTestDriver(app, { plate: 'GR 1937-25' });

    const { items } = await otherDriver.api.request(listEarningsTripsEndpoint, { querystring: { period: 'week' } });

    expect(items).toEqual([]);
  });

  test('list a group as one trip', async ({ app, rider, driver }) => {
    const { booking, esi, yaw } = await createTestGroup(app, rider, { paymentMethod: 'wallet' });
    await acceptTestInvite(esi);
    await acceptTestInvite(yaw);
    await completeTestRide(app, booking, driver);

    const { items } = await driver.api.request(listEarningsTripsEndpoint, { querystring: { period: 'today' } });

    expect(items).toMatchObject([{ destinationName: 'Main Library', unconfirmedCashPesewas: 800, walletPesewas: 400 }]);
  });

  test('page trips newest first', async ({ app, driver, completeRide }) => {
    await completeRide();
    await advanceClock(app, SECOND_MS);
    await completeRide({ isShared: false });

    const firstPage = await driver.api.request(listEarningsTripsEndpoint, {
      querystring: { period: 'week', limit: 1 },
    });
    const cursor = firstPage.nextCursor ?? undefined;
    const lastPage = await driver.api.request(listEarningsTripsEndpoint, { querystring: { period: 'week', cursor } });

    expect([...firstPage.items, ...lastPage.items]).toMatchObject([
      { unconfirmedCashPesewas: 1400 },
      { unconfirmedCashPesewas: 800 },
    ]);
  });
});

describe('driver export-statement', () => {
  test('lists the fares that are in the balance', async ({ completeRide, exportStatement }) => {
    for (const paymentMethod of ['cash', 'wallet', 'pass'] as const) await completeRide({ paymentMethod });

    expect(await exportStatement('2027-01-11', '2027-01-11')).toMatchObject([
      {
        name: 'Kwame Mensah',
        trips: '3',
        fares_ghs: '23.00',
        wallet_fares_ghs: '7.00',
        pass_fares_ghs: '8.00',
        flag: '',
      },
    ]);
  });

  test('owes none of the fares that are in the balance', async ({ completeRide, exportStatement }) => {
    for (const paymentMethod of ['cash', 'wallet', 'pass'] as const) await completeRide({ paymentMethod });

    expect(await exportStatement('2027-01-11', '2027-01-11')).toMatchObject([{ owed_ghs: '0.00' }]);
  });

  test('separates collected cash from unconfirmed cash', async ({ driver, completeRide, exportStatement }) => {
    await completeRide();
    await confirmTestCash(driver, await fetchShownCash(driver));
    await completeRide({ isShared: false });

    expect(await exportStatement('2027-01-11', '2027-01-11')).toMatchObject([
      { cash_collected_ghs: '8.00', cash_unconfirmed_ghs: '14.00' },
    ]);
  });

  test('deducts a debit reversal in the period of its posting', async ({ app, exportStatement }) => {
    const { driver, shownCash } = await createDebitedCashTrip(app);
    await advanceClock(app, DAY_MS);

    await confirmTestCash(driver, shownCash);

    expect(await exportStatement('2027-01-11', '2027-01-11')).toMatchObject([
      { trips: '1', wallet_fares_ghs: '14.00' },
    ]);
    expect(await exportStatement('2027-01-12', '2027-01-12')).toMatchObject([
      { trips: '0', cash_collected_ghs: '14.00', wallet_fares_ghs: '-14.00' },
    ]);
  });

  test('prints the payout number of a deleted driver', async ({ driver, completeRide, exportStatement }) => {
    await completeRide({ paymentMethod: 'wallet' });

    await deleteDriverAccount(driver);

    expect(await exportStatement('2027-01-11', '2027-01-11')).toMatchObject([
      { name: '', phone: '027 000 1112', wallet_fares_ghs: '7.00', flag: 'account deleted' },
    ]);
  });

  test('omits trips outside the date range', async ({ completeRide, exportStatement }) => {
    await completeRide();

    expect(await exportStatement('2027-01-04', '2027-01-10')).toEqual([]);
  });

  test('flags 11 pass rides in a week by one rider with one driver', async ({
    rider,
    completeRide,
    exportStatement,
  }) => {
    for (let count = 0; count < 11; count += 1) await completeRide({ paymentMethod: 'pass' });

    expect(await exportStatement('2027-01-11', '2027-01-17')).toMatchObject([
      { flag: `11 pass rides with rider ${rider.id}` },
    ]);
  });

  test('escapes a name that a spreadsheet would evaluate', async ({ app, driver, completeRide, exportStatement }) => {
    await completeRide();
    await app.context.database.updateTable('users').set({ name: '=1+1, "K"' }).where('id', '=', driver.id).execute();

    expect(await exportStatement('2027-01-11', '2027-01-11')).toMatchObject([{ name: `'=1+1, "K"` }]);
  });

  test('rejects a reversed date range', async ({ exportStatement }) => {
    await expect(exportStatement('2027-01-12', '2027-01-11')).rejects.toThrow('--from must not be later than --to');
  });
});

describe("a deleted driver's payout number", () => {
  test('appears in refund list', async ({ app, driver, completeRide }) => {
    await completeRide({ paymentMethod: 'wallet' });

    await deleteDriverAccount(driver);

    expect(await runOperatorCommand(app, ['refund', 'list'])).toContain('+233270001112');
  });

  test('is erased by driver mark-paid', async ({ app, driver, completeRide }) => {
    await completeRide({ paymentMethod: 'wallet' });
    await deleteDriverAccount(driver);
    await runOperatorCommand(app, ['payout', 'record-paid', driver.id]);

    await runOperatorCommand(app, ['driver', 'mark-paid', driver.id]);

    expect(await getDriver(app.context.database, driver.id)).toMatchObject({ payoutPhone: null });
  });

  test('is kept while the balance is unpaid', async ({ app, driver, completeRide }) => {
    await completeRide({ paymentMethod: 'wallet' });
    await deleteDriverAccount(driver);

    await expect(runOperatorCommand(app, ['driver', 'mark-paid', driver.id])).rejects.toThrow('not been paid GH₵7');
  });

  test('is not stored for a driver without trips', async ({ app, driver }) => {
    await deleteDriverAccount(driver);

    expect(await getDriver(app.context.database, driver.id)).toMatchObject({ payoutPhone: null });
  });
});
