import { createDriverAdmin, NEW_DRIVER_IDENTITY } from '@campus-ride/test-support/driver-admin';
import { DRIVERS_CSV } from '@campus-ride/test-support/driver-files';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect } from 'vitest';

describe('an import', () => {
  test('previews what each row changes', async ({ app }) => {
    const admin = await createDriverAdmin(app);
    await admin.addDriver();

    expect((await admin.previewImport()).rows).toMatchObject([
      { action: 'update', changeSummary: 'seats, licence expiry' },
      { action: 'add' },
    ]);
  });

  test('stores nothing in its preview', async ({ app }) => {
    const admin = await createDriverAdmin(app);

    await admin.previewImport();

    expect(await admin.listDrivers()).toEqual([]);
  });

  test('saves each row', async ({ app }) => {
    const admin = await createDriverAdmin(app);

    await admin.importDrivers();

    expect(await admin.listDrivers()).toMatchObject([
      { name: 'Abena Boateng', seatCapacity: 4 },
      { name: 'Yaw Darko', seatCapacity: 3, licenseExpiresOn: '2028-03-31' },
    ]);
  });

  test('saves no row if one has a problem', async ({ app }) => {
    const admin = await createDriverAdmin(app);

    await expect(admin.importDrivers(DRIVERS_CSV.replace('GT 6052-23', 'banana'))).rejects.toThrow('row 3: plate');

    expect(await admin.listDrivers()).toEqual([]);
  });

  test("names a row whose phone number is another account's", async ({ app }) => {
    await createTestRider(app, { phone: NEW_DRIVER_IDENTITY.phone });

    expect((await (await createDriverAdmin(app)).previewImport()).problems).toEqual([
      expect.stringContaining('row 2: the phone number belongs to'),
    ]);
  });

  test('keeps a suspension', async ({ app }) => {
    const admin = await createDriverAdmin(app);
    const driver = await admin.addDriver();
    await admin.suspendDriver(driver);

    await admin.importDrivers();

    expect(await admin.fetchDriver(driver)).toMatchObject({ seatCapacity: 3, status: 'suspended' });
  });
});
