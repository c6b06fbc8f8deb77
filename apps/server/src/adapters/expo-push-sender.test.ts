import { fastify } from 'fastify';
import { Client } from 'undici';
import { expect, onTestFinished, test } from 'vitest';
import { createExpoPushSender } from './expo-push-sender.ts';

const TOKEN = 'ExponentPushToken[abc]';
const MESSAGE = {
  token: TOKEN,
  title: 'New ride',
  body: 'Unity Hall',
  target: { type: 'drive' },
  channel: 'offers',
  ttlSeconds: 15,
};
const OK_TICKET_RESPONSE = { body: { data: [{ status: 'ok', id: 'receipt-1' }] } };

function createErrorResult(error) {
  return { status: 'error', message: `"${TOKEN}" failed`, details: { error } };
}

/** The SDK's requests go to a local server, which sends `responses` in order. */
async function startPushService(...responses) {
  const requests = [];
  const server = fastify({ forceCloseConnections: true });
  server.post('/--/api/v2/push/:operation', (request, reply) => {
    const { statusCode = 200, body } = responses[requests.length];
    requests.push({
      operation: request.params.operation,
      authorization: request.headers.authorization,
      body: request.body,
    });
    return reply.status(statusCode).send(body);
  });
  onTestFinished(() => server.close());

  const httpAgent = new Client(await server.listen({ host: '127.0.0.1', port: 0 }));
  return { requests, sender: createExpoPushSender({ httpAgent, accessToken: 'access-token', retryMinTimeout: 1 }) };
}

test("sends a message in Expo's format", async () => {
  const { requests, sender } = await startPushService(OK_TICKET_RESPONSE);

  await sender.send(MESSAGE);

  expect(requests).toEqual([
    {
      operation: 'send',
      authorization: 'Bearer access-token',
      body: [
        {
          to: TOKEN,
          title: 'New ride',
          body: 'Unity Hall',
          data: { type: 'drive' },
          channelId: 'offers-chime',
          tag: 'offers',
          threadId: 'offers',
          ttl: 15,
          priority: 'high',
          sound: 'default',
        },
      ],
    },
  ]);
});

test.each([
  ['calls', 'calls'],
  ['updates', undefined],
])('gives a push on the %s channel the tag %s', async (channel, expectedTag) => {
  const { requests, sender } = await startPushService(OK_TICKET_RESPONSE);

  await sender.send({ ...MESSAGE, channel });

  expect(requests[0].body[0].tag).toBe(expectedTag);
});

test('returns the receipt id after a 429 has been retried', async () => {
  const rateLimitResponse = {
    statusCode: 429,
    body: { errors: [{ code: 'TOO_MANY_REQUESTS', message: 'Rate exceeded' }] },
  };
  const { sender } = await startPushService(rateLimitResponse, OK_TICKET_RESPONSE);

  expect(await sender.send(MESSAGE)).toEqual({ status: 'accepted', receiptId: 'receipt-1' });
});

test('reports a ticket for an unregistered device', async () => {
  const { sender } = await startPushService({ body: { data: [createErrorResult('DeviceNotRegistered')] } });

  expect(await sender.send(MESSAGE)).toEqual({ status: 'deviceNotRegistered' });
});

test('rejects any other error ticket without quoting the token', async () => {
  const { sender } = await startPushService({ body: { data: [createErrorResult('InvalidCredentials')] } });

  await expect(sender.send(MESSAGE)).rejects.toMatchObject({ message: 'Expo rejected the push: InvalidCredentials' });
});

test.for([
  ['delivered', { 'receipt-1': { status: 'ok' } }],
  ['deviceNotRegistered', { 'receipt-1': createErrorResult('DeviceNotRegistered') }],
  ['pending', {}],
])('reads a %s receipt', async ([expected, data]) => {
  const { sender } = await startPushService({ body: { data } });

  expect(await sender.getReceiptStatus('receipt-1')).toBe(expected);
});
