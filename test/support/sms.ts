import { recordDeliveryReport } from '@campus-ride/server/features/sms/record-delivery-report';
import { runDueJobs } from './advance-clock.ts';
import type { TestApp } from './create-test-app.ts';

/** Sends the queued messages first. */
export async function listSmsTexts(app: TestApp, phone: string) {
  await runDueJobs(app);
  return app.smsSender.messages.filter((message) => message.to === phone).map((message) => message.text);
}

export async function listSmsLinks(app: TestApp, phone: string) {
  return (await listSmsTexts(app, phone)).flatMap((text) => text.match(/http\S+\/t\/\S+/) ?? []);
}

export async function getSmsLink(app: TestApp, phone: string) {
  const [link] = await listSmsLinks(app, phone);
  if (!link) throw new Error(`no SMS to ${phone} contains a tracking link`);
  return link;
}

/** Makes the gateway refuse every SMS. The returned function ends the outage. */
export function startSmsOutage(app: TestApp) {
  app.context.logger.level = 'silent';
  app.smsSender.refuseNextAttempts(Infinity);
  return () => app.smsSender.refuseNextAttempts(0);
}

export async function deliverQueuedSms(app: TestApp) {
  await runDueJobs(app);
  for (const { id } of app.smsSender.messages)
    await recordDeliveryReport(app.context, { messageId: id, status: 'delivered' });
}
