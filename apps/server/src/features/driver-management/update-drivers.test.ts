import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { createTestDriver, fetchTestDriverState } from '@campus-ride/test-support/drivers';
import { test } from '@campus-ride/test-support/server-test';
import { listTestAuditEntries } from '@campus-ride/test-support/staff';
import { expect } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { updateDrivers } from './update-drivers.ts';

const DETAILS = { name: 'Yaw Darko', vehicleModel: 'Kia Picanto', vehicleColor: 'Silver', plate: 'GR 1937-25' };

/** Returns the syntax tree of each statement, as JSON. */
async function runUpdate(app: TestApp, testDrivers, overrides = {}) {
  const drivers = testDrivers.map(({ email, phone }) => ({ ...DETAILS, email, phone, ...overrides }));
  const statements = [];
  const plugin = {
    transformQuery: ({ node }) => {
      statements.push(JSON.stringify(node));
      return node;
    },
    transformResult: ({ result }) => Promise.resolve(result),
  };
  await runInTransaction(app.context, (transaction) =>
    updateDrivers(
      { ...transaction, database: transaction.database.withPlugin(plugin) },
      { campusId: app.campusId, drivers },
      { actor: { id: null, name: 'Efua Asare' } },
    ),
  );
  return statements;
}

test('runs no statement for each driver under the campus lock', async ({ app }) => {
  const drivers = [await createTestDriver(app, { isOnDuty: false }), await createTestDriver(app, { isOnDuty: false })];

  const statements = await runUpdate(app, drivers);

  const lockIndex = statements.findIndex((statement) => statement.includes('pg_advisory_xact_lock'));
  expect(statements.slice(lockIndex + 1)).toHaveLength(3);
});

test('keeps the stored value of an omitted field', async ({ app }) => {
  const driver = await createTestDriver(app, { isOnDuty: false });
  await runUpdate(app, [driver], { seatCapacity: 6 });

  await runUpdate(app, [driver], { plate: 'GT 6052-23' });

  expect(await fetchTestDriverState(driver)).toMatchObject({ vehicle: { plate: 'GT 6052-23', seatCapacity: 6 } });
});

test('records the change in the audit log', async ({ app }) => {
  const driver = await createTestDriver(app, { isOnDuty: false });

  await runUpdate(app, [driver]);

  expect(await listTestAuditEntries(app)).toMatchObject([{ action: 'driver.edit', subjectId: driver.id }]);
});

test('refuses another car for a driver who is on duty', async ({ app }) => {
  await expect(runUpdate(app, [await createTestDriver(app)])).rejects.toMatchObject({ code: 'DRIVER_ON_DUTY' });
});
