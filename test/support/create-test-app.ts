import { TestClock } from 'pg-boss';
import { FakeEmailSender } from '../../dev/server/fakes/fake-email-sender.ts';
import { FakePaymentGateway } from '../../dev/server/fakes/fake-payment-gateway.ts';
import { FakePushSender } from '../../dev/server/fakes/fake-push-sender.ts';
import { FakeSmsSender } from '../../dev/server/fakes/fake-sms-sender.ts';
import { FakeVoiceRelay } from '../../dev/server/fakes/fake-voice-relay.ts';
import { createHttpClient } from '../../dev/server/http-client.ts';
import { startTestServer, type TestServerOptions } from './start-test-server.ts';
import { cloneTemplateDatabase } from './test-database.ts';

/** A Monday. */
const TEST_START_TIME = '2027-01-11T09:41:00Z';

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;

/** A listening server with its own database, the sample campus, fake adapters and a stopped clock. */
export async function createTestApp(options: TestServerOptions = {}) {
  const database = await cloneTemplateDatabase();
  const jobClock = new TestClock(TEST_START_TIME);
  const shared = {
    databaseUrl: database.url,
    jobClock,
    emailSender: new FakeEmailSender(),
    smsSender: new FakeSmsSender(),
    paymentGateway: new FakePaymentGateway({ now: () => new Date(jobClock.now()) }),
    voiceRelay: new FakeVoiceRelay(),
    pushSender: new FakePushSender(),
  };
  const server = await startTestServer(shared, options);
  const campus = await server.context.database.selectFrom('campuses').select('id').executeTakeFirstOrThrow();

  async function closeApp() {
    await server.close();
    await database.drop();
  }
  return { ...shared, ...server, campusId: campus.id, api: createHttpClient(server.url), close: closeApp };
}
