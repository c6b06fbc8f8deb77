import { readFile } from 'node:fs/promises';
import { Client } from 'pg';
import { TestClock } from 'pg-boss';
import { createHttpClient } from '../../dev/server/http-client.ts';
import manifest from '../upgrade/release-1.0.0/manifest.json' with { type: 'json' };
import { createFakes } from './create-test-app.ts';
import { startTestServer } from './start-test-server.ts';
import { createTestDatabase } from './test-database.ts';

const DUMP_URL = new URL('../upgrade/release-1.0.0/database.sql', import.meta.url);

/** The ids, sessions and time of the scenario in the dump. */
export const RELEASE = manifest;

export async function queryDatabase(databaseUrl: string, statement: string) {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query(statement)).rows;
  } finally {
    await client.end();
  }
}

/** Returns a database as release 1.0.0 left it. */
export async function restoreReleasedDatabase() {
  const database = await createTestDatabase();
  await queryDatabase(database.url, await readFile(DUMP_URL, 'utf8'));
  return database;
}

/** Starts the current server on the released database, at the time of the dump. Its pending charge has been paid since. */
export async function createUpgradedApp() {
  const database = await restoreReleasedDatabase();
  const jobClock = new TestClock(RELEASE.dumpedAt);
  const fakes = createFakes({ now: () => new Date(jobClock.now()) });
  const charge = { reference: RELEASE.pendingChargeReference, amountPesewas: 2000 };
  await fakes.paymentGateway.startCharge({ ...charge, network: 'mtn', phone: '+233241234567' });
  fakes.paymentGateway.setOutcome(charge.reference, { ...charge, status: 'succeeded', currency: 'GHS', feePesewas: 0 });

  const dependencies = { ...fakes, databaseUrl: database.url, jobClock };
  const server = await startTestServer(dependencies);
  const campus = await server.context.database.selectFrom('campuses').select('id').executeTakeFirstOrThrow();

  async function closeApp() {
    await server.close();
    await database.drop();
  }
  return { ...dependencies, ...server, campusId: campus.id, api: createHttpClient(server.url), close: closeApp };
}

/** The user keeps the session that release 1.0.0 opened. */
export function getReleasedUser(app: { url: string }, name: keyof typeof RELEASE.users) {
  const user = RELEASE.users[name];
  return { ...user, api: createHttpClient(app.url, user.sessionToken) };
}
