import { closeCoreContext } from '@campus-ride/server/core-context';
import { createRouterProvider } from '@campus-ride/server/features/routing/router-provider';
import { TestClock } from 'pg-boss';
import { FakeEmailSender } from '../../dev/server/fakes/fake-email-sender.ts';
import { FakePaymentGateway } from '../../dev/server/fakes/fake-payment-gateway.ts';
import { FakePushSender } from '../../dev/server/fakes/fake-push-sender.ts';
import { FakeSmsSender } from '../../dev/server/fakes/fake-sms-sender.ts';
import { FakeVoiceRelay } from '../../dev/server/fakes/fake-voice-relay.ts';
import { createHttpClient } from '../../dev/server/http-client.ts';
import { createDatabaseSnapshot } from './database-snapshot.ts';
import { openTestCoreContext, startServerOnContext, type TestServerOptions } from './start-test-server.ts';
import { cloneTemplateDatabase } from './test-database.ts';

/** A Monday. */
const TEST_START_TIME = '2027-01-11T09:41:00Z';

export type TestAppFactory = Awaited<ReturnType<typeof openTestAppFactory>>;

/** A listening server with the sample campus, fake adapters and a stopped clock. */
export type TestApp = Awaited<ReturnType<TestAppFactory['createApp']>>;

/** Creates one app at a time on one database, which it restores for each. */
export async function openTestAppFactory() {
  const database = await cloneTemplateDatabase();
  const jobClock = new TestClock(TEST_START_TIME);
  const coreContext = await openTestCoreContext(database.url, jobClock);
  const restoreSnapshot = await createDatabaseSnapshot(coreContext.database);
  const campus = await coreContext.database.selectFrom('campuses').select('id').executeTakeFirstOrThrow();

  async function createApp(options: TestServerOptions = {}) {
    await restoreSnapshot();
    const fakes = {
      emailSender: new FakeEmailSender(),
      smsSender: new FakeSmsSender(),
      paymentGateway: new FakePaymentGateway(coreContext.clock),
      voiceRelay: new FakeVoiceRelay(),
      pushSender: new FakePushSender(),
    };
    // A test may set the level of its app's logger, which must not affect later tests.
    const logger = coreContext.logger.child({});
    const server = await startServerOnContext(
      { ...coreContext, ...fakes, logger, routerProvider: createRouterProvider() },
      options,
    );
    // This also waits for each worker's first fetch, which could otherwise take a job that the test enqueues.
    await jobClock.setTime(TEST_START_TIME);
    return {
      ...fakes,
      ...server,
      databaseUrl: database.url,
      jobClock,
      campusId: campus.id,
      api: createHttpClient(server.url),
    };
  }

  async function closeFactory() {
    await closeCoreContext(coreContext);
    await database.drop();
  }
  return { createApp, close: closeFactory };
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
