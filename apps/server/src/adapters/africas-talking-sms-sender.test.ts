import { runDueJobs } from '@campus-ride/test-support/advance-clock';
import { AFRICAS_TALKING_SETTINGS, startAfricasTalkingServer } from '@campus-ride/test-support/africas-talking-server';
import type { TestApp } from '@campus-ride/test-support/create-test-app';
import { test as serverTest } from '@campus-ride/test-support/server-test';
import { describe, expect } from 'vitest';
import { runInTransaction } from '../database/run-in-transaction.ts';
import { enqueueSms } from '../features/sms/enqueue-sms.ts';
import { findSms } from '../features/sms/queries.ts';
import { createAfricasTalkingSmsSender } from './africas-talking-sms-sender.ts';

const { AFRICAS_TALKING_API_KEY: API_KEY, AFRICAS_TALKING_REPORT_TOKEN: REPORT_TOKEN } = AFRICAS_TALKING_SETTINGS;
const MESSAGE = { id: '00000000-0000-4000-8000-000000000001', to: '+233241234567', text: 'Hello' };

const test = serverTest.extend({
  gateway: async ({}, provideFixture) => {
    await using gateway = await startAfricasTalkingServer();
    await provideFixture(gateway);
  },
});

function createSender(baseUrl: string, overrides = {}) {
  const options = { baseUrl, username: 'rides', apiKey: API_KEY, senderId: 'CampusRide', reportToken: REPORT_TOKEN };
  return createAfricasTalkingSmsSender({ ...options, ...overrides });
}

describe('sending', () => {
  test('posts the message as a form', async ({ gateway }) => {
    await createSender(gateway.url).send({ ...MESSAGE, text: 'Ama&to=+233200000000 100%' });

    expect(gateway.messages).toEqual([
      { username: 'rides', from: 'CampusRide', to: '+233241234567', message: 'Ama&to=+233200000000 100%' },
    ]);
  });

  test('omits the sender when no sender id is set', async ({ gateway }) => {
    await createSender(gateway.url, { senderId: undefined }).send(MESSAGE);

    expect(gateway.messages).toEqual([{ username: 'rides', to: '+233241234567', message: 'Hello' }]);
  });

  test('rejects when the API key is refused', async ({ gateway }) => {
    await expect(createSender(gateway.url, { apiKey: 'wrong' }).send(MESSAGE)).rejects.toThrow('HTTP status 401');
  });

  test.for([
    ['InvalidSenderId', { Message: 'InvalidSenderId', Recipients: [] }],
    [
      'InsufficientBalance',
      { Message: 'Sent to 0/1', Recipients: [{ statusCode: 405, status: 'InsufficientBalance', messageId: 'None' }] },
    ],
  ])('rejects a 201 response that says %s', async ([expected, refusal]) => {
    await using gateway = await startAfricasTalkingServer(refusal);

    await expect(createSender(gateway.url).send(MESSAGE)).rejects.toThrow(expected);
  });
});

describe('delivery reports', () => {
  test.beforeEach(({ app, gateway }) => {
    app.context.smsSender = createSender(gateway.url);
  });

  async function sendSms(app: TestApp) {
    const messageId = await runInTransaction(app.context, (transaction) =>
      enqueueSms(transaction, { ...MESSAGE, purpose: 'notification' }),
    );
    await runDueJobs(app);
    return messageId;
  }

  function postReport(app: TestApp, fields: Record<string, string>, token = REPORT_TOKEN) {
    const body = new URLSearchParams({ id: 'ATXid_1', phoneNumber: MESSAGE.to, networkCode: '62001', ...fields });
    return fetch(`${app.url}/api/sms/delivery-report/${token}`, { method: 'POST', body });
  }

  test.for([
    ['Buffered', 'sent'],
    ['Success', 'delivered'],
    ['Failed', 'failed'],
    ['Rejected', 'failed'],
  ])('stores %s as %s', async ([status, expected], { app }) => {
    const messageId = await sendSms(app);

    await postReport(app, { status });

    expect(await findSms(app.context.database, messageId)).toMatchObject({ status: expected });
  });

  test('applies a report that arrived before the response to the send', async ({ app }) => {
    await postReport(app, { status: 'Rejected' });

    const messageId = await sendSms(app);

    expect(await findSms(app.context.database, messageId)).toMatchObject({ status: 'failed' });
  });

  test('ignores the report of another message', async ({ app }) => {
    const messageId = await sendSms(app);

    await postReport(app, { id: 'ATXid_2', status: 'Failed' });

    expect(await findSms(app.context.database, messageId)).toMatchObject({ status: 'sent' });
  });

  test('refuses a report with another token', async ({ app }) => {
    const response = await postReport(app, { status: 'Success' }, 'another-token');

    expect(response.status).toBe(401);
  });
});
