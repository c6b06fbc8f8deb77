import { listPastBookingsEndpoint } from '@campus-ride/domain/bookings/endpoints';
import { getDriverBalanceEndpoint } from '@campus-ride/domain/payouts/endpoints';
import { listRoutinesEndpoint } from '@campus-ride/domain/routines/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { createLogger } from '@campus-ride/server/create-logger';
import { connectDatabase } from '@campus-ride/server/database/connect-database';
import { migrateDatabase } from '@campus-ride/server/database/migrate-database';
import { buildDriverStatement } from '@campus-ride/server/features/earnings/build-driver-statement';
import { auditLedger } from '@campus-ride/server/features/ledger/audit-ledger';
import { getUserRecord } from '@campus-ride/server/features/support/get-user-record';
import { dropOffTestRider, fetchBooking, getTestStop } from '@campus-ride/test-support/bookings';
import { confirmTestCash, fetchShownCash } from '@campus-ride/test-support/cash';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { reportTestPosition } from '@campus-ride/test-support/drivers';
import { fetchPageHtml } from '@campus-ride/test-support/safety';
import {
  createUpgradedApp,
  getReleasedUser,
  queryDatabase,
  RELEASE,
  restoreReleasedDatabase,
} from '@campus-ride/test-support/upgraded-app';
import { fetchBalance, fetchPasses } from '@campus-ride/test-support/wallet';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

async function countRowsByTable(databaseUrl: string) {
  const tables = await queryDatabase(databaseUrl, `select tablename from pg_tables where schemaname = 'public'`);
  const counts = tables.map(({ tablename }) => `(select count(*)::int from ${tablename}) as ${tablename}`);
  const [rowCounts] = await queryDatabase(databaseUrl, `select ${counts.join(', ')}`);
  return rowCounts;
}

test('the migrations keep every row of the released database', async () => {
  const { url, drop } = await restoreReleasedDatabase();
  onTestFinished(drop);
  const releasedCounts = await countRowsByTable(url);
  await using database = connectDatabase(url, 1, createLogger('error'));

  await migrateDatabase(database);

  const migratedCounts = await countRowsByTable(url);
  expect(Object.values(releasedCounts)).not.toContain(0);
  for (const [table, rowCount] of Object.entries(releasedCounts)) {
    expect(migratedCounts[table], table).toBeGreaterThanOrEqual(rowCount);
  }
});

describe('after the upgrade', () => {
  let app: TestApp;

  beforeAll(async () => {
    app = await createUpgradedApp();
  });
  afterAll(() => app.close());

  test('a past ride keeps its receipt', async () => {
    const { items } = await getReleasedUser(app, 'walletRider').api.request(listPastBookingsEndpoint, {
      querystring: {},
    });

    expect(items.at(-1)).toMatchObject({
      id: RELEASE.bookings.refunded,
      farePesewas: 700,
      starCount: 4,
      charge: { status: 'paid' },
    });
  });

  test('a bundle keeps its reserved ride', async () => {
    expect(await fetchPasses(getReleasedUser(app, 'passRider'))).toMatchObject([
      { ridesLeft: 10, reservedRideCount: 1 },
    ]);
  });

  test('a bundle has a purchase that can be refunded', async () => {
    const { passPurchases } = await getUserRecord(app.context, getReleasedUser(app, 'passRider').id);

    expect(passPurchases).toMatchObject([{ terms: { kind: 'bundle', rideCount: 10 }, refundablePesewas: 6500 }]);
  });

  test('a routine keeps its schedule', async () => {
    const routines = await getReleasedUser(app, 'dueRoutineRider').api.request(listRoutinesEndpoint, {});

    expect(routines).toMatchObject([{ time: '10:20', weekdays: [3], endDate: '2027-03-31' }]);
  });

  test('a skipped routine date stays skipped', async () => {
    const routines = await getReleasedUser(app, 'skippingRider').api.request(listRoutinesEndpoint, {});

    expect(routines).toMatchObject([{ nextRideAt: '2027-01-22T07:30:00.000Z' }]);
  });

  test('a notification that said "Today" or "Tomorrow" names that date', async () => {
    const notifications = await app.context.database.selectFrom('notifications').select('title').execute();

    expect(notifications).toContainEqual({ title: 'Routine ride booked: Mon 11 Jan, 10:15 am' });
    expect(notifications).toContainEqual({ title: 'Routine ride booked: Tue 12 Jan, 10:15 am' });
  });

  test('a shared tracking link still opens', async () => {
    expect(await fetchPageHtml(app.url + RELEASE.trackingPath)).toContain('Main Library');
  });
});

describe('rides that were in progress, once finished', () => {
  let app: TestApp;

  beforeAll(async () => {
    app = await createUpgradedApp();
    const walletRideDriver = getReleasedUser(app, 'walletRideDriver');
    const cashRideDriver = getReleasedUser(app, 'cashRideDriver');
    await app.jobClock.setTime(app.jobClock.now() + 5 * MINUTE_MS);
    for (const driver of [walletRideDriver, cashRideDriver]) {
      await reportTestPosition(app, driver, await getTestStop(app, 'Main Library'));
    }

    await dropOffTestRider(walletRideDriver, { id: RELEASE.bookings.walletRide });
    await dropOffTestRider(cashRideDriver, { id: RELEASE.bookings.cashRide });
    await confirmTestCash(cashRideDriver, await fetchShownCash(cashRideDriver));
  });
  afterAll(() => app.close());

  test('debit a wallet fare', async () => {
    expect(await fetchBalance(getReleasedUser(app, 'walletRider'))).toBe(4600);
  });

  test('record a cash fare as paid', async () => {
    const booking = await fetchBooking(getReleasedUser(app, 'cashRider'), { id: RELEASE.bookings.cashRide });

    expect(booking).toMatchObject({ status: 'completed', charge: { status: 'paid', amountDuePesewas: 1400 } });
  });

  test('are not owed by the statement that owes earlier fares', async () => {
    const driver = getReleasedUser(app, 'walletRideDriver');

    const statement = await buildDriverStatement(app.context.database, new Date('2027-01-01'), new Date('2027-02-01'));

    // The driver has a wallet fare of 700 from before the upgrade, and one of 1400 from after it.
    expect(statement).toContainEqual(
      expect.objectContaining({ driverId: driver.id, walletPesewas: 2100, owedPesewas: 700 }),
    );
  });

  test('are owed by balance', async () => {
    const driver = getReleasedUser(app, 'walletRideDriver');

    expect(await driver.api.request(getDriverBalanceEndpoint, {})).toMatchObject({
      balancePesewas: 1400,
      cutoverAt: expect.any(String),
    });
  });

  test('leave a ledger that passes the audit', async () => {
    expect(await auditLedger(app.context.database)).toEqual([]);
  });
});
