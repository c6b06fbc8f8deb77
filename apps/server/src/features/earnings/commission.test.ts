import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { createCampusDirectoryWithSettings } from '@campus-ride/test-support/campus-directory';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, fetchTestOffer } from '@campus-ride/test-support/drivers';
import { setTestCommission, completeWalletRide, fetchDriverBalance } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { grantTestPass } from '@campus-ride/test-support/wallet';
import { describe, expect } from 'vitest';
import { importCampus } from '../campuses/import-campus.ts';

describe('commission', () => {
  test("comes off a wallet fare in the driver's balance", async ({ app }) => {
    await setTestCommission(app, 15);
    const driver = await createTestDriver(app);

    await completeWalletRide(app, driver);

    expect(await fetchDriverBalance(driver)).toBe(1190);
  });

  test('on a cash fare makes the balance negative', async ({ app }) => {
    await setTestCommission(app, 15);
    const driver = await createTestDriver(app);

    await completeTestRide(app, await createTestBooking(app, await createTestRider(app)), driver);

    expect(await fetchDriverBalance(driver)).toBe(-120);
  });

  test('keeps the terms that applied at booking', async ({ app }) => {
    await setTestCommission(app, 10, 600);
    const driver = await createTestDriver(app);
    const rider = await createTestRider(app);
    await grantTestPass(app, rider, { rideCount: 1 });
    const booking = await createTestBooking(app, rider, { paymentMethod: 'pass' });
    await setTestCommission(app, 50, 100);

    await completeTestRide(app, booking, driver);

    expect(await fetchDriverBalance(driver)).toBe(540);
  });

  test('is deducted from the earnings of an offer', async ({ app }) => {
    await setTestCommission(app, 15);
    const driver = await createTestDriver(app);

    await createTestBooking(app, await createTestRider(app));
    await runDueJobs(app);

    expect(await fetchTestOffer(driver)).toMatchObject({ earningsPesewas: 680, cashDuePesewas: 800 });
  });
});

describe('a campus import', () => {
  const SETTINGS = { commissionPercent: 12.5, passSeatEarningsPesewas: { short: 600 } };
  const STORED_TERMS = {
    commissionBasisPoints: 1250,
    shortPassSeatEarningsPesewas: 600,
    longPassSeatEarningsPesewas: null,
  };

  async function importSettings(app: TestApp, settings: object) {
    await importCampus(app.context.database, await createCampusDirectoryWithSettings(settings));
    return app.context.database.selectFrom('campuses').selectAll().executeTakeFirstOrThrow();
  }

  test('keeps the stored terms when the settings are omitted', async ({ app }) => {
    await importSettings(app, SETTINGS);

    expect(await importSettings(app, {})).toMatchObject(STORED_TERMS);
  });

  test('restores the defaults for 0 and null', async ({ app }) => {
    await setTestCommission(app, 15, 600);

    const campus = await importSettings(app, { commissionPercent: 0, passSeatEarningsPesewas: { short: null } });

    expect(campus).toMatchObject({ commissionBasisPoints: 0, shortPassSeatEarningsPesewas: null });
  });

  test('rejects a commission that is written as a ratio', async ({ app }) => {
    await expect(importSettings(app, { commissionPercent: 0.15 })).rejects.toThrow('write 15% as 15');
  });
});
