import { sendEmailCodeEndpoint } from '@campus-ride/domain/auth/endpoints';
import { test } from '@campus-ride/test-support/server-test';
import { expect } from 'vitest';

test('responds to a request that is in progress before it finishes closing', async ({ appFactory }) => {
  const app = await appFactory.createApp();
  const sendStart = Promise.withResolvers();
  app.context.emailSender = { send: () => new Promise(sendStart.resolve) };
  const response = app.api.request(sendEmailCodeEndpoint, { body: { email: 'ama@example.edu.gh' } });
  const finishSend = await sendStart.promise;

  const closing = app.close();
  await expect.poll(() => app.fastify.server.listening).toBe(false);
  finishSend();
  await closing;

  expect(await response).toEqual({ resendAfterSeconds: 30 });
});
