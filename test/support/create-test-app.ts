import { isDeepStrictEqual } from 'node:util';
import type { Adapters, Clock } from '@campus-ride/server/context';
import { closeCoreContext } from '@campus-ride/server/core-context';
import type { Database } from '@campus-ride/server/database/schema';
import { getCampus } from '@campus-ride/server/features/campuses/get-campus';
import { escalateIncidentJob } from '@campus-ride/server/features/incident-records/job-definitions';
import { createRouterProvider } from '@campus-ride/server/features/routing/router-provider';
import { sendUrgentSmsJob } from '@campus-ride/server/features/sms/job-definitions';
import { WORKERS } from '@campus-ride/server/workers';
import { TestClock } from 'pg-boss';
import { FakeEmailSender } from '../../dev/server/fakes/fake-email-sender.ts';
import { FakePaymentGateway } from '../../dev/server/fakes/fake-payment-gateway.ts';
import { FakePushSender } from '../../dev/server/fakes/fake-push-sender.ts';
import { FakeSmsSender } from '../../dev/server/fakes/fake-sms-sender.ts';
import { FakeVoiceRelay } from '../../dev/server/fakes/fake-voice-relay.ts';
import { createHttpClient } from '../../dev/server/http-client.ts';
import { createDatabaseSnapshot } from './database-snapshot.ts';
import { createReusableServer, type ReusableServer } from './reusable-server.ts';
import {
  openTestCoreContext,
  startServerOnContext,
  type TestServer,
  type TestServerOptions,
} from './start-test-server.ts';
import { cloneTemplateDatabase } from './test-database.ts';

/** A Monday. */
const TEST_START_TIME = '2027-01-11T09:41:00Z';

export type TestAppFactory = Awaited<ReturnType<typeof openTestAppFactory>>;

/** A listening server with the sample campus, fake adapters and a stopped clock. */
export type TestApp = Awaited<ReturnType<TestAppFactory['createApp']>>;

export function createFakes(clock: Clock) {
  return {
    emailSender: new FakeEmailSender(),
    smsSender: new FakeSmsSender(),
    paymentGateway: new FakePaymentGateway(clock),
    voiceRelay: new FakeVoiceRelay(),
    pushSender: new FakePushSender(),
  };
}

async function listCampuses(database: Database) {
  const rows = await database.selectFrom('campuses').select('id').execute();
  return Promise.all(rows.map(({ id }) => getCampus(database, id)));
}

/** Provides one app at a time on one database, which it restores for each. */
export async function openTestAppFactory() {
  const database = await cloneTemplateDatabase();
  const jobClock = new TestClock(TEST_START_TIME);
  const coreContext = await openTestCoreContext(database.url, jobClock);
  const restoreSnapshot = await createDatabaseSnapshot(coreContext.database);
  const initialCampuses = await listCampuses(coreContext.database);
  let reusableServer: ReusableServer | undefined;

  function startServer(fakes: Adapters, options: TestServerOptions) {
    // A test may set the level of its app's logger, which must not affect later tests.
    const logger = coreContext.logger.child({});
    return startServerOnContext(
      { ...coreContext, ...fakes, logger, routerProvider: createRouterProvider(coreContext.routingDatabase) },
      options,
    );
  }

  async function closeReusableServer() {
    await reusableServer?.server.close();
    reusableServer = undefined;
  }

  async function buildApp(server: TestServer, fakes: ReturnType<typeof createFakes>) {
    // This also waits for each worker's first fetch, which could otherwise take a job that the test enqueues.
    await jobClock.setTime(TEST_START_TIME);
    return {
      ...fakes,
      ...server,
      databaseUrl: database.url,
      jobClock,
      campusId: initialCampuses[0].id,
      api: createHttpClient(server.url),
    };
  }

  /** Starts a new server, for a test that needs its own options or stops the server. */
  async function createApp(options: TestServerOptions = {}) {
    await closeReusableServer();
    await restoreSnapshot();
    const fakes = createFakes(coreContext.clock);
    return buildApp(await startServer(fakes, options), fakes);
  }

  async function releaseReusableServer() {
    await reusableServer?.disconnectClients();
    // NOTIFY starts these jobs without a test's request, and one in progress would send its SMS in the next test.
    for (const { name } of [escalateIncidentJob, sendUrgentSmsJob]) await coreContext.jobQueue.drain(name);
    // Setting the time waits for the job queue's statements, but not for its handlers.
    await jobClock.setTime(jobClock.now());
    // The server caches campuses and routers by version, which a restored database would repeat.
    const campuses = await listCampuses(coreContext.database);
    const hasStoppedWorker = coreContext.jobQueue.getWipData().length < WORKERS.length;
    if (hasStoppedWorker || !isDeepStrictEqual(campuses, initialCampuses)) await closeReusableServer();
  }

  /** Reuses the previous test's server, with new fakes. The app's `close` releases it for the next test. */
  async function acquireApp() {
    await restoreSnapshot();
    const fakes = createFakes(coreContext.clock);
    reusableServer ??= createReusableServer(await startServer(fakes, {}));
    reusableServer.resetContext(fakes);
    return buildApp({ ...reusableServer.server, close: releaseReusableServer }, fakes);
  }

  async function closeFactory() {
    await closeReusableServer();
    await closeCoreContext(coreContext);
    await database.drop();
  }
  return { createApp, acquireApp, close: closeFactory };
}

/** The body of a worker-scoped fixture. */
export async function provideTestAppFactory(provideFixture: (factory: TestAppFactory) => Promise<void>) {
  const factory = await openTestAppFactory();
  await provideFixture(factory);
  await factory.close();
}

/** An app on a database of its own, for a test that alters the schema or closes connections. */
export async function createTestApp(options: TestServerOptions = {}): Promise<TestApp> {
  const factory = await openTestAppFactory();
  const app = await factory.createApp(options);

  async function closeApp() {
    await app.close();
    await factory.close();
  }
  return { ...app, close: closeApp };
}
