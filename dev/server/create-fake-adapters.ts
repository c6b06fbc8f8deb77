import type { Adapters, CoreContext } from '@campus-ride/server/context';
import { recordDeliveryReport } from '@campus-ride/server/features/sms/record-delivery-report';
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

  return {
    emailSender: new FakeEmailSender(({ to, text }) => showMessage({ channel: 'Email', to, text })),
    smsSender: new FakeSmsSender(async ({ id, to, text }) => {
      showMessage({ channel: 'SMS', to, text });
      await recordDeliveryReport(context, { messageId: id, status: 'delivered' });
    }),
    paymentGateway: new FakePaymentGateway(context.clock),
    voiceRelay: new FakeVoiceRelay(),
    pushSender: new FakePushSender(),
  };
}
