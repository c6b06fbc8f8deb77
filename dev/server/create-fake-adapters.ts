import type { Adapters, CoreContext } from '@campus-ride/server/context';
import { recordDeliveryReport } from '@campus-ride/server/features/sms/record-delivery-report';
import { SERVER_PORT } from '../addresses.ts';
import { FakeEmailSender } from './fakes/fake-email-sender.ts';
import { FakePaymentGateway } from './fakes/fake-payment-gateway.ts';
import { FakePushSender } from './fakes/fake-push-sender.ts';
import { FakeSmsSender } from './fakes/fake-sms-sender.ts';
import { FakeVoiceRelay } from './fakes/fake-voice-relay.ts';
import type { Outbox, OutboxMessage } from './outbox.ts';

export function createFakeAdapters(context: CoreContext, outbox: Outbox): Adapters {
  function showMessage(message: OutboxMessage): void {
    outbox.addMessage(message);
    console.log(`${message.channel} to ${message.to}: ${message.text}`);
  }

  function scheduleWebhook(body: string, delayMs: number): void {
    setTimeout(() => {
      fetch(`http://127.0.0.1:${SERVER_PORT}/api/payments/webhook`, { method: 'POST', body }).catch((error: unknown) =>
        context.logger.warn({ err: error }, 'fake webhook failed'),
      );
    }, delayMs).unref();
  }

  return {
    emailSender: new FakeEmailSender(({ to, text }) => showMessage({ channel: 'Email', to, text })),
    smsSender: new FakeSmsSender(async ({ id, to, text }) => {
      showMessage({ channel: 'SMS', to, text });
      await recordDeliveryReport(context, { messageId: id, status: 'delivered' });
    }),
    paymentGateway: new FakePaymentGateway(context.clock, scheduleWebhook),
    voiceRelay: new FakeVoiceRelay(),
    pushSender: new FakePushSender(),
  };
}
