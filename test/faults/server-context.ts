import { createKannelSmsSender } from '@campus-ride/server/adapters/kannel-sms-sender';
import { createPaystackPaymentGateway } from '@campus-ride/server/adapters/paystack-payment-gateway';
import type { AppContext } from '@campus-ride/server/context';
import { openCoreContext } from '@campus-ride/server/core-context';
import { PAYSTACK_SECRET_KEY } from '@campus-ride/test-support/paystack-server';
import { TEST_CONFIG } from '@campus-ride/test-support/start-test-server';
import type { Logger } from 'pino';
import { FakeEmailSender } from '../../dev/server/fakes/fake-email-sender.ts';
import { FakePushSender } from '../../dev/server/fakes/fake-push-sender.ts';
import { FakeVoiceRelay } from '../../dev/server/fakes/fake-voice-relay.ts';

const POOL_SIZE = 8;

// No request goes to this origin: clients send the path of a link to either process.
const PUBLIC_URL = 'http://campus-ride.invalid';

/** Uses the real clock, and the real Paystack and Kannel adapters against the simulator at `providerUrl`. */
export async function openServerContext(databaseUrl: string, providerUrl: string, logger: Logger): Promise<AppContext> {
  const coreContext = await openCoreContext({ databaseUrl, poolSize: POOL_SIZE, logger });
  return {
    ...coreContext,
    config: { ...TEST_CONFIG, publicUrl: PUBLIC_URL, riderWebUrl: PUBLIC_URL },
    emailSender: new FakeEmailSender(),
    pushSender: new FakePushSender(),
    voiceRelay: new FakeVoiceRelay(),
    paymentGateway: createPaystackPaymentGateway({
      baseUrl: providerUrl,
      secretKey: PAYSTACK_SECRET_KEY,
      clock: coreContext.clock,
    }),
    smsSender: createKannelSmsSender({
      sendSmsUrl: `${providerUrl}/cgi-bin/sendsms`,
      username: 'rides',
      password: 'test',
      senderId: 'CampusRide',
      reportOrigin: PUBLIC_URL,
      reportSecret: TEST_CONFIG.secret,
    }),
  };
}
