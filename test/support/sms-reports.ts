import { recordDeliveryReport } from '@campus-ride/server/features/sms/record-delivery-report';
import { runDueJobs } from './advance-clock.ts';
import type { TestApp } from './create-test-app.ts';

/** Sends the queued messages, then applies the gateway's report on the first one to `phone`. */
export async function reportFirstSms(app: TestApp, phone: string, status: 'failed' | 'delivered') {
  await runDueJobs(app);
  const message = app.smsSender.messages.find(({ to }) => to === phone);
  if (!message) throw new Error(`no SMS was sent to ${phone}`);

  await recordDeliveryReport(app.context, { messageId: message.id, status });
  await runDueJobs(app);
}
