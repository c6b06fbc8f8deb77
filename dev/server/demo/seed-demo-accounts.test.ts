import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import { stopWorkers } from '@campus-ride/server/jobs/start-workers';
import { WORKERS } from '@campus-ride/server/workers';
import { importTestCampus } from '@campus-ride/test-support/campus-variants';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { createTestRider, signInTestUser } from '@campus-ride/test-support/users';
import { fetchBalance } from '@campus-ride/test-support/wallet';
import { expect } from 'vitest';
import { seedDemoAccounts } from './seed-demo-accounts.ts';

async function seedAccounts(app: TestApp) {
  await stopWorkers(app.context.jobQueue, WORKERS);
  return seedDemoAccounts(app.context, await getCampus(app.context.database, app.campusId));
}

test('gives a new demo rider a top-up less two wallet fares', async ({ app }) => {
  const { rider } = await seedAccounts(app);

  expect(await fetchBalance(await signInTestUser(app, rider))).toBe(3600);
});

test('returns the current phone of a demo driver who changed it', async ({ app }) => {
  await createTestRider(app, { email: 'kojo@example.edu.gh', phone: '+233207654321' });

  expect(await seedAccounts(app)).toMatchObject({ driver: { phone: '+233207654321' } });
});

test("uses the account that has taken the demo rider's phone", async ({ app }) => {
  await createTestRider(app, { email: 'developer@example.com', phone: '+233241234567' });

  expect(await seedAccounts(app)).toMatchObject({ rider: { email: 'developer@example.com' } });
});

test('keeps the demo admin at a second start', async ({ app }) => {
  const { admin } = await seedAccounts(app);

  expect(await seedAccounts(app)).toMatchObject({ admin: { id: admin.id, role: 'admin' } });
});

test('says how to make a campus live', async ({ app }) => {
  await importTestCampus(app, { isLive: false });

  await expect(seedAccounts(app)).rejects.toThrow('Set "live" to true in its campus.json');
});
