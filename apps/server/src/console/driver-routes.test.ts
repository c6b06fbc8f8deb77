import {
  addDriverEndpoint,
  editDriverEndpoint,
  getDriverRecordEndpoint,
  importDriversEndpoint,
  listDriversEndpoint,
  previewDriverImportEndpoint,
  reinstateDriverEndpoint,
  setDriverPhotoEndpoint,
  suspendDriverEndpoint,
} from '@campus-ride/domain/console/drivers';
import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createUnpaidRide } from '@campus-ride/test-support/debts';
import { buildDriversFileBody, createTestPhoto, DRIVERS_CSV } from '@campus-ride/test-support/driver-files';
import { createTestDriver, fetchTestDriverState, startTestDuty } from '@campus-ride/test-support/drivers';
import { declineTestOffer } from '@campus-ride/test-support/offers';
import { completeWalletRide } from '@campus-ride/test-support/payouts';
import { requestTestRide } from '@campus-ride/test-support/pooling';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaff, listTestAuditEntries } from '@campus-ride/test-support/staff';
import { createTestRider } from '@campus-ride/test-support/users';
import { deleteTestAccount } from '@campus-ride/test-support/wallet';
import sharp from 'sharp';
import { describe, expect } from 'vitest';

const reason = 'Checked in person';
const IDENTITY = { email: 'yaw@example.com', phone: '+233241234567' };
const NEW_DRIVER = {
  ...IDENTITY,
  name: 'Yaw Darko',
  vehicleModel: 'Kia Picanto',
  vehicleColor: 'Silver',
  plate: 'gr1937 25',
  reason,
};

async function createAdmin(app: TestApp) {
  const { api } = await createTestStaff(app);
  const params = { campusId: app.campusId };
  const fetchDriver = ({ id }) => api.request(getDriverRecordEndpoint, { params: { id } });

  return {
    fetchDriver,
    listDrivers: () => api.request(listDriversEndpoint, { params }),
    addDriver: (overrides = {}) => api.request(addDriverEndpoint, { params, body: { ...NEW_DRIVER, ...overrides } }),
    editDriver: async ({ id }, changes) =>
      api.request(editDriverEndpoint, { params: { id }, body: { ...(await fetchDriver({ id })), ...changes, reason } }),
    suspendDriver: ({ id }) => api.request(suspendDriverEndpoint, { params: { id }, body: { reason } }),
    reinstateDriver: ({ id }) => api.request(reinstateDriverEndpoint, { params: { id }, body: { reason } }),
    uploadPhoto: ({ id }, content) =>
      api.request(setDriverPhotoEndpoint, {
        params: { id },
        body: { contentBase64: content.toString('base64'), reason },
      }),
    previewImport: (csv?) => api.request(previewDriverImportEndpoint, { params, body: buildDriversFileBody(csv) }),
    importDrivers: (csv?) =>
      api.request(importDriversEndpoint, { params, body: { ...buildDriversFileBody(csv), reason } }),
  };
}

function storePlate(app: TestApp, { id }, plate: string) {
  return app.context.database.updateTable('drivers').set({ plate }).where('userId', '=', id).execute();
}

describe('adding a driver', () => {
  test('stores the written form of the plate', async ({ app }) => {
    const admin = await createAdmin(app);

    await admin.addDriver();

    expect(await admin.listDrivers()).toMatchObject([{ name: 'Yaw Darko', plate: 'GR 1937-25', seatCapacity: 4 }]);
  });

  test('is audited once when it is repeated', async ({ app }) => {
    const admin = await createAdmin(app);
    const { id } = await admin.addDriver();

    await admin.addDriver();

    expect(await listTestAuditEntries(app)).toMatchObject([{ action: 'driver.add', subjectId: id, reason }]);
  });

  test("does not replace an existing driver's details", async ({ app }) => {
    const admin = await createAdmin(app);
    await admin.addDriver();

    await expect(admin.addDriver({ vehicleColor: 'Red' })).rejects.toMatchObject({ code: 'DRIVER_ALREADY_REGISTERED' });
  });

  test("cannot take another campus's driver", async ({ app }) => {
    await createTestDriver(app, {
      ...IDENTITY,
      isOnDuty: false,
      campusId: await importTestCampus(app, { slug: 'north' }),
    });
    const admin = await createAdmin(app);

    await expect(admin.addDriver()).rejects.toMatchObject({ code: 'EMAIL_IN_USE' });
  });
});

describe('editing a driver', () => {
  test("changes the car's seats", async ({ app }) => {
    const driver = await createTestDriver(app, { isOnDuty: false });

    await (await createAdmin(app)).editDriver(driver, { seatCapacity: 6 });

    expect(await fetchTestDriverState(driver)).toMatchObject({ vehicle: { seatCapacity: 6 } });
  });

  test('refuses an invalid plate', async ({ app }) => {
    const admin = await createAdmin(app);

    await expect(admin.editDriver(await admin.addDriver(), { plate: 'banana' })).rejects.toMatchObject({
      code: 'PLATE_INVALID',
    });
  });

  test('keeps a stored plate that predates validation', async ({ app }) => {
    const admin = await createAdmin(app);
    const driver = await admin.addDriver();
    await storePlate(app, driver, 'BANANA');

    await admin.editDriver(driver, { vehicleColor: 'Red' });

    expect(await admin.fetchDriver(driver)).toMatchObject({ plate: 'BANANA', vehicleColor: 'Red' });
  });
});

describe('a photo', () => {
  async function uploadTestPhoto(app: TestApp) {
    const admin = await createAdmin(app);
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
      const admin = await createAdmin(app);

      await expect(admin.uploadPhoto(await admin.addDriver(), Buffer.from(text))).rejects.toMatchObject({
        code: 'PHOTO_UNREADABLE',
      });
    },
  );
});

describe('a document', () => {
  test.for([
    ['licenseExpiresOn', 'LICENSE_EXPIRED'],
    ['insuranceExpiresOn', 'INSURANCE_EXPIRED'],
  ])('prevents a new duty period after its %s', async ([field, code], { app }) => {
    const driver = await createTestDriver(app, { isOnDuty: false });
    await (await createAdmin(app)).editDriver(driver, { [field]: '2027-01-10' });

    await expect(startTestDuty(app, driver)).rejects.toMatchObject({ code });
  });

  test('that has expired does not end a duty period', async ({ app }) => {
    const driver = await createTestDriver(app);
    await (await createAdmin(app)).editDriver(driver, { licenseExpiresOn: '2027-01-10' });

    expect(await startTestDuty(app, driver)).toMatchObject({ isOnDuty: true });
  });
});

describe('a shared car', () => {
  async function createCarSharers(app: TestApp) {
    const firstDriver = await createTestDriver(app, { plate: 'GR 1937-25' });
    return { firstDriver, secondDriver: await createTestDriver(app, { plate: 'GR 1937-25', isOnDuty: false }) };
  }

  test.for(['GR 1937-25', 'GR-1937 25'])(
    'takes no second driver while the first is on duty in "%s"',
    async (plate, { app }) => {
      const { firstDriver, secondDriver } = await createCarSharers(app);
      await storePlate(app, firstDriver, plate);

      await expect(startTestDuty(app, secondDriver)).rejects.toMatchObject({ code: 'VEHICLE_IN_USE' });
    },
  );

  test('takes one of two drivers who go on duty at once', async ({ app }) => {
    const { firstDriver, secondDriver } = await createCarSharers(app);
    await firstDriver.api.request(setDutyEndpoint, { body: { isOnDuty: false } });

    const results = await Promise.allSettled([startTestDuty(app, firstDriver), startTestDuty(app, secondDriver)]);

    expect(results.map(({ status }) => status).sort()).toEqual(['fulfilled', 'rejected']);
  });

  test('passes from an idle driver whose phone has not reported for 10 minutes', async ({ app }) => {
    const { firstDriver, secondDriver } = await createCarSharers(app);
    await advanceClock(app, 10 * MINUTE_MS);

    await startTestDuty(app, secondDriver);

    expect(await fetchTestDriverState(firstDriver)).toMatchObject({ isOnDuty: false });
  });
});

describe("a driver's record", () => {
  test('counts accepted offers', async ({ app }) => {
    const driver = await createTestDriver(app);
    await completeWalletRide(app, driver);
    await requestTestRide(app);
    await declineTestOffer(driver);

    expect(await (await createAdmin(app)).fetchDriver(driver)).toMatchObject({ offerCount: 2, acceptedOfferCount: 1 });
  });

  test('counts claims of unpaid cash', async ({ app }) => {
    await createUnpaidRide(app, await createTestRider(app));

    expect(await (await createAdmin(app)).listDrivers()).toMatchObject([{ cashFareCount: 1, unpaidCashClaimCount: 1 }]);
  });

  test('is audited when it is opened', async ({ app }) => {
    const driver = await createTestDriver(app);

    await (await createAdmin(app)).fetchDriver(driver);

    expect(await listTestAuditEntries(app)).toMatchObject([{ action: 'driver.view', subjectId: driver.id }]);
  });
});

test('audits a suspension once, and its end', async ({ app }) => {
  const admin = await createAdmin(app);
  const driver = await createTestDriver(app);

  await admin.suspendDriver(driver);
  await admin.suspendDriver(driver);
  await admin.reinstateDriver(driver);

  expect(await listTestAuditEntries(app)).toMatchObject([{ action: 'driver.suspend' }, { action: 'driver.reinstate' }]);
});

describe('an import', () => {
  test('previews what each row changes', async ({ app }) => {
    const admin = await createAdmin(app);
    await admin.addDriver();

    expect((await admin.previewImport()).rows).toMatchObject([
      { action: 'update', changeSummary: 'seats, licence expiry' },
      { action: 'add' },
    ]);
  });

  test('stores nothing in its preview', async ({ app }) => {
    const admin = await createAdmin(app);

    await admin.previewImport();

    expect(await admin.listDrivers()).toEqual([]);
  });

  test('saves each row', async ({ app }) => {
    const admin = await createAdmin(app);

    await admin.importDrivers();

    expect(await admin.listDrivers()).toMatchObject([
      { name: 'Abena Boateng', seatCapacity: 4 },
      { name: 'Yaw Darko', seatCapacity: 3, licenseExpiresOn: '2028-03-31' },
    ]);
  });

  test('saves no row if one has a problem', async ({ app }) => {
    const admin = await createAdmin(app);

    await expect(admin.importDrivers(DRIVERS_CSV.replace('GT 6052-23', 'banana'))).rejects.toThrow('row 3: plate');

    expect(await admin.listDrivers()).toEqual([]);
  });

  test("names a row whose phone number is another account's", async ({ app }) => {
    await createTestRider(app, { phone: IDENTITY.phone });

    expect((await (await createAdmin(app)).previewImport()).problems).toEqual([
      expect.stringContaining('row 2: the phone number belongs to'),
    ]);
  });

  test('keeps a suspension', async ({ app }) => {
    const admin = await createAdmin(app);
    const driver = await admin.addDriver();
    await admin.suspendDriver(driver);

    await admin.importDrivers();

    expect(await admin.fetchDriver(driver)).toMatchObject({ seatCapacity: 3, status: 'suspended' });
  });
});
