import { execFileSync } from 'node:child_process';
import { getWalletEndpoint } from '@campus-ride/domain/wallet/endpoints';
import { completeTestRide, createTestBooking } from '@campus-ride/test-support/bookings';
import { test } from '@campus-ride/test-support/server-test';
import { startTestServer } from '@campus-ride/test-support/start-test-server';
import { createTestDatabase } from '@campus-ride/test-support/test-database';
import { createTestRider } from '@campus-ride/test-support/users';
import { creditTestWallet } from '@campus-ride/test-support/wallet';
import { TestClock } from 'pg-boss';
import { expect, onTestFinished } from 'vitest';
import { createHttpClient } from '../../dev/server/http-client.ts';

/** Uses the commands of docs/operations.md. */
async function startServerFromBackup(app) {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const dump = execFileSync('pg_dump', ['--format=custom', app.databaseUrl], { maxBuffer: Infinity });
  execFileSync('pg_restore', ['--no-owner', '--single-transaction', `--dbname=${database.url}`], { input: dump });

  const server = await startTestServer({
    ...app,
    databaseUrl: database.url,
    jobClock: new TestClock(app.jobClock.now()),
  });
  onTestFinished(server.close);
  return server;
}

test("a server on a restored backup serves a signed-in rider's balance", async ({ app }) => {
  const rider = await createTestRider(app);
  await creditTestWallet(app, rider, 2000);
  await completeTestRide(app, await createTestBooking(app, rider, { paymentMethod: 'wallet' }));

  const server = await startServerFromBackup(app);

  const wallet = await createHttpClient(server.url, rider.sessionToken).request(getWalletEndpoint, {});
  expect(wallet.balancePesewas).toBe(1300);
});
