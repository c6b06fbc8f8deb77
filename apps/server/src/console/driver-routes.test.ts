import { getProfileEndpoint, updateProfileEndpoint } from '@campus-ride/domain/profile/endpoints';
import { DAY_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { createDriverAdmin, NEW_DRIVER_IDENTITY, NEW_DRIVER, storePlate } from '@campus-ride/test-support/driver-admin';
import { createTestPhoto } from '@campus-ride/test-support/driver-files';
import { createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { declineTestOffer } from '@campus-ride/test-support/offers';
import { completeWalletRide } from '@campus-ride/test-support/payouts';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { listTestAuditEntries } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { deleteTestAccount } from '@campus-ride/test-support/wallet';
import sharp from 'sharp';
import { describe, expect } from 'vitest';

describe('adding a driver', () => {
  test('stores the written form of the plate', async ({ app }) => {
    const admin = await createDriverAdmin(app);

    await admin.addDriver();

    expect(await admin.listDrivers()).toMatchObject([{ name: 'Yaw Darko', plate: 'GR 1937-25', seatCapacity: 4 }]);
  });

  test('is audited once when it is repeated', async ({ app }) => {
    const admin = await createDriverAdmin(app);
    const { id } = await admin.addDriver();

    await admin.addDriver();

    expect(await listTestAuditEntries(app)).toMatchObject([
      { action: 'driver.add', subjectId: id, reason: NEW_DRIVER.reason },
    ]);
  });

  test("does not replace an existing driver's details", async ({ app }) => {
    const admin = await createDriverAdmin(app);
    await admin.addDriver();

    await expect(admin.addDriver({ vehicleColor: 'Red' })).rejects.toMatchObject({ code: 'DRIVER_ALREADY_REGISTERED' });
  });

  test("cannot take another campus's driver", async ({ app }) => {
    await createTestDriver(app, {
      ...NEW_DRIVER_IDENTITY,
      isOnDuty: false,
      campusId: await importTestCampus(app, { slug: 'north' }),
    });
    const admin = await createDriverAdmin(app);

    await expect(admin.addDriver()).rejects.toMatchObject({ code: 'EMAIL_IN_USE' });
  });
});

describe('editing a driver', () => {
  test("changes the car's seats", async ({ app }) => {
    const driver = await createTestDriver(app, { isOnDuty: false });

    await (await createDriverAdmin(app)).editDriver(driver, { seatCapacity: 6 });

    expect(await fetchTestDriverState(driver)).toMatchObject({ vehicle: { seatCapacity: 6 } });
  });

  test('keeps the other campus that they chose as a rider', async ({ app }) => {
    const driver = await createTestDriver(app, { isOnDuty: false });
    const campusId = await importTestCampus(app, { slug: 'north' });
    await driver.api.request(updateProfileEndpoint, { body: { campusId } });

    await (await createDriverAdmin(app)).editDriver(driver, { vehicleColor: 'Red' });

    expect(await driver.api.request(getProfileEndpoint, {})).toMatchObject({ campusId });
  });

  test('refuses an invalid plate', async ({ app }) => {
    const admin = await createDriverAdmin(app);

    await expect(admin.editDriver(await admin.addDriver(), { plate: 'banana' })).rejects.toMatchObject({
      code: 'PLATE_INVALID',
    });
  });

  test('keeps a stored plate that predates validation', async ({ app }) => {
    const admin = await createDriverAdmin(app);
    const driver = await admin.addDriver();
    await storePlate(app, driver, 'BANANA');

    await admin.editDriver(driver, { vehicleColor: 'Red' });

    expect(await admin.fetchDriver(driver)).toMatchObject({ plate: 'BANANA', vehicleColor: 'Red' });
  });
});

describe('a photo', () => {
  async function uploadTestPhoto(app: TestApp) {
    const admin = await createDriverAdmin(app);
    const driver = await createTestDriver(app, { isOnDuty: false });
    await admin.uploadPhoto(driver, await createTestPhoto());
    const { photoUrl } = await admin.fetchDriver(driver);
    return { driver, content: Buffer.from(photoUrl.split(',')[1], 'base64') };
  }

  test('is re-encoded to a few KB', async ({ app }) => {
    expect((await uploadTestPhoto(app)).content.length).toBeLessThan(6000);
  });

  test('loses its metadata', async ({ app }) => {
    const { content } = await uploadTestPhoto(app);

    expect((await sharp(content).metadata()).exif).toBeUndefined();
  });

  test('is erased with the account', async ({ app }) => {
    await deleteTestAccount((await uploadTestPhoto(app)).driver);

    expect(await app.context.database.selectFrom('driverPhotos').selectAll().execute()).toEqual([]);
  });

  test.for(['plain text', '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'])(
    'cannot be %s',
    async (text, { app }) => {
      const admin = await createDriverAdmin(app);

      await expect(admin.uploadPhoto(await admin.addDriver(), Buffer.from(text))).rejects.toMatchObject({
        code: 'PHOTO_UNREADABLE',
      });
    },
  );
});

describe("a driver's record", () => {
  test('counts accepted offers', async ({ app }) => {
    const driver = await createTestDriver(app);
    await completeWalletRide(app, driver);
    await requestTestRide(app);
    await declineTestOffer(driver);

    expect(await (await createDriverAdmin(app)).fetchDriver(driver)).toMatchObject({
      offerCount: 2,
      acceptedOfferCount: 1,
    });
  });

  test('still counts an offer after 29 days', async ({ app }) => {
    const driver = await createTestDriver(app);
    await completeWalletRide(app, driver);

    await advanceClock(app, 29 * DAY_MS);

    expect(await (await createDriverAdmin(app)).fetchDriver(driver)).toMatchObject({ acceptedOfferCount: 1 });
  });

  test('counts claims of unpaid cash', async ({ app }) => {
    await createUnpaidRide(app, await createTestRider(app));

    expect(await (await createDriverAdmin(app)).listDrivers()).toMatchObject([
      { cashFareCount: 1, unpaidCashClaimCount: 1 },
    ]);
  });

  test('counts no cash fares for a driver without a claim', async ({ app }) => {
    await completeWalletRide(app, await createTestDriver(app));

    expect(await (await createDriverAdmin(app)).listDrivers()).toMatchObject([
      { tripCount: 1, cashFareCount: null, unpaidCashClaimCount: 0 },
    ]);
  });

  test('is audited when it is opened', async ({ app }) => {
    const driver = await createTestDriver(app);

    await (await createDriverAdmin(app)).fetchDriver(driver);

    expect(await listTestAuditEntries(app)).toMatchObject([{ action: 'driver.view', subjectId: driver.id }]);
  });
});

test('audits a repeated suspension once', async ({ app }) => {
  const admin = await createDriverAdmin(app);
  const driver = await createTestDriver(app);

  await admin.suspendDriver(driver);
  await admin.suspendDriver(driver);

  expect(await listTestAuditEntries(app)).toMatchObject([{ action: 'driver.suspend' }]);
});

test('audits a reinstatement', async ({ app }) => {
  const admin = await createDriverAdmin(app);
  const driver = await createTestDriver(app);

  await admin.suspendDriver(driver);
  await admin.reinstateDriver(driver);

  expect(await listTestAuditEntries(app)).toMatchObject([{ action: 'driver.suspend' }, { action: 'driver.reinstate' }]);
});
