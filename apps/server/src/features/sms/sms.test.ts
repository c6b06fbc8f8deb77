import { DAY_MS, MINUTE_MS } from '@campus-ride/domain/time/durations';
import { advanceClock, runDueJobs } from '@campus-ride/test-support/advance-clock';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test } from '@campus-ride/test-support/server-test';
import { requestPhoneCode } from '@campus-ride/test-support/sign-in';
import { listSmsTexts } from '@campus-ride/test-support/sms';
import { createTestRider } from '@campus-ride/test-support/users';
import { describe, expect, onTestFinished } from 'vitest';
import { runInTransaction } from '../../database/run-in-transaction.ts';
import { enqueueSms, type SmsRequest } from './enqueue-sms.ts';
import { sendSmsJob } from './job-definitions.ts';
import { recordDeliveryReport } from './record-delivery-report.ts';
import { sendQueuedSms } from './send-queued-sms.ts';
import { sendVerificationSms } from './send-verification-sms.ts';

const RECIPIENT = '+233241234567';

function enqueueMessages(app: TestApp, overrides: Partial<SmsRequest> = {}, messageCount = 1) {
  return runInTransaction(app.context, async (transaction) => {
    for (let index = 0; index < messageCount; index += 1) {
      await enqueueSms(transaction, { to: RECIPIENT, text: 'Hello', purpose: 'guest', ...overrides });
    }
  });
}

function listStoredMessages(app: TestApp) {
  return app.context.database.selectFrom('smsMessages').selectAll().execute();
}

function getStoredMessage(app: TestApp) {
  return app.context.database.selectFrom('smsMessages').selectAll().executeTakeFirstOrThrow();
}

/** Takes the job without completing it, and advances the clock past its timeout and its retry delay. */
async function abandonSendAttempt({ context, jobClock }: TestApp) {
  await context.jobQueue.fetch(sendSmsJob.name);
  await jobClock.setTime(jobClock.now() + MINUTE_MS);
  await context.jobQueue.supervise(sendSmsJob.name);
  await jobClock.setTime(jobClock.now() + MINUTE_MS);
}

async function sendCodes(app: TestApp, accountKey: string, codeCount: number) {
  for (let index = 0; index < codeCount; index += 1) {
    await sendVerificationSms(app.context, { accountKey, to: RECIPIENT, text: '123456' });
  }
}

describe('sending', () => {
  test('converts the text to GSM-7', async ({ app }) => {
    await enqueueMessages(app, { text: 'Pay Ɛsi GH₵7' });

    expect(await listSmsTexts(app, RECIPIENT)).toEqual(['Pay Esi GHS 7']);
  });

  test('erases the text once the gateway has accepted it', async ({ app }) => {
    await enqueueMessages(app);

    await runDueJobs(app);

    expect(await getStoredMessage(app)).toMatchObject({ status: 'sent', text: null });
  });

  test('does not resend when the job runs again', async ({ app }) => {
    await enqueueMessages(app);
    await runDueJobs(app);

    await sendQueuedSms(app.context, { messageId: (await getStoredMessage(app)).id });

    expect(app.smsSender.messages).toHaveLength(1);
  });

  test('succeeds on the third retry', async ({ app }) => {
    app.context.logger.level = 'silent';
    app.smsSender.refuseNextAttempts(3);
    await enqueueMessages(app);

    await advanceClock(app, MINUTE_MS);

    expect(await listSmsTexts(app, RECIPIENT)).toEqual(['Hello']);
  });

  test('marks a message failed after four refused attempts', async ({ app }) => {
    app.context.logger.level = 'silent';
    app.smsSender.refusedRecipients.add(RECIPIENT);
    await enqueueMessages(app);

    await advanceClock(app, 10 * MINUTE_MS);

    expect(app.smsSender.refusedMessages).toHaveLength(4);
    expect(await getStoredMessage(app)).toMatchObject({ status: 'failed' });
  });

  test('marks a message failed when its process is killed during every attempt', async ({ appFactory }) => {
    // The stopped worker must not be that of the server which later tests reuse.
    const app = await appFactory.createApp();
    onTestFinished(() => app.close());
    await app.context.jobQueue.offWork(sendSmsJob.name, { wait: true });
    await enqueueMessages(app);

    for (let index = 0; index < 4; index += 1) await abandonSendAttempt(app);
    await runDueJobs(app);

    expect(await getStoredMessage(app)).toMatchObject({ status: 'failed', text: null });
  });

  test('sends an SOS ahead of messages that were queued earlier', async ({ app }) => {
    await enqueueMessages(app, {}, 20);

    await enqueueMessages(app, { text: 'SOS', purpose: 'sos' });

    await expect.poll(() => app.smsSender.messages[0]).toMatchObject({ text: 'SOS', isUrgent: true });
  });

  test('deletes a message after 30 days', async ({ app }) => {
    await enqueueMessages(app);

    await advanceClock(app, 30 * DAY_MS);

    expect(await listStoredMessages(app)).toEqual([]);
  });
});

describe('delivery reports', () => {
  test.for([
    { statuses: ['sent', 'delivered'], expected: 'delivered' },
    { statuses: ['delivered', 'sent'], expected: 'delivered' },
    { statuses: ['delivered', 'failed'], expected: 'delivered' },
    { statuses: ['failed', 'delivered'], expected: 'delivered' },
    { statuses: ['failed', 'sent'], expected: 'failed' },
  ] as const)('$statuses leaves the message $expected', async ({ statuses, expected }, { app }) => {
    await enqueueMessages(app);
    const { id } = await getStoredMessage(app);

    for (const status of statuses) await recordDeliveryReport(app.context, { messageId: id, status });

    expect(await getStoredMessage(app)).toMatchObject({ status: expected });
  });

  test('refuses a callback that the sender does not authenticate', async ({ app }) => {
    const response = await fetch(`${app.url}/api/sms/delivery-report?type=1`);

    expect(response.status).toBe(401);
  });
});

describe('caps', () => {
  test('queues at most 12 guest SMS messages an hour for one account', async ({ app }) => {
    const rider = await createTestRider(app);

    await enqueueMessages(app, { accountId: rider.id }, 13);

    expect(await listStoredMessages(app)).toHaveLength(12);
  });

  test('queues at most 40 guest SMS messages a day for one recipient', async ({ app }) => {
    await enqueueMessages(app, {}, 41);

    expect(await listStoredMessages(app)).toHaveLength(40);
  });

  test('exempts an SOS', async ({ app }) => {
    const rider = await createTestRider(app);
    await enqueueMessages(app, { accountId: rider.id }, 13);

    await enqueueMessages(app, { accountId: rider.id, text: 'SOS', purpose: 'sos' });

    expect(await listSmsTexts(app, RECIPIENT)).toContain('SOS');
  });
});

describe('verification codes', () => {
  test('stores no message', async ({ app }) => {
    await sendCodes(app, 'ama@example.edu.gh', 1);

    expect(await listStoredMessages(app)).toEqual([]);
  });

  test('refuses the ninth code of an account in an hour', async ({ app }) => {
    await sendCodes(app, 'ama@example.edu.gh', 8);

    await expect(sendCodes(app, 'ama@example.edu.gh', 1)).rejects.toMatchObject({
      code: 'RATE_LIMITED',
      details: { retryAfterSeconds: 3600 },
    });
  });

  test('refuses the thirteenth code to a recipient in an hour', async ({ app }) => {
    await sendCodes(app, 'ama@example.edu.gh', 8);
    await sendCodes(app, 'esi@example.edu.gh', 4);

    await expect(sendCodes(app, 'yaw@example.edu.gh', 1)).rejects.toMatchObject({ code: 'RATE_LIMITED' });
  });

  test('throws CODE_DELIVERY_FAILED when the gateway refuses', async ({ app }) => {
    app.context.logger.level = 'silent';
    app.smsSender.refuseNextAttempts(1);

    await expect(sendCodes(app, 'ama@example.edu.gh', 1)).rejects.toMatchObject({ code: 'CODE_DELIVERY_FAILED' });
  });
});

test('gives a verification SMS the lifetime of its code as validity', async ({ app }) => {
  await requestPhoneCode(app, { email: 'ama@example.edu.gh', phone: RECIPIENT });

  expect(app.smsSender.messages).toMatchObject([{ validityMinutes: 10 }]);
});
