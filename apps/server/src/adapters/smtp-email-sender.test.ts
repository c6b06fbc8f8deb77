import { sendEmailCodeEndpoint } from '@campus-ride/domain/auth/endpoints';
import { test } from '@campus-ride/test-support/server-test';
import { submitEmailCode } from '@campus-ride/test-support/sign-in';
import { startSmtpListener } from '@campus-ride/test-support/smtp-listener';
import { expect, onTestFinished } from 'vitest';
import { createSmtpEmailSender } from './smtp-email-sender.ts';

const FROM = 'Campus Ride <codes@rides.example>';
const MESSAGE = { to: 'ama@example.edu.gh', subject: 'Akwaaba', text: 'GH₵7' };

async function createSender(listenerOptions = {}) {
  const listener = await startSmtpListener(listenerOptions);
  onTestFinished(listener[Symbol.dispose]);
  return { mails: listener.mails, sender: createSmtpEmailSender({ url: listener.url, from: FROM }) };
}

test('delivers a message over SMTP', async () => {
  const { mails, sender } = await createSender();

  await sender.send(MESSAGE);

  expect(mails).toMatchObject([
    { to: { text: 'ama@example.edu.gh' }, subject: 'Akwaaba', text: expect.stringContaining('GH₵7') },
  ]);
});

test('delivers a code that completes the email step', async ({ app }) => {
  const { mails, sender } = await createSender();
  app.context.emailSender = sender;

  await app.api.request(sendEmailCodeEndpoint, { body: { email: MESSAGE.to } });

  const [code] = mails[0].text.match(/\d{6}/);
  await expect(submitEmailCode(app, MESSAGE.to, code)).resolves.toHaveProperty('signInToken');
});

test('reports a refused recipient without quoting the address', async () => {
  const { sender } = await createSender({
    onRcptTo: ({ address }, _session, callback) => callback(new Error(`${address} has no mailbox`)),
  });

  await expect(sender.send(MESSAGE)).rejects.toMatchObject({
    message: 'SMTP delivery failed: {"code":"EENVELOPE","responseCode":550}',
  });
});
