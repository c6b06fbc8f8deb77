import { setDutyEndpoint } from '@campus-ride/domain/dispatch/endpoints';
import { MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createDriverAdmin, storePlate } from '@campus-ride/test-support/driver-admin';
import { createTestDriver, fetchTestDriverState, startTestDuty } from '@campus-ride/test-support/drivers';
import { test } from '@campus-ride/test-support/server-test';
import { describe, expect } from 'vitest';

describe('a document', () => {
  test.for([
    ['licenseExpiresOn', 'LICENSE_EXPIRED'],
    ['insuranceExpiresOn', 'INSURANCE_EXPIRED'],
  ])('prevents a new duty period after its %s', async ([field, code], { app }) => {
    const driver = await createTestDriver(app, { isOnDuty: false });
    await (await createDriverAdmin(app)).editDriver(driver, { [field]: '2027-01-10' });

    await expect(startTestDuty(app, driver)).rejects.toMatchObject({ code });
  });

  test('that has expired does not end a duty period', async ({ app }) => {
    const driver = await createTestDriver(app);
    await (await createDriverAdmin(app)).editDriver(driver, { licenseExpiresOn: '2027-01-10' });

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
