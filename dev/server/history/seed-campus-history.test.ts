import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import { auditLedger } from '@campus-ride/server/features/ledger/audit-ledger';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { setTestCommission } from '@campus-ride/test-support/payouts';
import { test } from '@campus-ride/test-support/server-test';
import { createTestStaff } from '@campus-ride/test-support/staff';
import { expect } from 'vitest';
import { seedCampusHistory } from './seed-campus-history.ts';

const TABLES = [
  'bookings',
  'bookingRatings',
  'payments',
  'payouts',
  'refundsDue',
  'incidents',
  'announcements',
  'corrections',
];

async function seedHistory(app: TestApp) {
  await seedCampusHistory(app.context, await getCampus(app.context.database, app.campusId), await createTestStaff(app));
}

test('the seeded history passes the ledger audit', async ({ app }) => {
  await setTestCommission(app, 10);

  await seedHistory(app);

  expect(await auditLedger(app.context.database)).toEqual([]);
});

test('fills the tables that the console lists', async ({ app }) => {
  await seedHistory(app);

  for (const table of TABLES) {
    expect(await app.context.database.selectFrom(table).selectAll().limit(1).execute(), table).toHaveLength(1);
  }
});
